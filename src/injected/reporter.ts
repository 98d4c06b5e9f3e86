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

function takeEventBatch(): PageEvent[] {
  const events: PageEvent[] = [];
  let length = 0;
  for (const [key, json] of pendingEvents) {
    length += json.length;
    if (
      length > MAX_EVENTS_LENGTH ||
      events.length === MAX_EVENTS_PER_MESSAGE
    ) {
      break;
    }
    events.push(JSON.parse(json));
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
    const message: PageMessage = {
      documentId,
      isTopFrame: window === window.top,
      frameUrl: frameUrl.slice(0, MAX_URL_LENGTH),
      userAgent: navigator.userAgent,
      events: takeEventBatch(),
    };
    bridge.postMessage(JSON.stringify(message));
  }
  scheduleFlush();
});

function scheduleFlush(): void {
  if (!isFlushScheduled && pendingEvents.size > 0) {
    isFlushScheduled = true;
    setTimeout(flushEvents, FLUSH_INTERVAL_MS);
  }
}

/** Queues event unless it repeats the latest event with the same key. */
export function reportEvent(key: string, event: PageEvent): void {
  const json = JSON.stringify(event);
  if (json.length <= MAX_EVENTS_LENGTH && latestEvents.get(key) !== json) {
    setBoundedEntry(latestEvents, key, json, MAX_RETAINED_EVENT_COUNT);
    setBoundedEntry(pendingEvents, key, json, MAX_RETAINED_EVENT_COUNT);
    scheduleFlush();
  }
}

/** Queues report, without its embedded manifests when it exceeds MAX_EVENTS_LENGTH. */
export function reportMedia(report: MediaReport): void {
  const isOversized =
    JSON.stringify({ type: 'media', report }).length > MAX_EVENTS_LENGTH;
  const sources = report.sources
    .filter(source => !(isOversized && source.manifestText))
    .slice(0, MAX_SOURCES_PER_REPORT);
  if (sources.length > 0) {
    const [{ url, manifestText }] = sources;
    const key = `${report.origin} ${sources.length} ${report.title} ${manifestText ?? url}`;
    reportEvent(key, { type: 'media', report: { ...report, sources } });
  }
}

/** Posts the first message at once, so that the app drops the previous document's media. */
export function startReporter(): void {
  flushEvents();
  // A document restored from the back-forward cache does not run the script again.
  window.addEventListener('pageshow', ({ persisted }) => {
    if (persisted) {
      pendingEvents = new Map(latestEvents);
      flushEvents();
    }
  });
}
