import { observeCalls, suppressErrors, wrapMethod } from '../wrapNative';
import { finishInspection, inspectElement } from './inspectElement';
import { type DomChanges, listDomChanges } from './listDomChanges';
import {
  observeLoadingDocument,
  SUBTREE_OPTIONS,
} from './observeLoadingDocument';

const observedShadowRoots = new WeakSet<ShadowRoot>();

function visitElement(element: Element): void {
  try {
    inspectElement(element);
  } catch {
    // The names of a form's controls can shadow its methods.
  }
  const { shadowRoot } = element;
  if (shadowRoot) {
    observeShadowRoot(shadowRoot);
  }
}

function visitDescendants(root: ParentNode): void {
  const elements = root.querySelectorAll('*');
  // A NodeList's iterator and forEach are slower than an index.
  const elementCount = elements.length;
  for (let index = 0; index < elementCount; index++) {
    visitElement(elements[index]);
  }
}

function inspectChanges({ addedRoots, changedNodes }: DomChanges): void {
  for (const root of addedRoots) {
    visitElement(root);
    visitDescendants(root);
  }
  for (const node of changedNodes) {
    if (node instanceof Element) {
      visitElement(node);
    }
  }
  finishInspection();
}

const subtreeObserver = new MutationObserver(
  suppressErrors((records: MutationRecord[]) =>
    inspectChanges(listDomChanges(records)),
  ),
);

function observeShadowRoot(root: ShadowRoot): void {
  if (!observedShadowRoots.has(root)) {
    observedShadowRoots.add(root);
    subtreeObserver.observe(root, SUBTREE_OPTIONS);
    visitDescendants(root);
  }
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
  if (document.readyState === 'loading') {
    observeLoadingDocument(inspectChanges, subtreeObserver);
  } else {
    subtreeObserver.observe(document, SUBTREE_OPTIONS);
  }
  visitDescendants(document);
  finishInspection();
}
