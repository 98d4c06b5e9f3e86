import {
  FLUSH_INTERVAL_MS,
  MAX_EVENTS_PER_MESSAGE,
  MAX_MESSAGE_LENGTH,
  MAX_SOURCES_PER_REPORT,
  MAX_URL_LENGTH,
} from '@/constants/pageScript';
import type { MediaReport, PageEvent, PageMessage } from '@/types/pageMessage';
import { createId } from '@/utils/createId';

import { setBoundedEntry } from './setBoundedEntry';
import { suppressErrors } from './wrapNative';

const MAX_RETAINED_EVENT_COUNT = 1000;
/** Leaves room for the message's other fields. */
const MAX_EVENTS_LENGTH = MAX_MESSAGE_LENGTH - 2 * MAX_URL_LENGTH;

interface Bridge {
  postMessage(data: string): void;
}

interface BridgeWindow {
  ReactNativeWebView?: Bridge;
  webkit?: { messageHandlers?: { ReactNativeWebView?: Bridge } };
}

const documentId = createId();
/** The JSON of the latest event for each key. */
const latestEvents = new Map<string, string>();
let pendingEvents = new Map<string, string>();
let isFlushScheduled = false;

/** iOS defines window.ReactNativeWebView in the main frame only. */
function getBridge(): Bridge | undefined {
  const { ReactNativeWebView, webkit } = window as BridgeWindow;
  return webkit?.messageHandlers?.ReactNativeWebView ?? ReactNativeWebView;
}

/** Removes and returns the JSON of as many pending events as fit in one message. */
function takeEventBatch(): string[] {
  const events: string[] = [];
  let length = 0;
  for (const [key, json] of pendingEvents) {
    length += json.length;
    if (
      length > MAX_EVENTS_LENGTH ||
      events.length === MAX_EVENTS_PER_MESSAGE
    ) {
      break;
    }
    events.push(json);
    pendingEvents.delete(key);
  }
  return events;
}

const flushEvents = suppressErrors(() => {
  isFlushScheduled = false;
  const bridge = getBridge();
  if (bridge && pendingEvents.size > 0) {
    // An about:blank or srcdoc frame inherits its parent's base URL.
    const frameUrl =
      location.protocol === 'about:' ? document.baseURI : location.href;
    const header: Omit<PageMessage, 'events'> = {
      documentId,
      isTopFrame: window === window.top,
      frameUrl: frameUrl.slice(0, MAX_URL_LENGTH),
      userAgent: navigator.userAgent,
    };
    // The events are serialised already.
    const headerFields = JSON.stringify(header).slice(1, -1);
    bridge.postMessage(
      `{${headerFields},"events":[${takeEventBatch().join()}]}`,
    );
  }
  scheduleFlush();
});

function scheduleFlush(): void {
  if (!isFlushScheduled && pendingEvents.size > 0) {
    isFlushScheduled = true;
    setTimeout(flushEvents, FLUSH_INTERVAL_MS);
  }
}

/** Buffers event unless it repeats the latest event with the same key. Returns false when it exceeds MAX_EVENTS_LENGTH. */
export function bufferEvent(key: string, event: PageEvent): boolean {
  const json = JSON.stringify(event);
  if (json.length > MAX_EVENTS_LENGTH) {
    return false;
  }
  if (latestEvents.get(key) !== json) {
    setBoundedEntry(latestEvents, key, json, MAX_RETAINED_EVENT_COUNT);
    setBoundedEntry(pendingEvents, key, json, MAX_RETAINED_EVENT_COUNT);
    scheduleFlush();
  }
  return true;
}

/** Buffers report, without its embedded manifests when it exceeds MAX_EVENTS_LENGTH. */
export function bufferMediaReport(report: MediaReport): void {
  if (report.sources.length === 0) {
    return;
  }
  const sources = report.sources.slice(0, MAX_SOURCES_PER_REPORT);
  const [{ url, manifestText }] = sources;
  const key = `${report.origin} ${sources.length} ${report.title} ${manifestText ?? url}`;
  const isWithinLimit = bufferEvent(key, {
    type: 'media',
    report: { ...report, sources },
  });
  if (!isWithinLimit && sources.some(source => source.manifestText)) {
    bufferMediaReport({
      ...report,
      sources: report.sources.filter(source => !source.manifestText),
    });
  }
}

/** Posts the first message at once, so that the app drops the previous document's media. */
export function startEventBuffer(): void {
  flushEvents();
  // A document restored from the back-forward cache does not run the script again.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) {
      pendingEvents = new Map(latestEvents);
      flushEvents();
    }
  });
}
