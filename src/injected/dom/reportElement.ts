import { getBlobRequestUrl } from '../network/blobSources';
import { resolveUrl } from '../pageText';
import { reportEvent, reportMedia } from '../reporter';
import { describeElement, listElementSources } from './describeElement';

export interface ElementState {
  id: string;
  visibleArea: number;
  /** The source for which the element last asked for a key. */
  encryptedSource?: string;
}

/** currentSrc alone would name the previous source until the next one starts to load. */
export function getElementSource(element: HTMLMediaElement): string {
  return element.src || element.currentSrc;
}

export function reportElement(
  element: HTMLMediaElement,
  state: ElementState,
): void {
  const description = describeElement(element);
  for (const sources of listElementSources(element)) {
    reportMedia({
      ...description,
      origin: 'element',
      sources,
      playerId: state.id,
    });
  }

  const source = getElementSource(element);
  const isProtected =
    Boolean(element.mediaKeys) || state.encryptedSource === source;
  // A protected source keeps a report of its own, which outlasts the element's next source.
  const id = isProtected ? `${state.id} protected` : state.id;
  const player = {
    ...description,
    id,
    requestUrl: resolveUrl(getBlobRequestUrl(source) ?? source),
    isPlaying: !element.paused && !element.error,
    hasPlayed: element.played.length > 0,
    isAudible: !element.muted,
    isProtected,
    isLive: element.duration === Infinity,
    visibleArea: state.visibleArea,
  };
  reportEvent(`player ${id}`, { type: 'player', player });
}
