import { blockParsedElement } from '../blockAdRequests';
import { trackFrame } from '../pauseMedia';
import { inspectMediaElement } from './observeMediaElements';
import { reportPageDetails } from './pageDetails';
import { inspectPendingScripts, queueScript } from './pendingScripts';

/** Matches every element that inspectElement acts on. */
export const INSPECTED_SELECTOR =
  '[src], video, audio, source, track, iframe, script, title, meta, h1';

const PAGE_DETAIL_TAGS = new Set(['title', 'meta', 'h1']);

let arePageDetailsStale = false;

/** Blocks element if it loads an ad, and reports the media that it plays or holds. Call finishInspection after a batch. */
export function inspectElement(element: Element): void {
  blockParsedElement(element);
  const { localName } = element;
  if (PAGE_DETAIL_TAGS.has(localName)) {
    arePageDetailsStale = true;
  } else if (localName === 'video' || localName === 'audio') {
    inspectMediaElement(element as HTMLMediaElement);
  } else if (localName === 'source' || localName === 'track') {
    if (element.parentElement instanceof HTMLMediaElement) {
      inspectMediaElement(element.parentElement);
    }
  } else if (localName === 'iframe') {
    trackFrame(element as HTMLIFrameElement);
  } else if (localName === 'script') {
    queueScript(element);
  }
}

/** Reads the page details and the scripts, which inspectElement defers to the end of a batch. */
export function finishInspection(): void {
  if (arePageDetailsStale) {
    arePageDetailsStale = false;
    reportPageDetails();
  }
  inspectPendingScripts();
}
