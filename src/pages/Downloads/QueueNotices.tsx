import React from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import NoticeCard from '@/components/status/NoticeCard';
import { useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import {
  selectActiveTaskCount,
  selectNotificationPermission,
} from '@/store/downloads/selectors';
import { palette, spacingScale } from '@/styles/tokens';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { useQueueBlocker } from './useQueueBlocker';

/** Explains why pending downloads wait, or show no progress outside the app. */
const QueueNotices: React.FC = () => {
  const { notifications } = useAdapters();
  const hasActiveTask = useAppSelector(selectActiveTaskCount) > 0;
  const isOffline = useQueueBlocker() === 'offline';
  const isDenied = useAppSelector(selectNotificationPermission) === 'denied';

  if (!hasActiveTask || !(isOffline || isDenied)) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {isOffline && (
        <NoticeCard
          icon="wifi-off"
          iconColor={palette.warning}
          message="No connection. Downloads continue when you are back online."
        />
      )}
      {isDenied && (
        <NoticeCard
          icon="bell-off-outline"
          iconColor={palette.warning}
          message="Notifications are off. Downloads still run, but progress shows only here."
        >
          <Button
            variant="link"
            label="Turn on"
            onPress={() => ignoreRejection(notifications.openSystemSettings())}
          />
        </NoticeCard>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notices: { gap: spacingScale.sm, marginBottom: spacingScale.sm },
});

export default QueueNotices;
