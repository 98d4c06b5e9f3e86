import React from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import Button from '@/components/controls/Button';
import Icon from '@/components/graphics/Icon';
import { useKeyboardHeight } from '@/components/layout/useKeyboardHeight';
import {
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

const MAX_TOAST_WIDTH = 520;

/** Paper's Snackbar has this vertical margin around its content. */
const SNACKBAR_CONTENT_MARGIN = 14;

const ICONS_BY_TONE = {
  success: { name: 'check-circle', color: palette.success },
  error: { name: 'alert-circle', color: palette.accentText },
} as const;

export interface ToastContent {
  /** Never names a media file: a toast can still be visible after the Locker closes. */
  message: string;
  tone?: keyof typeof ICONS_BY_TONE;
  action?: { label: string; onPress: () => void };
}

interface ToastProps extends ToastContent {
  /** Height in pt to keep clear above the bottom safe-area inset. */
  bottomOffset: number;
  onDismiss: () => void;
}

/** A snackbar above the keyboard and every sheet and dialog. It shows for as long as it is mounted. */
const Toast: React.FC<ToastProps> = ({
  message,
  tone,
  action,
  bottomOffset,
  onDismiss,
}) => {
  const bottom = Math.max(bottomOffset, useKeyboardHeight());

  function handleActionPress(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Portal>
      <Snackbar
        visible
        duration={Infinity}
        onDismiss={onDismiss}
        wrapperStyle={[styles.wrapper, { bottom }]}
        style={styles.surface}
      >
        <View style={styles.row}>
          {tone && <Icon {...ICONS_BY_TONE[tone]} size={iconSizes.md} />}
          <Text style={styles.message}>{message}</Text>
          {action && (
            <Button
              variant="link"
              label={action.label}
              onPress={handleActionPress}
            />
          )}
        </View>
      </Snackbar>
    </Portal>
  );
};

const styles = StyleSheet.create({
  wrapper: {
    maxWidth: MAX_TOAST_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacingScale.sm,
  },
  surface: { borderRadius: cornerRadii.card },
  row: {
    minHeight: controlSizes.row,
    marginVertical: -SNACKBAR_CONTENT_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  message: {
    ...typography.bodySmall,
    flex: 1,
    paddingVertical: spacingScale.md,
  },
});

export default Toast;
