import { buildDownloadTask } from '@dev/testing/buildDownloadTask';
import { act, screen } from '@testing-library/react-native';

import { getTaskTitle } from '@/services/downloads/text/progressText';
import { taskAdded } from '@/store/downloads/slice';
import { selectLibraryFiles } from '@/store/library/selectors';
import { selectPageUrl } from '@/store/browser/selectors';
import { settingsChanged } from '@/store/settings/slice';

import { openTab, pressButton } from '../support/controls';
import { advanceTime } from '../support/device';
import { enqueueVideo, getTaskStates } from '../support/downloads';
import { renderApp } from '../support/renderApp';

// Each render of a row calls getTaskTitle with its task.
jest.mock('@/services/downloads/text/progressText', () => {
  const actual = jest.requireActual('@/services/downloads/text/progressText');
  return { ...actual, getTaskTitle: jest.fn(actual.getTaskTitle) };
});

/** Runs action and the download work that it starts. */
async function runAndSettle(action) {
  await act(async () => action());
  await advanceTime(10);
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

test('a running task that receives no bytes shows "Waiting"', async () => {
  await openWithVideos(['Sunrise']);

  await advanceTime(15_000);

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('a banner explains a denied notification permission while the download runs', async () => {
  const app = await openDownloads();
  app.adapters.notifications.promptAnswer = 'denied';

  await runAndSettle(() => enqueueVideo(app));

  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(getTaskStates(app)).toEqual(['running']);
});

test('Cancel stops a task only after a confirmation', async () => {
  const app = await openWithVideos(['Sunrise']);

  await pressButton('Cancel Sunrise');
  expect(getTaskStates(app)).toEqual(['running']);
  await pressButton('Cancel download');

  expect(getTaskStates(app)).toEqual(['cancelled']);
});

test('Clear completed removes the task and keeps its file', async () => {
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
  /** Receives 100 kB/s, and waits until the write of the new tasks has finished. */
  async function openWithThrottledDownload() {
    const app = await openDownloads({ maxParallel: 1 });
    app.adapters.remoteFiles.throttleTransfers(100_000);
    await runAndSettle(() => {
      enqueueVideo(app, { title: 'Running' });
      enqueueVideo(app, { title: 'Queued' });
    });
    await advanceTime(1600);
    return app;
  }

  test('renders only the row of its task', async () => {
    await openWithThrottledDownload();
    getTaskTitle.mockClear();

    await advanceTime(2000);

    expect(
      new Set(getTaskTitle.mock.calls.map(([task]) => task.fileName)),
    ).toEqual(new Set(['Running']));
  });

  test('writes no file', async () => {
    const { adapters } = await openWithThrottledDownload();
    const writeFile = jest.spyOn(adapters.fileSystem, 'writeFile');

    await advanceTime(2000);

    expect(screen.getByText('300 kB / 1 MB')).toBeOnTheScreen();
    expect(writeFile).not.toHaveBeenCalled();
  });
});
