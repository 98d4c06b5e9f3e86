import { resolveAddress } from '@/services/browser/resolveAddress';

import { selectSettings } from '../settings/selectors';
import type { AppThunk } from '../types';
import { selectPageRequest, selectPageUrl } from './selectors';
import { pageClosed, pageRequested } from './slice';

/** Loads the URL in text, or else a search for text. Blank text is ignored. */
export const openAddress =
  (text: string): AppThunk =>
  (dispatch, getState) => {
    const url = resolveAddress(text, selectSettings(getState()).searchEngine);
    if (url !== undefined) {
      dispatch(pageRequested(url));
    }
  };

/** Loads the address bar's URL again; does nothing on the start page. */
export const reloadPage = (): AppThunk => (dispatch, getState) => {
  if (selectPageRequest(getState())) {
    dispatch(pageRequested(selectPageUrl(getState())));
  }
};

/** Closes the page, then deletes cookies, the cache and site storage. Bookmarks stay. */
export const clearBrowsingData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { adapters }) => {
    dispatch(pageClosed());
    await adapters.siteData.clearSiteData();
    await adapters.cookieStore.clearCookies();
  };
