import type React from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectCanGoBack,
  selectCommittedUrl,
  selectPageUrl,
} from '@/store/browser/selectors';
import { pageClosed, pageLoadAbandoned } from '@/store/browser/slice';
import type { WebViewHandle } from '@/types/adapters/browser';

type PageNavigation = Omit<WebViewHandle, 'runScript'>;

/** Returns Back, Forward and Stop. Back from the first page leads to the start page. */
export function usePageNavigation(
  webViewRef: React.RefObject<WebViewHandle | null>,
): PageNavigation {
  const dispatch = useAppDispatch();
  const pageUrl = useAppSelector(selectPageUrl);
  const committedUrl = useAppSelector(selectCommittedUrl);
  const canGoBack = useAppSelector(selectCanGoBack);

  function stopLoading(): void {
    webViewRef.current?.stopLoading();
    dispatch(committedUrl === '' ? pageClosed() : pageLoadAbandoned());
  }

  function goBack(): void {
    if (pageUrl !== committedUrl) {
      // The web view still shows the page from before the pending or failed load.
      stopLoading();
    } else if (canGoBack) {
      dispatch(pageLoadAbandoned());
      webViewRef.current?.goBack();
    } else {
      dispatch(pageClosed());
    }
  }

  function goForward(): void {
    dispatch(pageLoadAbandoned());
    webViewRef.current?.goForward();
  }

  return { goBack, goForward, stopLoading };
}
