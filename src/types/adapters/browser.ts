import type React from 'react';

import type { NavigationRequest, PageRequest, PageStatus } from '../browser';
import type { Unsubscribe } from './device';

export interface Clipboard {
  /** Resolves to "" when the clipboard holds no text or the user denies access. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Exchanges links with other apps. */
export interface AppLinks {
  shareUrl(url: string): Promise<void>;
  /** Rejects when no installed app handles url. */
  openInOtherApp(url: string): Promise<void>;
  /** Reports each text shared with this app once, the one that launched it included. */
  subscribeToSharedText(listener: (text: string) => void): Unsubscribe;
}

export interface BrowserAdapters {
  clipboard: Clipboard;
  appLinks: AppLinks;
  /** The web view's cache and site storage, which persist after a page closes. */
  siteData: { clearSiteData(): Promise<void> };
}

export interface WebViewHandle {
  goBack(): void;
  goForward(): void;
  stopLoading(): void;
  /** Runs script in the main frame. */
  runScript(script: string): void;
}

export interface BrowserWebViewProps {
  ref: React.Ref<WebViewHandle>;
  /** Loaded on mount and on each change; a request for the current URL reloads it. */
  request: PageRequest;
  /** Runs at document start in every frame. */
  pageScript: string;
  /** Requests to these hosts and their subdomains are blocked. */
  blockedHosts: string[];
  isDesktopSite: boolean;
  /** Returns whether the navigation may proceed. */
  onNavigationRequest: (request: NavigationRequest) => boolean;
  onStatusChange: (status: Partial<PageStatus>) => void;
  onLoadError: (failedUrl: string) => void;
  /** The renderer process ended; the view must be unmounted. */
  onCrash: () => void;
  /** senderUrl is the URL or origin of the posting frame. Unlike data, a page cannot forge it. */
  onMessage: (data: string, senderUrl: string) => void;
  /** The page asked for a new window, which was not opened. */
  onPopUpRequest: (url: string) => void;
  /** A navigation led to a file that the web view does not display. Nothing was saved. */
  onFileLink: (url: string) => void;
  /** Android only: iOS does not report the requests that it blocks. */
  onRequestBlocked: (host: string) => void;
}

export interface BrowserViews {
  BrowserWebView: React.ComponentType<BrowserWebViewProps>;
}
