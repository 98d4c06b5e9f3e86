interface ResponseRange {
  status: 200 | 206 | 416;
  /** Names are in lower case. */
  headers: Record<string, string>;
  start: number;
  /** Exclusive. */
  end: number;
}

/** Returns the reply to rangeHeader, which may be absent, for a body of sizeBytes. */
export function selectResponseRange(
  rangeHeader: string | undefined,
  sizeBytes: number,
): ResponseRange {
  const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(range?.[2] ? Number(range[2]) + 1 : Infinity, sizeBytes);
  if (range && start >= end) {
    const headers = { 'content-range': `bytes */${sizeBytes}` };
    return { status: 416, headers, start: 0, end: 0 };
  }
  const headers = {
    'content-length': String(end - start),
    ...(range && { 'content-range': `bytes ${start}-${end - 1}/${sizeBytes}` }),
  };
  return { status: range ? 206 : 200, headers, start, end };
}
