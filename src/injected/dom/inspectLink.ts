import { getUrlFormat } from '@/services/media/mediaFormat';

import { isRenditionLabel } from '../json/jsonKeys';
import { normalizeText, resolveUrl } from '../pageText';
import { reportMedia } from '../reporter';

/** Reports link if its href names a media file. */
export function inspectLink(link: Element, baseUrl: string): void {
  const rawUrl = link.getAttribute('href') ?? '';
  const format = getUrlFormat(rawUrl);
  const url = format && resolveUrl(rawUrl, baseUrl);
  if (url) {
    const text = normalizeText(link.textContent);
    const title =
      text && !isRenditionLabel(text) && !getUrlFormat(text) ? text : undefined;
    reportMedia({ origin: 'link', sources: [{ url, format }], title });
  }
}
