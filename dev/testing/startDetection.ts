import { configureStore } from '@reduxjs/toolkit';
import fs from 'node:fs';
import path from 'node:path';

import { startDetectionController } from '@/store/detection/controller';
import { selectCandidates, selectIsProbing } from '@/store/detection/selectors';
import { receivePageMessage } from '@/store/detection/thunks';
import { rootReducer } from '@/store/rootReducer';
import type { RootStore, StoreContext } from '@/store/types';
import { waitForState } from '@/store/waitForState';
import type { MediaCandidate } from '@/types/candidate';
import type { PageEvent, PageMessage } from '@/types/pageMessage';

import { createMemoryAdapters, type MemoryAdapters } from '../adapters/memory';
import { CLIPS_DIRECTORY } from '../site/demoSite';
import { buildPageMessage, PAGE_URL } from './buildPageMessage';

/** Serves the demo clips under their relative paths. */
export const CDN = 'https://cdn.example';

const CLIPS_BY_PATH = new Map(
  fs
    .readdirSync(CLIPS_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(clipPath => path.extname(clipPath))
    .map(clipPath => [
      clipPath.replace(path.sep, '/'),
      fs.readFileSync(path.join(CLIPS_DIRECTORY, clipPath)),
    ]),
);

export function concatenateClips(...clipPaths: string[]): Uint8Array {
  return new Uint8Array(
    Buffer.concat(clipPaths.map(clipPath => CLIPS_BY_PATH.get(clipPath)!)),
  );
}

const SERVED_FILES = {
  ...Object.fromEntries(
    [...CLIPS_BY_PATH.keys()].map(clipPath => [
      clipPath,
      concatenateClips(clipPath),
    ]),
  ),
  'video-track.mp4': concatenateClips(
    'forest/init-stream0.m4s',
    'forest/chunk-stream0-00001.m4s',
  ),
  'audio-track.mp4': concatenateClips(
    'forest/init-stream2.m4s',
    'forest/chunk-stream2-00001.m4s',
  ),
};

interface Detection extends Pick<
  MemoryAdapters,
  'cookieStore' | 'remoteFiles'
> {
  store: RootStore;
  /** Posts events as the page, and resolves to the candidates once the probes finish. */
  postEvents(
    events: PageEvent[],
    overrides?: Partial<PageMessage>,
    senderUrl?: string,
  ): Promise<MediaCandidate[]>;
}

/** Starts a store with the detection controller alone. It holds no timer once its probes finish, so it needs no teardown. */
export function startDetection(
  overrides: Partial<MemoryAdapters> = {},
): Detection {
  const adapters = { ...createMemoryAdapters(), ...overrides };
  for (const [filePath, body] of Object.entries(SERVED_FILES)) {
    adapters.remoteFiles.serveFile(`${CDN}/${filePath}`, { body });
  }
  // Detection uses only the adapters of its context.
  const context = { adapters } as unknown as StoreContext;
  const store: RootStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  startDetectionController(store, context);

  return {
    store,
    cookieStore: adapters.cookieStore,
    remoteFiles: adapters.remoteFiles,
    async postEvents(
      events,
      messageOverrides,
      senderUrl = messageOverrides?.frameUrl ?? PAGE_URL,
    ) {
      store.dispatch(
        receivePageMessage(
          buildPageMessage(events, messageOverrides),
          senderUrl,
        ),
      );
      return selectCandidates(
        await waitForState(store, state => !selectIsProbing(state)),
      );
    },
  };
}
