import type { MediaKind } from '@/types/library';

import { readTrackBatches } from '../demux/readTrackBatches';
import type { MergeContext } from '../mergeContext';
import { MEDIA_KINDS, type PacketBatch, type TrackFormats } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { interleaveTracks } from '../timeline/interleaveTracks';
import type { Section } from '../timeline/startSection';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { assertSameFormats } from './assertSameFormats';
import { createProgressMeter } from './createProgressMeter';
import { Mp4Writer } from './Mp4Writer';

/** A track's media segments, and what to take from them. */
export interface TrackSource {
  files: SegmentFile[];
  kinds: MediaKind[];
}

interface RemuxJob {
  sources: TrackSource[];
  path: string;
  context: MergeContext;
  onProgress(fraction: number): void;
}

interface RemuxResult {
  formats: TrackFormats;
  sections: Section[];
}

function getUsedFormats({ video, audio, formats }: PacketBatch): TrackFormats {
  return {
    ...(video.length > 0 && formats.video && { video: formats.video }),
    ...(audio.length > 0 && { audio: formats.audio }),
  };
}

/** Returns the formats of source's first packets. */
async function readInitialFormats(
  { files, kinds }: TrackSource,
  context: MergeContext,
): Promise<TrackFormats> {
  for await (const batch of readTrackBatches(files, kinds, context)) {
    const formats = getUsedFormats(batch);
    const awaitsKeyFrame = batch.video.length > 0 && !formats.video;
    if ((formats.video || formats.audio) && !awaitsKeyFrame) {
      return formats;
    }
  }
  throw new UnsupportedStreamError(
    kinds.includes('video') ? 'unsupported_codec' : 'no_audio',
    `segments hold no readable ${kinds.join(' or ')}`,
  );
}

/** Stops early, and returns more formats than it was given, when a further track starts. */
async function writeTracks(
  writer: Mp4Writer,
  formats: TrackFormats,
  { sources, context, onProgress }: RemuxJob,
): Promise<RemuxResult> {
  const measureProgress = createProgressMeter(sources[0].files);
  const tracks = sources.map(({ files, kinds }) =>
    readTrackBatches(files, kinds, context),
  );
  const sections: Section[] = [];

  await writer.startFile(formats);
  for await (const batch of interleaveTracks(tracks, section =>
    sections.push(section),
  )) {
    const usedFormats = getUsedFormats(batch);
    if (hasFurtherTrack(usedFormats, formats)) {
      return { formats: { ...usedFormats, ...formats }, sections };
    }
    assertSameFormats(formats, usedFormats);
    await writer.writeBatch(batch);
    onProgress(measureProgress(batch));
  }
  await context.yieldIfDue();
  await writer.finalizeFile();
  return { formats, sections };
}

function hasFurtherTrack(formats: TrackFormats, known: TrackFormats): boolean {
  return MEDIA_KINDS.some(kind => formats[kind] && !known[kind]);
}

/** Tracks cannot be added to a started file, so sound after a silent ad makes it start again. */
async function writeFile(
  formats: TrackFormats,
  job: RemuxJob,
): Promise<RemuxResult> {
  const { fileSystem } = job.context;
  fileSystem.deletePath(job.path);
  const handle = fileSystem.openFile(job.path, 'write');
  const writer = new Mp4Writer(handle, job.context);
  const result = await writeTracks(writer, formats, job).finally(() =>
    handle.close(),
  );
  return hasFurtherTrack(result.formats, formats)
    ? writeFile(result.formats, job)
    : result;
}

/** Copies the packets of sources, without re-encoding, into an MP4 at path that starts at time zero. */
export async function remuxTracks(job: RemuxJob): Promise<RemuxResult> {
  const formats: TrackFormats = {};
  for (const source of job.sources) {
    Object.assign(formats, await readInitialFormats(source, job.context));
  }
  return writeFile(formats, job);
}
