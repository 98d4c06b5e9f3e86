import { useCallback, useEffect, useRef, useState } from 'react';

import type { LevelControl } from '@/types/adapters/playback';
import { clampNumber } from '@/utils/clampNumber';

import { useTemporaryValue } from './useTemporaryValue';

const INDICATOR_DURATION_MS = 1200;
const DEFAULT_LEVEL = 0.5;

export interface AdjustableLevel {
  percent: number;
  /** True during a change and shortly after it. */
  isChanging: boolean;
  /** Reads the level again, which the hardware buttons or the system may have changed. */
  refreshLevel: () => void;
  /** Adds delta to the level, within 0 to 1, once the latest read has finished. */
  adjustLevel: (delta: number) => Promise<void>;
}

/** Tracks the level of control, and releases it when the player closes. */
export function useLevelControl(control: LevelControl): AdjustableLevel {
  // Android rounds the volume to steps, so a swipe accumulates here instead of reading it back.
  const levelRef = useRef(DEFAULT_LEVEL);
  const latestRead = useRef<Promise<void>>(undefined);
  const [percent, setPercent] = useState(DEFAULT_LEVEL * 100);
  const [isChanging = false, setIsChanging] = useTemporaryValue<true>(
    INDICATOR_DURATION_MS,
  );

  const storeLevel = useCallback((level: number) => {
    levelRef.current = clampNumber(level, 0, 1);
    setPercent(Math.round(levelRef.current * 100));
  }, []);

  // getLevel rejects on some Android phones under adaptive brightness; levelRef then keeps its value.
  const refreshLevel = useCallback(() => {
    latestRead.current = control.getLevel().then(storeLevel, () => {});
  }, [control, storeLevel]);

  useEffect(() => {
    refreshLevel();
    return () => control.releaseControl();
  }, [control, refreshLevel]);

  return {
    percent,
    isChanging,
    refreshLevel,
    async adjustLevel(delta) {
      await latestRead.current;
      storeLevel(levelRef.current + delta);
      control.setLevel(levelRef.current);
      setIsChanging(true);
    },
  };
}
