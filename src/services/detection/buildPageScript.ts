import { PAUSE_MEDIA_MESSAGE } from '@/constants/pageScript';
import type { PageScriptOptions } from '@/types/pageMessage';

import { BLOCKED_HOSTS } from '../adBlock/blocklist';
import { PAGE_SCRIPT_BUNDLE } from './pageScript.generated';

/** Run in the main frame, pauses the media of every frame that has the page script. */
export const PAUSE_MEDIA_SCRIPT = `window.postMessage(${JSON.stringify(PAUSE_MEDIA_MESSAGE)}, '*'); true;`;

/** Bound before the page runs, because pages declare globals of their own with these names. */
const CAPTURED_GLOBALS =
  'Element, Event, JSON, Map, Request, Set, URL, performance, setTimeout';

/** Returns the script for the start of every document. A second run in a frame does nothing. */
export function buildPageScript({
  isAdBlockEnabled,
}: {
  isAdBlockEnabled: boolean;
}): string {
  const options: PageScriptOptions = {
    blockedHosts: isAdBlockEnabled ? BLOCKED_HOSTS : [],
  };
  return `(function (${CAPTURED_GLOBALS}) {${PAGE_SCRIPT_BUNDLE}pageScript.startPageScript(${JSON.stringify(options)});})(${CAPTURED_GLOBALS}); true;`;
}
