import { mayHoldMedia } from '../json/scanJsonValue';
import { suppressErrors, wrapMethod } from '../wrapNative';
import { inspectAttributes, isDataAttribute } from './inspectAttributes';

const inspectBeforeRemoval = suppressErrors(
  (element: Element, name: string) => {
    if (
      isDataAttribute(name, element.localName) &&
      mayHoldMedia(element.getAttribute(name) ?? '')
    ) {
      inspectAttributes(element, document.baseURI);
    }
  },
);

/** A player can read its configuration and remove that attribute before the page is idle. */
export function observeAttributeRemovals(): void {
  wrapMethod(
    Element.prototype,
    'removeAttribute',
    (callNative, element, [name]) => {
      inspectBeforeRemoval(element, name as string);
      return callNative();
    },
  );
}
