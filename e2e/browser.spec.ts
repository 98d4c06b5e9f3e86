import { expect, test } from '@playwright/test';

import { buildBookmarkState } from './support/bookmarks';
import { enterAddress, getWebPage, openVideoPage } from './support/browser';
import { openPreview, pressButton, setPhoneCondition } from './support/preview';

function getPageHeading(page) {
  return getWebPage(page).getByRole('heading');
}

test('check 2: a starred page appears in Bookmarks and reopens from there', async ({
  page,
}) => {
  await openPreview(page);
  await openVideoPage(page, 'dunes');

  await pressButton(page, 'Bookmark this page');
  await pressButton(page, 'Save');
  await openVideoPage(page, 'glacier');
  await pressButton(page, 'Bookmarks');
  await pressButton(page, 'Walking the dunes – Field Notes');

  await expect(getPageHeading(page)).toHaveText('Walking the dunes');
});

test('Back and Forward move through the links that were followed', async ({
  page,
}) => {
  await openPreview(page);
  await openVideoPage(page, 'dunes');
  await getWebPage(page).getByText('Sailing home').click();
  await expect(getPageHeading(page)).toHaveText('Sailing home');

  await pressButton(page, 'Previous page');
  await expect(getPageHeading(page)).toHaveText('Walking the dunes');

  await pressButton(page, 'Next page');
  await expect(getPageHeading(page)).toHaveText('Sailing home');
});

test('a page requested offline loads when the connection returns', async ({
  page,
}) => {
  await openPreview(page);
  await setPhoneCondition(page, 'isOffline', true);
  await enterAddress(page, 'fieldnotes.example/watch/dunes');
  await expect(
    page.getByRole('heading', { name: 'No connection' }),
  ).toBeVisible();

  await setPhoneCondition(page, 'isOffline', false);

  await expect(getPageHeading(page)).toHaveText('Walking the dunes');
});

test("the page's video pauses when the offline message covers it", async ({
  page,
}) => {
  await openPreview(page);
  await openVideoPage(page);
  const video = getWebPage(page).locator('video');
  await video.evaluate(element =>
    Object.assign(element, { muted: true }).play(),
  );

  await setPhoneCondition(page, 'isOffline', true);

  await expect(video).toHaveJSProperty('paused', true);
});

test('dragging a handle stores the new order of the bookmarks', async ({
  page,
}) => {
  await openPreview(page, {
    state: buildBookmarkState(['Site A', 'Site B', 'Site C']),
  });
  await pressButton(page, 'See all');
  const handles = page.getByTestId('drag-handle');
  const { x, y, width, height } = await handles.last().boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  await expect(handles.first()).not.toHaveCSS('opacity', '1');
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Site/ })).toContainText([
    'Site B',
    'Site C',
    'Site A',
  ]);
});
