import type { FileSystem } from '@/types/adapters/fileSystem';
import type { MediaKind, SubtitleFormat } from '@/types/library';
import type { StreamPlan } from '@/types/stream';

import { DamagedSegmentError } from './DamagedSegmentError';
import { createMergeContext, type MergeContext } from './mergeContext';
import { type TrackSource, remuxTracks } from './mux/remuxTracks';
import { MEDIA_KINDS } from './packets';
import { type DownloadedTrack, inspectTrack } from './segments/inspectTrack';
import { formatWebVtt } from './subtitles/formatWebVtt';
import { readSubtitleCues } from './subtitles/readSubtitleCues';
import type { Section } from './timeline/startSection';

export interface MergeOptions {
  plan: StreamPlan;
  fileSystem: FileSystem;
  /** An optional segment may have no file at its path. */
  getSegmentPath(trackIndex: number, segmentIndex: number): string;
  outputDirectory: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

interface MergedSubtitle {
  path: string;
  label: string;
  format: SubtitleFormat;
}

interface MergedStream {
  path: string;
  extension: 'mp4' | 'm4a';
  subtitles: MergedSubtitle[];
}

async function listTrackSources(
  tracks: DownloadedTrack[],
  context: MergeContext,
): Promise<TrackSource[]> {
  const hasAudioTrack = tracks.some(({ role }) => role === 'audio');
  const sources: TrackSource[] = [];
  for (const track of tracks) {
    if (track.role !== 'subtitles') {
      const kinds: MediaKind[] = hasAudioTrack ? [track.role] : MEDIA_KINDS;
      sources.push({ files: await inspectTrack(track, context), kinds });
    }
  }
  return sources;
}

async function writeSubtitles(
  tracks: DownloadedTrack[],
  sections: Section[],
  outputDirectory: string,
  context: MergeContext,
): Promise<MergedSubtitle[]> {
  const subtitles: MergedSubtitle[] = [];
  for (const track of tracks.filter(({ role }) => role === 'subtitles')) {
    const cues = await readSubtitleCues(track, sections, context);
    if (cues.length > 0) {
      const path = `${outputDirectory}/merged-${subtitles.length}.vtt`;
      context.fileSystem.writeFile(path, formatWebVtt(cues));
      subtitles.push({
        path,
        label: track.label ?? 'Subtitles',
        format: 'vtt',
      });
    }
  }
  return subtitles;
}

/**
 * Joins a plan's downloaded segments into one unfragmented MP4, and one WebVTT file per subtitle track.
 * On failure it deletes its output and any damaged segment, so that a retry downloads only those again.
 */
export async function mergeStream({
  plan,
  fileSystem,
  getSegmentPath,
  outputDirectory,
  signal,
  onProgress,
}: MergeOptions): Promise<MergedStream> {
  const context = createMergeContext(fileSystem, signal);
  const path = `${outputDirectory}/merged.mp4`;
  const tracks = plan.tracks.map<DownloadedTrack>((track, trackIndex) => ({
    ...track,
    getSegmentPath: segmentIndex => getSegmentPath(trackIndex, segmentIndex),
  }));

  try {
    fileSystem.createDirectory(outputDirectory);
    const sources = await listTrackSources(tracks, context);
    const { formats, sections } = await remuxTracks({
      sources,
      path,
      context,
      onProgress,
    });
    const subtitles = await writeSubtitles(
      tracks,
      sections,
      outputDirectory,
      context,
    );
    onProgress(1);
    return { path, extension: formats.video ? 'mp4' : 'm4a', subtitles };
  } catch (error) {
    const damagedPaths =
      error instanceof DamagedSegmentError ? error.paths : [];
    [path, ...damagedPaths].forEach(fileSystem.deletePath);
    throw error;
  }
}
