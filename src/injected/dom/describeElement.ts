import { MAX_SUBTITLES_PER_REPORT } from '@/constants/pageScript';
import {
  getContentTypeFormat,
  getUrlFormat,
} from '@/services/media/mediaFormat';
import type { SubtitleSource } from '@/types/candidate';
import type { MediaDescription, ReportedSource } from '@/types/pageMessage';

import { normalizeText, resolveUrl } from '../pageText';
import { findElementTitle } from './findElementTitle';
import { readEmbedDetails } from './pageDetails';

function listSubtitles(element: HTMLMediaElement): SubtitleSource[] {
  return [...element.querySelectorAll('track')]
    .filter(({ kind }) => kind === 'subtitles' || kind === 'captions')
    .flatMap(({ src, label, srclang }) => {
      const url = resolveUrl(src);
      return url
        ? { url, label: normalizeText(label || srclang) ?? 'Subtitles' }
        : [];
    })
    .slice(0, MAX_SUBTITLES_PER_REPORT);
}

function describeSource(rawUrl: string, contentType = ''): ReportedSource[] {
  const url = resolveUrl(rawUrl);
  return url
    ? [{ url, format: getContentTypeFormat(contentType) ?? getUrlFormat(url) }]
    : [];
}

/** Returns one list for each video: a src that is not among the source children can be a pre-roll ad. */
export function listElementSources(
  element: HTMLMediaElement,
): ReportedSource[][] {
  const childSources = [...element.querySelectorAll('source')].flatMap(
    ({ src, type, dataset }) =>
      describeSource(src || (dataset.src ?? ''), type),
  );
  return [childSources, describeSource(element.src)];
}

export function describeElement(element: HTMLMediaElement): MediaDescription {
  const { duration } = element;
  const embed = readEmbedDetails();
  return {
    title: findElementTitle(element) ?? embed.title,
    thumbnailUrl:
      resolveUrl(element.getAttribute('poster')) ?? embed.thumbnailUrl,
    durationMs: Number.isFinite(duration)
      ? Math.round(duration * 1000)
      : undefined,
    subtitles: listSubtitles(element),
  };
}
