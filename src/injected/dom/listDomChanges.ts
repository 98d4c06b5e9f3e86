/** Animations change these on every frame. */
const PRESENTATION_ATTRIBUTE = /^(class|style|aria-|transform|d$)/;
/** A form control named "parentNode" makes the chain of ancestors circular. */
const MAX_ANCESTOR_COUNT = 512;

export interface DomChanges {
  /** The root of each inserted subtree. */
  addedRoots: Set<Element>;
  /** The nodes outside those subtrees whose attributes or children changed. */
  changedNodes: Set<Node>;
}

function isInSubtree(node: Node, roots: ReadonlySet<Node>): boolean {
  let ancestor: Node | null = node;
  for (let count = 0; ancestor && count < MAX_ANCESTOR_COUNT; count++) {
    if (roots.has(ancestor)) {
      return true;
    }
    ancestor = ancestor.parentNode;
  }
  return false;
}

/** Leaves out a change within a subtree that an earlier record inserted, so that no element is inspected once per ancestor. */
export function listDomChanges(records: MutationRecord[]): DomChanges {
  const addedRoots = new Set<Element>();
  const changedNodes = new Set<Node>();
  function addRoot(node: Node): void {
    if (node instanceof Element) {
      addedRoots.add(node);
    }
  }
  for (const record of records) {
    const { target, attributeName } = record;
    if (attributeName && PRESENTATION_ATTRIBUTE.test(attributeName)) {
      continue;
    }
    if (
      addedRoots.size === 0 ||
      changedNodes.has(target) ||
      !isInSubtree(target, addedRoots)
    ) {
      changedNodes.add(target);
      record.addedNodes.forEach(addRoot);
    }
  }
  return { addedRoots, changedNodes };
}
