import fs from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of a file in the demo site's clips directory. */
export function getDemoClipPath(fileName: string): string {
  return path.join(__dirname, '../site/public/clips', fileName);
}

export function readDemoClip(fileName: string): Uint8Array {
  return new Uint8Array(fs.readFileSync(getDemoClipPath(fileName)));
}
