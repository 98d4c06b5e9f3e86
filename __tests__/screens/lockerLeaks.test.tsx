import { seedSubtitleTrack } from '@dev/testing/seedMediaFiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  downloadVariant,
  enterAddress,
  openVideoPage,
} from '../support/browser';
import { openTab, pressButton } from '../support/controls';
import { setLifecycleState } from '../support/device';
import { getListedNames, runFileAction, seedFiles } from '../support/library';
import { openLocker, renderAppWithPin } from '../support/locker';
import { renderApp } from '../support/renderApp';

const TITLE = 'Sentinel title';
const PAGE_URL = 'https://sentinel.example/watch/clip';

/** The id is in the paths of the media and its thumbnail, so that those also match findSentinels. */
const SENTINEL_FILE = { id: 'sentinel', name: TITLE, sourcePageUrl: PAGE_URL };

let app;
let adapters;

const findSentinels = value =>
  JSON.stringify(value).match(/sentinel[^"]*/gi) ?? [];

/** Searches the text, labels, values and image sources of every mounted view, hidden tabs included. */
function findSentinelsOnScreen() {
  const views = screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string',
  );
  const strings = views
    .flatMap(view => [...view.children, ...Object.values(view.props)])
    .filter(value => typeof value === 'string');
  return findSentinels([
    strings,
    views.map(({ props }) => [props.source, props.accessibilityValue]),
  ]);
}

function listNotifications() {
  const { notifications, backgroundWork } = adapters;
  return [
    ...notifications.delivered.values(),
    backgroundWork.progressNotification,
  ];
}

async function lockSentinelFile() {
  await openTab('Library');
  await runFileAction(TITLE, 'Move to Locker');
  await screen.findByText('1 file moved to the Locker');
}

async function startDownload(options) {
  await openVideoPage(adapters, { pageUrl: PAGE_URL, title: TITLE });
  await downloadVariant('360p', options);
}

async function completeDownload(options) {
  await startDownload(options);
  await waitFor(() => expect(adapters.notifications.delivered.size).toBe(1));
}

beforeEach(async () => {
  app = await renderAppWithPin();
  adapters = app.adapters;
});

describe('moving a file into the Locker leaks no sentinel', () => {
  async function playAudio(name) {
    await seedFiles(app, [
      { ...SENTINEL_FILE, kind: 'audio' },
      { name: 'Radio', kind: 'audio' },
    ]);
    await openTab('Library');
    await pressButton(name);
    await pressButton('Minimise player');
  }

  test.each([
    ['the Library or the toast', () => seedFiles(app, [SENTINEL_FILE])],
    [
      'Continue watching',
      () => seedFiles(app, [{ ...SENTINEL_FILE, lastPositionMs: 9000 }]),
    ],
    ['the mini player', () => playAudio(TITLE)],
  ])('in %s', async (_location, showFile) => {
    await showFile();
    await openTab('Library');
    expect(findSentinelsOnScreen()).toContain(TITLE);

    await lockSentinelFile();

    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test('in search results', async () => {
    await seedFiles(app, [SENTINEL_FILE, { name: 'Public title' }]);
    await lockSentinelFile();

    await act(async () =>
      fireEvent.changeText(
        screen.getByLabelText('Search your Library'),
        'title',
      ),
    );

    expect(getListedNames()).toEqual(['Public title']);
    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test('in the audio queue', async () => {
    await playAudio('Radio');
    expect(findSentinels(app.store.getState().playback)).not.toEqual([]);
    await lockSentinelFile();

    await pressButton('Open player: Radio');

    expect(findSentinels(app.store.getState().playback)).toEqual([]);
    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test('in Downloads, the Browser or the Detected Media sheet', async () => {
    await completeDownload();
    await openTab('Downloads');
    expect(findSentinelsOnScreen()).toContain(TITLE);

    await lockSentinelFile();

    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test("in the Browser's back list", async () => {
    await completeDownload();
    await enterAddress('https://news.example/');

    await lockSentinelFile();

    expect(adapters.webView.viewRef.current).toBeNull();
  });

  test('in delivered notifications', async () => {
    await completeDownload();
    expect(findSentinels(listNotifications())).toContain(TITLE);

    await lockSentinelFile();

    expect(findSentinels(listNotifications())).toEqual([]);
  });

  test('in a name-conflict message', async () => {
    await seedFiles(app, [SENTINEL_FILE, { name: 'Sailing' }]);
    await lockSentinelFile();

    await runFileAction('Sailing', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), TITLE);
    await act(async () =>
      fireEvent(screen.getByLabelText('Name'), 'submitEditing'),
    );

    expect(getListedNames()).toEqual([TITLE]);
  });

  test('in the suffix of a download with the same title', async () => {
    await seedFiles(app, [{ name: TITLE, locked: true }]);

    await completeDownload();
    await openTab('Library');

    expect(getListedNames()).toEqual([TITLE]);
  });

  test('outside the hidden directory', async () => {
    const [mediaFile] = await seedFiles(app, [SENTINEL_FILE]);
    await act(async () =>
      seedSubtitleTrack(app.store, adapters.fileSystem, mediaFile),
    );

    await lockSentinelFile();

    expect(findSentinels(adapters.fileSystem.listFilePaths('media'))).toEqual(
      [],
    );
    expect(adapters.fileSystem.listFilePaths()).toContain('.locker/.nomedia');
  });

  test('on any tab after a restart', async () => {
    await completeDownload();
    await lockSentinelFile();

    await renderApp(adapters);
    for (const tabName of ['Downloads', 'Library', 'Locker', 'Settings']) {
      await openTab(tabName);
    }

    expect(findSentinelsOnScreen()).toEqual([]);
  });
});

describe('a private download', () => {
  test('leaks no sentinel on screen while it runs', async () => {
    adapters.remoteFiles.holdTransfers();
    await startDownload({ isPrivate: true });

    await openTab('Downloads');

    expect(screen.getByText('Private download')).toBeOnTheScreen();
    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test('removes the row of a cancelled public attempt', async () => {
    adapters.remoteFiles.holdTransfers();
    await startDownload();
    await openTab('Downloads');
    await pressButton(`Cancel ${TITLE}`);
    await pressButton('Cancel download');
    await openTab('Browser');

    await downloadVariant('360p', { isPrivate: true });
    await openTab('Downloads');

    expect(findSentinelsOnScreen()).toEqual([]);
  });

  test('keeps its source page out of the app switcher', async () => {
    adapters.remoteFiles.holdTransfers();

    await startDownload({ isPrivate: true });

    expect(adapters.screenProtection.isEnabled).toBe(true);
  });

  test('leaks no sentinel in any notification', async () => {
    const showProgress = jest.spyOn(adapters.backgroundWork, 'showProgress');

    await completeDownload({ isPrivate: true });

    expect(showProgress).toHaveBeenCalled();
    expect(
      findSentinels([showProgress.mock.calls, listNotifications()]),
    ).toEqual([]);
  });

  test('appears in the Locker and nowhere else', async () => {
    await completeDownload({ isPrivate: true });
    await openTab('Downloads');
    await openTab('Library');
    expect(findSentinelsOnScreen()).toEqual([]);

    await openLocker();

    expect(getListedNames()).toEqual([TITLE]);
  });
});

describe.each(['video', 'audio'])('playing a locked %s file', kind => {
  beforeEach(async () => {
    await seedFiles(app, [
      {
        ...SENTINEL_FILE,
        kind,
        locked: true,
        thumbnailPath: '.locker/sentinel.jpg',
      },
    ]);
    await openLocker();
    await pressButton(TITLE);
  });

  test('gives the lock screen no metadata', () => {
    expect(adapters.mediaPlayer.getState().source.metadata).toBeUndefined();
  });

  test('puts no thumbnail in an image cache', () => {
    const cachePolicies = screen
      .UNSAFE_getAllByType(Image)
      .filter(image => findSentinels(image.props.source).length > 0)
      .map(image => image.props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['none']));
  });

  test('requests no ad', () => {
    expect(adapters.adProvider.requestedPlacements).toEqual([]);
  });

  test('leaks no sentinel after a relock', async () => {
    await setLifecycleState(adapters, 'background');

    expect(findSentinels(adapters.mediaPlayer.getState())).toEqual([]);
    expect(findSentinelsOnScreen()).toEqual([]);
  });
});
