import { MAX_JSON_LENGTH } from '../json/scanJsonText';
import {
  reportResponseStart,
  reportResponseText,
  type ResponseSummary,
} from './reportResponse';

type BodyReader = ReadableStreamDefaultReader<Uint8Array>;

/** Returns undefined when the body exceeds MAX_JSON_LENGTH. */
async function readBodyText(
  firstChunk: Uint8Array,
  reader: BodyReader,
): Promise<string | undefined> {
  const decoder = new TextDecoder();
  let text = '';
  let chunk: Uint8Array | undefined = firstChunk;
  while (chunk && text.length <= MAX_JSON_LENGTH) {
    text += decoder.decode(chunk, { stream: true });
    chunk = (await reader.read()).value;
  }
  return chunk ? undefined : text;
}

/** Reads the first chunk of body, and the rest only when it is needed. Never rejects. */
export async function inspectBodyStream(
  summary: ResponseSummary,
  body: ReadableStream<Uint8Array> | null,
): Promise<void> {
  try {
    const reader = body?.getReader();
    const firstChunk = (await reader?.read())?.value ?? new Uint8Array();
    const text =
      reportResponseStart(summary, firstChunk) &&
      reader &&
      (await readBodyText(firstChunk, reader));
    if (text) {
      reportResponseText(summary, text);
    }
    await reader?.cancel();
  } catch {
    // The page aborted its request, or the connection failed.
  }
}
