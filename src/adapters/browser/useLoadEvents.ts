import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import type { WebViewProps } from 'react-native-webview';

import type { BrowserWebViewProps } from '@/types/adapters/browser';
import type { PageStatus } from '@/types/browser';

/** Both engines report 0.1 until a response arrives, with a URL that may never commit. */
const MIN_COMMITTED_PROGRESS = 0.2;

type LoadOptions = Pick<
  BrowserWebViewProps,
  'request' | 'onStatusChange' | 'onLoadError'
> & { reloadView: () => void };

type LoadProps = Pick<
  WebViewProps,
  'source' | 'onLoadStart' | 'onLoadProgress' | 'onLoad' | 'onError'
>;

/** Returns the WebView props that load request and report only committed URLs, on both platforms. */
export function useLoadEvents({
  request,
  onStatusChange,
  onLoadError,
  reloadView,
}: LoadOptions): LoadProps {
  const isIos = Platform.OS === 'ios';
  const committedUrlRef = useRef('');
  const provisionalUrlRef = useRef(request.url);

  // The native view ignores a source whose URL it already shows.
  const reloadIfCommitted = useEffectEvent((url: string) => {
    if (url === committedUrlRef.current) {
      reloadView();
    }
  });
  useEffect(() => reloadIfCommitted(request.url), [request]);

  function reportCommit({
    url,
    title,
    canGoBack,
    canGoForward,
  }: Omit<PageStatus, 'loadProgress'>): void {
    committedUrlRef.current = url;
    // Android sends null for both strings until a document has committed.
    onStatusChange({
      url: url ?? '',
      title: title ?? '',
      canGoBack,
      canGoForward,
    });
  }

  return {
    // An unchanged source is not sent to the native view, so an even request.id adds the default method.
    source: {
      uri: request.url,
      ...(request.id % 2 === 0 && { method: 'GET' }),
    },
    // iOS sends this before the request; Android sends it after a commit or pushState.
    onLoadStart({ nativeEvent }) {
      if (isIos) {
        provisionalUrlRef.current = nativeEvent.url;
      } else {
        reportCommit(nativeEvent);
      }
    },
    onLoadProgress({ nativeEvent }) {
      // Only iOS sends loading; its progress returns to 0 after a cancelled first load.
      const loadProgress =
        nativeEvent.loading === false ? 1 : nativeEvent.progress;
      if (loadProgress >= MIN_COMMITTED_PROGRESS) {
        reportCommit(nativeEvent);
      }
      onStatusChange({ loadProgress });
    },
    // iOS also sends this after pushState; Android also sends it for a URL that never committed.
    onLoad({ nativeEvent }) {
      if (isIos) {
        reportCommit(nativeEvent);
      }
    },
    // On iOS the event holds the URL of the previous page.
    onError({ nativeEvent }) {
      onLoadError(isIos ? provisionalUrlRef.current : nativeEvent.url);
    },
  };
}
