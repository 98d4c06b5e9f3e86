import { useNavigation } from '@react-navigation/native';

import { deleteMediaFiles } from '@/store/library/deleteMediaFiles';
import { moveMediaFiles } from '@/store/library/moveMediaFiles';
import { selectLockerStatus } from '@/store/locker/selectors';
import { formatCount } from '@/utils/format';

import { useAppDispatch, useAppSelector } from './redux';
import { useToast } from './useToast';

interface FileOperations {
  /** Without a PIN, moving into the Locker opens PIN Setup, which completes the move. */
  moveFiles: (ids: string[], locked: boolean) => Promise<void>;
  deleteFiles: (ids: string[]) => Promise<void>;
}

/** Returns functions that move or delete media files and report the outcome in a toast. */
export function useFileOperations(): FileOperations {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const lockerStatus = useAppSelector(selectLockerStatus);

  function reportOutcome(
    ids: string[],
    failedIds: string[],
    outcome: string,
  ): void {
    showToast(
      failedIds.length > 0
        ? {
            message: `${formatCount(failedIds.length, 'file')} could not be ${outcome}. Try again.`,
            tone: 'error',
          }
        : {
            message: `${formatCount(ids.length, 'file')} ${outcome}`,
            tone: 'success',
          },
    );
  }

  async function moveFiles(ids: string[], locked: boolean): Promise<void> {
    if (!locked || lockerStatus === 'has_pin') {
      const { failedIds } = await dispatch(moveMediaFiles({ ids, locked }));
      const destination = locked ? 'Locker' : 'Library';
      reportOutcome(ids, failedIds, `moved to the ${destination}`);
    } else if (lockerStatus === 'no_pin') {
      navigation.navigate('PinSetup', { mediaFileIdsToLock: ids });
    } else {
      showToast({
        message: 'The Locker is unavailable. Open its tab to try again.',
        tone: 'error',
      });
    }
  }

  async function deleteFiles(ids: string[]): Promise<void> {
    const { failedIds } = await dispatch(deleteMediaFiles(ids));
    reportOutcome(ids, failedIds, 'deleted');
  }

  return { moveFiles, deleteFiles };
}
