import React from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import PageHeader from '@/components/layout/PageHeader';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectActiveTaskCount,
  selectPausedTaskCount,
} from '@/store/downloads/selectors';
import {
  pauseAllDownloads,
  resumeAllDownloads,
} from '@/store/downloads/taskThunks';
import { controlSizes, spacingScale } from '@/styles/tokens';

import QueueSummary from './QueueSummary';

/** The page title, the totals and the actions for the whole queue. */
const QueueHeader: React.FC = () => {
  const dispatch = useAppDispatch();
  const canPause = useAppSelector(selectActiveTaskCount) > 0;
  const canResume = useAppSelector(selectPausedTaskCount) > 0;
  const handlePauseAll = (): void => dispatch(pauseAllDownloads());
  const handleResumeAll = (): void => dispatch(resumeAllDownloads());

  return (
    <>
      <PageHeader title="Downloads">
        {canPause && (
          <Button
            variant="pill"
            icon="pause"
            label="Pause all"
            onPress={handlePauseAll}
          />
        )}
        {canResume && !canPause && (
          <Button
            variant="pill"
            icon="download"
            label="Resume all"
            onPress={handleResumeAll}
          />
        )}
      </PageHeader>
      {(canPause || canResume) && (
        <View style={styles.summary}>
          <QueueSummary />
          {canResume && canPause && (
            <Button
              variant="link"
              label="Resume all"
              onPress={handleResumeAll}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    // The link's height is reserved, so that pausing a task does not move its row.
    minHeight: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.gutter,
    marginTop: -spacingScale.xs,
  },
});

export default QueueHeader;
