import { getUrlFormat } from '@/services/media/mediaFormat';

import { isRenditionLabel } from '../json/jsonKeys';
import { normalizeText, resolveUrl } from '../pageText';
import { trackFrame } from '../pauseMedia';
import { reportMedia } from '../reporter';
import { inspectAttributes } from './inspectAttributes';
import { inspectMediaElement } from './observeMediaElements';
import { reportPageDetails } from './pageDetails';
import { inspectPendingScripts, queueScript } from './pendingScripts';

const PAGE_DETAIL_TAGS = new Set(['title', 'meta', 'h1']);

let arePageDetailsStale = false;

function inspectLink(link: Element): void {
  const rawUrl = link.getAttribute('href') ?? '';
  const format = getUrlFormat(rawUrl);
  const url = format && resolveUrl(rawUrl);
  if (url) {
    const text = normalizeText(link.textContent);
    const title =
      text && !isRenditionLabel(text) && !getUrlFormat(text) ? text : undefined;
    reportMedia({ origin: 'link', sources: [{ url, format }], title });
  }
}

/** Reports the media that element holds or names, and blocks it if it loads an ad. Call finishInspection after a batch. */
export function inspectElement(element: Element): void {
  const { localName } = element;
  if (PAGE_DETAIL_TAGS.has(localName)) {
    arePageDetailsStale = true;
    return;
  }
  if (element.hasAttributes()) {
    inspectAttributes(element, localName);
  }
  if (localName === 'video' || localName === 'audio') {
    inspectMediaElement(element as HTMLMediaElement);
  } else if (localName === 'source' || localName === 'track') {
    if (element.parentElement instanceof HTMLMediaElement) {
      inspectMediaElement(element.parentElement);
    }
  } else if (localName === 'a') {
    inspectLink(element);
  } else if (localName === 'iframe') {
    trackFrame(element as HTMLIFrameElement);
  } else if (localName === 'script') {
    queueScript(element);
  }
}

/** Reads the page details and the scripts, which inspectElement defers to the end of a batch. */
export function finishInspection(): void {
  if (arePageDetailsStale) {
    arePageDetailsStale = false;
    reportPageDetails();
  }
  inspectPendingScripts();
}
