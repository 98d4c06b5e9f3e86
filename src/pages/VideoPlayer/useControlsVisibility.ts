import { useEffect, useState } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { selectIsPlaying } from '@/store/playback/selectors';

const HIDE_DELAY_MS = 3500;

interface ControlsVisibility {
  isVisible: boolean;
  /** Also restarts the delay before the controls hide. */
  showControls: () => void;
  hideControls: () => void;
  /** While held, by a drag or an open sheet, the controls do not hide by themselves. */
  setIsHeld: (isHeld: boolean) => void;
}

/** Hides idle controls during playback, unless a screen reader is on, and shows them when it stops. */
export function useControlsVisibility(): ControlsVisibility {
  const { screenReader } = useAdapters();
  const isPlaying = useAppSelector(selectIsPlaying);
  const [wasPlaying, setWasPlaying] = useState(isPlaying);
  const [isVisible, setIsVisible] = useState(true);
  const [isHeld, setIsHeld] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  if (isPlaying !== wasPlaying) {
    setWasPlaying(isPlaying);
    setIsVisible(isVisible || !isPlaying);
  }

  useEffect(() => {
    if (!isVisible || !isPlaying || isHeld) {
      return undefined;
    }
    const timer = setTimeout(
      async () => setIsVisible(await screenReader.isEnabled()),
      HIDE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isVisible, isPlaying, isHeld, touchCount, screenReader]);

  return {
    isVisible,
    showControls() {
      setIsVisible(true);
      setTouchCount(count => count + 1);
    },
    hideControls() {
      setIsVisible(false);
      setIsHeld(false);
    },
    setIsHeld,
  };
}
