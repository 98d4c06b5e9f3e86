import { requestBanner } from './requestBanner';

const BANNER = { imageUri: 'data:image/png;base64,', altText: 'Tents' };

function createDelayedProvider(delayMs) {
  return {
    showBanner: jest.fn(
      () => new Promise(resolve => setTimeout(resolve, delayMs, BANNER)),
    ),
  };
}

function startRequest(adProvider, signal = new AbortController().signal) {
  return requestBanner(adProvider, 'library', signal);
}

function getProviderSignal(adProvider) {
  return adProvider.showBanner.mock.lastCall[1];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resolves to a banner that arrives after 2,999 ms', async () => {
  const result = startRequest(createDelayedProvider(2999));

  await jest.runAllTimersAsync();

  expect(await result).toBe(BANNER);
});

test('ignores a banner that arrives after 3,001 ms', async () => {
  const result = startRequest(createDelayedProvider(3001));

  await jest.runAllTimersAsync();

  expect(await result).toBeUndefined();
});

test("aborts the provider's request at the timeout", async () => {
  const adProvider = createDelayedProvider(60_000);
  startRequest(adProvider);

  await jest.advanceTimersByTimeAsync(3000);

  expect(getProviderSignal(adProvider).aborted).toBe(true);
});

test("aborts the provider's request when the caller aborts", () => {
  const adProvider = createDelayedProvider(60_000);
  const controller = new AbortController();
  startRequest(adProvider, controller.signal);

  controller.abort();

  expect(getProviderSignal(adProvider).aborted).toBe(true);
});

test('resolves to undefined when the provider throws synchronously', async () => {
  const adProvider = {
    showBanner() {
      throw new Error('provider is not initialised');
    },
  };

  expect(await startRequest(adProvider)).toBeUndefined();
});
