import { getUrlFormat } from '@/services/media/mediaFormat';

import { blockParsedElement } from '../blockAdRequests';
import { isRenditionLabel } from '../json/jsonKeys';
import { hasMediaHint, scanJsonText } from '../json/scanJsonText';
import { scanJsonValue } from '../json/scanJsonValue';
import { normalizeText, resolveUrl } from '../pageText';
import { trackFrame } from '../pauseMedia';
import { reportMedia } from '../reporter';
import { findElementTitle } from './findElementTitle';
import { inspectMediaElement } from './observeMediaElements';

const NON_DATA_ATTRIBUTE =
  /^(class|id|style|href|srcset|d|alt|value|placeholder|on\w+)$/;

/** Elements whose src is read elsewhere, or is never a media file. */
const NATIVE_SOURCE_ELEMENT = /^(video|audio|source|track|img|script|iframe)$/;

const scannedScriptLengths = new WeakMap<Element, number>();

/** The parser can append to a script's text, so a longer text is scanned again. */
export function inspectScript(script: Element): void {
  const text = script.textContent ?? '';
  if (scannedScriptLengths.get(script) !== text.length) {
    scannedScriptLengths.set(script, text.length);
    scanJsonText(text, document.baseURI).forEach(reportMedia);
  }
}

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

/** Reads the attributes as one object, so that those of a custom player form one video. */
function inspectAttributes(element: Element): void {
  const names = element.getAttributeNames();
  const isDataAttribute = (name: string): boolean =>
    name === 'src'
      ? !NATIVE_SOURCE_ELEMENT.test(element.localName)
      : !NON_DATA_ATTRIBUTE.test(name);
  const getValue = (name: string): string => element.getAttribute(name) ?? '';
  if (
    !names.some(name => isDataAttribute(name) && hasMediaHint(getValue(name)))
  ) {
    return;
  }

  const attributes = Object.fromEntries(
    names
      .filter(isDataAttribute)
      .map(name => [name.replace(/^data-/, ''), getValue(name)]),
  );
  for (const report of scanJsonValue(attributes, document.baseURI)) {
    reportMedia({
      ...report,
      title: report.title ?? findElementTitle(element),
    });
  }
}

/** Reports the media that element holds or names, and blocks it if it loads an ad. */
export function inspectElement(element: Element): void {
  const { localName, parentElement } = element;
  if (element.hasAttributes()) {
    blockParsedElement(element);
    inspectAttributes(element);
  }
  if (localName === 'video' || localName === 'audio') {
    inspectMediaElement(element as HTMLMediaElement);
  } else if (localName === 'source' || localName === 'track') {
    if (parentElement instanceof HTMLMediaElement) {
      inspectMediaElement(parentElement);
    }
  } else if (localName === 'a') {
    inspectLink(element);
  } else if (localName === 'iframe') {
    trackFrame(element as HTMLIFrameElement);
  }
}
