import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import React from 'react';

import { useAppSelector } from '@/hooks/redux';
import { selectQueueIds, selectQueueIndex } from '@/store/playback/selectors';

import QueueRow from './QueueRow';

const VISIBLE_PREVIOUS_ROW_COUNT = 2;

const renderRow: ListRenderItem<string> = ({ item }) => (
  <QueueRow mediaFileId={item} />
);

/** The audio queue, scrolled to the current file. */
const QueueList: React.FC = () => {
  const queueIds = useAppSelector(selectQueueIds);
  const queueIndex = useAppSelector(selectQueueIndex);

  return (
    <FlashList
      data={queueIds}
      keyExtractor={id => id}
      renderItem={renderRow}
      initialScrollIndex={Math.max(queueIndex - VISIBLE_PREVIOUS_ROW_COUNT, 0)}
    />
  );
};

export default QueueList;
