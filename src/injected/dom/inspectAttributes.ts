import { hasMediaHint } from '../json/scanJsonText';
import { mayHoldMedia, scanJsonValue } from '../json/scanJsonValue';
import { reportMedia } from '../reporter';
import { findElementTitle } from './findElementTitle';
import { inspectLink } from './inspectLink';

const NON_DATA_ATTRIBUTE =
  /^(class|id|style|href|srcset|d|alt|value|placeholder|on\w+)$/;

/** Elements whose src is read elsewhere, or is never a media file. */
const NATIVE_SOURCE_ELEMENT = /^(video|audio|source|track|img|script|iframe)$/;

export function isDataAttribute(name: string, localName: string): boolean {
  return name === 'src'
    ? !NATIVE_SOURCE_ELEMENT.test(localName)
    : !NON_DATA_ATTRIBUTE.test(name);
}

/** Reads the attributes as one object, so that those of a custom player form one video. */
function scanAttributes(element: Element, baseUrl: string): void {
  const attributes = Object.fromEntries(
    element
      .getAttributeNames()
      .filter(name => isDataAttribute(name, element.localName))
      .map(name => [name.replace(/^data-/, ''), element.getAttribute(name)]),
  );
  for (const report of scanJsonValue(attributes, baseUrl)) {
    reportMedia({
      ...report,
      title: report.title ?? findElementTitle(element),
    });
  }
}

function mayNameMedia(element: Element, localName: string): boolean {
  const names = element.getAttributeNames();
  let hasHint = false;
  let mayHoldSource = false;
  for (let index = 0; index < names.length; index++) {
    const name = names[index];
    const value =
      isDataAttribute(name, localName) && element.getAttribute(name);
    if (value) {
      hasHint ||= hasMediaHint(value);
      mayHoldSource ||= mayHoldMedia(value);
    }
  }
  return hasHint && mayHoldSource;
}

/** Reports the media that element's attributes name. Meta elements belong to the page details. */
export function inspectAttributes(element: Element, baseUrl: string): void {
  const { localName } = element;
  if (localName !== 'meta' && mayNameMedia(element, localName)) {
    scanAttributes(element, baseUrl);
  }
  if (localName === 'a') {
    inspectLink(element, baseUrl);
  }
}
