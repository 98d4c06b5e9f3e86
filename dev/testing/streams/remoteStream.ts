import fs from 'node:fs';
import path from 'node:path';

import { HttpStatusError } from '@/services/http/HttpStatusError';
import { buildStreamPlan } from '@/services/streams/buildStreamPlan';
import {
  inspectStream,
  type StreamDetails,
} from '@/services/streams/inspectStream';
import type { DecoderList } from '@/types/adapters/device';
import type { StreamContext, StreamPlan } from '@/types/stream';

import { createMemoryDecoderList } from '../../adapters/memory/decoderList';
import { CLIPS_DIRECTORY } from '../../site/demoSite';

export const STREAM_BASE_URL = 'https://cdn.test/stream/';

/** The files below STREAM_BASE_URL by name. The one named "manifest" is the entry point. */
export type StreamFiles = Record<string, string | Uint8Array>;

export const MANIFEST_URL = `${STREAM_BASE_URL}manifest`;

const DEMO_MANIFEST_PATHS = {
  hls: 'aurora/360.m3u8',
  dash: 'forest/manifest.mpd',
};

/** Returns a demo clip: 16 s of H.264 at 24 frames per second with AAC, in 2 s segments. */
export function loadDemoStream(format: 'hls' | 'dash'): StreamFiles {
  const manifestPath = path.join(CLIPS_DIRECTORY, DEMO_MANIFEST_PATHS[format]);
  const directory = path.dirname(manifestPath);
  const entries = fs
    .readdirSync(directory)
    .map(name => [
      name,
      new Uint8Array(fs.readFileSync(path.join(directory, name))),
    ]);
  return {
    ...Object.fromEntries(entries),
    manifest: fs.readFileSync(manifestPath, 'utf8'),
  };
}

export function findStreamFile(
  files: StreamFiles,
  url: string,
): string | Uint8Array | undefined {
  return files[url.replace(STREAM_BASE_URL, '').split('?')[0]];
}

export function createStreamContext(
  files: StreamFiles,
  decoderList: DecoderList = createMemoryDecoderList(),
): StreamContext {
  return {
    decoderList,
    async fetchText(url) {
      const text = findStreamFile(files, url);
      if (typeof text !== 'string') {
        throw new HttpStatusError(404);
      }
      return { text, finalUrl: url };
    },
  };
}

export function inspectFiles(
  files: StreamFiles,
  decoderList?: DecoderList,
): Promise<StreamDetails> {
  return inspectStream(
    { url: MANIFEST_URL },
    createStreamContext(files, decoderList),
  );
}

/** Returns the plan of the highest variant. */
export function planFiles(files: StreamFiles): Promise<StreamPlan> {
  return buildStreamPlan(
    { url: MANIFEST_URL, format: 'hls' },
    createStreamContext(files),
  );
}
