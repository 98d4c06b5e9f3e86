import { expect } from '@playwright/test';

import { downloadVariant, openVideoPage } from '../support/browser';
import { buildLibrarySeed } from '../support/library';
import { enterNewPin, enterPin, setUpPin } from '../support/locker';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from '../support/preview';
import { test } from './phoneTest';
import { saveScreenshot } from './saveScreenshot';

const LOCKED_FILES = [
  'Cabin weekend',
  'Surprise party plan',
  'First ski lesson',
].map(name => ({ name, locked: true }));

const QUESTIONS_BY_NAME = {
  plain: 'What is your secret word?',
  long: 'Which song 🎵 was playing on the night bus 🚌 when I missed my stop and walked all the way home?',
  'right-to-left': 'ما هي الكلمة السرية التي لا يعرفها أحد غيري؟',
};

async function setUpPinWithQuestion(page, question) {
  await openPreview(page);
  await openTab(page, 'Locker');
  await pressButton(page, 'Set up PIN');
  await enterNewPin(page);
  await page.getByLabel('Question', { exact: true }).fill(question);
  await page.getByLabel('Answer').fill('Blue heron');
  await pressButton(page, 'Save');
  await pressButton(page, 'Lock');
  await expect(page.getByText('PIN set')).toBeHidden();
}

async function submitAnswer(page, answer) {
  await expect(page.getByLabel('Answer')).toBeEmpty();
  await page.getByLabel('Answer').fill(answer);
  await pressButton(page, 'Continue');
}

test('PIN Setup', async ({ page }) => {
  await openPreview(page);
  await openTab(page, 'Locker');
  await saveScreenshot(page, 'locker-first-run');
  await pressButton(page, 'Set up PIN');
  await enterPin(page);
  await saveScreenshot(page, 'pin-setup-create');
  await pressButton(page, 'Continue');
  await enterPin(page, '4321');
  await saveScreenshot(page, 'pin-setup-confirm');
  await pressButton(page, 'Continue');
  await saveScreenshot(page, 'pin-setup-mismatch');
  await enterNewPin(page);
  await saveScreenshot(page, 'pin-setup-question');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'pin-setup-question-errors');
  await pressButton(page, 'Suggest a question');
  await saveScreenshot(page, 'pin-setup-suggestions');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Back');
  await saveScreenshot(page, 'pin-setup-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Skip');
  await saveScreenshot(page, 'pin-setup-skip');
});

test('Locker Unlock', async ({ page }) => {
  await openPreview(page, buildLibrarySeed(LOCKED_FILES));
  await setUpPin(page);
  await expect(page.getByText('PIN set')).toBeHidden();

  await setPhoneCondition(page, 'isInBackground', true);
  await saveScreenshot(page, 'locker-cover');
  await setPhoneCondition(page, 'isInBackground', false);
  await enterPin(page, '000');
  await saveScreenshot(page, 'locker-unlock');
  await pressButton(page, '0');
  await saveScreenshot(page, 'locker-unlock-wrong');
  for (const pin of ['1111', '2222', '3333', '4444']) {
    await enterPin(page, pin);
  }
  await saveScreenshot(page, 'locker-unlock-lockout');
  await pressButton(page, 'Forgot PIN?');
  await saveScreenshot(page, 'pin-recovery-no-question');
});

test('an unreadable secure store', async ({ page }) => {
  await openPreview(page, buildLibrarySeed(LOCKED_FILES));
  await page.evaluate(() => localStorage.setItem('lockerConfig', 'corrupt'));
  await page.reload();
  await openTab(page, 'Locker');
  await saveScreenshot(page, 'locker-unavailable');
});

for (const [name, question] of Object.entries(QUESTIONS_BY_NAME)) {
  test(`recovery with a ${name} question`, async ({ page }) => {
    await setUpPinWithQuestion(page, question);
    await pressButton(page, 'Forgot PIN?');
    await saveScreenshot(page, `pin-recovery-${name}`);
  });
}

test('wrong recovery answers', async ({ page }) => {
  await setUpPinWithQuestion(page, QUESTIONS_BY_NAME.plain);
  await pressButton(page, 'Forgot PIN?');
  await submitAnswer(page, 'Robin');
  await saveScreenshot(page, 'pin-recovery-wrong');
  for (const answer of ['Wren', 'Owl', 'Swan', 'Crow']) {
    await submitAnswer(page, answer);
  }
  await saveScreenshot(page, 'pin-recovery-lockout');
});

test('changing and removing the PIN', async ({ page }) => {
  await openPreview(page, buildLibrarySeed(LOCKED_FILES));
  await setUpPin(page);
  await expect(page.getByText('PIN set')).toBeHidden();
  await openTab(page, 'Settings');
  await pressButton(page, 'Change PIN');
  await saveScreenshot(page, 'pin-current');
  await enterPin(page);
  await saveScreenshot(page, 'pin-change');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove PIN');
  await enterPin(page);
  await saveScreenshot(page, 'pin-remove');
});

test('removing the PIN during a private download', async ({ page }) => {
  await openPreview(page);
  await setUpPin(page);
  await openTab(page, 'Browser');
  await openVideoPage(page);
  await downloadVariant(page, '720p', { isPrivate: true });
  await setPhoneCondition(page, 'isOffline', true);
  await openTab(page, 'Settings');
  await pressButton(page, 'Remove PIN');
  await enterPin(page);
  await saveScreenshot(page, 'pin-remove-refused');
});
