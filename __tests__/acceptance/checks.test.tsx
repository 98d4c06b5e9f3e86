import { buildPaddedMp4 } from '@dev/testing/buildPaddedMp4';
import { readDemoClip } from '@dev/testing/readDemoClip';
import { WRONG_PIN } from '@dev/testing/seedPin';
import { act, screen } from '@testing-library/react-native';

import { selectLibraryFiles } from '@/store/library/selectors';

import {
  downloadVariant,
  enterAddress,
  getVariantUrl,
  openVideoPage,
} from '../support/browser';
import { openTab, pressButton, selectOption } from '../support/controls';
import {
  advanceTime,
  setLifecycleState,
  setNetworkState,
} from '../support/device';
import { getTaskStates, OFFLINE, ON_WIFI } from '../support/downloads';
import {
  getListedNames,
  renderLibrary,
  runFileAction,
} from '../support/library';
import {
  enterPin,
  openLocker,
  renderAppWithPin,
  setUpPin,
} from '../support/locker';
import { swipeZone } from '../support/players';
import { renderApp } from '../support/renderApp';
import { selectSettingOption } from '../support/settings';

const PAGE_URL = 'https://notes.example/today?page=2';
const CLIP_SIZE_BYTES = readDemoClip('sunrise-360.mp4').length;

async function releaseTransfers({ remoteFiles }, url = undefined) {
  await act(async () => remoteFiles.releaseTransfers(url));
  await advanceTime(10);
}

test('check 1: on a fresh install each tab is empty, with no bookmarks, files or PIN', async () => {
  await renderApp();

  for (const [tabName, expectedText] of [
    ['Browser', 'No bookmarks yet'],
    ['Downloads', 'No downloads yet'],
    ['Library', 'No saved media yet — find a video in the Browser.'],
    ['Locker', 'Set up PIN'],
    ['Settings', 'Set PIN'],
  ]) {
    await openTab(tabName);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('check 2: a starred page appears in Bookmarks and reopens from there', async () => {
  const { adapters } = await renderApp();
  adapters.webView.pagesByUrl.set(PAGE_URL, { title: 'Daily notes' });
  await enterAddress(PAGE_URL);

  await pressButton('Bookmark this page');
  await pressButton('Save');
  await enterAddress('other.example');
  await pressButton('Bookmarks');
  await pressButton('Daily notes');

  expect(await screen.findByText('Page: Daily notes')).toBeOnTheScreen();
  expect(adapters.webView.requestedUrls.at(-1)).toBe(PAGE_URL);
});

test('check 3: a tap on 360p runs a task that puts a 360p video in the Library', async () => {
  const app = await renderApp();
  app.adapters.remoteFiles.holdTransfers();
  await openVideoPage(app.adapters, { title: 'Sunrise' });

  await downloadVariant('360p');
  expect(screen.getByText('Download started · 360p')).toBeOnTheScreen();
  expect(getTaskStates(app)).toEqual(['running']);

  await releaseTransfers(app.adapters);
  await openTab('Library');

  expect(getTaskStates(app)).toEqual(['completed']);
  expect(getListedNames()).toEqual(['Sunrise']);
  expect(selectLibraryFiles(app.store.getState())).toMatchObject([
    { kind: 'video', height: 360, locked: false },
  ]);
});

test('check 4: with maxParallel 2, queued downloads start as running ones finish', async () => {
  const app = await renderApp();
  const pageUrls = [1, 2, 3, 4].map(id => `https://site${id}.example/watch`);
  app.adapters.remoteFiles.holdTransfers();
  await selectSettingOption('Max parallel downloads', '2');
  await openTab('Browser');

  for (const pageUrl of pageUrls) {
    await openVideoPage(app.adapters, { pageUrl });
    await downloadVariant('360p');
  }
  await openTab('Downloads');
  expect(screen.getByText(/^2 running/)).toBeOnTheScreen();
  expect(screen.getAllByText('Queued · 360p')).toHaveLength(2);

  const stateHistory = [];
  for (const pageUrl of pageUrls.slice(0, 2)) {
    await releaseTransfers(app.adapters, getVariantUrl(360, pageUrl));
    stateHistory.push(getTaskStates(app));
  }
  expect(stateHistory).toEqual([
    ['completed', 'running', 'running', 'queued'],
    ['completed', 'completed', 'running', 'running'],
  ]);
});

test('check 5: a download pauses offline and resumes from its received bytes', async () => {
  const { adapters, store } = await renderApp();
  adapters.remoteFiles.holdTransfers();
  await openVideoPage(adapters, { title: 'Sunrise' });
  await downloadVariant('360p');
  await openTab('Downloads');

  await setNetworkState(adapters, OFFLINE);
  expect(screen.getByText('Paused')).toBeOnTheScreen();

  await setNetworkState(adapters, ON_WIFI);
  await pressButton('Resume Sunrise');
  await releaseTransfers(adapters);

  expect(
    adapters.remoteFiles.requests.map(({ headers }) => headers.Range),
  ).toContain(`bytes=${Math.floor(CLIP_SIZE_BYTES / 2)}-`);
  const [{ path }] = selectLibraryFiles(store.getState());
  expect(adapters.fileSystem.getFileSize(path)).toBe(CLIP_SIZE_BYTES);
});

test('check 6: during 2 minutes in the background, the notification updates and a large download completes', async () => {
  const app = await renderApp();
  const { backgroundWork, remoteFiles } = app.adapters;
  await openVideoPage(app.adapters);
  // 8 MB over 8 connections of 10 kB/s take 100 s.
  const body = buildPaddedMp4(8_000_000).subarray(0, 8_000_000);
  remoteFiles.serveFile(getVariantUrl(360), { body });
  remoteFiles.throttleTransfers(10_000);
  await downloadVariant('360p');

  await setLifecycleState(app.adapters, 'background');
  await advanceTime(25_900);
  expect(backgroundWork.progressNotification.percent).toBe(25);
  await advanceTime(50_000);
  expect(backgroundWork.progressNotification.percent).toBe(75);
  await advanceTime(44_100);

  expect(getTaskStates(app)).toEqual(['completed']);
});

test('check 7: offline, a saved video plays and a swipe up on the right half raises the volume', async () => {
  const { adapters } = await renderLibrary([{ name: 'Film' }]);
  adapters.volumeControl.setState(0.5);
  await setNetworkState(adapters, OFFLINE);

  await pressButton('Film');
  await swipeZone('Volume', 70);

  expect(adapters.mediaPlayer.getState().isPlaying).toBe(true);
  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(adapters.volumeControl.getState()).toBe(0.75);
});

test('check 8: an attached SRT track is selectable and shows its text at the correct times', async () => {
  const { adapters } = await renderLibrary([{ name: 'Film' }]);
  adapters.documentPicker.nextDocument = {
    name: 'English.srt',
    content:
      '1\n00:00:01,000 --> 00:00:03,000\nHello\n\n2\n00:00:05,000 --> 00:00:07,000\nGoodbye\n',
  };

  await runFileAction('Film', 'Attach subtitle');
  await pressButton('Film');
  // Attaching a track also selects it.
  await pressButton('Subtitles: English');
  await selectOption('Off');
  await pressButton('Subtitles: Off');
  await selectOption('English');

  const cueTexts = [];
  for (const elapsedMs of [900, 100, 2000, 2000]) {
    await act(async () => adapters.mediaPlayer.advanceTime(elapsedMs));
    cueTexts.push(screen.queryByText(/Hello|Goodbye/)?.props.children);
  }
  expect(cueTexts).toEqual([undefined, 'Hello', undefined, 'Goodbye']);
});

test('check 9: a locked video leaves the Library, and entering the background relocks the Locker', async () => {
  const { adapters } = await renderLibrary([
    { name: 'Cabin' },
    { name: 'Sailing' },
  ]);
  await setUpPin('1234');
  await openTab('Library');
  await runFileAction('Cabin', 'Move to Locker');
  await openLocker('1234');
  expect(getListedNames()).toEqual(['Cabin']);

  await setLifecycleState(adapters, 'background');
  await setLifecycleState(adapters, 'active');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  await openTab('Library');
  expect(getListedNames()).toEqual(['Sailing']);
});

test('check 10: five wrong PINs show a 30 s countdown and disable the keypad', async () => {
  await renderAppWithPin();
  await openTab('Locker');

  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await enterPin(WRONG_PIN);
  }

  expect(screen.getByText('Try again in 0:30')).toBeOnTheScreen();
  expect(
    screen.getAllByRole('button', { name: /^\d$/, disabled: true }),
  ).toHaveLength(10);
});

test('check 11: a request to a blocklisted host is blocked and the page renders', async () => {
  const { adapters } = await renderApp();
  const imageUrl = 'https://notes.example/photo.jpg';
  adapters.webView.pagesByUrl.set(PAGE_URL, {
    title: 'Daily notes',
    resourceUrls: ['https://ad.doubleclick.net/tag.js', imageUrl],
  });

  await enterAddress(PAGE_URL);

  expect(adapters.webView.requestedUrls).toEqual([PAGE_URL, imageUrl]);
  expect(screen.getByText('Page: Daily notes')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 ad blocked')).toBeOnTheScreen();
});

test('check 12: a download that exceeds the free space fails with a message', async () => {
  const app = await renderApp();
  app.adapters.fileSystem.setFreeBytes(CLIP_SIZE_BYTES - 1);
  await openVideoPage(app.adapters);

  await downloadVariant('360p');
  await openTab('Downloads');

  expect(getTaskStates(app)).toEqual(['failed']);
  expect(
    screen.getByText(/^Not enough space\. Free \d+ MB and try again\.$/),
  ).toBeOnTheScreen();
});
