import { observeCalls, suppressErrors, wrapMethod } from '../wrapNative';
import { inspectElement, inspectScript } from './inspectElement';
import { reportPageDetails } from './pageDetails';

const PAGE_DETAIL_TAGS = new Set(['title', 'meta', 'h1']);
/** Any other element is of interest only for its attributes. */
const MEDIA_TAGS = new Set(['video', 'audio', 'source', 'track', 'iframe']);
/** Animations change these on every frame. */
const PRESENTATION_ATTRIBUTE = /^(class|style|aria-|transform|d$)/;

const OBSERVER_OPTIONS = { childList: true, subtree: true, attributes: true };

const observedRoots = new WeakSet<Node>();
const pendingScripts = new Set<Element>();
const inspectElementSafely = suppressErrors(inspectElement);

/** True while script is the last node of a loading document, so that the parser may still append to it. */
function isScriptIncomplete(script: Element): boolean {
  let node: Node | null = script;
  while (node && !node.nextSibling) {
    node = node.parentNode;
  }
  return node === null && document.readyState === 'loading';
}

function inspectPendingScripts(): void {
  for (const script of pendingScripts) {
    if (!isScriptIncomplete(script)) {
      pendingScripts.delete(script);
      inspectScript(script);
    }
  }
}

function inspectElements(elements: Iterable<Element>): void {
  let hasPageDetails = false;
  for (const element of elements) {
    const { localName, shadowRoot } = element;
    if (PAGE_DETAIL_TAGS.has(localName)) {
      hasPageDetails = true;
    } else if (MEDIA_TAGS.has(localName) || element.hasAttributes()) {
      inspectElementSafely(element);
    }
    if (localName === 'script') {
      pendingScripts.add(element);
    } else if (shadowRoot) {
      observeRoot(shadowRoot);
    }
  }
  if (hasPageDetails) {
    reportPageDetails();
  }
  inspectPendingScripts();
}

/** The parser reports each element of a new subtree, so one that is already listed is not descended into again. */
function listChangedElements(records: MutationRecord[]): Set<Element> {
  const elements = new Set<Element>();
  function addSubtree(node: Node): void {
    if (node instanceof Element && !elements.has(node)) {
      elements.add(node);
      node.querySelectorAll('*').forEach(element => elements.add(element));
    }
  }
  const changedTargets = new Set<Element>();
  for (const record of records) {
    const target = record.target as Element;
    if (elements.has(target)) {
      continue;
    }
    record.addedNodes.forEach(addSubtree);
    if (
      target instanceof Element &&
      !PRESENTATION_ATTRIBUTE.test(record.attributeName ?? '')
    ) {
      changedTargets.add(target);
    }
  }
  changedTargets.forEach(target => elements.add(target));
  return elements;
}

const mutationObserver = new MutationObserver(
  suppressErrors((records: MutationRecord[]) =>
    inspectElements(listChangedElements(records)),
  ),
);

function observeRoot(root: Document | ShadowRoot): void {
  if (!observedRoots.has(root)) {
    observedRoots.add(root);
    mutationObserver.observe(root, OBSERVER_OPTIONS);
    inspectElements(root.querySelectorAll('*'));
  }
}

/** Inspects every present and future element of the document and of its shadow roots, closed ones included. */
export function observeDocument(): void {
  wrapMethod(
    Element.prototype,
    'attachShadow',
    observeCalls((_host, _options, root) => observeRoot(root as ShadowRoot)),
  );
  document.addEventListener(
    'readystatechange',
    suppressErrors(inspectPendingScripts),
  );
  observeRoot(document);
}
