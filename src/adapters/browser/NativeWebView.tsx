import React, { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import type { BrowserWebViewProps } from '@/types/adapters/browser';

import type { PatchedWebViewProps } from './patchedWebView';
import { useLoadEvents } from './useLoadEvents';

/** The library opens a URL outside originWhitelist in another app, without a prompt. */
const ALL_ORIGINS = ['*'];

const DESKTOP_SAFARI_USER_AGENT =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/26.0 Safari/605.1.15';
const DESKTOP_CHROME_USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Safari/537.36';

/** Replaces the library's white loading and error views; the Browser draws its own. */
function renderEmptyView(): React.ReactElement {
  return <></>;
}

/** The Browser's web view on a phone. */
const NativeWebView: React.FC<BrowserWebViewProps> = ({
  ref,
  request,
  pageScript,
  blockedHosts,
  isDesktopSite,
  onNavigationRequest,
  onStatusChange,
  onLoadError,
  onCrash,
  onMessage,
  onPopUpRequest,
  onFileLink,
  onRequestBlocked,
}) => {
  const viewRef = useRef<WebView<PatchedWebViewProps>>(null);
  const loadProps = useLoadEvents({
    request,
    onStatusChange,
    onLoadError,
    reloadView: () => viewRef.current?.reload(),
  });
  const isIos = Platform.OS === 'ios';
  const desktopUserAgent = isIos
    ? DESKTOP_SAFARI_USER_AGENT
    : DESKTOP_CHROME_USER_AGENT;

  useImperativeHandle(ref, () => ({
    goBack: () => viewRef.current?.goBack(),
    goForward: () => viewRef.current?.goForward(),
    stopLoading: () => viewRef.current?.stopLoading(),
    // iOS logs an error when a script's result cannot be serialised.
    runScript: script => viewRef.current?.injectJavaScript(`${script};true;`),
  }));

  return (
    <WebView<PatchedWebViewProps>
      ref={viewRef}
      {...loadProps}
      originWhitelist={ALL_ORIGINS}
      userAgent={isDesktopSite ? desktopUserAgent : undefined}
      blockedHosts={blockedHosts}
      injectedJavaScriptBeforeContentLoaded={pageScript}
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly={false}
      allowsBackForwardNavigationGestures
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      allowsProtectedMedia
      // Android denies pages the camera and the microphone through the manifest.
      mediaCapturePermissionGrantType="deny"
      // A tap on a link preview opens Safari, which keeps a history.
      allowsLinkPreview={false}
      // Android's native view accepts only a number.
      decelerationRate={isIos ? 'normal' : undefined}
      saveFormDataDisabled
      renderLoading={renderEmptyView}
      renderError={renderEmptyView}
      // Android omits isTopFrame.
      onShouldStartLoadWithRequest={({ url, isTopFrame = true }) =>
        onNavigationRequest({ url, isTopFrame })
      }
      onMessage={({ nativeEvent }) => {
        // No event reports a title that a page sets after it has loaded.
        onStatusChange({ title: nativeEvent.title ?? '' });
        onMessage(nativeEvent.data, nativeEvent.url);
      }}
      onOpenWindow={({ nativeEvent }) => onPopUpRequest(nativeEvent.targetUrl)}
      onFileDownload={({ nativeEvent }) => onFileLink(nativeEvent.downloadUrl)}
      onRequestBlocked={({ nativeEvent }) => onRequestBlocked(nativeEvent.host)}
      onRenderProcessGone={() => onCrash()}
      onContentProcessDidTerminate={() => onCrash()}
    />
  );
};

export default NativeWebView;
