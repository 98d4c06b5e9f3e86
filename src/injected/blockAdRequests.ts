import { findListedDomain } from '@/services/adBlock/findListedDomain';
import { parseHttpUrl } from '@/utils/url';

import { reportEvent } from './reporter';
import { wrapMethod, wrapSetter } from './wrapNative';

/** A page that retries in a loop must not displace its media reports. */
const MAX_REPORTED_REQUEST_COUNT = 500;
/** A request for this URL fails as a network error, without leaving the phone. */
const UNREACHABLE_URL = 'about:invalid';
/** Group 1 is a host that the URL parser would return unchanged, at several times the cost. */
const NORMALIZED_HOST = /^https?:\/\/([a-z\d.-]+)\//;

let blockedDomains = new Set<string>();
let blockedRequestCount = 0;

/** Returns whether target is on a blocked host, and reports it if so. */
function reportIfBlocked(target: unknown): boolean {
  const url = target instanceof Request ? target.url : String(target);
  const host =
    NORMALIZED_HOST.exec(url)?.[1] ??
    parseHttpUrl(url, document.baseURI)?.hostname;
  if (!host || !findListedDomain(host, blockedDomains)) {
    return false;
  }
  if (++blockedRequestCount <= MAX_REPORTED_REQUEST_COUNT) {
    reportEvent(`blocked ${blockedRequestCount}`, { type: 'blocked', host });
  }
  return true;
}

/** A page that waits for its ad, such as a player with a pre-roll, continues on this event. */
function dispatchLoadError(element: Element): void {
  setTimeout(() => element.dispatchEvent(new Event('error')));
}

function blockScriptRequests(): void {
  wrapMethod(window, 'fetch', (callNative, _, [resource]) =>
    reportIfBlocked(resource)
      ? Promise.reject(new TypeError('Failed to fetch'))
      : callNative(),
  );
  wrapMethod(
    XMLHttpRequest.prototype,
    'open',
    (callNative, _, [method, url, ...options]) =>
      reportIfBlocked(url)
        ? callNative([method, UNREACHABLE_URL, ...options])
        : callNative(),
  );
  wrapMethod(
    Navigator.prototype,
    'sendBeacon',
    (callNative, _, [url]) => reportIfBlocked(url) || callNative(),
  );
}

function blockSourceAssignments(): void {
  const elementClasses = [
    HTMLScriptElement,
    HTMLImageElement,
    HTMLIFrameElement,
    HTMLMediaElement,
    HTMLSourceElement,
  ];
  for (const { prototype } of elementClasses) {
    wrapSetter(prototype, 'src', (callNative, element, [url]) =>
      reportIfBlocked(url) ? dispatchLoadError(element) : callNative(),
    );
  }
  wrapMethod(
    Element.prototype,
    'setAttribute',
    (callNative, element, [name, url]) =>
      name === 'src' && reportIfBlocked(url)
        ? dispatchLoadError(element)
        : callNative(),
  );
}

/** Stops an element whose src came from markup. Only the web view can prevent its request from starting. */
export function blockParsedElement(element: Element): void {
  const url = blockedDomains.size > 0 && element.getAttribute('src');
  if (url && reportIfBlocked(url)) {
    element.removeAttribute('src');
    dispatchLoadError(element);
  }
}

/** Makes the page's requests to hosts, and to their subdomains, fail like network errors. */
export function blockAdRequests(hosts: string[]): void {
  blockedDomains = new Set(hosts);
  blockScriptRequests();
  blockSourceAssignments();
}
