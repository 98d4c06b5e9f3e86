import { expect } from '@playwright/test';

/** Metro builds the bundle during the first request. */
const FIRST_LOAD_TIMEOUT_MS = 100_000;

/**
 * Opens the preview. files maps storage paths to their content, and state maps the names
 * of persisted slices to their values; both are stored before the app starts.
 */
export async function openPreview(page, { files = {}, state = {} } = {}) {
  await storeFiles(page, { ...files, ...buildStateFiles(state) });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible({
    timeout: FIRST_LOAD_TIMEOUT_MS,
  });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Sets one of the conditions of PreviewPhone, such as "isOffline". */
export function setPhoneCondition(page, condition, value) {
  return page.evaluate(
    ([name, state]) => window.previewPhone[name].setState(state),
    [condition, value],
  );
}

function buildStateFiles(state) {
  return Object.fromEntries(
    Object.entries(state).map(([sliceName, content]) => [
      `state/${sliceName}-1.json`,
      JSON.stringify({ version: 1, sequenceNumber: 1, content }),
    ]),
  );
}

async function storeFiles(page, files) {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    Buffer.from(content).toString('base64'),
  ]);
  // Metro's status page shares the preview's origin and does not start the app.
  await page.goto('/status');
  await page.evaluate(async encodedEntries => {
    const request = indexedDB.open('reelkeep-preview');
    request.onupgradeneeded = () => request.result.createObjectStore('files');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    for (const [path, base64] of encodedEntries) {
      transaction.objectStore('files').put(
        Uint8Array.from(atob(base64), character => character.charCodeAt(0)),
        path,
      );
    }
    await new Promise(resolve => (transaction.oncomplete = resolve));
  }, entries);
}
