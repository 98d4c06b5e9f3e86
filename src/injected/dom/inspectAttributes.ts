import { blockParsedElement } from '../blockAdRequests';
import { hasMediaHint } from '../json/scanJsonText';
import { mayHoldMedia, scanJsonValue } from '../json/scanJsonValue';
import { reportMedia } from '../reporter';
import { findElementTitle } from './findElementTitle';

const NON_DATA_ATTRIBUTE =
  /^(class|id|style|href|srcset|d|alt|value|placeholder|on\w+)$/;

/** Elements whose src is read elsewhere, or is never a media file. */
const NATIVE_SOURCE_ELEMENT = /^(video|audio|source|track|img|script|iframe)$/;

function isDataAttribute(name: string, localName: string): boolean {
  return name === 'src'
    ? !NATIVE_SOURCE_ELEMENT.test(localName)
    : !NON_DATA_ATTRIBUTE.test(name);
}

/** Reads the attributes as one object, so that those of a custom player form one video. */
function scanAttributes(element: Element): void {
  const attributes = Object.fromEntries(
    element
      .getAttributeNames()
      .filter(name => isDataAttribute(name, element.localName))
      .map(name => [name.replace(/^data-/, ''), element.getAttribute(name)]),
  );
  for (const report of scanJsonValue(attributes, document.baseURI)) {
    reportMedia({
      ...report,
      title: report.title ?? findElementTitle(element),
    });
  }
}

/** Blocks element if it loads an ad, and reports the media that its attributes name. */
export function inspectAttributes(element: Element, localName: string): void {
  const names = element.getAttributeNames();
  let hasHint = false;
  let mayHoldSource = false;
  for (let index = 0; index < names.length; index++) {
    const name = names[index];
    if (name === 'src') {
      blockParsedElement(element);
    }
    const value =
      isDataAttribute(name, localName) && element.getAttribute(name);
    if (value) {
      hasHint ||= hasMediaHint(value);
      mayHoldSource ||= mayHoldMedia(value);
    }
  }
  if (hasHint && mayHoldSource) {
    scanAttributes(element);
  }
}
