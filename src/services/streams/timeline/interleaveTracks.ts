import type { MediaKind } from '@/types/library';

import type { PacketBatch } from '../packets';
import { markTimestampJumps } from './markTimestampJumps';
import { getEarliestStart, measureSpans } from './spans';
import { type Section, startSection } from './startSection';
import { MAX_TRACK_SKEW_SECONDS } from './tolerances';
import { TrackCursor } from './TrackCursor';

export interface OutputBatch extends PacketBatch {
  /** The kinds of which no packet follows this batch. */
  endedKinds: MediaKind[];
}

/** Returns the unfinished cursors that are not far ahead of the others, in track order. */
function listDueCursors(cursors: TrackCursor[]): TrackCursor[] {
  const unfinished = cursors.filter(({ nextBatch }) => nextBatch);
  const earliest = Math.min(...unfinished.map(cursor => cursor.getPosition()));
  return unfinished.filter(
    cursor => cursor.getPosition() - earliest <= MAX_TRACK_SKEW_SECONDS,
  );
}

/** Returns whether cursor's next batch starts a little after the packets before it end. */
function isAtShortPause(cursor: TrackCursor): boolean {
  const start = getEarliestStart(measureSpans(cursor.nextBatch!));
  const pause = start + cursor.offsetSeconds - cursor.getPosition();
  return pause > 0 && pause <= MAX_TRACK_SKEW_SECONDS;
}

/** Lets waitingCursors, all of which are at a timestamp jump, continue. */
function resolveJump(
  waitingCursors: TrackCursor[],
  allCursors: TrackCursor[],
  onSection: (section: Section) => void,
): void {
  const [first] = waitingCursors;
  // Closing a pause in one track alone would put it out of step with the other.
  if (waitingCursors.length < allCursors.length && isAtShortPause(first)) {
    first.nextBatch!.startsSection = false;
    return;
  }
  const section = startSection(waitingCursors);
  if (first === allCursors[0]) {
    onSection(section);
  }
}

/**
 * Yields the batches of all tracks in time order, on one timeline that starts at zero.
 * A track that reaches a timestamp jump waits for the other to reach it too.
 */
export async function* interleaveTracks(
  tracks: AsyncIterable<PacketBatch>[],
  onSection: (section: Section) => void,
): AsyncGenerator<OutputBatch> {
  const cursors = tracks.map(
    track => new TrackCursor(markTimestampJumps(track)),
  );
  try {
    for (const cursor of cursors) {
      await cursor.readAhead();
    }
    while (cursors.some(({ nextBatch }) => nextBatch)) {
      const dueCursors = listDueCursors(cursors);
      const [earliest] = dueCursors
        .filter(({ nextBatch }) => !nextBatch?.startsSection)
        .sort((first, second) => first.getPosition() - second.getPosition());
      if (earliest) {
        const batch = await earliest.takeBatch();
        yield { ...batch, endedKinds: earliest.listEndedKinds() };
      } else {
        resolveJump(dueCursors, cursors, onSection);
      }
    }
  } finally {
    await Promise.all(cursors.map(cursor => cursor.closeTrack()));
  }
}
