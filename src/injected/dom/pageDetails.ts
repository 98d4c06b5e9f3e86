import {
  getContentTypeFormat,
  getUrlFormat,
} from '@/services/media/mediaFormat';
import type { PageDetails } from '@/types/pageMessage';

import { normalizeText, resolveUrl } from '../pageText';
import { reportEvent, reportMedia } from '../reporter';
import { observeCalls, suppressErrors, wrapMethod } from '../wrapNative';

const MEDIA_PROPERTY =
  /^(og:(video|audio)(:url|:secure_url)?|twitter:player:stream|contentU(rl|RL))$/;
const TITLE_SEPARATORS = [' - ', ' – ', ' — ', ' | ', ' · ', ' • ', ' / '];

/** The route at which each metadata value first appeared. */
const routesByValue = new Map<string, string>();
let navigationCount = 0;

function getMetaName(element: HTMLMetaElement): string {
  return (
    element.getAttribute('property') ??
    element.getAttribute('itemprop') ??
    element.name
  );
}

/** Ignores a value left over from before pushState: many sites update only document.title. */
function getMetaContent(
  elements: HTMLMetaElement[],
  name: string,
): string | undefined {
  const value = elements.find(
    element => getMetaName(element) === name,
  )?.content;
  if (!value) {
    return undefined;
  }
  const route = location.pathname + location.search;
  if (navigationCount === 0 || !routesByValue.has(value)) {
    routesByValue.set(value, route);
  }
  return routesByValue.get(value) === route ? value : undefined;
}

/** Returns document.title, without the site's name when the heading or og:site_name identifies that part. */
function getDocumentTitle(elements: HTMLMetaElement[]): string | undefined {
  const { title } = document;
  const heading = normalizeText(document.querySelector('h1')?.textContent);
  const siteName = elements.find(
    element => getMetaName(element) === 'og:site_name',
  )?.content;
  for (const separator of TITLE_SEPARATORS) {
    if (siteName && title.endsWith(separator + siteName)) {
      return title.slice(0, -(separator + siteName).length);
    }
    if (heading !== siteName && title.startsWith(heading + separator)) {
      return heading;
    }
  }
  return title;
}

function readPageDetails(elements: HTMLMetaElement[]): PageDetails {
  const getSocialValue = (name: string): string | undefined =>
    getMetaContent(elements, `og:${name}`) ??
    getMetaContent(elements, `twitter:${name}`);
  return {
    title: normalizeText(getSocialValue('title') ?? getDocumentTitle(elements)),
    thumbnailUrl: resolveUrl(getSocialValue('image')),
  };
}

function reportOpenGraphMedia(elements: HTMLMetaElement[]): void {
  const contentType = getMetaContent(elements, 'og:video:type') ?? '';
  const sources = elements
    .filter(element => MEDIA_PROPERTY.test(getMetaName(element)))
    .flatMap(element => resolveUrl(element.content) ?? [])
    .map(url => ({
      url,
      format: getUrlFormat(url) ?? getContentTypeFormat(contentType),
    }));
  reportMedia({ origin: 'open_graph', sources });
}

/** Returns what an embedded player's own document says about its video; nothing in the top frame. */
export function readEmbedDetails(): PageDetails {
  const elements =
    window === window.top ? [] : [...document.querySelectorAll('meta')];
  return {
    title: normalizeText(getMetaContent(elements, 'og:title')),
    thumbnailUrl: resolveUrl(getMetaContent(elements, 'og:image')),
  };
}

/** Reports the page's title, image and Open Graph media, where they changed. */
export function reportPageDetails(): void {
  const elements = [...document.querySelectorAll('meta')];
  if (window === window.top) {
    reportEvent(`page ${navigationCount} ${location.href}`, {
      type: 'page',
      details: readPageDetails(elements),
    });
  }
  reportOpenGraphMedia(elements);
}

export function observePageDetails(): void {
  function handleNavigation(): void {
    navigationCount++;
    reportPageDetails();
  }
  wrapMethod(History.prototype, 'pushState', observeCalls(handleNavigation));
  wrapMethod(
    History.prototype,
    'replaceState',
    observeCalls(reportPageDetails),
  );
  window.addEventListener('popstate', suppressErrors(handleNavigation));
  reportPageDetails();
}
