import { lruMemoize } from '@reduxjs/toolkit';

import { isUrlBlocked } from '@/services/adBlock/blocklist';
import type { PageProblem, PageRequest } from '@/types/browser';

import { selectIsOnline } from '../device/selectors';
import { selectSettings } from '../settings/selectors';
import type { RootState } from '../types';

/** Avoids parsing the same URL after every action. */
const isPageUrlBlocked = lruMemoize(isUrlBlocked);

/** Returns undefined while the start page shows. */
export const selectPageRequest = (state: RootState): PageRequest | undefined =>
  state.browser.request;

export const selectLoadProgress = (state: RootState): number =>
  state.browser.status.loadProgress;

export const selectCanGoBack = (state: RootState): boolean =>
  state.browser.status.canGoBack;

export const selectCanGoForward = (state: RootState): boolean =>
  state.browser.status.canGoForward;

/** Returns "" while the address bar shows a pending or failed URL. */
export const selectPageTitle = ({ browser }: RootState): string =>
  browser.pendingUrl === undefined ? browser.status.title : '';

/** Returns the URL of the document in the web view, or "" before the first one. */
export const selectCommittedUrl = (state: RootState): string =>
  state.browser.status.url;

/** Returns the URL for the address bar. */
export const selectPageUrl = ({ browser }: RootState): string =>
  browser.pendingUrl ?? browser.status.url;

export const selectHasLoadFailed = (state: RootState): boolean =>
  state.browser.failure === 'load_failed';

export const selectHasCrashed = (state: RootState): boolean =>
  state.browser.failure === 'crashed';

export const selectBrowserSessionId = (state: RootState): number =>
  state.browser.sessionId;

export const selectIsDesktopSite = (state: RootState): boolean =>
  state.browser.isDesktopSite;

export const selectIsAdBlockEnabled = (state: RootState): boolean =>
  selectSettings(state).adBlock;

export function selectPageProblem(state: RootState): PageProblem | undefined {
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  if (selectIsAdBlockEnabled(state) && isPageUrlBlocked(selectPageUrl(state))) {
    return 'blocked';
  }
  return state.browser.failure;
}
