import { seedMediaFiles, seedSubtitleTrack } from '@dev/testing/seedMediaFiles';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  downloadVariant,
  enterAddress,
  openVideoPage,
} from '../support/browser';
import { getListedNames, runFileAction } from '../support/library';
import { openLocker, renderAppWithPin } from '../support/locker';
import {
  openTab,
  pressButton,
  renderApp,
  setLifecycleState,
} from '../support/renderApp';

const TITLE = 'Sentinel title';
const PAGE_URL = 'https://sentinel.example/watch/clip';

/** The id is in the paths of the media and its thumbnail, so that those count as traces too. */
const SENTINEL_FILE = { id: 'sentinel', name: TITLE, sourcePageUrl: PAGE_URL };

let store;
let adapters;

const findTraces = value =>
  JSON.stringify(value).match(/sentinel[^"]*/gi) ?? [];

/** Returns the text, labels and image sources of every mounted view, hidden tabs included. */
function findScreenTraces() {
  const views = screen.UNSAFE_root.findAll(
    view => typeof view.type === 'string',
  );
  const strings = views
    .flatMap(view => [...view.children, ...Object.values(view.props)])
    .filter(value => typeof value === 'string');
  return findTraces([strings, views.map(view => view.props.source)]);
}

function listNotifications() {
  const { notifications, backgroundWork } = adapters;
  return [
    ...notifications.delivered.values(),
    backgroundWork.progressNotification,
  ];
}

const seedFiles = overrides =>
  act(async () => seedMediaFiles(store, adapters.fileSystem, overrides));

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

jest.useFakeTimers();

beforeEach(async () => {
  ({ store, adapters } = await renderAppWithPin());
});

describe('moving a file into the Locker leaves no trace', () => {
  async function playAudio(name) {
    await seedFiles([
      { ...SENTINEL_FILE, kind: 'audio' },
      { name: 'Radio', kind: 'audio' },
    ]);
    await openTab('Library');
    await pressButton(name);
    await pressButton('Minimise player');
  }

  test.each([
    ['the Library or the toast', () => seedFiles([SENTINEL_FILE])],
    [
      'Continue watching',
      () => seedFiles([{ ...SENTINEL_FILE, lastPositionMs: 9000 }]),
    ],
    ['the mini player', () => playAudio(TITLE)],
  ])('in %s', async (_location, showFile) => {
    await showFile();
    await openTab('Library');
    expect(findScreenTraces()).toContain(TITLE);

    await lockSentinelFile();

    expect(findScreenTraces()).toEqual([]);
  });

  test('in search results', async () => {
    await seedFiles([SENTINEL_FILE, { name: 'Public title' }]);
    await lockSentinelFile();

    await act(async () =>
      fireEvent.changeText(
        screen.getByLabelText('Search your Library'),
        'title',
      ),
    );

    expect(findScreenTraces()).toEqual([]);
  });

  test('in the audio queue', async () => {
    await playAudio('Radio');
    await lockSentinelFile();

    await pressButton('Open player: Radio');

    expect(findTraces(store.getState().playback)).toEqual([]);
    expect(findScreenTraces()).toEqual([]);
  });

  test('in Downloads, the Browser or the Detected Media sheet', async () => {
    await completeDownload();
    await openTab('Downloads');

    await lockSentinelFile();

    expect(findScreenTraces()).toEqual([]);
  });

  test("in the Browser's back list", async () => {
    await completeDownload();
    await enterAddress('https://news.example/');

    await lockSentinelFile();

    expect(adapters.webView.viewRef.current).toBeNull();
  });

  test('in delivered notifications', async () => {
    await completeDownload();
    expect(findTraces(listNotifications())).toContain(TITLE);

    await lockSentinelFile();

    expect(findTraces(listNotifications())).toEqual([]);
  });

  test('in a name-conflict message', async () => {
    await seedFiles([SENTINEL_FILE, { name: 'Sailing' }]);
    await lockSentinelFile();

    await runFileAction('Sailing', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), TITLE);
    await act(async () =>
      fireEvent(screen.getByLabelText('Name'), 'submitEditing'),
    );

    expect(getListedNames()).toEqual([TITLE]);
  });

  test('in the suffix of a download with the same title', async () => {
    await seedFiles([{ name: TITLE, locked: true }]);

    await completeDownload();
    await openTab('Library');

    expect(getListedNames()).toEqual([TITLE]);
  });

  test('outside the hidden directory', async () => {
    const [mediaFile] = await seedFiles([SENTINEL_FILE]);
    await act(async () =>
      seedSubtitleTrack(store, adapters.fileSystem, mediaFile),
    );

    await lockSentinelFile();

    expect(findTraces(adapters.fileSystem.listFilePaths('media'))).toEqual([]);
    expect(adapters.fileSystem.listFilePaths()).toContain('.locker/.nomedia');
  });

  test('on any tab after a restart', async () => {
    await completeDownload();
    await lockSentinelFile();

    await renderApp(adapters);
    for (const tabName of ['Downloads', 'Library', 'Locker', 'Settings']) {
      await openTab(tabName);
    }

    expect(findScreenTraces()).toEqual([]);
  });
});

describe('a private download', () => {
  test('leaves no trace on screen while it runs', async () => {
    adapters.remoteFiles.holdTransfers();
    await startDownload({ isPrivate: true });

    await openTab(/^Downloads/);

    expect(screen.getByText('Private download')).toBeOnTheScreen();
    expect(findScreenTraces()).toEqual([]);
  });

  test('removes the row of a cancelled public attempt', async () => {
    adapters.remoteFiles.holdTransfers();
    await startDownload();
    await openTab(/^Downloads/);
    await pressButton(`Cancel ${TITLE}`);
    await pressButton('Cancel download');
    await openTab('Browser');

    await downloadVariant('360p', { isPrivate: true });
    await openTab(/^Downloads/);

    expect(findScreenTraces()).toEqual([]);
  });

  test('keeps its source page out of the app switcher', async () => {
    adapters.remoteFiles.holdTransfers();

    await startDownload({ isPrivate: true });

    expect(adapters.screenProtection.isEnabled).toBe(true);
  });

  test('leaves no trace in any notification', async () => {
    const showProgress = jest.spyOn(adapters.backgroundWork, 'showProgress');

    await completeDownload({ isPrivate: true });

    expect(showProgress).toHaveBeenCalled();
    expect(findTraces([showProgress.mock.calls, listNotifications()])).toEqual(
      [],
    );
  });

  test('appears in the Locker and nowhere else', async () => {
    await completeDownload({ isPrivate: true });
    await openTab('Downloads');
    await openTab('Library');
    expect(findScreenTraces()).toEqual([]);

    await openLocker();

    expect(getListedNames()).toEqual([TITLE]);
  });
});

describe.each(['video', 'audio'])('playing a locked %s file', kind => {
  beforeEach(async () => {
    await seedFiles([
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
      .filter(image => findTraces(image.props.source).length > 0)
      .map(image => image.props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['none']));
  });

  test('requests no ad', () => {
    expect(adapters.adProvider.requestedPlacements).toEqual([]);
  });

  test('leaves no trace after a relock', async () => {
    await setLifecycleState(adapters, 'background');

    expect(findTraces(adapters.mediaPlayer.getState())).toEqual([]);
    expect(findScreenTraces()).toEqual([]);
  });
});
