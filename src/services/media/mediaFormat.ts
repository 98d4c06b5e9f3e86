import type { VariantFormat } from '@/types/candidate';

import { identifyContainer } from './mediaSignature';

const FORMATS_BY_EXTENSION = new Map<string, VariantFormat>([
  ['mp4', 'mp4'],
  ['m4v', 'mp4'],
  ['mov', 'mp4'],
  ['webm', 'webm'],
  ['mkv', 'webm'],
  ['m4a', 'm4a'],
  ['mp3', 'mp3'],
  ['m3u8', 'hls'],
  ['mpd', 'dash'],
]);

const FORMATS_BY_CONTENT_TYPE: [RegExp, VariantFormat][] = [
  [/^(application|audio|video)\/(x-|vnd\.apple\.)?mpegurl/i, 'hls'],
  [/^application\/dash\+xml/i, 'dash'],
  [/^video\/(mp4|quicktime|x-m4v)/i, 'mp4'],
  [/^(video|audio)\/(webm|x-matroska)/i, 'webm'],
  [/^audio\/(mp4|(x-)?m4a)/i, 'm4a'],
  [/^audio\/(mpeg|mp3)/i, 'mp3'],
];

const PATH_EXTENSION = /^[^?#]*\.(\w{1,5})(?:[?#]|$)/;

const CONTENT_TYPE_PARAMETER =
  /[?&](?:mime|mime_?type|content_?type|type)=(video|audio)(?:_|\/|%2F)(\w+)/i;

/** Returns the lowercase extension of url's path, or "". */
export function getUrlExtension(url: string): string {
  return PATH_EXTENSION.exec(url)?.[1].toLowerCase() ?? '';
}

export function getExtensionFormat(
  extension: string,
): VariantFormat | undefined {
  return FORMATS_BY_EXTENSION.get(extension);
}

export function getSignatureFormat(
  leadingBytes: Uint8Array,
): VariantFormat | undefined {
  return getExtensionFormat(identifyContainer(leadingBytes) ?? '');
}

export function getContentTypeFormat(
  contentType: string,
): VariantFormat | undefined {
  return FORMATS_BY_CONTENT_TYPE.find(([pattern]) =>
    pattern.test(contentType),
  )?.[1];
}

/** Returns the format that url's extension or a content type in its query names. */
export function getUrlFormat(url: string): VariantFormat | undefined {
  const parameter = CONTENT_TYPE_PARAMETER.exec(url);
  return parameter
    ? getContentTypeFormat(`${parameter[1]}/${parameter[2]}`)
    : getExtensionFormat(getUrlExtension(url));
}

export function isMediaContentType(contentType: string): boolean {
  return /^(video|audio)\//i.test(contentType);
}

export function isManifestFormat(format: VariantFormat | undefined): boolean {
  return format === 'hls' || format === 'dash';
}

export function isAudioFormat(format: VariantFormat | undefined): boolean {
  return format === 'm4a' || format === 'mp3';
}
