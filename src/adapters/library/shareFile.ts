import { shareAsync } from 'expo-sharing';

import { splitExtension } from '@/services/library/mediaPaths';

import { resolveFile } from '../device/fileSystem';

const MIME_TYPES_BY_EXTENSION: Record<string, string | undefined> = {
  aac: 'audio/aac',
  flac: 'audio/flac',
  m4a: 'audio/mp4',
  mkv: 'video/x-matroska',
  mov: 'video/quicktime',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  ogg: 'audio/ogg',
  ts: 'video/mp2t',
  wav: 'audio/wav',
  webm: 'video/webm',
};

/** Without mimeType, Android derives the type from the file name, and throws when it contains "#". */
export function shareFile(path: string): Promise<void> {
  return shareAsync(resolveFile(path).uri, {
    mimeType: MIME_TYPES_BY_EXTENSION[splitExtension(path).extension] ?? '*/*',
  });
}
