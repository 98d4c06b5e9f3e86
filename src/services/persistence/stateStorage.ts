import type { FileSystem } from '@/types/adapters/fileSystem';

import { areFieldsEqual, areFieldTypesEqual } from './compareSlices';
import { openStateFile, type SliceState, type StateFile } from './stateFile';

/** Changes within this time share one write. */
const WRITE_DELAY_MS = 500;
const WRITE_RETRY_DELAY_MS = 5000;

export type SlicesByName = Record<string, SliceState>;

/** A redux-persist storage engine for a single key, with serialization turned off. */
interface StateStorage {
  getItem(): Promise<SlicesByName>;
  /** Schedules a write. A slice that cannot be written stays pending and is retried. */
  setItem(key: string, slices: SlicesByName): Promise<void>;
  removeItem(): Promise<void>;
  /** Writes the changed slices now. Returns false when a write fails. */
  writeChangedSlices(): boolean;
  cancelScheduledWrite(): void;
}

function tryWriteSlice(stateFile: StateFile, slice: SliceState): boolean {
  try {
    if (!areFieldsEqual(slice, stateFile.getContent() ?? {})) {
      stateFile.writeContent(slice);
    }
    return true;
  } catch {
    return false;
  }
}

/**
 * Opens one state file for each of defaultSlices, so that a change or damage affects one slice only.
 * onWriteResult receives the outcome of each write.
 */
export async function openStateStorage(
  fileSystem: FileSystem,
  defaultSlices: SlicesByName,
  onWriteResult: (isWritten: boolean) => void,
): Promise<StateStorage> {
  const stateFilesByName = new Map<string, StateFile>();
  let latestSlices: SlicesByName = {};
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  for (const [name, defaultSlice] of Object.entries(defaultSlices)) {
    const stateFile = await openStateFile(fileSystem, name, content =>
      areFieldTypesEqual(content, defaultSlice),
    );
    stateFilesByName.set(name, stateFile);
    latestSlices[name] = { ...defaultSlice, ...stateFile.getContent() };
  }

  function cancelScheduledWrite(): void {
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function writeChangedSlices(): boolean {
    cancelScheduledWrite();
    const isWritten = [...stateFilesByName]
      .map(([name, stateFile]) => tryWriteSlice(stateFile, latestSlices[name]))
      .every(Boolean);
    if (!isWritten) {
      writeTimer = setTimeout(writeChangedSlices, WRITE_RETRY_DELAY_MS);
    }
    onWriteResult(isWritten);
    return isWritten;
  }

  async function scheduleWrite(slices: SlicesByName): Promise<void> {
    latestSlices = slices;
    writeTimer ??= setTimeout(writeChangedSlices, WRITE_DELAY_MS);
  }

  return {
    getItem: async () => latestSlices,
    setItem: (_key, slices) => scheduleWrite(slices),
    removeItem: () => scheduleWrite(defaultSlices),
    writeChangedSlices,
    cancelScheduledWrite,
  };
}
