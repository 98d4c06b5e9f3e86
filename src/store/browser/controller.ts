import { getUrlFormat } from '@/services/media/mediaFormat';

import { detectionCleared, pageUrlChanged } from '../detection/slice';
import { reportMediaLink } from '../detection/thunks';
import { selectIsOnline } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { selectMustClosePage } from './privacySelectors';
import {
  selectBrowserSessionId,
  selectCommittedUrl,
  selectHasLoadFailed,
  selectIsAdBlockEnabled,
  selectIsDesktopSite,
} from './selectors';
import { pageClosed } from './slice';
import { reloadPage } from './thunks';

/** Keeps the open page and its candidates in step with the settings, the network and the Locker. */
export const startBrowserController: StartController = store => {
  const { dispatch, getState } = store;

  function handleCommittedUrlChange(url: string): void {
    if (url !== '') {
      dispatch(pageUrlChanged(url));
    }
    // The page script may not run in the web view's built-in media viewer.
    if (getUrlFormat(url) !== undefined) {
      void dispatch(reportMediaLink({ url }));
    }
  }

  const unsubscribeFunctions = [
    observeStore(store, selectCommittedUrl, handleCommittedUrlChange),
    observeStore(store, selectBrowserSessionId, () =>
      dispatch(detectionCleared()),
    ),
    observeStore(store, selectIsAdBlockEnabled, () => dispatch(reloadPage())),
    observeStore(store, selectIsDesktopSite, () => dispatch(reloadPage())),
    observeStore(store, selectIsOnline, isOnline => {
      if (isOnline && selectHasLoadFailed(getState())) {
        dispatch(reloadPage());
      }
    }),
    observeStore(store, selectMustClosePage, mustClosePage => {
      if (mustClosePage) {
        dispatch(pageClosed());
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
};
