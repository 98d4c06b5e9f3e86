import { expect, test } from '@playwright/test';

import { buildLibrarySeed } from './support/library';
import {
  addSubtitleTrack,
  buildDamagedSeed,
  getVideoProperty,
  getZonePoint,
  pauseVideo,
  playLibraryFile,
  seekToFraction,
  swipeHalf,
} from './support/players';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from './support/preview';

const SUBTITLES = `WEBVTT

00:00.000 --> 00:04.000
<i>First cue</i>

00:04.000 --> 00:40.000
Second cue`;

test.describe('a saved video, offline', () => {
  test.beforeEach(async ({ page }) => {
    const seed = buildLibrarySeed([{ slug: 'sunrise', name: 'Sunrise' }]);
    await openPreview(page, addSubtitleTrack(seed, 'English', SUBTITLES));
    await setPhoneCondition(page, 'isOffline', true);
    await playLibraryFile(page, 'Sunrise');
  });

  test('check 7: plays, and a swipe up on the right half raises the volume', async ({
    page,
  }) => {
    await expect
      .poll(() => getVideoProperty(page, 'currentTime'))
      .toBeGreaterThan(0);

    await swipeHalf(page, 'right', 300);

    await expect(page.getByRole('slider', { name: 'Volume' })).toHaveAttribute(
      'aria-valuetext',
      '100%',
    );
    expect(await getVideoProperty(page, 'volume')).toBe(1);
  });

  test('check 8: shows a subtitle cue once playback reaches its time', async ({
    page,
  }) => {
    await expect(page.getByTestId('subtitle-cue')).toHaveText('Second cue');

    expect(await getVideoProperty(page, 'currentTime')).toBeGreaterThanOrEqual(
      4,
    );
  });

  test('shows the earlier cue, without its markup, after a seek back', async ({
    page,
  }) => {
    await expect(page.getByTestId('subtitle-cue')).toHaveText('Second cue');
    await pauseVideo(page);

    await seekToFraction(page, 0.05);

    await expect(page.getByTestId('subtitle-cue')).toHaveText('First cue');
  });

  test('dims after a swipe down on the left half', async ({ page }) => {
    await swipeHalf(page, 'left', -280);

    await expect(
      page.getByRole('slider', { name: 'Brightness' }),
    ).toHaveAttribute('aria-valuetext', '0%');
  });

  test('skips 10 s after a double tap on the right half', async ({ page }) => {
    await pauseVideo(page);
    const pausedSeconds = await getVideoProperty(page, 'currentTime');

    await page.mouse.dblclick(...getZonePoint(page, 'right'));

    await expect
      .poll(() => getVideoProperty(page, 'currentTime'))
      .toBeCloseTo(pausedSeconds + 10, 0);
  });

  test('offers Replay at its end', async ({ page }) => {
    await pauseVideo(page);
    await seekToFraction(page, 0.92);

    await pressButton(page, 'Play');

    await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
  });
});

test.describe('an audio queue', () => {
  test.beforeEach(async ({ page }) => {
    await openPreview(
      page,
      buildLibrarySeed([
        { kind: 'audio', name: 'Part 1' },
        { kind: 'audio', name: 'Part 2' },
      ]),
    );
    await playLibraryFile(page, 'Part 1');
  });

  test('advances to the next file in the background', async ({ page }) => {
    await seekToFraction(page, 0.88);

    await setPhoneCondition(page, 'isInBackground', true);

    await expect(page.getByText('Playing 2 of 2')).toBeVisible();
    await expect(
      page.getByRole('slider', { name: 'Position' }),
    ).toHaveAttribute('aria-valuetext', /^0:0[1-9]/);
  });

  test('keeps playing in the mini player on another tab', async ({ page }) => {
    await pressButton(page, 'Minimise player');
    await openTab(page, 'Downloads');
    const times = page.getByTestId('mini-player').getByText(/ \/ 0:30/);

    await expect(times).not.toHaveText(await times.textContent());
  });
});

test('a damaged video says that it will not play', async ({ page }) => {
  await openPreview(page, buildDamagedSeed({ name: 'Damaged' }));

  await playLibraryFile(page, 'Damaged');

  await expect(page.getByText('This file will not play')).toBeVisible();
});
