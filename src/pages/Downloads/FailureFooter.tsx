import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import { useAppDispatch } from '@/hooks/redux';
import { getFailureMessage } from '@/services/downloads/text/getFailureMessage';
import { openAddress } from '@/store/browser/thunks';
import { palette, spacingScale, typography } from '@/styles/tokens';
import type { DownloadTask } from '@/types/download';

interface FailureFooterProps {
  task: DownloadTask;
}

/** Shows why a task failed, and offers its page where a new link or another quality may help. */
const FailureFooter: React.FC<FailureFooterProps> = ({ task }) => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const offersPage =
    !task.isPrivate &&
    (task.errorCode === 'http_4xx' || task.errorCode === 'unsupported');

  function handleOpenPage(): void {
    dispatch(openAddress(task.pageUrl));
    navigation.navigate('Home', { screen: 'Browser' });
  }

  return (
    <View style={styles.footer}>
      <Text style={styles.message}>{getFailureMessage(task)}</Text>
      {offersPage && (
        <Button
          variant="pill"
          label="Open page"
          onPress={handleOpenPage}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingVertical: spacingScale.sm,
  },
  message: { ...typography.metadata, flex: 1, color: palette.accentText },
  button: { maxWidth: '45%' },
});

export default FailureFooter;
