import { CLIPS_DIRECTORY } from '@dev/site/demoSite';
import fs from 'node:fs';
import path from 'node:path';

/** Three MPEG-TS segments of 2 s each. */
export const SEGMENTS = [0, 1, 2].map(index =>
  fs.readFileSync(path.join(CLIPS_DIRECTORY, `aurora/360-${index}.m2t`)),
);

export function buildPlaylist(
  entries = SEGMENTS.map((_, index) => `${index}.ts`),
  headerTag = '',
) {
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:4',
    '#EXT-X-TARGETDURATION:2',
    headerTag,
    ...entries.map(entry => `#EXTINF:2,\n${entry}`),
    '#EXT-X-ENDLIST',
  ].join('\n');
}

export function isSegmentRequest(request) {
  return request.path.endsWith('.ts');
}

/** Answers "/<index>.ts" with that segment, and any other path with the playlist. */
export function getHlsReply(request) {
  return {
    body: isSegmentRequest(request)
      ? SEGMENTS[parseInt(request.path.slice(1), 10)]
      : buildPlaylist(),
  };
}

export function getDurationSeconds({ mediaFile }) {
  return Math.round(mediaFile?.durationMs / 1000);
}
