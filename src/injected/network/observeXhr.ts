import { SIGNATURE_LENGTH } from '@/services/media/mediaSignature';

import { scanJsonValue } from '../json/scanJsonValue';
import { reportMedia } from '../reporter';
import { observeCalls, suppressErrors, wrapMethod } from '../wrapNative';
import { recordResponseBody } from './blobSources';
import { inspectBodyStream } from './inspectBodyStream';
import {
  reportResponseStart,
  reportResponseText,
  type ResponseSummary,
} from './reportResponse';

const methodsByRequest = new WeakMap<XMLHttpRequest, string>();

function inspectText(summary: ResponseSummary, text: string): void {
  if (
    reportResponseStart(
      summary,
      new TextEncoder().encode(text.slice(0, SIGNATURE_LENGTH)),
    )
  ) {
    reportResponseText(summary, text);
  }
}

/** body has the type that the request's responseType selects. */
function inspectBody(summary: ResponseSummary, body: unknown): void {
  if (typeof body === 'string') {
    inspectText(summary, body);
  } else if (body instanceof Document) {
    inspectText(summary, body.documentElement.outerHTML);
  } else if (body instanceof Blob) {
    recordResponseBody(body, summary.url);
    void inspectBodyStream(summary, body.stream());
  } else if (body instanceof ArrayBuffer) {
    recordResponseBody(body, summary.url);
    if (reportResponseStart(summary, new Uint8Array(body))) {
      reportResponseText(summary, new TextDecoder().decode(body));
    }
  } else {
    // This scan cannot wait, because the page receives the same object and may change it.
    scanJsonValue(body, document.baseURI).forEach(reportMedia);
  }
}

const handleStateChange = suppressErrors((event: Event) => {
  const request = event.target as XMLHttpRequest;
  const { readyState, status, responseURL } = request;
  if (readyState === request.DONE && status >= 200 && status < 300) {
    const summary = {
      url: responseURL,
      method: methodsByRequest.get(request) ?? 'GET',
      status,
      contentType: request.getResponseHeader('content-type') ?? '',
    };
    inspectBody(summary, request.response);
  }
});

export function observeXhr(): void {
  wrapMethod(
    XMLHttpRequest.prototype,
    'open',
    observeCalls((request, [method]) => {
      methodsByRequest.set(request, String(method));
      // This event precedes "load", by which time a player may have transferred the body to a worker.
      request.addEventListener('readystatechange', handleStateChange);
    }),
  );
}
