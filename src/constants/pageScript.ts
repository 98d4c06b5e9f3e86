/** The window message that makes a frame pause its media and that of its child frames. */
export const PAUSE_MEDIA_MESSAGE = 'reelkeep:pause-media';

/** Starts every serialised PageMessage, whose first field is documentId. */
export const PAGE_MESSAGE_PREFIX = '{"documentId":';

/** How long the page script collects events before it posts them. */
export const FLUSH_INTERVAL_MS = 150;

/** How long the page script waits for idle time before it scans on a busy page. */
export const IDLE_TIMEOUT_MS = 200;

// The page script stays within these limits, and the app enforces them.
export const MAX_MESSAGE_LENGTH = 2 * 1024 * 1024;
export const MAX_EVENTS_PER_MESSAGE = 100;
export const MAX_SOURCES_PER_REPORT = 24;
export const MAX_SUBTITLES_PER_REPORT = 20;
export const MAX_ITEM_IDS_PER_REPORT = 8;
export const MAX_URL_LENGTH = 8192;
export const MAX_TEXT_LENGTH = 300;
