import type { PageScriptOptions } from '@/types/pageMessage';

import { blockAdRequests } from './blockAdRequests';
import { observeDocument } from './dom/observeDocument';
import { observeMediaElements } from './dom/observeMediaElements';
import { observePageDetails } from './dom/pageDetails';
import { startEventBuffer } from './eventBuffer';
import { trackBlobSources } from './network/blobSources';
import { observeFetch } from './network/observeFetch';
import { observeXhr } from './network/observeXhr';
import { reportEarlierManifests } from './network/reportResponse';
import { listenForPauseMessage } from './pauseMedia';
import { preserveFunctionSources } from './wrapNative';

const PRESENCE_EVENT = 'reelkeep:presence';

/** Returns false when the script already runs in this frame. A listener, unlike a global, is invisible to the page. */
function claimFrame(): boolean {
  const isUnclaimed = window.dispatchEvent(
    new Event(PRESENCE_EVENT, { cancelable: true }),
  );
  if (isUnclaimed) {
    window.addEventListener(PRESENCE_EVENT, event => event.preventDefault());
  }
  return isUnclaimed;
}

/** The entry point that buildPageScript calls in every frame. */
export function startPageScript({ blockedHosts }: PageScriptOptions): void {
  if (!claimFrame()) {
    return;
  }
  preserveFunctionSources();
  observePageDetails();
  startEventBuffer();
  listenForPauseMessage();
  trackBlobSources();
  observeFetch();
  observeXhr();
  if (blockedHosts.length > 0) {
    blockAdRequests(blockedHosts);
  }
  observeMediaElements();
  observeDocument();
  reportEarlierManifests();
}
