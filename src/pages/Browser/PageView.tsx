import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { BLOCKED_HOSTS } from '@/services/adBlock/blocklist';
import { buildPageScript } from '@/services/detection/buildPageScript';
import {
  selectCommittedUrl,
  selectHasCrashed,
  selectIsAdBlockEnabled,
  selectIsDesktopSite,
  selectPageProblem,
} from '@/store/browser/selectors';
import {
  pageCrashed,
  pageLoadFailed,
  pageStatusChanged,
} from '@/store/browser/slice';
import { requestsBlocked } from '@/store/detection/slice';
import { receivePageMessage } from '@/store/detection/thunks';
import { palette } from '@/styles/tokens';
import type { WebViewHandle } from '@/types/adapters/browser';
import type { PageRequest } from '@/types/browser';

import PageProblemMessage from './PageProblemMessage';
import { useLinkHandlers } from './useLinkHandlers';
import { usePageMediaPause } from './usePageMediaPause';

const NO_HOSTS: string[] = [];

interface PageViewProps {
  webViewRef: React.RefObject<WebViewHandle | null>;
  request: PageRequest;
  /** A link to a media file has become a candidate. */
  onMediaLink: () => void;
}

/** The web view, connected to the store. A problem's message covers it, so that the page stays loaded. */
const PageView: React.FC<PageViewProps> = ({
  webViewRef,
  request,
  onMediaLink,
}) => {
  const { BrowserWebView } = useAdapters();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectPageProblem);
  const isBlank = useAppSelector(state => selectCommittedUrl(state) === '');
  const hasCrashed = useAppSelector(selectHasCrashed);
  const isDesktopSite = useAppSelector(selectIsDesktopSite);
  const isAdBlockEnabled = useAppSelector(selectIsAdBlockEnabled);
  const pageScript = useMemo(
    () => buildPageScript({ isAdBlockEnabled }),
    [isAdBlockEnabled],
  );
  const linkHandlers = useLinkHandlers(onMediaLink);
  usePageMediaPause(webViewRef);

  return (
    <>
      <View
        aria-hidden={problem !== undefined}
        collapsable={false}
        style={styles.webView}
      >
        {!hasCrashed && (
          <BrowserWebView
            ref={webViewRef}
            request={request}
            pageScript={pageScript}
            blockedHosts={isAdBlockEnabled ? BLOCKED_HOSTS : NO_HOSTS}
            isDesktopSite={isDesktopSite}
            {...linkHandlers}
            onStatusChange={status => dispatch(pageStatusChanged(status))}
            onLoadError={failedUrl => dispatch(pageLoadFailed(failedUrl))}
            onCrash={() => dispatch(pageCrashed())}
            onMessage={(data, senderUrl) =>
              dispatch(receivePageMessage(data, senderUrl))
            }
            onRequestBlocked={host => dispatch(requestsBlocked([host]))}
          />
        )}
      </View>
      {isBlank && <View style={[StyleSheet.absoluteFill, styles.blankCover]} />}
      {problem && <PageProblemMessage problem={problem} />}
    </>
  );
};

const styles = StyleSheet.create({
  webView: { flex: 1 },
  // An empty web view is white.
  blankCover: { backgroundColor: palette.pageBackground },
});

export default PageView;
