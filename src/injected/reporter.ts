// Events reach the app in the order of these calls, whenever they are computed. A track's request
// that overtook the JSON with its manifest would be offered as a video of its own.
import type { MediaReport, PageEvent } from '@/types/pageMessage';

import { bufferEvent, bufferMediaReport } from './eventBuffer';
import { runAfterIdleTasks, runWhenIdle } from './idleQueue';

/** Reports event unless it repeats the latest event with the same key. */
export function reportEvent(key: string, event: PageEvent): void {
  runAfterIdleTasks(() => bufferEvent(key, event));
}

export function reportMedia(report: MediaReport): void {
  runAfterIdleTasks(() => bufferMediaReport(report));
}

/** Reports what findMedia returns, without delaying the page. It receives the base URL as of this call. */
export function reportMediaWhenIdle(
  findMedia: (baseUrl: string) => MediaReport[],
): void {
  const baseUrl = document.baseURI;
  runWhenIdle(() => findMedia(baseUrl).forEach(bufferMediaReport));
}
