import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { selectHasPin } from '@/store/locker/selectors';
import type { DefaultQuality } from '@/types/settings';

import type { DetectedMediaSheetProps } from './DetectedMediaSheet';
import { useStartDownload } from './useStartDownload';

interface DetectedMediaSheetState {
  openSheet(quality: DefaultQuality): void;
  sheetProps: DetectedMediaSheetProps;
}

/** Holds the sheet's state, which is retained while PIN Setup is open. */
export function useDetectedMediaSheet(): DetectedMediaSheetState {
  const navigation = useNavigation();
  const startDownload = useStartDownload();
  const hasPin = useAppSelector(selectHasPin);
  const [isOpen, setIsOpen] = useState(false);
  const [quality, setQuality] = useState<DefaultQuality>('ask');
  const [isLockerRequested, setIsLockerRequested] = useState(false);
  const isPrivate = isLockerRequested && hasPin;

  function closeSheet(): void {
    setIsOpen(false);
    setIsLockerRequested(false);
  }

  return {
    openSheet(sheetQuality) {
      setQuality(sheetQuality);
      setIsOpen(true);
    },
    sheetProps: {
      isOpen,
      quality,
      isPrivate,
      onPrivateChange(isRequested) {
        setIsLockerRequested(isRequested);
        if (isRequested && !hasPin) {
          navigation.navigate('PinSetup');
        }
      },
      onDownload(candidate, variant) {
        // A second tap on the closing sheet would start a public copy of a private download.
        if (isOpen) {
          closeSheet();
          startDownload({ candidate, variant, isPrivate });
        }
      },
      onClose: closeSheet,
    },
  };
}
