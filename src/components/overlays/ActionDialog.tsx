import React from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import { Dialog } from 'react-native-paper';

import Button from '@/components/controls/Button';
import {
  cornerRadii,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

import ModalPortal from './ModalPortal';
import { useDialogSize } from './useDialogSize';

/** The scrim is drawn outside Paper's Dialog, so that it also covers the area behind the keyboard. */
const TRANSPARENT_BACKDROP_THEME = {
  colors: { backdrop: palette.transparent },
};

interface ActionDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Null omits the cancel button, for a dialog that only informs. */
  cancelLabel?: string | null;
  onCancel: () => void;
  isLoading?: boolean;
  /** Form fields. With them, a tap outside does not close the dialog and discard the input. */
  children?: React.ReactNode;
}

/** A confirmation or short form that stays above the keyboard. Mount it only while it is open. */
const ActionDialog: React.FC<ActionDialogProps> = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  onCancel,
  isLoading,
  children,
}) => {
  const size = useDialogSize();

  return (
    <ModalPortal>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View role="dialog" aria-label={title} style={styles.visibleArea}>
          <Dialog
            visible
            onDismiss={onCancel}
            dismissable={!children}
            dismissableBackButton
            theme={TRANSPARENT_BACKDROP_THEME}
            style={[styles.dialog, size]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollArea}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" style={typography.sheetTitle}>
                {title}
              </Text>
              {message !== undefined && (
                <Text style={typography.description}>{message}</Text>
              )}
              {children}
              <View style={styles.actions}>
                {cancelLabel !== null && (
                  <Button
                    variant="secondary"
                    label={cancelLabel}
                    onPress={onCancel}
                    style={styles.action}
                  />
                )}
                <Button
                  label={confirmLabel}
                  onPress={onConfirm}
                  isLoading={isLoading}
                  style={styles.action}
                />
              </View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  visibleArea: { flex: 1 },
  dialog: {
    marginHorizontal: 0,
    marginVertical: 0,
    alignSelf: 'center',
    borderRadius: cornerRadii.sheet,
    borderWidth: 1,
    borderColor: palette.divider,
  },
  scrollArea: { marginTop: 0 },
  content: { gap: spacingScale.md, padding: spacingScale.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacingScale.sm,
    marginTop: spacingScale.sm,
  },
  action: { flexGrow: 1, paddingHorizontal: spacingScale.lg },
});

export default ActionDialog;
