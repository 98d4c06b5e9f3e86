import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import React, { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButtonHandler from '@/components/controls/BackButtonHandler';
import IconButton from '@/components/controls/IconButton';
import {
  controlSizes,
  cornerRadii,
  iconSizes,
  motionDurationsMs,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';

const ANIMATION_CONFIG = { duration: motionDurationsMs.medium };
const MAX_SHEET_WIDTH = 520;
const HANDLE_WIDTH = 36;
const CLOSE_BUTTON_DIAMETER = 32;

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Adds a title row with a close button. */
  title?: string;
  /** Rendered without horizontal padding. */
  children: React.ReactNode;
}

/** The backdrop and panel of a mounted Sheet. */
const SheetSurface: React.FC<SheetProps> = ({
  isOpen,
  onClose,
  title,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      {isOpen && <BackButtonHandler onPress={onClose} />}
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          aria-hidden
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <View style={styles.column}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          enablePanDownToClose
          onClose={isOpen ? onClose : undefined}
          topInset={insets.top + controlSizes.touchTarget}
          backgroundStyle={styles.panel}
          handleIndicatorStyle={styles.handle}
        >
          <BottomSheetScrollView
            contentContainerStyle={{
              paddingBottom: insets.bottom + spacingScale.lg,
            }}
          >
            {title !== undefined && (
              <View style={styles.header}>
                <Text role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label="Close"
                  iconSize={iconSizes.sm}
                  diameter={CLOSE_BUTTON_DIAMETER}
                  fillColor={palette.controlFill}
                  onPress={onClose}
                />
              </View>
            )}
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    backgroundColor: palette.cardSurface,
    borderRadius: 0,
    borderTopLeftRadius: cornerRadii.sheet,
    borderTopRightRadius: cornerRadii.sheet,
  },
  handle: { width: HANDLE_WIDTH, backgroundColor: palette.neutralFill },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacingScale.gutter,
    paddingRight: spacingScale.md,
  },
  title: { ...typography.sheetTitle, flex: 1 },
});

export default SheetSurface;
