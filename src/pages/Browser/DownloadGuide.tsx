import React from 'react';

import type { IconName } from '@/components/graphics/Icon';
import CardGroup from '@/components/rows/CardGroup';
import ListRowContent from '@/components/rows/ListRowContent';
import { palette } from '@/styles/tokens';

const GUIDE_STEPS: { icon: IconName; label: string }[] = [
  { icon: 'web', label: 'Open a page with a video' },
  { icon: 'play-circle-outline', label: 'Play it for a moment' },
  { icon: 'download', label: 'Tap Download and pick a quality' },
];

/** The three steps that save a video. */
const DownloadGuide: React.FC = () => (
  <CardGroup>
    {GUIDE_STEPS.map(step => (
      <ListRowContent
        key={step.icon}
        {...step}
        iconColor={palette.accentText}
      />
    ))}
  </CardGroup>
);

export default DownloadGuide;
