import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { CLIPS_DIRECTORY } from '../site/demoSite';
import type { ResponseBody } from '../site/writeBody';

/** A prime, so that a range written at a wrong offset changes the content. */
const PATTERN_BYTES = 1_000_003;
const LARGE_BOX_HEADER_BYTES = 16;

/** Returns a playable MP4 of sizeBytes: a demo clip, then a "free" box whose content depends on seed. */
export function buildPaddedMp4(sizeBytes: number, seed = 0): ResponseBody {
  const clip = fs.readFileSync(path.join(CLIPS_DIRECTORY, 'sailing-480.mp4'));
  const boxHeader = Buffer.alloc(LARGE_BOX_HEADER_BYTES, '\0\0\0\x01free');
  boxHeader.writeBigUInt64BE(BigInt(sizeBytes - clip.length), 8);
  const head = Buffer.concat([clip, boxHeader]);
  const pattern = createHash('shake128', { outputLength: PATTERN_BYTES })
    .update(String(seed))
    .digest();

  return {
    length: sizeBytes,
    subarray(start, end) {
      const chunks: Buffer[] = [];
      for (let offset = start; offset < end; offset += chunks.at(-1)!.length) {
        const rest =
          offset < head.length
            ? head.subarray(offset)
            : pattern.subarray(offset % PATTERN_BYTES);
        chunks.push(rest.subarray(0, end - offset));
      }
      return Buffer.concat(chunks);
    },
  };
}
