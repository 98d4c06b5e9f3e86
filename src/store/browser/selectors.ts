import { isUrlBlocked } from '@/services/adBlock/blocklist';
import type { PageProblem, PageRequest, PageStatus } from '@/types/browser';

import { selectNetworkState } from '../device/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

/** Returns undefined while the start page shows. */
export const selectPageRequest = (state: RootState): PageRequest | undefined =>
  state.browser.request;

export const selectPageStatus = (state: RootState): PageStatus =>
  state.browser.status;

/** Returns the URL for the address bar. */
export const selectPageUrl = ({ browser }: RootState): string =>
  browser.pendingUrl ?? browser.status.url;

export const selectHasLoadFailed = (state: RootState): boolean =>
  state.browser.failure === 'load_failed';

export const selectBrowserSessionId = (state: RootState): number =>
  state.browser.sessionId;

export const selectIsDesktopSite = (state: RootState): boolean =>
  state.browser.isDesktopSite;

export const selectIsAdBlockEnabled = (state: RootState): boolean =>
  selectSettings(state).adBlock;

export function selectPageProblem(state: RootState): PageProblem | undefined {
  if (!selectNetworkState(state).isOnline) {
    return 'offline';
  }
  if (selectIsAdBlockEnabled(state) && isUrlBlocked(selectPageUrl(state))) {
    return 'blocked';
  }
  return state.browser.failure;
}
