import React from 'react';

import IconCircle from '@/components/graphics/IconCircle';
import { iconSizes, palette } from '@/styles/tokens';

const DIAMETER = 32;

interface DownloadMarkProps {
  isPrimary: boolean;
}

/** The round download icon at the end of a pressable row. */
const DownloadMark: React.FC<DownloadMarkProps> = ({ isPrimary }) => (
  <IconCircle
    icon="download"
    iconSize={iconSizes.sm}
    fillColor={isPrimary ? palette.accentFill : palette.controlFill}
    diameter={DIAMETER}
  />
);

export default DownloadMark;
