import { runWhenIdle } from '../idleQueue';
import { observeCalls, suppressErrors, wrapMethod } from '../wrapNative';
import { inspectAttributes } from './inspectAttributes';
import {
  finishInspection,
  INSPECTED_SELECTOR,
  inspectElement,
} from './inspectElement';
import { type DomChanges, listDomChanges } from './listDomChanges';
import { observeAttributeRemovals } from './observeAttributeRemovals';
import {
  observeLoadingDocument,
  SUBTREE_OPTIONS,
} from './observeLoadingDocument';

type ElementLists = ArrayLike<Element>[];

const observedShadowRoots = new WeakSet<ShadowRoot>();

function visitElements(
  lists: ElementLists,
  visitor: (element: Element) => void,
): void {
  for (const elements of lists) {
    // A NodeList's iterator and forEach are slower than an index.
    const elementCount = elements.length;
    for (let index = 0; index < elementCount; index++) {
      try {
        visitor(elements[index]);
      } catch {
        // The names of a form's controls can shadow its methods.
      }
    }
  }
}

/** Reads what any element can have: attributes, and a shadow root from markup. */
function inspectGenericElement(element: Element, baseUrl: string): void {
  if (element.hasAttributes()) {
    inspectAttributes(element, baseUrl);
  }
  const { shadowRoot } = element;
  if (shadowRoot && !observedShadowRoots.has(shadowRoot)) {
    observeShadowRoot(shadowRoot);
    inspectDescendants(shadowRoot);
  }
}

/** Inspects ads, players and scripts at once, and all elements in idle time, even if the page removes them first. */
function inspectElements(
  queryElements: (selector: string) => ElementLists,
): void {
  visitElements(queryElements(INSPECTED_SELECTOR), inspectElement);
  const allElements = queryElements('*');
  if (allElements.some(elements => elements.length > 0)) {
    const baseUrl = document.baseURI;
    runWhenIdle(() =>
      visitElements(allElements, element =>
        inspectGenericElement(element, baseUrl),
      ),
    );
  }
  finishInspection();
}

function inspectDescendants(root: ParentNode): void {
  inspectElements(selector => [root.querySelectorAll(selector)]);
}

function inspectChanges({ addedRoots, changedNodes }: DomChanges): void {
  inspectElements(selector => {
    const lists: ElementLists = [];
    addedRoots.forEach(root =>
      lists.push([root], root.querySelectorAll(selector)),
    );
    lists.push([...changedNodes].filter(node => node instanceof Element));
    return lists;
  });
}

const subtreeObserver = new MutationObserver(
  suppressErrors((records: MutationRecord[]) =>
    inspectChanges(listDomChanges(records)),
  ),
);

function observeShadowRoot(root: ShadowRoot): void {
  observedShadowRoots.add(root);
  subtreeObserver.observe(root, SUBTREE_OPTIONS);
}

/** Inspects every present and future element of the document and of its shadow roots, closed ones included. */
export function observeDocument(): void {
  wrapMethod(
    Element.prototype,
    'attachShadow',
    observeCalls((_host, _options, root) =>
      observeShadowRoot(root as ShadowRoot),
    ),
  );
  observeAttributeRemovals();
  if (document.readyState === 'loading') {
    observeLoadingDocument(inspectChanges, subtreeObserver);
  } else {
    subtreeObserver.observe(document, SUBTREE_OPTIONS);
  }
  inspectDescendants(document);
}
