import type { MediaFile } from '@/types/library';

import {
  getJournalPath,
  getMediaDirectory,
  getRelocatedPath,
  JOURNAL_EXTENSION,
} from './mediaPaths';
import type { UnrecordedMedia } from './recoverEntry';
import type { StoredFiles } from './scanMediaDirectories';

/** The changes that make the records and the sidecars agree with the media on the disk. */
export interface ReconciliationPlan {
  idsToLock: string[];
  idsToUnlock: string[];
  presenceChanges: { id: string; isMissing: boolean }[];
  unrecordedMedia: UnrecordedMedia[];
  sidecarMoves: { sourcePath: string; destinationPath: string }[];
  /** Sidecars with neither media nor a record. */
  orphanPaths: string[];
  /** To delete once the state is written. */
  journalPaths: string[];
}

function planRecordChanges(
  plan: ReconciliationPlan,
  { id, locked, isMissing = false }: MediaFile,
  media: StoredFiles['media'],
): void {
  if (media && media.locked !== locked) {
    (media.locked ? plan.idsToLock : plan.idsToUnlock).push(id);
  }
  if (isMissing !== !media) {
    plan.presenceChanges.push({ id, isMissing: !media });
  }
}

function planSidecarChanges(
  plan: ReconciliationPlan,
  { id, locked }: Pick<MediaFile, 'id' | 'locked'>,
  sidecarPaths: string[],
): void {
  for (const sourcePath of sidecarPaths) {
    if (!sourcePath.startsWith(getMediaDirectory(locked))) {
      const destinationPath = getRelocatedPath(sourcePath, locked);
      plan.sidecarMoves.push({ sourcePath, destinationPath });
    }
    if (sourcePath.endsWith(JOURNAL_EXTENSION)) {
      plan.journalPaths.push(getJournalPath({ id, locked }));
    }
  }
}

/** The directory of the media decides locked; for missing media, the record does. */
export function buildReconciliationPlan(
  mediaFiles: MediaFile[],
  storedFilesById: Map<string, StoredFiles>,
): ReconciliationPlan {
  const plan: ReconciliationPlan = {
    idsToLock: [],
    idsToUnlock: [],
    presenceChanges: [],
    unrecordedMedia: [],
    sidecarMoves: [],
    orphanPaths: [],
    journalPaths: [],
  };
  const unrecordedFilesById = new Map(storedFilesById);

  for (const mediaFile of mediaFiles) {
    const { id } = mediaFile;
    const { media, sidecarPaths = [] } = storedFilesById.get(id) ?? {};
    const { locked } = media ?? mediaFile;
    planRecordChanges(plan, mediaFile, media);
    planSidecarChanges(plan, { id, locked }, sidecarPaths);
    unrecordedFilesById.delete(id);
  }

  for (const [id, { media, sidecarPaths }] of unrecordedFilesById) {
    if (media) {
      plan.unrecordedMedia.push({ ...media, id, sidecarPaths });
      planSidecarChanges(plan, { id, locked: media.locked }, sidecarPaths);
    } else {
      plan.orphanPaths.push(...sidecarPaths);
    }
  }
  return plan;
}
