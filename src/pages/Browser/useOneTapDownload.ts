import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { pickVariant } from '@/services/browser/pickVariant';
import { selectCandidates, selectIsProbing } from '@/store/detection/selectors';
import { observeStore } from '@/store/observeStore';
import { selectSettings } from '@/store/settings/selectors';
import type { RootState } from '@/store/types';
import type { Unsubscribe } from '@/types/adapters/device';
import type { DefaultQuality } from '@/types/settings';

import { useStartDownload } from './useStartDownload';

interface OneTapDownload {
  /** Starts the only candidate in the default quality, or else calls onChoiceNeeded. */
  requestDownload(): void;
  cancelRequest(): void;
  /** True while a request waits for the candidate's remaining variants. */
  isAwaitingProbes: boolean;
}

const selectIsOnlyCandidateIncomplete = (state: RootState): boolean =>
  selectCandidates(state).length === 1 && selectIsProbing(state);

/** Returns what a tap on the Download button does. */
export function useOneTapDownload(
  onChoiceNeeded: (quality: DefaultQuality) => void,
): OneTapDownload {
  const store = useStore<RootState>();
  const startDownload = useStartDownload();
  const [isAwaitingProbes, setIsAwaitingProbes] = useState(false);
  const unsubscribeRef = useRef<Unsubscribe>(undefined);

  function cancelRequest(): void {
    unsubscribeRef.current?.();
    setIsAwaitingProbes(false);
  }

  function resumeRequest(): void {
    cancelRequest();
    // The list is empty once the user has left the page.
    if (selectCandidates(store.getState()).length > 0) {
      requestDownload();
    }
  }

  function requestDownload(): void {
    const state = store.getState();
    const candidates = selectCandidates(state);
    const { defaultQuality } = selectSettings(state);
    if (defaultQuality === 'ask' || candidates.length !== 1) {
      onChoiceNeeded(defaultQuality);
    } else if (selectIsProbing(state)) {
      unsubscribeRef.current?.();
      unsubscribeRef.current = observeStore(
        store,
        selectIsOnlyCandidateIncomplete,
        resumeRequest,
      );
      setIsAwaitingProbes(true);
    } else {
      const [candidate] = candidates;
      const variant = pickVariant(candidate, defaultQuality);
      startDownload({ candidate, variant, isPrivate: false });
    }
  }

  return { requestDownload, cancelRequest, isAwaitingProbes };
}
