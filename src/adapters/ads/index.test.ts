import { fetch } from 'expo/fetch';
import { Linking } from 'react-native';

import { createNativeAdAdapters } from '.';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const AD = {
  imageUrl: 'https://cdn.example/tents.png',
  clickUrl: 'https://shop.example/tents',
  altText: 'Tents',
};

function buildResponse(text, contentType) {
  const chunks = [new TextEncoder().encode(text)];
  return {
    status: 200,
    headers: new Map([['content-type', contentType]]),
    body: {
      getReader: () => ({ read: async () => ({ value: chunks.shift() }) }),
    },
  };
}

function showBanner() {
  return createNativeAdAdapters().adProvider.showBanner('library');
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_AD_SERVER_URL = 'https://ads.example/banner';
  fetch
    .mockReset()
    .mockResolvedValueOnce(
      buildResponse(JSON.stringify(AD), 'application/json'),
    )
    .mockResolvedValueOnce(buildResponse('png', 'image/png'));
});

test('requests the ad from EXPO_PUBLIC_AD_SERVER_URL, and its image, without cookies', async () => {
  const withoutCookies = expect.objectContaining({ credentials: 'omit' });

  await showBanner();

  expect(fetch.mock.calls).toEqual([
    ['https://ads.example/banner?placement=library', withoutCookies],
    [AD.imageUrl, withoutCookies],
  ]);
});

test('makes no request without EXPO_PUBLIC_AD_SERVER_URL', async () => {
  delete process.env.EXPO_PUBLIC_AD_SERVER_URL;

  await showBanner();

  expect(fetch).not.toHaveBeenCalled();
});

test("opens the link in the system's browser", async () => {
  const banner = await showBanner();

  await banner.openLink();

  expect(Linking.openURL).toHaveBeenCalledWith(AD.clickUrl);
});
