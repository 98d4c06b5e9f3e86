import { probeSource } from '@/services/detection/probeSource';
import type { DetectedSource } from '@/types/detection';

import { selectNetworkState } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { selectUnprobedSources } from './selectors';
import { failedProbesDiscarded, probeFinished } from './slice';

/** Android allows five requests to a host; one stays free for a download. */
export const MAX_CONCURRENT_PROBES = 4;

/** Probes the listed sources, the most relevant first, and aborts the probe of a source that leaves the list. */
export const startDetectionController: StartController = (
  store,
  { adapters },
) => {
  const runningProbes = new Map<string, AbortController>();

  async function runProbe(source: DetectedSource): Promise<void> {
    const abortController = new AbortController();
    runningProbes.set(source.id, abortController);
    const result = await probeSource(adapters, source, abortController.signal);
    if (!abortController.signal.aborted) {
      store.dispatch(probeFinished({ sourceId: source.id, result }));
    }
  }

  function updateProbes(unprobedSources: DetectedSource[]): void {
    for (const [sourceId, abortController] of runningProbes) {
      if (!unprobedSources.some(source => source.id === sourceId)) {
        runningProbes.delete(sourceId);
        abortController.abort();
      }
    }
    for (const source of unprobedSources) {
      if (
        runningProbes.size < MAX_CONCURRENT_PROBES &&
        !runningProbes.has(source.id)
      ) {
        void runProbe(source);
      }
    }
  }

  const unsubscribeSources = observeStore(
    store,
    selectUnprobedSources,
    updateProbes,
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
    updateProbes([]);
  };
};
