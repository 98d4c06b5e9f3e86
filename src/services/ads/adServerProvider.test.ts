import { createMemoryNetwork } from '@dev/adapters/memory/remoteFiles';

import { createAdServerProvider } from './adServerProvider';

const SERVER_URL = 'https://ads.example/banner';
const REQUEST_URL = `${SERVER_URL}?placement=library`;
const AD = {
  imageUrl: 'https://cdn.example/tents.png',
  clickUrl: 'https://shop.example/tents',
  altText: 'Tents from £49',
};

function setUpProvider({
  body = JSON.stringify(AD),
  image = { body: 'png', contentType: 'image/png' },
  ...options
} = {}) {
  const { remoteFiles, httpClient } = createMemoryNetwork();
  remoteFiles.serveFile(REQUEST_URL, { body });
  remoteFiles.serveFile(AD.imageUrl, image);
  const openUrl = jest.fn();
  const adProvider = createAdServerProvider({
    serverUrl: SERVER_URL,
    httpClient,
    openUrl,
    ...options,
  });
  return { adProvider, httpClient, openUrl, remoteFiles };
}

describe('a valid ad', () => {
  test('becomes a banner with its image inlined', async () => {
    const { adProvider } = setUpProvider();

    expect(await adProvider.showBanner('library')).toMatchObject({
      imageUri: 'data:image/png;base64,cG5n',
      altText: 'Tents from £49',
    });
  });

  test('opens clickUrl as its link', async () => {
    const { adProvider, openUrl } = setUpProvider();
    const banner = await adProvider.showBanner('library');

    await banner.openLink();

    expect(openUrl).toHaveBeenCalledWith(AD.clickUrl);
  });

  test('may start with a byte order mark', async () => {
    const { adProvider } = setUpProvider({
      body: `\uFEFF${JSON.stringify(AD)}`,
    });

    expect(await adProvider.showBanner('library')).toMatchObject({
      altText: AD.altText,
    });
  });
});

describe('the requests', () => {
  test('carry the placement and nothing about the user', async () => {
    const { adProvider, remoteFiles } = setUpProvider();
    const headers = { 'User-Agent': 'Reelkeep', 'Accept-Language': '*' };

    await adProvider.showBanner('library');

    expect(remoteFiles.requests).toEqual([
      { url: REQUEST_URL, headers },
      { url: AD.imageUrl, headers },
    ]);
  });

  test('keep the query of serverUrl', async () => {
    const expectedUrl = `${SERVER_URL}?app=7&placement=downloads`;
    const { adProvider, remoteFiles } = setUpProvider({
      serverUrl: `${SERVER_URL}?app=7`,
    });
    remoteFiles.serveFile(expectedUrl, { body: '' });

    await adProvider.showBanner('downloads');

    expect(remoteFiles.requests[0].url).toBe(expectedUrl);
  });

  test.each([undefined, ''])(
    'are not sent when serverUrl is %p',
    async serverUrl => {
      const { adProvider, remoteFiles } = setUpProvider({ serverUrl });

      expect(await adProvider.showBanner('library')).toBeUndefined();
      expect(remoteFiles.requests).toEqual([]);
    },
  );

  test('are not sent to an http serverUrl', async () => {
    const { adProvider, remoteFiles } = setUpProvider({
      serverUrl: 'http://ads.example/banner',
    });

    await expect(adProvider.showBanner('library')).rejects.toThrow(
      'expected an https URL',
    );
    expect(remoteFiles.requests).toEqual([]);
  });

  test('do not follow a redirect to http', async () => {
    const { adProvider, httpClient } = setUpProvider();
    const headers = { location: 'http://ads.example/next' };
    jest
      .spyOn(httpClient, 'sendRequest')
      .mockResolvedValue({ status: 302, getHeader: name => headers[name] });

    await expect(adProvider.showBanner('library')).rejects.toThrow(
      'expected an https URL',
    );
    expect(httpClient.sendRequest).toHaveBeenCalledTimes(1);
  });
});

describe('the response', () => {
  test('is a refusal when its body is empty', async () => {
    const { adProvider } = setUpProvider({ body: '' });

    expect(await adProvider.showBanner('library')).toBeUndefined();
  });

  test('is rejected when it has an error status', async () => {
    const { adProvider } = setUpProvider({ serverUrl: `${SERVER_URL}/absent` });

    await expect(adProvider.showBanner('library')).rejects.toThrow('404');
  });

  test('is rejected when it is not JSON', async () => {
    const { adProvider } = setUpProvider({ body: '<html>Sign in to Wi-Fi' });

    await expect(adProvider.showBanner('library')).rejects.toThrow(SyntaxError);
  });

  test.each([
    ['imageUrl', 'http://cdn.example/tents.png'],
    ['imageUrl', 'file:///documents/media/1.jpg'],
    ['clickUrl', 'http://shop.example/'],
    ['clickUrl', 'tel:5550100'],
    ['clickUrl', '/tents'],
    ['altText', ' '],
    ['altText', undefined],
  ])('is rejected when %s is %p', async (field, value) => {
    const { adProvider } = setUpProvider({
      body: JSON.stringify({ ...AD, [field]: value }),
    });

    await expect(adProvider.showBanner('library')).rejects.toThrow(field);
  });
});

describe('the image', () => {
  test('is rejected when its type is not a bitmap format', async () => {
    const { adProvider } = setUpProvider({
      image: { body: '<svg/>', contentType: 'image/svg+xml' },
    });

    await expect(adProvider.showBanner('library')).rejects.toThrow(
      'Invalid option',
    );
  });

  test('is rejected above 200 kB', async () => {
    const { adProvider } = setUpProvider({
      image: { body: new Uint8Array(200_001), contentType: 'image/png' },
    });

    await expect(adProvider.showBanner('library')).rejects.toThrow(
      'exceeds maxBytes 200000',
    );
  });
});
