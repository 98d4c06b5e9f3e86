import {
  ALL_FORMATS,
  BufferSource,
  type EncodedPacket,
  EncodedPacketSink,
  Input,
} from 'mediabunny';

import { type MergeOptions, mergeStream } from '@/services/streams/mergeStream';
import type { MediaKind } from '@/types/library';

import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from '../../adapters/memory/fileSystem';
import { findStreamFile, planFiles, type StreamFiles } from './remoteStream';

type TrackPackets = Record<MediaKind, EncodedPacket[]>;

/** Demuxes a whole file with mediabunny. */
export async function readPackets(bytes: Uint8Array): Promise<TrackPackets> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: ALL_FORMATS,
  });
  const packets: TrackPackets = { video: [], audio: [] };
  for (const track of await input.getTracks()) {
    const sink = new EncodedPacketSink(track);
    let packet = await sink.getFirstPacket();
    while (packet) {
      packets[track.isVideoTrack() ? 'video' : 'audio'].push(packet);
      packet = await sink.getNextPacket(packet);
    }
  }
  return packets;
}

/** Stores the segments of files in memory, each at "<trackIndex>-<segmentIndex>". */
export async function prepareMerge(
  files: StreamFiles,
): Promise<MergeOptions & { fileSystem: MemoryFileSystem }> {
  const plan = await planFiles(files);
  const fileSystem = createMemoryFileSystem();
  const getSegmentPath = (trackIndex: number, segmentIndex: number): string =>
    `${trackIndex}-${segmentIndex}`;

  plan.tracks.forEach(({ segments }, trackIndex) =>
    segments.forEach(({ url }, segmentIndex) => {
      const content = findStreamFile(files, url);
      if (content !== undefined) {
        fileSystem.writeFile(getSegmentPath(trackIndex, segmentIndex), content);
      }
    }),
  );
  return {
    plan,
    fileSystem,
    getSegmentPath,
    outputDirectory: 'output',
    signal: new AbortController().signal,
    onProgress: () => undefined,
  };
}

/** Merges the highest variant of files, and returns the packets of the saved file. */
export async function mergeFiles(files: StreamFiles): Promise<TrackPackets> {
  const options = await prepareMerge(files);
  const { path } = await mergeStream(options);
  return readPackets(options.fileSystem.getContent(path));
}
