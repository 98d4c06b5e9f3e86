import React from 'react';

import ListRow from '@/components/rows/ListRow';

import RowChevron from './RowChevron';

type LinkRowProps = Omit<React.ComponentProps<typeof ListRow>, 'children'>;

/** A row that opens a screen or dialog. */
const LinkRow: React.FC<LinkRowProps> = props => (
  <ListRow {...props}>
    <RowChevron direction="right" />
  </ListRow>
);

export default LinkRow;
