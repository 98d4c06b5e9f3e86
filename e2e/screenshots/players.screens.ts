import { getDemoClipPath } from '@dev/testing/readDemoClip';
import fs from 'node:fs';

import { buildLibrarySeed } from '../support/library';
import {
  addSubtitleTrack,
  buildDamagedSeed,
  getZonePoint,
  pauseVideo,
  playLibraryFile,
  seekToFraction,
  swipeHalf,
} from '../support/players';
import { openPreview, pressButton } from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

const VIDEO_NAME = 'Sunrise over the high pass';
const LONG_NAME = '🌄 The long way over the pass, and back again '
  .repeat(3)
  .slice(0, 120)
  .trim();
const ARABIC_NAME = 'شروق الشمس فوق الممر الجبلي';
const SUBTITLES = fs.readFileSync(getDemoClipPath('sunrise.vtt'));

for (const orientation of ['portrait', 'landscape']) {
  test(`Video Player in ${orientation}`, async ({ page, rotatePhone }) => {
    const saveState = state =>
      saveScreenshot(page, `video-${orientation}-${state}`);
    let seed = buildLibrarySeed([{ slug: 'sunrise' }]);
    for (const label of [LONG_NAME, 'English']) {
      seed = addSubtitleTrack(seed, label, SUBTITLES);
    }
    await openPreview(page, seed);
    await playLibraryFile(page, VIDEO_NAME);
    if (orientation === 'landscape') {
      await rotatePhone();
    }
    await pauseVideo(page);
    await seekToFraction(page, 0.55);
    await pressButton(page, 'Play');
    await saveState('playing');
    await pauseVideo(page);
    await pressButton(page, 'Fit');
    await seekToFraction(page, 0.5);
    await pressButton(page, 'Play');
    await saveState('fill');
    await pauseVideo(page);

    await pressButton(page, 'Speed 1×');
    await saveState('speed');
    await page.getByRole('radio', { name: '1.25×' }).click();
    await page.getByRole('switch', { name: 'Background play' }).click();
    await pressButton(page, 'Subtitles: English');
    await saveState('subtitles');
    await pressButton(page, 'Remove English');
    await saveState('remove-subtitles');
    await pressButton(page, 'Cancel');
    await page.getByRole('radio', { name: LONG_NAME }).click();
    await saveState('long-track-name');

    await pressButton(page, 'Lock controls');
    await saveState('locked');
    await pressButton(page, 'Unlock controls');
    await swipeHalf(page, 'right', 70);
    await saveState('volume');
    await page.mouse.dblclick(...getZonePoint(page, 'right'));
    await saveState('skip');
  });
}

test('Video Player at the end, with a long name', async ({ page }) => {
  await openPreview(
    page,
    buildLibrarySeed([
      { slug: 'sailing', name: LONG_NAME, lastPositionMs: 10_000 },
    ]),
  );
  await playLibraryFile(page, LONG_NAME);
  await page.getByRole('button', { name: 'Replay' }).waitFor();
  await saveScreenshot(page, 'video-ended');
  await pressButton(page, 'Subtitles: Off');
  await saveScreenshot(page, 'video-no-subtitles');
});

test('Audio Player', async ({ page }) => {
  const sourcePageUrl = 'https://radio.example/late';
  await openPreview(
    page,
    buildLibrarySeed([
      { kind: 'audio', name: 'Late night radio, part 3', sourcePageUrl },
      { kind: 'audio', name: 'Late night radio, part 4', sourcePageUrl },
      { kind: 'audio', name: LONG_NAME, thumbnailPath: undefined },
      { kind: 'audio', name: ARABIC_NAME, sourcePageUrl },
    ]),
  );
  await playLibraryFile(page, 'Late night radio, part 4');
  await seekToFraction(page, 0.3);
  await pressButton(page, 'Repeat: off');
  await saveScreenshot(page, 'audio-playing');
  await pressButton(page, 'Show queue');
  await saveScreenshot(page, 'audio-queue');
  await pressButton(page, 'Hide queue');
  await pressButton(page, 'Next');
  await pressButton(page, 'Speed 1×');
  await saveScreenshot(page, 'audio-speed');
  await page.getByRole('radio', { name: '0.75×' }).click();
  await saveScreenshot(page, 'audio-long-name');
  await pressButton(page, 'Minimise player');
  await saveScreenshot(page, 'audio-mini-player');
});

for (const kind of ['video', 'audio']) {
  test(`an unplayable ${kind} file`, async ({ page }) => {
    await openPreview(page, buildDamagedSeed({ kind, name: ARABIC_NAME }));
    await playLibraryFile(page, ARABIC_NAME);
    await page.getByText('This file will not play').last().waitFor();
    await saveScreenshot(page, `${kind}-unplayable`);
    await pressButton(page, 'Delete');
    await saveScreenshot(page, `${kind}-unplayable-delete`);
  });
}
