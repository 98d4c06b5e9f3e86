import { screen, waitFor } from '@testing-library/react-native';

import { selectAllTasks } from '@/store/downloads/selectors';
import { selectLibraryFiles } from '@/store/library/selectors';

import {
  downloadVariant,
  enterAddress,
  openVideoPage,
} from '../support/browser';
import { openTab, pressButton, renderApp } from '../support/renderApp';

const PAGE_URL = 'https://notes.example/today?page=2';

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
  const { adapters, store } = await renderApp();
  const getTaskState = () => selectAllTasks(store.getState())[0].state;
  adapters.remoteFiles.holdTransfers();
  await openVideoPage(adapters, { title: 'Sunrise' });

  await downloadVariant('360p');
  expect(screen.getByText('Download started · 360p')).toBeOnTheScreen();
  await waitFor(() => expect(getTaskState()).toBe('running'));

  adapters.remoteFiles.releaseTransfers();
  await waitFor(() => expect(getTaskState()).toBe('completed'));

  await openTab('Library');
  expect(await screen.findByText('Sunrise')).toBeOnTheScreen();
  expect(selectLibraryFiles(store.getState())).toMatchObject([
    { kind: 'video', height: 360, locked: false },
  ]);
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
