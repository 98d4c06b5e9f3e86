import React from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import AdjustableView from '@/components/controls/AdjustableView';
import { SKIP_INTERVAL_MS } from '@/constants/playback';
import { useAppDispatch } from '@/hooks/redux';
import { seekByOffset } from '@/store/playback/transportThunks';

import SkipIndicator from './SkipIndicator';
import type { AdjustableLevel } from './useLevelControl';
import { useTemporaryValue } from './useTemporaryValue';

/** The length in pt of a swipe from 0% to 100%. */
const FULL_SWIPE_DISTANCE = 280;
const SWIPE_ACTIVATION_DISTANCE = 12;
/** Swipes from the top and bottom edges belong to the system. */
const SYSTEM_EDGE_HEIGHT = 32;
const DOUBLE_TAP_DELAY_MS = 250;
const SKIP_INDICATOR_DURATION_MS = 800;
const SCREEN_READER_STEP = 0.1;

interface GestureZoneProps {
  label: string;
  level: AdjustableLevel;
  skipDirection: 1 | -1;
  isLocked: boolean;
  onTap: () => void;
  onGestureStart: () => void;
}

/** One half of the screen: a vertical swipe adjusts its level, and a double tap skips. */
const GestureZone: React.FC<GestureZoneProps> = ({
  label,
  level,
  skipDirection,
  isLocked,
  onTap,
  onGestureStart,
}) => {
  const dispatch = useAppDispatch();
  const [skippedMs = 0, setSkippedMs] = useTemporaryValue<number>(
    SKIP_INDICATOR_DURATION_MS,
  );

  function handleDoubleTap(): void {
    const offsetMs = skipDirection * SKIP_INTERVAL_MS;
    onGestureStart();
    dispatch(seekByOffset(offsetMs));
    setSkippedMs(skippedMs + offsetMs);
  }

  function handleAdjust(direction: 1 | -1): void {
    if (!isLocked) {
      level.refreshLevel();
      void level.adjustLevel(direction * SCREEN_READER_STEP);
    }
  }

  const swipe = Gesture.Pan()
    .withTestId(`${label} swipe`)
    .runOnJS(true)
    .enabled(!isLocked)
    .hitSlop({ vertical: -SYSTEM_EDGE_HEIGHT })
    .activeOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onBegin(level.refreshLevel)
    .onStart(onGestureStart)
    .onChange(({ changeY }) =>
      level.adjustLevel(-changeY / FULL_SWIPE_DISTANCE),
    );
  const doubleTap = Gesture.Tap()
    .withTestId(`${label} double tap`)
    .runOnJS(true)
    .enabled(!isLocked)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart(handleDoubleTap);
  const tap = Gesture.Tap()
    .withTestId(`${label} tap`)
    .runOnJS(true)
    .onStart(onTap);

  return (
    <GestureDetector
      gesture={Gesture.Race(swipe, Gesture.Exclusive(doubleTap, tap))}
    >
      <View style={styles.zone}>
        <AdjustableView
          label={label}
          valueText={`${level.percent}%`}
          onAdjust={handleAdjust}
          style={styles.zone}
        />
        {skippedMs !== 0 && <SkipIndicator offsetMs={skippedMs} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  zone: { flex: 1 },
});

export default GestureZone;
