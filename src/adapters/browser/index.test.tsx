import { createMemoryDeviceAdapters } from '@dev/adapters/memory/device';
import { render, screen } from '@testing-library/react-native';
import { Platform, Share, TurboModuleRegistry } from 'react-native';
import { WebView } from 'react-native-webview';

import { createNativeBrowserAdapters } from '.';

const mockReload = jest.fn();
let mockSharedPayloads = [];

jest.mock('react-native-webview', () => ({
  WebView: function MockWebView({ ref }) {
    jest
      .requireActual('react')
      .useImperativeHandle(ref, () => ({ reload: mockReload }));
    return null;
  },
}));

jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockSharedPayloads,
  clearSharedPayloads: () => (mockSharedPayloads = []),
}));

const FIRST_URL = 'https://first.example/';
const SECOND_URL = 'https://second.example/';

function createAdapters(platform) {
  const device = createMemoryDeviceAdapters({ platform });
  return { ...device, ...createNativeBrowserAdapters(device) };
}

function renderWebView(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const { BrowserWebView } = createAdapters(platform);
  const status = {};
  const props = {
    pageScript: 'pageScript()',
    blockedHosts: ['ads.example'],
    onStatusChange: fields => Object.assign(status, fields),
    onNavigationRequest: jest.fn(() => false),
    onLoadError: jest.fn(),
    onCrash: jest.fn(),
    onMessage: jest.fn(),
    onPopUpRequest: jest.fn(),
    onFileLink: jest.fn(),
    onRequestBlocked: jest.fn(),
  };
  render(<BrowserWebView {...props} request={{ id: 1, url: FIRST_URL }} />);
  const requestUrl = url =>
    screen.rerender(<BrowserWebView {...props} request={{ id: 2, url }} />);
  return { props, status, requestUrl };
}

function getNativeProps() {
  return screen.UNSAFE_getByType(WebView).props;
}

function emitEvent(name, nativeEvent) {
  getNativeProps()[name]({ nativeEvent });
}

afterEach(() => {
  jest.restoreAllMocks();
  mockReload.mockClear();
});

describe.each([
  ['android', 'onLoadStart', 'onRenderProcessGone'],
  ['ios', 'onLoad', 'onContentProcessDidTerminate'],
])('the web view on %s', (platform, commitEvent, crashEvent) => {
  test('gets the blocklist, and the page script for every frame', () => {
    renderWebView(platform);
    expect(getNativeProps()).toMatchObject({
      blockedHosts: ['ads.example'],
      injectedJavaScriptBeforeContentLoaded: 'pageScript()',
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly: false,
    });
  });

  test('passes every scheme to the navigation check', () => {
    renderWebView(platform);
    expect(getNativeProps().originWhitelist).toEqual(['*']);
  });

  test('reports the URL of a commit or pushState', () => {
    const { status } = renderWebView(platform);
    emitEvent(commitEvent, { url: SECOND_URL, canGoBack: true });
    expect(status).toMatchObject({ url: SECOND_URL, canGoBack: true });
  });

  test('reports progress but no URL before a response arrives', () => {
    const { status } = renderWebView(platform);
    emitEvent('onLoadProgress', { url: SECOND_URL, progress: 0.1 });
    expect(status).toEqual({ loadProgress: 0.1 });
  });

  test('reloads when the committed URL is requested', () => {
    const { requestUrl } = renderWebView(platform);
    emitEvent(commitEvent, { url: SECOND_URL });
    requestUrl(SECOND_URL);
    expect(mockReload).toHaveBeenCalledTimes(1);
  });

  test('changes the source when its URL is requested again from another page', () => {
    const { requestUrl } = renderWebView(platform);
    const firstSource = getNativeProps().source;
    emitEvent(commitEvent, { url: SECOND_URL });
    requestUrl(FIRST_URL);
    expect(getNativeProps().source).not.toEqual(firstSource);
    expect(mockReload).not.toHaveBeenCalled();
  });

  test('reports the end of the renderer process', () => {
    const { props } = renderWebView(platform);
    emitEvent(crashEvent, {});
    expect(props.onCrash).toHaveBeenCalled();
  });
});

describe('the web view on android only', () => {
  test.each([
    ['onOpenWindow', 'targetUrl', 'onPopUpRequest'],
    ['onFileDownload', 'downloadUrl', 'onFileLink'],
    ['onRequestBlocked', 'host', 'onRequestBlocked'],
  ])('passes %s.%s to %s', (eventName, fieldName, handlerName) => {
    const { props } = renderWebView('android');
    emitEvent(eventName, { [fieldName]: 'value' });
    expect(props[handlerName]).toHaveBeenCalledWith('value');
  });

  test("passes a message with its frame's URL to onMessage", () => {
    const { props } = renderWebView('android');
    emitEvent('onMessage', { data: 'text', url: SECOND_URL });
    expect(props.onMessage).toHaveBeenCalledWith('text', SECOND_URL);
  });

  test('treats a navigation without isTopFrame as one of the top frame', () => {
    const { props } = renderWebView('android');
    getNativeProps().onShouldStartLoadWithRequest({ url: SECOND_URL });
    expect(props.onNavigationRequest).toHaveBeenCalledWith({
      url: SECOND_URL,
      isTopFrame: true,
    });
  });

  test('ignores the finish event of a navigation that did not commit', () => {
    const { status } = renderWebView('android');
    emitEvent('onLoad', { url: SECOND_URL });
    expect(status).toEqual({});
  });

  test('reports the URL of the error event as the failed one', () => {
    const { props } = renderWebView('android');
    emitEvent('onError', { url: SECOND_URL });
    expect(props.onLoadError).toHaveBeenCalledWith(SECOND_URL);
  });
});

describe('the web view on ios only', () => {
  test('denies pages the camera and the microphone', () => {
    renderWebView('ios');
    expect(getNativeProps().mediaCapturePermissionGrantType).toBe('deny');
  });

  test('reports the provisional URL as the failed one', () => {
    const { props } = renderWebView('ios');
    emitEvent('onLoadStart', { url: SECOND_URL });
    emitEvent('onError', { url: FIRST_URL });
    expect(props.onLoadError).toHaveBeenCalledWith(SECOND_URL);
  });

  test('reports a cancelled load as finished', () => {
    const { status } = renderWebView('ios');
    emitEvent('onLoadProgress', { url: '', progress: 0, loading: false });
    expect(status.loadProgress).toBe(1);
  });
});

describe('appLinks', () => {
  test.each([
    ['android', { message: FIRST_URL }],
    ['ios', { url: FIRST_URL }],
  ])('shares a URL on %s as %j', async (platform, expectedContent) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await createAdapters(platform).appLinks.shareUrl(FIRST_URL);
    expect(share).toHaveBeenCalledWith(expectedContent);
  });

  test('delivers the text that launched the app only once', () => {
    const { appLinks, appLifecycle } = createAdapters('android');
    const listener = jest.fn();
    mockSharedPayloads = [{ shareType: 'url', value: FIRST_URL }];
    appLinks.subscribeToSharedText(listener);
    appLifecycle.setState('active');
    expect(listener.mock.calls).toEqual([[FIRST_URL]]);
  });

  test('delivers shared text when the app becomes active', () => {
    const { appLinks, appLifecycle } = createAdapters('ios');
    const listener = jest.fn();
    appLinks.subscribeToSharedText(listener);
    mockSharedPayloads = [
      { shareType: 'text', value: 'Watch' },
      { shareType: 'url', value: FIRST_URL },
    ];
    appLifecycle.setState('active');
    expect(listener.mock.calls).toEqual([[`Watch ${FIRST_URL}`]]);
  });
});

test('clearSiteData calls the native module without a mounted view', async () => {
  const clearCache = jest.fn();
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => ({ RNCWebViewModule: { clearCache } })[name]);
  await createAdapters('ios').siteData.clearSiteData();
  expect(clearCache).toHaveBeenCalled();
});
