import type { IconName } from '@/components/graphics/Icon';
import { selectPlaybackStatus } from '@/store/playback/selectors';
import { togglePlayback } from '@/store/playback/transportThunks';
import type { PlaybackStatus } from '@/types/playback';

import { useAppDispatch, useAppSelector } from './redux';

interface PlayButtonAppearance {
  icon: IconName;
  label: string;
  disabled?: boolean;
}

const APPEARANCES_BY_STATUS: Record<PlaybackStatus, PlayButtonAppearance> = {
  playing: { icon: 'pause', label: 'Pause' },
  paused: { icon: 'play', label: 'Play' },
  ended: { icon: 'replay', label: 'Replay' },
  missing: { icon: 'play', label: 'Play', disabled: true },
  unplayable: { icon: 'play', label: 'Play', disabled: true },
};

/** Returns the props of the IconButton that plays, pauses or replays the current file. */
export function usePlayButton(): PlayButtonAppearance & {
  onPress: () => void;
} {
  const dispatch = useAppDispatch();
  return {
    ...APPEARANCES_BY_STATUS[useAppSelector(selectPlaybackStatus)],
    onPress: () => dispatch(togglePlayback()),
  };
}
