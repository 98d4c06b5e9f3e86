import { setBoundedEntry } from '../setBoundedEntry';
import { observeCalls, wrapMethod } from '../wrapNative';

const MAX_BLOB_URL_COUNT = 200;

/** Shared by a MediaSource, its SourceBuffers and its blob: URL. */
interface DataOrigin {
  requestUrl?: string;
}

const originsByObject = new WeakMap<object, DataOrigin>();
const originsByBlobUrl = new Map<string, DataOrigin>();
let latestMediaUrl: string | undefined;

function getDataOrigin(object: object): DataOrigin {
  const origin = originsByObject.get(object) ?? {};
  originsByObject.set(object, origin);
  return origin;
}

/** Records that body, an ArrayBuffer or Blob, was received from requestUrl. */
export function recordResponseBody(body: object, requestUrl: string): void {
  originsByObject.set(body, { requestUrl });
}

export function recordMediaRequest(requestUrl: string): void {
  latestMediaUrl = requestUrl;
}

/** Returns the URL of a request whose data is behind blobUrl. */
export function getBlobRequestUrl(blobUrl: string): string | undefined {
  return originsByBlobUrl.get(blobUrl)?.requestUrl;
}

function trackSourceBuffers(
  mediaSourcePrototype: MediaSource,
  sourceBufferPrototype: SourceBuffer,
): void {
  wrapMethod(
    mediaSourcePrototype,
    'addSourceBuffer',
    observeCalls((mediaSource, _, sourceBuffer) =>
      originsByObject.set(sourceBuffer as object, getDataOrigin(mediaSource)),
    ),
  );
  wrapMethod(
    sourceBufferPrototype,
    'appendBuffer',
    observeCalls((sourceBuffer, [data]) => {
      const buffer = ArrayBuffer.isView(data) ? data.buffer : (data as object);
      // A player that remuxes appends a copy, shortly after its request.
      getDataOrigin(sourceBuffer).requestUrl ??=
        originsByObject.get(buffer)?.requestUrl ?? latestMediaUrl;
    }),
  );
}

/** Follows response bodies into blob: URLs, to tell which of a feed's videos an element plays. */
export function trackBlobSources(): void {
  wrapMethod(
    URL,
    'createObjectURL',
    observeCalls((_, [object], blobUrl) =>
      setBoundedEntry(
        originsByBlobUrl,
        blobUrl as string,
        getDataOrigin(object as object),
        MAX_BLOB_URL_COUNT,
      ),
    ),
  );

  // The iPhone exposes these classes only through their managed subclasses.
  const { ManagedMediaSource, ManagedSourceBuffer } =
    window as unknown as Partial<Record<string, { prototype: object }>>;
  if (window.MediaSource) {
    trackSourceBuffers(MediaSource.prototype, SourceBuffer.prototype);
  } else if (ManagedMediaSource && ManagedSourceBuffer) {
    trackSourceBuffers(
      Object.getPrototypeOf(ManagedMediaSource.prototype),
      Object.getPrototypeOf(ManagedSourceBuffer.prototype),
    );
  }
}
