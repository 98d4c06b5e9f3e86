import { downloadFrom, hashBody } from '../support/downloadHarness';

const NO_LENGTH = { ignoresRange: true, framing: 'close' };
const CLOSE_EARLY = { kind: 'close', afterBytes: 60_000 };

function buildBox(type, length, statedSize = length) {
  const box = Buffer.alloc(length);
  box.writeUInt32BE(statedSize);
  box.write(type, 4);
  return box;
}

/** Puts boxes after a header of 1,000 bytes. */
function buildMp4(...boxes) {
  return Buffer.concat([buildBox('ftyp', 20), buildBox('moov', 980), ...boxes]);
}

/** An empty EBML header, then a Segment of 2^17 bytes. */
function buildWebm(segmentSizeHex) {
  const headers = Buffer.from(`1a45dfa38018538067${segmentSizeHex}`, 'hex');
  return Buffer.concat([headers, Buffer.alloc(2 ** 17)]);
}

/** After the header of buildMp4, the first one ends where CLOSE_EARLY closes. */
const FRAGMENT = [buildBox('moof', 1000), buildBox('mdat', 58_000)];
const MP3_FILE = Buffer.from('ID3'.padEnd(100_000, '\0'));

describe.each([
  ['an MP4', buildMp4(buildBox('mdat', 100_000))],
  ['a WebM', buildWebm('10020000')],
])('%s, which states its own length,', (_container, body) => {
  test('fails when it always ends early', async () => {
    const { errorCode } = await downloadFrom(() => ({
      ...NO_LENGTH,
      body,
      interruption: CLOSE_EARLY,
    }));

    expect(errorCode).toBe('network');
  });

  test('takes one probe and one transfer', async () => {
    const { requests } = await downloadFrom(() => ({ ...NO_LENGTH, body }));

    expect(requests).toHaveLength(2);
  });
});

describe.each([
  ['an MP3', MP3_FILE],
  ['a fragmented MP4', buildMp4(...FRAGMENT, ...FRAGMENT)],
  ['an MP4 with a box of size 0', buildMp4(buildBox('mdat', 100_000, 0))],
  ['a WebM of unknown size', buildWebm('ff')],
])('%s, which states no length,', (_container, body) => {
  test.each([1, 2])(
    'is saved whole when transfer %i ends early',
    async interruptedIndex => {
      const { hash } = await downloadFrom(({ index }) => ({
        ...NO_LENGTH,
        body,
        interruption: index === interruptedIndex ? CLOSE_EARLY : undefined,
      }));

      expect(hash).toBe(hashBody(body));
    },
  );
});

test('a file that states no length fails when no two transfers have the same size', async () => {
  const { errorCode } = await downloadFrom(({ index }) => ({
    ...NO_LENGTH,
    body: MP3_FILE,
    interruption: { kind: 'close', afterBytes: 60_000 + index },
  }));

  expect(errorCode).toBe('network');
});

test('a chunked file takes one probe and one transfer', async () => {
  const { requests } = await downloadFrom(() => ({
    body: MP3_FILE,
    ignoresRange: true,
    framing: 'chunked',
  }));

  expect(requests).toHaveLength(2);
});
