import React from 'react';

import IconButton from '@/components/controls/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectViewOptions } from '@/store/library/selectors';
import { viewOptionsChanged } from '@/store/library/slice';

const BUTTONS_BY_LAYOUT = {
  list: { icon: 'format-list-bulleted', label: 'Show as list' },
  grid: { icon: 'view-grid-outline', label: 'Show as grid' },
} as const;

/** Switches between the grid and the list. */
const LayoutToggle: React.FC = () => {
  const dispatch = useAppDispatch();
  const { layout } = useAppSelector(selectViewOptions);
  const otherLayout = layout === 'grid' ? 'list' : 'grid';

  return (
    <IconButton
      {...BUTTONS_BY_LAYOUT[otherLayout]}
      onPress={() => dispatch(viewOptionsChanged({ layout: otherLayout }))}
    />
  );
};

export default LayoutToggle;
