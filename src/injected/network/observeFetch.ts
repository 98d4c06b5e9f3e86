import { resolveUrl } from '../pageText';
import { suppressErrors, wrapMethod } from '../wrapNative';
import { recordResponseBody } from './blobSources';
import { inspectBodyStream } from './inspectBodyStream';

function inspectResponse(
  response: Response,
  [resource, options]: unknown[],
): void {
  const request = resource instanceof Request ? resource : undefined;
  if (response.ok || response.type === 'opaque') {
    const summary = {
      url: response.url || (resolveUrl(request?.url ?? String(resource)) ?? ''),
      method:
        (options as RequestInit | undefined)?.method ??
        request?.method ??
        'GET',
      status: response.status,
      contentType: response.headers.get('content-type') ?? '',
    };
    void inspectBodyStream(summary, response.clone().body);
  }
}

/** Returns a derived promise: a handler on the page's own would hide its unhandled rejection. */
function observeResult<Value>(
  promise: unknown,
  listener: (value: Value) => void,
): Promise<Value> {
  return (promise as Promise<Value>).then(value => {
    suppressErrors(listener)(value);
    return value;
  });
}

export function observeFetch(): void {
  wrapMethod(window, 'fetch', (callNative, _, callArguments) =>
    observeResult<Response>(callNative(), response =>
      inspectResponse(response, callArguments),
    ),
  );
  for (const name of ['arrayBuffer', 'blob'] as const) {
    wrapMethod(Response.prototype, name, (callNative, response) =>
      observeResult<object>(callNative(), body =>
        recordResponseBody(body, response.url),
      ),
    );
  }
}
