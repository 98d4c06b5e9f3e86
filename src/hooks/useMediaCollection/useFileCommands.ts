import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { deleteMediaFiles } from '@/store/library/deleteMediaFiles';
import { moveMediaFiles } from '@/store/library/moveMediaFiles';
import { shareMediaFile } from '@/store/library/shareMediaFile';
import { selectLockerStatus } from '@/store/locker/selectors';
import type { MediaFile } from '@/types/library';
import { formatBytes, formatCount } from '@/utils/format';

import { useAppDispatch, useAppSelector } from '../redux';
import { useToast } from '../useToast';

/** From this size, copying a file for the share sheet takes a noticeable time. */
const SLOW_COPY_BYTES = 100_000_000;

interface FileCommands {
  shareFile: (mediaFile: MediaFile) => Promise<void>;
  moveFiles: (ids: string[], locked: boolean) => Promise<void>;
  deleteFiles: (ids: string[]) => Promise<void>;
}

/** Returns the operations on files, each of which reports its outcome in a toast. */
export function useFileCommands(): FileCommands {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const lockerStatus = useAppSelector(selectLockerStatus);
  const isSharingRef = useRef(false);

  function showError(message: string): void {
    showToast({ message, tone: 'error' });
  }

  function reportOutcome(
    ids: string[],
    failedIds: string[],
    outcome: string,
  ): void {
    if (failedIds.length > 0) {
      showError(
        `${formatCount(failedIds.length, 'file')} could not be ${outcome}. Try again.`,
      );
    } else {
      showToast({
        message: `${formatCount(ids.length, 'file')} ${outcome}`,
        tone: 'success',
      });
    }
  }

  async function shareFile({ id, sizeBytes }: MediaFile): Promise<void> {
    if (isSharingRef.current || sizeBytes >= SLOW_COPY_BYTES) {
      showToast({ message: 'Preparing to share…' });
    }
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    try {
      const { shortfallBytes } = await dispatch(shareMediaFile(id));
      if (shortfallBytes > 0) {
        showError(
          `Not enough space to share. Free ${formatBytes(shortfallBytes)} and try again.`,
        );
      }
    } catch {
      showError('The file could not be shared. Try again.');
    }
    isSharingRef.current = false;
  }

  async function moveFiles(ids: string[], locked: boolean): Promise<void> {
    if (!locked || lockerStatus === 'has_pin') {
      const { failedIds } = await dispatch(moveMediaFiles({ ids, locked }));
      reportOutcome(
        ids,
        failedIds,
        `moved to the ${locked ? 'Locker' : 'Library'}`,
      );
    } else if (lockerStatus === 'no_pin') {
      navigation.navigate('PinSetup', { mediaFileIdsToLock: ids });
    } else {
      showError('The Locker is unavailable. Open the Locker tab to try again.');
    }
  }

  async function deleteFiles(ids: string[]): Promise<void> {
    const { failedIds } = await dispatch(deleteMediaFiles(ids));
    reportOutcome(ids, failedIds, 'deleted');
  }

  return { shareFile, moveFiles, deleteFiles };
}
