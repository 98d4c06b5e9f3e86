import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type {
  OrientationMode,
  PlaybackAdapters,
} from '@/types/adapters/playback';

const LOCKS_BY_MODE: Record<OrientationMode, OrientationLock> = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  automatic: OrientationLock.DEFAULT,
};

export function createNativeScreenOrientation(): PlaybackAdapters['screenOrientation'] {
  return {
    setMode(mode) {
      // Android rejects once the activity is gone; the next one starts in portrait.
      lockAsync(LOCKS_BY_MODE[mode]).catch(() => {});
    },
  };
}
