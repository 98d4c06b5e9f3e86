import fs from 'node:fs';
import path from 'node:path';

import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';
import { SubtitleFileError } from '@/services/subtitles/SubtitleFileError';
import { validateSubtitleFile } from '@/services/subtitles/validateSubtitleFile';
import type { SubtitleCue } from '@/types/subtitle';

function readCues(argument: string | undefined): SubtitleCue[] {
  if (argument === undefined) {
    throw new Error('usage: npm run --silent dev:subtitles -- <file>');
  }
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', argument);
  validateSubtitleFile({
    name: filePath,
    sizeBytes: fs.statSync(filePath).size,
  });
  return parseSubtitleFile(fs.readFileSync(filePath));
}

try {
  console.log(JSON.stringify({ cues: readCues(process.argv[2]) }));
} catch (error) {
  const message =
    error instanceof SubtitleFileError ? error.userMessage : String(error);
  console.log(JSON.stringify({ error: message }));
  process.exitCode = 1;
}
