import prettyBytes from 'pretty-bytes';

const dayFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
});

/** Formats a byte count in decimal units with three significant digits: "1.23 GB". */
export function formatBytes(byteCount: number): string {
  return prettyBytes(Math.round(byteCount));
}

/** Formats durationMs as "m:ss", or "h:mm:ss" from one hour, rounding down. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats remainingMs as "45 s left", "18 min left" or "1 h 5 min left". */
export function formatTimeLeft(remainingMs: number): string {
  const seconds = Math.max(1, Math.round(remainingMs / 1000));
  const minutes = Math.round(seconds / 60);
  if (seconds < 60) {
    return `${seconds} s left`;
  }
  return minutes < 60
    ? `${minutes} min left`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}

/** Formats an ISO 8601 time as "Today", "Yesterday", "6 Jan" or, in another year, "6 Jan 2025". */
export function formatRelativeDate(
  isoTime: string,
  now: Date = new Date(),
): string {
  const date = new Date(isoTime);
  const yesterday = new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() - 1,
  );
  if (date.toDateString() === now.toDateString()) {
    return 'Today';
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return 'Yesterday';
  }
  const day = dayFormat.format(date);
  return date.getFullYear() === now.getFullYear()
    ? day
    : `${day} ${date.getFullYear()}`;
}

/** Formats a count with a regular English noun: "1 file", "5,000 files". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns a label such as "720p" from the shorter side, or undefined without a height. */
export function formatResolution({
  width,
  height,
}: {
  width?: number;
  height?: number;
}): string | undefined {
  return height ? `${Math.min(width || height, height)}p` : undefined;
}

/** Joins the non-empty parts of a metadata line with middle dots. */
export function joinMetadata(...parts: (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
