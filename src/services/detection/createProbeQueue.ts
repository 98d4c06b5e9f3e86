import type {
  DetectedSource,
  ProbeResult,
  ProbeResults,
} from '@/types/detection';

/** Android allows five requests to a host; one stays free for a download. */
export const MAX_CONCURRENT_PROBES = 4;
/** Each delivery regroups the whole page, so results are delivered in batches. */
const DELIVERY_DELAY_MS = 300;

interface Probe {
  abortController: AbortController;
  result?: ProbeResult;
}

interface ProbeQueue {
  /** Probes sources in order, and aborts the probe of any source that is no longer among them. */
  setSources(sources: DetectedSource[]): void;
}

export function createProbeQueue(
  probeSource: (
    source: DetectedSource,
    signal: AbortSignal,
  ) => Promise<ProbeResult>,
  onResults: (results: ProbeResults) => void,
): ProbeQueue {
  const probesById = new Map<string, Probe>();
  let queuedSources: DetectedSource[] = [];
  let deliveryTimer: ReturnType<typeof setTimeout> | undefined;

  function countRunningProbes(): number {
    return [...probesById.values()].filter(probe => !probe.result).length;
  }

  function deliverResults(): void {
    clearTimeout(deliveryTimer);
    deliveryTimer = undefined;
    const finishedProbes = [...probesById].filter(([, probe]) => probe.result);
    finishedProbes.forEach(([id]) => probesById.delete(id));
    if (finishedProbes.length > 0) {
      onResults(
        Object.fromEntries(
          finishedProbes.map(([id, { result }]) => [id, result]),
        ),
      );
    }
  }

  async function runProbe(source: DetectedSource): Promise<void> {
    const probe: Probe = { abortController: new AbortController() };
    probesById.set(source.id, probe);
    probe.result = await probeSource(source, probe.abortController.signal);
    deliveryTimer ??= setTimeout(deliverResults, DELIVERY_DELAY_MS);
    advanceQueue();
  }

  function advanceQueue(): void {
    queuedSources
      .splice(0, MAX_CONCURRENT_PROBES - countRunningProbes())
      .forEach(source => void runProbe(source));
    if (countRunningProbes() === 0) {
      deliverResults();
    }
  }

  return {
    setSources(sources) {
      const ids = new Set(sources.map(source => source.id));
      for (const [id, { abortController }] of probesById) {
        if (!ids.has(id)) {
          probesById.delete(id);
          abortController.abort();
        }
      }
      queuedSources = sources.filter(source => !probesById.has(source.id));
      advanceQueue();
    },
  };
}
