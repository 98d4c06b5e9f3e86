/** Returns the ID3v2.4 tag that gives a packed audio segment its start time. */
export function buildTimestampTag(startSeconds: number): Buffer {
  const ticks = Buffer.alloc(8);
  ticks.writeBigUInt64BE(BigInt(Math.round(startSeconds * 90_000)));
  const content = Buffer.concat([
    Buffer.from('com.apple.streaming.transportStreamTimestamp\0'),
    ticks,
  ]);
  const frame = Buffer.concat([
    Buffer.from('PRIV'),
    Buffer.of(0, 0, 0, content.length, 0, 0),
    content,
  ]);
  return Buffer.concat([
    Buffer.from('ID3'),
    Buffer.of(4, 0, 0, 0, 0, 0, frame.length),
    frame,
  ]);
}
