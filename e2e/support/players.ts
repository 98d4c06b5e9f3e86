import { expect } from '@playwright/test';

import { getSubtitlePath } from '@/services/library/mediaPaths';
import { libraryReducer, subtitleTrackAttached } from '@/store/library/slice';

import { buildLibrarySeed } from './library';
import { openTab, pressButton } from './preview';

/** Returns seed with one more selected track on its first file. */
export function addSubtitleTrack({ files, state }, label, content) {
  const [mediaFile] = Object.values(state.library.filesById);
  const id = `track${Object.keys(files).length}`;
  const path = getSubtitlePath(mediaFile, id, 'vtt');
  const track = { id, mediaFileId: mediaFile.id, label, format: 'vtt', path };
  return {
    files: { ...files, [path]: content },
    state: {
      library: libraryReducer(state.library, subtitleTrackAttached(track)),
    },
  };
}

/** Builds openPreview's options for one file whose content no player accepts. */
export function buildDamagedSeed(overrides) {
  const { files, state } = buildLibrarySeed([overrides]);
  const [{ path }] = Object.values(state.library.filesById);
  return { files: { ...files, [path]: 'not media' }, state };
}

export async function playLibraryFile(page, name) {
  await openTab(page, 'Library');
  await pressButton(page, name);
}

export function getVideoProperty(page, name) {
  return page.locator('video').evaluate((video, key) => video[key], name);
}

/** Returns a point on the "left" or "right" half of the screen that no control covers. */
export function getZonePoint(page, half) {
  const { width, height } = page.viewportSize();
  return [width * (half === 'left' ? 0.2 : 0.8), height * 0.62];
}

/** Swipes upwards by distance, or downwards for a negative one. */
export async function swipeHalf(page, half, distance) {
  const [x, y] = getZonePoint(page, half);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - distance, { steps: 8 });
  await page.mouse.up();
}

/** Pauses a playing video, first showing its controls if they have hidden themselves. */
export async function pauseVideo(page) {
  await expect.poll(() => getVideoProperty(page, 'readyState')).toBe(4);
  const button = page.getByRole('button', { name: 'Pause', exact: true });
  await expect(async () => {
    if (!(await getVideoProperty(page, 'paused'))) {
      if (!(await button.isVisible())) {
        await page.mouse.click(...getZonePoint(page, 'left'));
      }
      await button.click({ timeout: 3000 });
    }
    expect(await getVideoProperty(page, 'paused')).toBe(true);
  }).toPass();
}

export async function seekToFraction(page, fraction) {
  const slider = page.getByTestId('seek-slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}
