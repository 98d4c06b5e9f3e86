import type { StateFile } from './stateFile';

const WRITE_RETRY_DELAY_MS = 5000;

/** A redux-persist storage engine for a single key. */
export interface StateStorage {
  getItem(): Promise<string | undefined>;
  /** Never rejects: content that cannot be written stays pending and is retried. */
  setItem(key: string, content: string): Promise<void>;
  removeItem(): Promise<void>;
  /** Writes pending content now. Returns false when the write fails. */
  writePendingContent(): boolean;
  cancelRetry(): void;
}

/** Creates the storage engine; onWriteResult receives the outcome of each write. */
export function createStateStorage(
  stateFile: StateFile,
  onWriteResult: (isWritten: boolean) => void,
): StateStorage {
  let latestContent = stateFile.initialContent;
  let writtenContent = stateFile.initialContent;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function writePendingContent(): boolean {
    clearTimeout(retryTimer);
    try {
      if (latestContent !== writtenContent) {
        stateFile.writeContent(latestContent ?? '');
        writtenContent = latestContent;
      }
    } catch {
      retryTimer = setTimeout(writePendingContent, WRITE_RETRY_DELAY_MS);
    }
    const isWritten = latestContent === writtenContent;
    onWriteResult(isWritten);
    return isWritten;
  }

  async function replaceContent(content: string | undefined): Promise<void> {
    latestContent = content;
    // redux-persist flushes from within its reducer, where onWriteResult must not dispatch.
    await Promise.resolve();
    writePendingContent();
  }

  return {
    getItem: async () => latestContent,
    setItem: (_key, content) => replaceContent(content),
    removeItem: () => replaceContent(undefined),
    writePendingContent,
    cancelRetry: () => clearTimeout(retryTimer),
  };
}
