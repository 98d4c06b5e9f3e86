import { parseHttpUrl } from '@/utils/url';

const MEDIA_EXTENSION = /\.(mp4|m4v|mov|webm|m4a|mp3|m3u8|mpd)$/i;

/** Returns whether the path of url ends with the extension of a media file or manifest. */
export function hasMediaExtension(url: string): boolean {
  return MEDIA_EXTENSION.test(parseHttpUrl(url)?.pathname ?? '');
}
