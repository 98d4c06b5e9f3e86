import { useStore } from 'react-redux';

import type { DeleteOriginalsDialogProps } from '@/components/media/DeleteOriginalsDialog';
import type { ToastContent } from '@/components/overlays/Toast';
import {
  deletionOfferAnswered,
  type ImportDestination,
} from '@/store/library/importSlice';
import { type ImportResult, importVideos } from '@/store/library/importVideos';
import { selectImportState } from '@/store/library/selectors';
import { selectIsLockerOpen } from '@/store/locker/selectors';
import type { RootState } from '@/store/types';
import { formatCount } from '@/utils/format';

import { useAppDispatch, useAppSelector } from '../redux';
import { useAdapters } from '../useAdapters';
import { useToast } from '../useToast';

const FAILURE_MESSAGES = {
  no_space: 'Not enough space. Free some space and try again.',
  unreadable: 'A video could not be read, so it was not imported.',
};

interface VideoImport {
  isImporting: boolean;
  deletionOffer?: DeleteOriginalsDialogProps;
  startImport: () => void;
}

function describeOriginals(
  originalCount: number,
  deletedCount: number,
): ToastContent {
  const keptCount = originalCount - deletedCount;
  if (keptCount === 0) {
    return {
      message: `${formatCount(deletedCount, 'original')} deleted from your gallery`,
      tone: 'success',
    };
  }
  return {
    message: `${formatCount(keptCount, 'original')} ${keptCount === 1 ? 'is' : 'are'} still in your gallery.`,
  };
}

/** Imports videos from the gallery into destination, then offers to delete their originals. */
export function useVideoImport(destination: ImportDestination): VideoImport {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const showToast = useToast();
  const { gallery } = useAdapters();
  const { isImporting, offeredOriginals } = useAppSelector(state =>
    selectImportState(state, destination),
  );

  function reportImport({ importedCount, failure }: ImportResult): void {
    const summary =
      importedCount > 0
        ? `${formatCount(importedCount, 'video')} imported. `
        : '';
    const isOfferHidden =
      destination === 'locker' && !selectIsLockerOpen(store.getState());
    if (failure) {
      showToast({
        message: summary + FAILURE_MESSAGES[failure],
        tone: 'error',
      });
    } else if (importedCount > 0 && isOfferHidden) {
      showToast({
        message: `${summary}Enter your PIN to remove ${importedCount === 1 ? 'it' : 'them'} from your gallery.`,
        tone: 'success',
      });
    }
  }

  async function answerOffer(isAccepted: boolean): Promise<void> {
    dispatch(deletionOfferAnswered(destination));
    const deletedCount = isAccepted
      ? await gallery.deleteOriginals(offeredOriginals).catch(() => 0)
      : 0;
    showToast(describeOriginals(offeredOriginals.length, deletedCount));
  }

  return {
    isImporting,
    deletionOffer:
      offeredOriginals.length > 0
        ? {
            originalCount: offeredOriginals.length,
            onConfirm: () => answerOffer(true),
            onCancel: () => answerOffer(false),
          }
        : undefined,
    startImport: () =>
      void dispatch(importVideos(destination)).then(reportImport),
  };
}
