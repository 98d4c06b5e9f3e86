import { buildDownloadTask } from '@dev/testing/buildDownloadTask';
import { act, screen } from '@testing-library/react-native';

import { getTaskTitle } from '@/services/downloads/text/progressText';
import { taskAdded } from '@/store/downloads/slice';
import { selectLibraryFiles } from '@/store/library/selectors';
import { selectPageUrl } from '@/store/browser/selectors';
import { settingsChanged } from '@/store/settings/slice';

import {
  enqueueVideo,
  getTaskStates,
  getVideoUrl,
  OFFLINE,
  ON_MOBILE_DATA,
  ON_WIFI,
  VIDEO_BYTES,
} from '../support/downloads';
import { openTab, pressButton, renderApp } from '../support/renderApp';

// Each render of a row calls getTaskTitle with its task.
jest.mock('@/services/downloads/text/progressText', () => {
  const actual = jest.requireActual('@/services/downloads/text/progressText');
  return { ...actual, getTaskTitle: jest.fn(actual.getTaskTitle) };
});

jest.useFakeTimers();

/** Runs action, then lets durationMs pass. */
function runAndSettle(action, durationMs = 10) {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

async function openDownloads(settings = {}) {
  const app = await renderApp();
  app.adapters.remoteFiles.holdTransfers();
  await runAndSettle(() => app.store.dispatch(settingsChanged(settings)));
  await openTab('Downloads');
  return app;
}

async function openWithVideos(titles, settings = {}) {
  const app = await openDownloads(settings);
  await runAndSettle(() =>
    titles.forEach(title => enqueueVideo(app, { title })),
  );
  return app;
}

async function openWithTasks(overridesList) {
  const app = await openDownloads();
  await runAndSettle(() =>
    overridesList.forEach(overrides =>
      app.store.dispatch(taskAdded(buildDownloadTask(overrides))),
    ),
  );
  return app;
}

test('check 4: with maxParallel 2, queued downloads start as running ones finish', async () => {
  const app = await openWithVideos(['A', 'B', 'C', 'D'], { maxParallel: 2 });
  expect(screen.getByText(/^2 running/)).toBeOnTheScreen();
  expect(screen.getAllByText('Queued · 720p')).toHaveLength(2);

  await runAndSettle(() =>
    app.adapters.remoteFiles.releaseTransfers(getVideoUrl('A')),
  );

  expect(getTaskStates(app)).toEqual([
    'completed',
    'running',
    'running',
    'queued',
  ]);
});

test('check 5: a download pauses offline and resumes from its received bytes', async () => {
  const { adapters, store } = await openWithVideos(['Sunrise']);
  await runAndSettle(() => adapters.networkMonitor.setState(OFFLINE));
  expect(screen.getByText('Paused')).toBeOnTheScreen();

  await runAndSettle(() => adapters.networkMonitor.setState(ON_WIFI));
  await pressButton('Resume Sunrise');
  await runAndSettle(() => adapters.remoteFiles.releaseTransfers());

  expect(
    adapters.remoteFiles.requests.map(({ headers }) => headers.Range),
  ).toContain('bytes=500000-');
  expect(selectLibraryFiles(store.getState())).toMatchObject([
    { sizeBytes: VIDEO_BYTES.length },
  ]);
});

test('check 6: in the background the notification updates and the download completes', async () => {
  const app = await openWithVideos(['Sunrise']);
  const { appLifecycle, backgroundWork, remoteFiles } = app.adapters;

  await runAndSettle(() => appLifecycle.setState('background'), 1000);
  expect(backgroundWork.progressNotification).toMatchObject({
    title: 'Sunrise',
    percent: 50,
  });
  await runAndSettle(() => remoteFiles.releaseTransfers(), 120_000);

  expect(getTaskStates(app)).toEqual(['completed']);
});

test('check 12: a download that does not fit fails with a message', async () => {
  const app = await openDownloads();
  app.adapters.fileSystem.setFreeBytes(VIDEO_BYTES.length / 2);

  await runAndSettle(() => enqueueVideo(app));

  expect(
    screen.getByText('Not enough space. Free 101 MB and try again.'),
  ).toBeOnTheScreen();
});

test('a task says that it waits for Wi-Fi', async () => {
  const { adapters } = await openWithVideos(['Sunrise'], { wifiOnly: true });

  await runAndSettle(() => adapters.networkMonitor.setState(ON_MOBILE_DATA));

  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

test('a banner explains a denied notification permission while the download runs', async () => {
  const app = await openDownloads();
  app.adapters.notifications.promptAnswer = 'denied';

  await runAndSettle(() => enqueueVideo(app));

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(getTaskStates(app)).toEqual(['running']);
});

test('Cancel asks first', async () => {
  const app = await openWithVideos(['Sunrise']);

  await pressButton('Cancel Sunrise');
  expect(getTaskStates(app)).toEqual(['running']);
  await pressButton('Cancel download');

  expect(getTaskStates(app)).toEqual(['cancelled']);
});

test('Clear completed keeps the file', async () => {
  const { adapters, store } = await openWithVideos(['Sunrise']);
  await runAndSettle(() => adapters.remoteFiles.releaseTransfers());

  await pressButton('Clear completed');

  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
  expect(selectLibraryFiles(store.getState())).toHaveLength(1);
});

describe('a task whose link has expired', () => {
  const pageUrl = 'https://videos.example/watch/7';
  const expiredTask = {
    state: 'failed',
    errorCode: 'http_4xx',
    errorReason: 'link_expired',
    pageUrl,
  };

  test('opens its page', async () => {
    const { store } = await openWithTasks([expiredTask]);

    await pressButton('Open page');

    expect(selectPageUrl(store.getState())).toBe(pageUrl);
  });

  test('shows no name, thumbnail or page when it is private', async () => {
    await openWithTasks([
      {
        ...expiredTask,
        isPrivate: true,
        fileName: 'SENTINEL',
        artworkPath: 'artwork.jpg',
      },
    ]);

    expect(screen.getByText('Private download')).toBeOnTheScreen();
    expect(screen.queryByText(/SENTINEL|Open page/)).toBeNull();
    expect(screen.queryByLabelText(/SENTINEL/)).toBeNull();
    expect(screen.queryByTestId('thumbnail-image')).toBeNull();
  });
});

describe('a progress tick', () => {
  async function openBeforeFirstTick() {
    const app = await openWithVideos(['Running', 'Queued'], { maxParallel: 1 });
    await runAndSettle(() => {}, 400);
    return app;
  }

  test('renders only the row of its task', async () => {
    await openBeforeFirstTick();

    await runAndSettle(() => getTaskTitle.mockClear(), 200);

    expect(
      new Set(getTaskTitle.mock.calls.map(([task]) => task.fileName)),
    ).toEqual(new Set(['Running']));
  });

  test('writes no file', async () => {
    const { adapters } = await openBeforeFirstTick();
    const writeFile = jest.spyOn(adapters.fileSystem, 'writeFile');

    await runAndSettle(() => {}, 2000);

    expect(screen.getByText('500 kB / 1 MB')).toBeOnTheScreen();
    expect(writeFile).not.toHaveBeenCalled();
  });
});
