import { suppressErrors } from '../wrapNative';
import { type DomChanges, listDomChanges } from './listDomChanges';

const NODE_OPTIONS = { childList: true, attributes: true };
export const SUBTREE_OPTIONS = { ...NODE_OPTIONS, subtree: true };
/** Each delivery takes time in proportion to the number of observed nodes. */
const MAX_DELIVERY_COUNT = 100;

/**
 * Covers every element under node. The parser appends only to nodes without a next sibling.
 * Those are observed without `subtree`, so that a parsed subtree costs one record, not one per node.
 */
function observeParsedNode(observer: MutationObserver, node: ParentNode): void {
  if (node.nextSibling) {
    observer.observe(node, SUBTREE_OPTIONS);
    return;
  }
  observer.observe(node, NODE_OPTIONS);
  let child = node.firstElementChild;
  while (child) {
    observeParsedNode(observer, child);
    child = child.nextElementSibling;
  }
}

/**
 * Calls listener in the microtask after each change to the document, and when the parser ends.
 * subtreeObserver takes over at that point, or after MAX_DELIVERY_COUNT calls.
 */
export function observeLoadingDocument(
  listener: (changes: DomChanges) => void,
  subtreeObserver: MutationObserver,
): void {
  const observer = new MutationObserver(suppressErrors(handleRecords));
  let deliveryCount = 0;

  function switchObservers(): void {
    const records = observer.takeRecords();
    observer.disconnect();
    subtreeObserver.observe(document, SUBTREE_OPTIONS);
    listener(listDomChanges(records));
  }

  function handleRecords(records: MutationRecord[]): void {
    const changes = listDomChanges(records);
    changes.addedRoots.forEach(root => observeParsedNode(observer, root));
    listener(changes);
    if (++deliveryCount >= MAX_DELIVERY_COUNT) {
      switchObservers();
    }
  }

  observeParsedNode(observer, document);
  document.addEventListener(
    'readystatechange',
    suppressErrors(switchObservers),
  );
}
