import type { PlaybackSession, RepeatMode } from '@/types/playback';

/** Returns the id after (1) or before (-1) the current one. Only repeatMode "all" wraps around. */
export function getAdjacentQueueId(
  { queueIds, mediaFileId }: Pick<PlaybackSession, 'queueIds' | 'mediaFileId'>,
  offset: 1 | -1,
  repeatMode: RepeatMode,
): string | undefined {
  const index = queueIds.indexOf(mediaFileId) + offset;
  return repeatMode === 'all'
    ? queueIds.at(index % queueIds.length)
    : queueIds[index];
}
