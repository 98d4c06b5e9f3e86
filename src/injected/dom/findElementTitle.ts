import { normalizeText } from '../pageText';

const MAX_ANCESTOR_COUNT = 6;
const CAPTION_SELECTOR = 'figcaption, h1, h2, h3, h4';
/** Elements whose heading describes their own content. */
const ITEM_SELECTOR = 'figure, article, li';
const GENERIC_LABEL =
  /^(embedded |html5 |\w+ (?=video player))?(video|audio|media)( player)?$/i;

function getParent(element: Element): Element | undefined {
  return (
    element.parentElement ?? (element.parentNode as ShadowRoot | null)?.host
  );
}

function hasSeveralPlayers(container: Element): boolean {
  return ['video', 'audio'].some(
    name => container.getElementsByTagName(name)[1],
  );
}

/** Returns the ancestors, nearest first, that hold no other player and are not the whole page. */
function listOwnContainers(element: Element): Element[] {
  const containers: Element[] = [];
  let container = getParent(element);
  while (
    container &&
    container !== document.body &&
    containers.length < MAX_ANCESTOR_COUNT &&
    !hasSeveralPlayers(container)
  ) {
    containers.push(container);
    container = getParent(container);
  }
  return containers;
}

/** Returns the label of a player, or the caption or heading of the item that contains it. */
export function findElementTitle(element: Element): string | undefined {
  const label = ['title', 'data-title', 'aria-label']
    .map(name => normalizeText(element.getAttribute(name)))
    .find(text => text && !GENERIC_LABEL.test(text));
  if (label) {
    return label;
  }
  // Around a page's only player, an arbitrary heading is a worse title than the page's own.
  const isOneOfSeveral = hasSeveralPlayers(document.documentElement);
  const caption = listOwnContainers(element)
    .filter(container => isOneOfSeveral || container.matches(ITEM_SELECTOR))
    .map(container => container.querySelector(CAPTION_SELECTOR))
    .find(Boolean);
  return normalizeText(caption?.textContent);
}
