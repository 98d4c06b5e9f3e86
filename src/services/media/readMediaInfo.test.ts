import fs from 'node:fs';
import path from 'node:path';

import { createNodeFileSystem } from '@dev/adapters/node/fileSystem';
import { CLIPS_DIRECTORY } from '@dev/site/demoSite';

import { readCoverArt, readFileMediaInfo } from './readFileMediaInfo';
import { readMediaInfo } from './readMediaInfo';

const clips = createNodeFileSystem(CLIPS_DIRECTORY);
const videoBytes = fs.readFileSync(
  path.join(CLIPS_DIRECTORY, 'sunrise-720.mp4'),
);

const createReader = bytes => ({
  sizeBytes: bytes.length,
  readBytes: jest.fn((offset, length) =>
    bytes.subarray(offset, offset + length),
  ),
});

describe('readMediaInfo', () => {
  it('reports the size, duration and sound of an MP4', async () => {
    expect(await readFileMediaInfo(clips, 'sunrise-360.mp4')).toEqual({
      kind: 'video',
      videoCodec: 'avc',
      audioCodec: 'aac',
      durationMs: 40_000,
      width: 640,
      height: 360,
      extension: 'mp4',
      hasAudio: true,
      isEncrypted: false,
    });
  });

  it('reports an MP4 with only sound and cover art as m4a audio', async () => {
    expect(await readFileMediaInfo(clips, 'radio.m4a')).toMatchObject({
      kind: 'audio',
      extension: 'm4a',
    });
  });

  it('measures an MPEG-TS duration from its first timestamp', async () => {
    const { durationMs } = await readFileMediaInfo(clips, 'aurora/360-4.m2t');

    expect(Math.abs(durationMs - 2000)).toBeLessThan(150);
  });

  it('reads only the headers of an MP4', async () => {
    const reader = createReader(videoBytes);

    await readMediaInfo(reader);

    const readByteCount = reader.readBytes.mock.calls.reduce(
      (total, [, length]) => total + length,
      0,
    );
    expect(readByteCount).toBeLessThan(videoBytes.length / 2);
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['an HTML page', Buffer.from('<!doctype html><p>Sign in</p>'.repeat(50))],
    ['an MP4 truncated within its header', videoBytes.subarray(0, 200)],
  ])('resolves to undefined for %s', async (_, bytes) => {
    expect(await readMediaInfo(createReader(bytes))).toBeUndefined();
  });

  it('rejects with the error of a failed read', async () => {
    const readError = new Error('connection reset');
    const reader = {
      sizeBytes: 1000,
      readBytes: () => Promise.reject(readError),
    };

    await expect(readMediaInfo(reader)).rejects.toBe(readError);
  });
});

describe('readCoverArt', () => {
  it('returns the embedded image', async () => {
    expect(await readCoverArt(clips, 'radio.m4a')).toHaveLength(
      clips.getFileSize('radio.jpg'),
    );
  });

  it('resolves to undefined for a file without an image', async () => {
    expect(await readCoverArt(clips, 'sunrise-360.mp4')).toBeUndefined();
  });
});
