import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import React, { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '@/components/controls/Button';
import AdSlot from '@/components/layout/AdSlot';
import SectionHeader from '@/components/layout/SectionHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAdBanner } from '@/hooks/useAdBanner';
import { isTaskUnfinished } from '@/services/downloads/taskState';
import { clearCompletedDownloads } from '@/store/downloads/taskThunks';
import { spacingScale } from '@/styles/tokens';

import CancelDialog from './CancelDialog';
import CompletedRow from './CompletedRow';
import QueueNotices from './QueueNotices';
import RetryableRow from './RetryableRow';
import {
  COMPLETED_HEADER,
  type ListItem,
  selectListItems,
} from './selectListItems';
import UnfinishedRow from './UnfinishedRow';

/** Anchoring would keep a task that is added above the visible rows out of view. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface TaskListProps {
  bottomInset: number;
}

const getItemKey = (item: ListItem): string =>
  item === COMPLETED_HEADER ? item : item.id;

function getItemType(item: ListItem): string {
  if (item === COMPLETED_HEADER) {
    return item;
  }
  return isTaskUnfinished(item) ? 'unfinished' : item.state;
}

const TaskList: React.FC<TaskListProps> = ({ bottomInset }) => {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectListItems);
  const adBanner = useAdBanner('downloads');
  const [taskIdToCancel, setTaskIdToCancel] = useState<string>();

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => {
      if (item === COMPLETED_HEADER) {
        return (
          <SectionHeader title="Completed">
            <Button
              variant="link"
              label="Clear completed"
              onPress={() => dispatch(clearCompletedDownloads())}
            />
          </SectionHeader>
        );
      }
      if (isTaskUnfinished(item)) {
        return <UnfinishedRow task={item} onCancel={setTaskIdToCancel} />;
      }
      return item.state === 'completed' ? (
        <CompletedRow task={item} />
      ) : (
        <RetryableRow task={item} />
      );
    },
    [dispatch],
  );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ListHeaderComponent={QueueNotices}
        ListFooterComponent={<AdSlot {...adBanner} />}
        contentContainerStyle={{
          ...styles.content,
          paddingBottom: bottomInset + spacingScale.sm,
        }}
      />
      {taskIdToCancel !== undefined && (
        <CancelDialog
          taskId={taskIdToCancel}
          onClose={() => setTaskIdToCancel(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.gutter,
  },
});

export default TaskList;
