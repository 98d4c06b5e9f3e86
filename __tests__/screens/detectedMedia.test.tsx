import { buildPageMessage } from '@dev/testing/buildPageMessage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectAllTasks } from '@/store/downloads/selectors';
import { settingsChanged } from '@/store/settings/slice';

import {
  downloadVariant,
  emitWebViewEvent,
  enterAddress,
  getVariantUrl,
  openVideoPage,
  serveDemoClip,
  VIDEO_PAGE_URL,
} from '../support/browser';
import { openTab, pressButton, toggleSwitch } from '../support/controls';
import { completePinSetup } from '../support/locker';
import { renderApp } from '../support/renderApp';

const FILE_URL = 'https://files.example/trailer.mp4';

let adapters;
let store;

beforeEach(async () => {
  ({ adapters, store } = await renderApp());
  adapters.remoteFiles.holdTransfers();
});

function getTasks() {
  return selectAllTasks(store.getState());
}

function getLockerSwitch() {
  return screen.getByRole('switch', { name: 'Save to Locker' });
}

test('the sheet shows the resolution and size of each variant', async () => {
  await openVideoPage(adapters);
  await pressButton('Download, 1 found');
  expect(await screen.findByLabelText('Download 360p')).toHaveTextContent(
    /640 × 360 · MP4\d+ kB/,
  );
});

test('a change of tab dismisses the toast of a started download', async () => {
  await openVideoPage(adapters);
  await downloadVariant('360p');
  const toast = screen.getByText('Download started · 360p');

  await openTab('Library');

  expect(toast).not.toBeOnTheScreen();
});

describe('with the default quality "lowest"', () => {
  beforeEach(async () => {
    await act(async () =>
      store.dispatch(settingsChanged({ defaultQuality: 'lowest' })),
    );
    await openVideoPage(adapters, { title: 'Sunrise' });
  });

  test('one tap waits for a variant that is still being probed', async () => {
    const url = getVariantUrl(240);
    adapters.remoteFiles.serveFile(url, {
      body: 'x',
      contentType: 'video/mp4',
    });
    const sources = [
      { url: getVariantUrl(360), format: 'mp4' },
      { url, format: 'mp4', height: 240 },
    ];
    const message = buildPageMessage(
      [{ type: 'media', report: { origin: 'element', sources } }],
      { isTopFrame: false },
    );

    act(() => adapters.webView.viewRef.current.props.onMessage(message));
    fireEvent.press(screen.getByLabelText('Download, 1 found'));

    await screen.findByText(/^Download started/);
    expect(getTasks()).toMatchObject([{ variantLabel: '240p' }]);
  });

  test('the sheet lists several candidates without variants', async () => {
    serveDemoClip(adapters, FILE_URL);
    const report = {
      origin: 'element',
      title: 'Trailer',
      sources: [{ url: FILE_URL, format: 'mp4' }],
    };
    await emitWebViewEvent(
      adapters,
      'onMessage',
      buildPageMessage([{ type: 'media', report }], { isTopFrame: false }),
    );

    await pressButton('Download, 2 found');

    expect(screen.getByLabelText('Download Trailer')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Download 720p')).toBeNull();
  });

  test('a long-press opens the sheet with every variant', async () => {
    fireEvent(screen.getByLabelText('Download, 1 found'), 'longPress');
    await pressButton('Download 720p');
    expect(getTasks()).toMatchObject([{ variantLabel: '720p' }]);
  });
});

describe('on a page without candidates', () => {
  beforeEach(() => enterAddress(VIDEO_PAGE_URL));

  test('the sheet says to play the video first', async () => {
    await pressButton('Download, nothing found');
    expect(screen.getByText('Play the video first')).toBeOnTheScreen();
  });

  test('a link to a media file opens the sheet and starts nothing', async () => {
    serveDemoClip(adapters, FILE_URL);
    await emitWebViewEvent(adapters, 'onFileLink', FILE_URL);
    expect(screen.getByLabelText('Download 360p')).toBeOnTheScreen();
    expect(getTasks()).toEqual([]);
  });

  test('the typed address of a media file becomes a candidate', async () => {
    serveDemoClip(adapters, FILE_URL);
    await enterAddress(FILE_URL);
    expect(await screen.findByLabelText('Download, 1 found')).toBeOnTheScreen();
  });

  test('a link to another kind of file shows an error', async () => {
    const url = 'https://files.example/notes.pdf';
    adapters.remoteFiles.serveFile(url, {
      body: '%PDF-1.7',
      contentType: 'application/pdf',
    });
    await emitWebViewEvent(adapters, 'onFileLink', url);
    expect(screen.getByText(/no video or audio/)).toBeOnTheScreen();
  });
});

describe('Save to Locker, turned on without a PIN', () => {
  beforeEach(async () => {
    await openVideoPage(adapters);
    await pressButton('Download, 1 found');
    await toggleSwitch('Save to Locker');
  });

  test('is off again after PIN Setup is abandoned', async () => {
    await pressButton('Back');
    expect(getLockerSwitch()).not.toBeChecked();
  });

  test('makes the download private after PIN Setup', async () => {
    await completePinSetup();
    await pressButton('Download 360p');
    expect(getTasks()).toMatchObject([{ isPrivate: true }]);
  });

  test('is off when the sheet opens again', async () => {
    await completePinSetup();
    await pressButton('Close');
    await pressButton('Download, 1 found');
    expect(getLockerSwitch()).not.toBeChecked();
  });

  test('closes the page once the user changes tab after the download', async () => {
    await completePinSetup();
    await pressButton('Download 360p');
    await openTab('Library');
    await openTab('Browser');
    expect(adapters.webView.viewRef.current).toBeNull();
    expect(screen.getByLabelText('Download, nothing found')).toBeDisabled();
  });
});
