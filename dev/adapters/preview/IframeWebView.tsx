import React, {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type { BrowserWebViewProps } from '@/types/adapters/browser';

import { DEMO_SITE_ORIGIN, previewPhone } from '../../frame/previewPhone';
import { useBackForwardList } from '../useBackForwardList';

/** The origin under which the app sees the demo site's pages. Its clips keep their real URLs. */
const DISPLAY_ORIGIN = 'https://fieldnotes.example';
const DEMO_PAGE_ORIGIN = new RegExp(`${DEMO_SITE_ORIGIN}(?!/clips/)`, 'g');

/** Two addresses that show the Browser's error pages. */
const FAILING_HOST = 'unreachable.invalid';
const CRASHING_HOST = 'crash.invalid';

const COMMIT_PROGRESS = 0.6;
const IFRAME_STYLE = { flex: 1, minHeight: 0, border: 0, background: 'white' };

/** What previewBridge.js posts. */
interface BridgeEvent {
  type: 'commit' | 'load' | 'link' | 'popUp' | 'message';
  value: string;
}

function redirectToDemoSite(url: string): string {
  const { hostname, pathname } = new URL(url);
  if (hostname === FAILING_HOST || hostname === CRASHING_HOST) {
    return url;
  }
  return DISPLAY_ORIGIN + (pathname.startsWith('/watch/') ? pathname : '/');
}

/** Shows the demo site for any address, with the real page script passed in the iframe's name. */
const IframeWebView: React.FC<BrowserWebViewProps> = ({
  ref,
  request,
  pageScript,
  ...handlers
}) => {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const { loadId, loadUrl, goBack, goForward, ...entry } = useBackForwardList({
    ...request,
    url: redirectToDemoSite(request.url),
  });
  const { hostname, pathname } = new URL(entry.url);

  const startLoad = useEffectEvent(() => {
    if (previewPhone.isOffline.getState() || hostname === FAILING_HOST) {
      handlers.onLoadError(entry.url);
      handlers.onStatusChange(entry);
    } else if (hostname === CRASHING_HOST) {
      handlers.onCrash();
    } else {
      handlers.onStatusChange({ loadProgress: 0 });
      iframeRef.current?.contentWindow?.location.replace(
        DEMO_SITE_ORIGIN + pathname,
      );
    }
  });
  useEffect(() => startLoad(), [loadId]);

  const handleBridgeEvent = useEffectEvent(
    ({ source, data }: MessageEvent<BridgeEvent>) => {
      if (source !== iframeRef.current?.contentWindow) {
        return;
      }
      const value = data.value.replace(DEMO_PAGE_ORIGIN, DISPLAY_ORIGIN);
      if (data.type === 'commit') {
        handlers.onStatusChange({
          ...entry,
          url: value,
          loadProgress: COMMIT_PROGRESS,
        });
      } else if (data.type === 'load') {
        handlers.onStatusChange({ title: value, loadProgress: 1 });
      } else if (data.type === 'message') {
        handlers.onMessage(value, entry.url);
      } else if (data.type === 'popUp') {
        handlers.onPopUpRequest(value);
      } else if (
        handlers.onNavigationRequest({ url: value, isTopFrame: true })
      ) {
        loadUrl(value);
      }
    },
  );
  useEffect(() => {
    const handleMessage = (event: MessageEvent): void =>
      handleBridgeEvent(event);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  function runScript(script: string): void {
    iframeRef.current?.contentWindow?.postMessage({ script }, '*');
  }

  useImperativeHandle(ref, () => ({
    goBack,
    goForward,
    runScript,
    stopLoading: () => runScript('window.stop()'),
  }));

  return (
    <iframe
      key={loadId}
      ref={iframeRef}
      title="Web page"
      name={pageScript}
      allow="fullscreen *"
      style={IFRAME_STYLE}
    />
  );
};

export default IframeWebView;
