import React from 'react';

import CardSection from '@/components/rows/CardSection';
import SwitchRow from '@/components/rows/SwitchRow';

import PickerRow from './PickerRow';
import SubtitleSample from './SubtitleSample';
import { useSetting } from './useSetting';

const SUBTITLE_SCALE_OPTIONS = [0.75, 1, 1.25, 1.5, 1.75, 2].map(value => ({
  label: `${value * 100}%`,
  value,
}));

/** The sample comes first, so that it stays in view above the open wheel on iOS. */
const PlayerSection: React.FC = () => {
  const subtitleScale = useSetting('subtitleScale');
  const backgroundPlay = useSetting('backgroundPlay');

  return (
    <CardSection title="Player">
      <SubtitleSample scale={subtitleScale.value} />
      <PickerRow
        label="Subtitle size"
        icon="format-size"
        options={SUBTITLE_SCALE_OPTIONS}
        {...subtitleScale}
      />
      <SwitchRow
        label="Background play"
        icon="headphones"
        description="Hear videos outside the app."
        {...backgroundPlay}
      />
    </CardSection>
  );
};

export default PlayerSection;
