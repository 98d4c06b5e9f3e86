import React from 'react';

import Icon, { type IconName } from '@/components/graphics/Icon';
import { iconSizes, palette } from '@/styles/tokens';

import ListRow from './ListRow';

interface ChoiceRowProps {
  label: string;
  icon?: IconName;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive options, with a red check when selected. */
const ChoiceRow: React.FC<ChoiceRowProps> = ({ isSelected, ...rowProps }) => (
  <ListRow {...rowProps} role="radio" aria-checked={isSelected}>
    {isSelected && (
      <Icon name="check" size={iconSizes.md} color={palette.accentText} />
    )}
  </ListRow>
);

export default ChoiceRow;
