import { MAX_JSON_LENGTH } from '../json/scanJsonText';
import {
  reportResponseStart,
  reportResponseText,
  type ResponseSummary,
} from './reportResponse';

/** An endless body must not keep its connection open after the page has stopped reading. */
const READ_TIMEOUT_MS = 30_000;

type BodyReader = ReadableStreamDefaultReader<Uint8Array>;

/** Returns "" when the body exceeds MAX_JSON_LENGTH. */
async function readBodyText(
  firstChunk: Uint8Array,
  reader: BodyReader,
): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  let chunk: Uint8Array | undefined = firstChunk;
  while (chunk && text.length <= MAX_JSON_LENGTH) {
    text += decoder.decode(chunk, { stream: true });
    chunk = (await reader.read()).value;
  }
  return chunk ? '' : text;
}

/** Reads the first chunk of body, and the rest only when it is needed. Never rejects. */
export async function inspectBodyStream(
  summary: ResponseSummary,
  body: ReadableStream<Uint8Array> | null,
): Promise<void> {
  const reader = body?.getReader();
  const cancelReader = (): void => void reader?.cancel().catch(() => {});
  const timeoutId = setTimeout(cancelReader, READ_TIMEOUT_MS);
  try {
    const firstChunk = (await reader?.read())?.value ?? new Uint8Array();
    if (reportResponseStart(summary, firstChunk) && reader) {
      reportResponseText(summary, await readBodyText(firstChunk, reader));
    }
  } catch {
    // The page aborted its request, or the connection failed.
  }
  clearTimeout(timeoutId);
  cancelReader();
}
