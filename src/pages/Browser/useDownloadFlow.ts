import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { pickVariant } from '@/services/browser/pickVariant';
import { selectCandidates, selectIsProbing } from '@/store/detection/selectors';
import { selectHasPin } from '@/store/locker/selectors';
import { selectSettings } from '@/store/settings/selectors';
import type { DefaultQuality } from '@/types/settings';

import type { DetectedMediaSheetProps } from './DetectedMediaSheet';
import { useStartDownload } from './useStartDownload';

interface DownloadFlow {
  /** Starts the only candidate when a default quality is set; otherwise opens the sheet. */
  requestDownload(): void;
  /** Opens the sheet with every variant, whatever the default quality. */
  openFullSheet(): void;
  /** True while a one-tap download waits for the remaining variants to be probed. */
  isAwaitingProbes: boolean;
  sheetProps: DetectedMediaSheetProps;
}

/** Holds the state between the Download button and a started download. */
export function useDownloadFlow(): DownloadFlow {
  const navigation = useNavigation();
  const startDownload = useStartDownload();
  const candidates = useAppSelector(selectCandidates);
  const isProbing = useAppSelector(selectIsProbing);
  const { defaultQuality } = useAppSelector(selectSettings);
  const hasPin = useAppSelector(selectHasPin);
  const [isOpen, setIsOpen] = useState(false);
  const [quality, setQuality] = useState<DefaultQuality>('ask');
  const [isLockerRequested, setIsLockerRequested] = useState(false);
  const [isAwaitingProbes, setIsAwaitingProbes] = useState(false);
  const isPrivate = isLockerRequested && hasPin;
  const isOneTap = defaultQuality !== 'ask' && candidates.length === 1;

  function openSheet(sheetQuality: DefaultQuality): void {
    setIsAwaitingProbes(false);
    setQuality(sheetQuality);
    setIsOpen(true);
  }

  function closeSheet(): void {
    setIsOpen(false);
    setIsLockerRequested(false);
  }

  function requestDownload(): void {
    if (!isOneTap) {
      openSheet(defaultQuality);
    } else if (isProbing) {
      setIsAwaitingProbes(true);
    } else {
      const [candidate] = candidates;
      const variant = pickVariant(candidate, defaultQuality);
      startDownload({ candidate, variant, isPrivate: false });
    }
  }

  const resumeRequest = useEffectEvent(() => {
    setIsAwaitingProbes(false);
    if (candidates.length > 0) {
      requestDownload();
    }
  });
  const mustResumeRequest = isAwaitingProbes && !(isOneTap && isProbing);
  useEffect(() => {
    if (mustResumeRequest) {
      resumeRequest();
    }
  }, [mustResumeRequest]);

  return {
    requestDownload,
    openFullSheet: () => openSheet('ask'),
    isAwaitingProbes,
    sheetProps: {
      isOpen,
      candidates,
      quality,
      isPrivate,
      onPrivateChange(isRequested) {
        setIsLockerRequested(isRequested);
        if (isRequested && !hasPin) {
          navigation.navigate('PinSetup');
        }
      },
      onDownload(candidate, variant) {
        closeSheet();
        startDownload({ candidate, variant, isPrivate });
      },
      onClose: closeSheet,
    },
  };
}
