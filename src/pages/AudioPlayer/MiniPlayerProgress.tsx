import React from 'react';

import PositionBar from '@/components/player/PositionBar';
import { useAppSelector } from '@/hooks/redux';
import { selectDurationMs, selectPositionMs } from '@/store/playback/selectors';

/** Reads the position itself, so that a playback tick does not render the whole mini player. */
const MiniPlayerProgress: React.FC = () => {
  const positionMs = useAppSelector(selectPositionMs);
  const durationMs = useAppSelector(selectDurationMs);

  return <PositionBar positionMs={positionMs} durationMs={durationMs} />;
};

export default MiniPlayerProgress;
