import { buildVideoPageMessages } from '@dev/testing/buildVideoPageMessages';
import { readDemoClip } from '@dev/testing/readDemoClip';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, toggleSwitch } from './controls';

export const VIDEO_PAGE_URL = 'https://videos.example/watch/sunrise';

/** Types text into the Browser's address bar and submits it. */
export async function enterAddress(text) {
  if (screen.queryByLabelText(/^Address: /)) {
    await pressButton(/^Address: /);
  }
  const input = screen.getByLabelText('Search or enter address');
  fireEvent.changeText(input, text);
  await act(async () => fireEvent(input, 'submitEditing'));
}

export function serveDemoClip(adapters, url, height = 360) {
  adapters.remoteFiles.serveFile(url, {
    body: readDemoClip(`sunrise-${height}.mp4`),
    contentType: 'video/mp4',
  });
}

export function getVariantUrl(height, pageUrl = VIDEO_PAGE_URL) {
  return `${pageUrl}-${height}.mp4`;
}

/** Opens a page whose video is offered in 720p and 360p, and waits for the badge. */
export async function openVideoPage(
  adapters,
  { pageUrl = VIDEO_PAGE_URL, title = 'Sunrise' } = {},
) {
  const sourceUrls = [720, 360].map(height => {
    const url = getVariantUrl(height, pageUrl);
    serveDemoClip(adapters, url, height);
    return url;
  });
  adapters.webView.pagesByUrl.set(pageUrl, {
    title,
    messages: buildVideoPageMessages({ pageUrl, title, sourceUrls }),
  });
  await enterAddress(pageUrl);
  await screen.findByLabelText('Download, 1 found');
}

/** Opens the Detected Media sheet and presses the variant with label. */
export async function downloadVariant(
  label = '360p',
  { isPrivate = false } = {},
) {
  await pressButton(/^Download, /);
  if (isPrivate) {
    await toggleSwitch('Save to Locker');
  }
  await pressButton(`Download ${label}`);
}

/** Calls one of the handlers of BrowserWebViewProps, as the native web view would. */
export async function emitWebViewEvent(adapters, handlerName, value) {
  await act(async () => {
    await adapters.webView.viewRef.current.props[handlerName](value);
  });
}

export async function followLink(adapters, url) {
  await act(async () => adapters.webView.viewRef.current.followLink(url));
}
