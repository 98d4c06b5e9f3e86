import React, { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Text } from 'react-native';

import type {
  BrowserViews,
  BrowserWebViewProps,
} from '@/types/adapters/browser';

import { useBackForwardList } from '../useBackForwardList';

interface FakePage {
  title?: string;
  /** What the page script posts once the page has loaded. */
  messages?: string[];
  /** The scripts and images that the page requests. */
  resourceUrls?: string[];
  /** "pending" never commits. */
  outcome?: 'loaded' | 'failed' | 'pending';
}

interface MountedWebView {
  /** Call a handler to model a native event, such as a crash. */
  props: BrowserWebViewProps;
  followLink(url: string): void;
}

interface FakeWebView {
  /** Any other URL loads as an empty page. */
  pagesByUrl: Map<string, FakePage>;
  /** The pages and resources that reached the network, in order. */
  requestedUrls: string[];
  executedScripts: string[];
  /** Holds null while no web view is mounted. */
  viewRef: React.RefObject<MountedWebView | null>;
}

/** Models the patched Android web view. It renders the title of its page. */
export function createMemoryBrowserViews(): BrowserViews & {
  webView: FakeWebView;
} {
  const pagesByUrl = new Map<string, FakePage>();
  const requestedUrls: string[] = [];
  const executedScripts: string[] = [];
  const viewRef = React.createRef<MountedWebView>();

  function requestResource(url: string, props: BrowserWebViewProps): void {
    const { hostname } = new URL(url);
    if (props.blockedHosts.some(host => `.${hostname}`.endsWith(`.${host}`))) {
      props.onRequestBlocked(hostname);
    } else {
      requestedUrls.push(url);
    }
  }

  const BrowserWebView: React.FC<BrowserWebViewProps> = props => {
    const { ref, request } = props;
    const { loadId, loadUrl, goBack, goForward, ...entry } =
      useBackForwardList(request);
    const {
      title = '',
      messages = [],
      resourceUrls = [],
      outcome = 'loaded',
    } = pagesByUrl.get(entry.url) ?? {};

    const loadPage = useEffectEvent(() => {
      requestResource(entry.url, props);
      if (outcome === 'pending') {
        return;
      }
      if (outcome === 'failed') {
        props.onLoadError(entry.url);
      }
      // Android also commits its own error page, under the URL that failed.
      props.onStatusChange({ ...entry, title, loadProgress: 1 });
      messages.forEach(message => props.onMessage(message, entry.url));
      resourceUrls.forEach(url => requestResource(url, props));
    });
    useEffect(() => loadPage(), [loadId]);

    useImperativeHandle(ref, () => ({
      goBack,
      goForward,
      stopLoading() {},
      runScript: script => executedScripts.push(script),
    }));
    useImperativeHandle(viewRef, () => ({
      props,
      followLink(url) {
        if (props.onNavigationRequest({ url, isTopFrame: true })) {
          loadUrl(url);
        }
      },
    }));

    return <Text testID="web-view">Page: {title}</Text>;
  };

  return {
    BrowserWebView,
    webView: { pagesByUrl, requestedUrls, executedScripts, viewRef },
  };
}
