import { useRef } from 'react';

import { shareMediaFile } from '@/store/library/shareMediaFile';
import type { MediaFile } from '@/types/library';
import { formatBytes } from '@/utils/format';

import { useAppDispatch } from '../redux';
import { useToast } from '../useToast';

/** From this size, copying a file for the share sheet takes a noticeable time. */
const SLOW_COPY_BYTES = 100_000_000;

/** Returns a function that shares one file at a time and reports a failure in a toast. */
export function useShareFile(): (mediaFile: MediaFile) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isSharingRef = useRef(false);

  function showError(message: string): void {
    showToast({ message, tone: 'error' });
  }

  return async ({ id, sizeBytes }) => {
    if (isSharingRef.current) {
      showToast({ message: 'Still preparing the previous share…' });
      return;
    }
    if (sizeBytes >= SLOW_COPY_BYTES) {
      showToast({ message: 'Preparing to share…' });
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
  };
}
