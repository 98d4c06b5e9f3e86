import {
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
} from 'mediabunny';

import {
  buildMasterPlaylist,
  buildMediaPlaylist,
} from '@dev/testing/streams/manifests';
import { mergeFiles, prepareMerge } from '@dev/testing/streams/mergeFiles';
import { loadDemoStream } from '@dev/testing/streams/remoteStream';

import { readFileMediaInfo } from '../media/readFileMediaInfo';
import { mergeStream } from './mergeStream';

const hlsFiles = loadDemoStream('hls');
const dashFiles = loadDemoStream('dash');

const toAudioOnly = (files, playlist) => ({
  ...files,
  playlist,
  manifest: buildMasterPlaylist(
    '#EXT-X-STREAM-INF:BANDWIDTH=1,CODECS="mp4a.40.2"',
    'playlist',
  ),
});

async function mergeAndReadInfo(files) {
  const options = await prepareMerge(files);
  const { path, extension } = await mergeStream(options);
  return { ...(await readFileMediaInfo(options.fileSystem, path)), extension };
}

/** Calls listener for each packet that mediabunny reads or writes. */
function observePackets(listener) {
  for (const [{ prototype }, methodName] of [
    [EncodedPacketSink, 'getNextPacket'],
    [EncodedVideoPacketSource, 'add'],
    [EncodedAudioPacketSource, 'add'],
  ]) {
    const method = prototype[methodName];
    jest.spyOn(prototype, methodName).mockImplementation(function (
      ...parameters
    ) {
      listener();
      return method.apply(this, parameters);
    });
  }
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['HLS', hlsFiles],
  ['DASH', dashFiles],
])('merging %s', (_, files) => {
  it('gives an MP4 of the full duration with sound', async () => {
    expect(await mergeAndReadInfo(files)).toMatchObject({
      extension: 'mp4',
      hasAudio: true,
      durationMs: expect.closeTo(16_000, -2),
    });
  });

  it('keeps every video frame', async () => {
    expect((await mergeFiles(files)).video).toHaveLength(16 * 24);
  });

  it('reports increasing progress up to 1', async () => {
    const fractions = [];

    await mergeStream({
      ...(await prepareMerge(files)),
      onProgress: value => fractions.push(value),
    });

    expect(fractions[0]).toBeLessThan(0.2);
    expect(fractions).toEqual(
      [...fractions].sort((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves only the segments when it is cancelled', async () => {
    const options = await prepareMerge(files);
    const segmentPaths = options.fileSystem.listFilePaths();
    const controller = new AbortController();

    const merge = mergeStream({
      ...options,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(merge).rejects.toThrow('aborted');
    expect(options.fileSystem.listFilePaths()).toEqual(segmentPaths);
  });

  it('yields at least every 50 ms on a clock that advances with each packet', async () => {
    const options = await prepareMerge(files);
    let nowMs = 0;
    const yieldTimes = [0];
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
    observePackets(() => nowMs++);
    options.fileSystem.yieldToEventLoop = async () =>
      void yieldTimes.push(nowMs);

    await mergeStream(options);

    const gaps = yieldTimes.map(
      (time, index) => (yieldTimes[index + 1] ?? nowMs) - time,
    );
    expect(nowMs).toBeGreaterThan(1000);
    expect(Math.max(...gaps)).toBeLessThan(50);
  });
});

it('saves only the sound of muxed segments as an M4A', async () => {
  expect(
    await mergeAndReadInfo(toAudioOnly(hlsFiles, hlsFiles.manifest)),
  ).toMatchObject({
    kind: 'audio',
    extension: 'm4a',
  });
});

it('refuses to save the sound of segments that have none', async () => {
  const playlist = buildMediaPlaylist(
    '#EXT-X-MAP:URI="init-stream1.m4s"',
    'chunk-stream1-00001.m4s',
  );

  await expect(
    mergeFiles(toAudioOnly(dashFiles, playlist)),
  ).rejects.toMatchObject({ reason: 'no_audio' });
});

it('replaces the longer output of an interrupted merge', async () => {
  const options = await prepareMerge(hlsFiles);
  const { path } = await mergeStream(options);
  const expectedSize = options.fileSystem.getFileSize(path);
  options.fileSystem.writeFile(path, new Uint8Array(2 * expectedSize));

  await mergeStream(options);

  expect(options.fileSystem.getFileSize(path)).toBe(expectedSize);
});

it('rejects with the write error and keeps the segments when the disk is full', async () => {
  const options = await prepareMerge(hlsFiles);
  options.fileSystem.setFreeBytes(50_000);

  await expect(mergeStream(options)).rejects.toThrow(/^ENOSPC/);
  expect(options.fileSystem.listFilePaths()).toHaveLength(8);
});
