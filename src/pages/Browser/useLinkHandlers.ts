import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { isUrlBlocked } from '@/services/adBlock/blocklist';
import { classifyLink } from '@/services/browser/classifyLink';
import { selectIsAdBlockEnabled } from '@/store/browser/selectors';
import { requestsBlocked } from '@/store/detection/slice';
import { reportMediaLink } from '@/store/detection/thunks';
import type { BrowserWebViewProps } from '@/types/adapters/browser';
import { getDisplayHost } from '@/utils/url';

import { useLinkToasts } from './useLinkToasts';

type LinkHandlers = Pick<
  BrowserWebViewProps,
  'onNavigationRequest' | 'onPopUpRequest' | 'onFileLink'
>;

/** Returns the web view handlers that decide what a page may open. */
export function useLinkHandlers(onMediaLink: () => void): LinkHandlers {
  const dispatch = useAppDispatch();
  const isAdBlockEnabled = useAppSelector(selectIsAdBlockEnabled);
  const toasts = useLinkToasts();

  /** Returns whether url is blocked, and counts it if so. */
  function blockAdUrl(url: string): boolean {
    const isBlocked = isAdBlockEnabled && isUrlBlocked(url);
    if (isBlocked) {
      dispatch(requestsBlocked([getDisplayHost(url)]));
    }
    return isBlocked;
  }

  return {
    onNavigationRequest({ url, isTopFrame }) {
      const link = classifyLink(url);
      if (blockAdUrl(link.url)) {
        if (isTopFrame) {
          toasts.reportBlockedLink();
        }
        return false;
      }
      if (link.kind === 'other_app') {
        toasts.offerOtherApp(link.url);
      }
      return link.kind === 'web' || link.kind === 'inline';
    },
    onPopUpRequest(url) {
      const link = classifyLink(url);
      if (blockAdUrl(link.url)) {
        return;
      }
      if (link.kind === 'web') {
        toasts.offerPopUp(link.url);
      } else if (link.kind === 'other_app') {
        toasts.offerOtherApp(link.url);
      }
    },
    async onFileLink(url) {
      if (await dispatch(reportMediaLink({ url }))) {
        onMediaLink();
      } else {
        toasts.reportUnsupportedFile();
      }
    },
  };
}
