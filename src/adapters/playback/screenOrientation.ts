import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type {
  OrientationMode,
  PlaybackAdapters,
} from '@/types/adapters/playback';
import { ignoreRejection } from '@/utils/ignoreRejection';

const LOCKS_BY_MODE: Record<OrientationMode, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  automatic: OrientationLock.DEFAULT,
};

export function createNativeScreenOrientation(): PlaybackAdapters['screenOrientation'] {
  return {
    setMode(mode) {
      // Android rejects once the activity is destroyed; the next one starts in portrait.
      ignoreRejection(lockAsync(LOCKS_BY_MODE[mode]));
    },
  };
}
