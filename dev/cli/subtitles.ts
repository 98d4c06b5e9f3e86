import fs from 'node:fs';

import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';
import { SubtitleFileError } from '@/services/subtitles/SubtitleFileError';
import { validateSubtitleFile } from '@/services/subtitles/validateSubtitleFile';
import type { SubtitleCue } from '@/types/subtitle';

function readCues(filePath: string | undefined): SubtitleCue[] {
  if (filePath === undefined) {
    throw new Error('usage: npm run --silent dev:subtitles -- <file>');
  }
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
