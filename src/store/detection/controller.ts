import { createProbeQueue } from '@/services/detection/createProbeQueue';
import { probeSource } from '@/services/detection/probeSource';

import { selectNetworkState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { selectUnprobedSources } from './selectors';
import { failedProbesDiscarded, probesFinished } from './slice';

/** Probes the sources of the listed videos, and repeats failed probes on a new network. */
export const startDetectionController: StartController = (
  store,
  { adapters },
) => {
  const { setSources } = createProbeQueue(
    (source, signal) => probeSource(adapters, source, signal),
    results => store.dispatch(probesFinished(results)),
  );
  const unsubscribeSources = observeStore(
    store,
    selectUnprobedSources,
    setSources,
  );
  const unsubscribeNetwork = observeStore(
    store,
    selectNetworkState,
    ({ isOnline }) => {
      if (isOnline) {
        store.dispatch(failedProbesDiscarded());
      }
    },
  );
  return () => {
    unsubscribeSources();
    unsubscribeNetwork();
    setSources([]);
  };
};
