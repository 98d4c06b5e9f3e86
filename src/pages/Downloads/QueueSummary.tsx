import React from 'react';
import { StyleSheet, Text } from 'react-native';

import { useAppSelector } from '@/hooks/redux';
import { formatSpeed } from '@/services/downloads/text/progressText';
import { selectQueueTotals } from '@/store/downloads/queueSelectors';
import {
  selectActiveTaskCount,
  selectPausedTaskCount,
  selectRunningTasks,
} from '@/store/downloads/selectors';
import type { RootState } from '@/store/types';
import { typography } from '@/styles/tokens';
import { formatTimeLeft, joinMetadata } from '@/utils/format';

function selectSummary(state: RootState): string {
  const runningCount = selectRunningTasks(state).length;
  if (runningCount === 0) {
    const waitingCount = selectActiveTaskCount(state);
    const pausedCount = selectPausedTaskCount(state);
    return joinMetadata(
      waitingCount > 0 && `${waitingCount} waiting`,
      pausedCount > 0 && `${pausedCount} paused`,
    );
  }
  const { speedBps, remainingMs } = selectQueueTotals(state);
  return joinMetadata(
    `${runningCount} running`,
    speedBps > 0 && formatSpeed(speedBps),
    remainingMs !== undefined && formatTimeLeft(remainingMs),
  );
}

/** The total speed and the time left. */
const QueueSummary: React.FC = () => {
  const summary = useAppSelector(selectSummary);
  return <Text style={styles.summary}>{summary}</Text>;
};

const styles = StyleSheet.create({
  summary: { ...typography.caption, ...typography.tabular, flex: 1 },
});

export default QueueSummary;
