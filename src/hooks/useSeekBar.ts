import { useState } from 'react';

import type { SeekSliderProps } from '@/components/player/SeekSlider';
import { selectDurationMs, selectPositionMs } from '@/store/playback/selectors';
import { seekToPosition } from '@/store/playback/transportThunks';

import { useAppDispatch, useAppSelector } from './redux';

/** Returns the props of a SeekSlider. The calling component re-renders on every playback tick. */
export function useSeekBar(): SeekSliderProps {
  const dispatch = useAppDispatch();
  const positionMs = useAppSelector(selectPositionMs);
  const durationMs = useAppSelector(selectDurationMs);
  const [draggedPositionMs, setDraggedPositionMs] = useState<number>();

  return {
    positionMs: draggedPositionMs ?? positionMs,
    durationMs,
    onDragStart: setDraggedPositionMs,
    // The slider can report a value outside a drag.
    onDrag: targetMs =>
      setDraggedPositionMs(previousMs =>
        previousMs === undefined ? undefined : targetMs,
      ),
    onSeek(targetMs) {
      dispatch(seekToPosition(targetMs));
      setDraggedPositionMs(undefined);
    },
  };
}
