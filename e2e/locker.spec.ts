import { expect, test } from '@playwright/test';

import { downloadVariant, openVideoPage } from './support/browser';
import { buildLibrarySeed } from './support/library';
import { enterPin, setUpPin } from './support/locker';
import {
  openPreview,
  openTab,
  pressButton,
  setPhoneCondition,
} from './support/preview';

const WRONG_PINS = ['0000', '1111', '2222', '3333', '4444'];

async function startLockout(page) {
  await openPreview(page);
  await setUpPin(page);
  await pressButton(page, 'Lock');
  await page.clock.setFixedTime(new Date());
  for (const pin of WRONG_PINS) {
    await enterPin(page, pin);
  }
  await expect(page.getByText('Too many attempts')).toBeVisible();
}

test('check 9: a locked video leaves the Library, and the Locker asks for the PIN after the background', async ({
  page,
}) => {
  await openPreview(page, buildLibrarySeed([{ name: 'Cabin weekend' }]));
  await setUpPin(page, '1234');
  await openTab(page, 'Library');
  await pressButton(page, 'Actions for Cabin weekend');
  await pressButton(page, 'Move to Locker');
  await openTab(page, 'Locker');
  await enterPin(page, '1234');
  await expect(page.getByText('Cabin weekend')).toBeVisible();

  await setPhoneCondition(page, 'isInBackground', true);
  await setPhoneCondition(page, 'isInBackground', false);

  await expect(page.getByText('Enter your PIN')).toBeVisible();
  await openTab(page, 'Library');
  await expect(page.getByText('Cabin weekend')).toHaveCount(0);
});

test('check 10: five wrong PINs show a 30 s countdown and disable the keypad', async ({
  page,
}) => {
  await startLockout(page);

  await expect(page.getByText(/^Try again in 0:(30|2\d)$/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^\d$/, disabled: true }),
  ).toHaveCount(10);
});

test('a lockout continues after a reload with the clock set forward', async ({
  page,
}) => {
  await startLockout(page);

  await page.clock.setFixedTime(Date.now() + 86_400_000);
  await page.reload();
  await openTab(page, 'Locker');

  await expect(page.getByText('Too many attempts')).toBeVisible();
});

test('a private download appears only behind the PIN, also after a reload', async ({
  page,
}) => {
  await openPreview(page);
  await setUpPin(page);
  await openTab(page, 'Browser');
  await openVideoPage(page);
  await downloadVariant(page, '360p', { isPrivate: true });
  await openTab(page, 'Locker');
  await enterPin(page);
  await expect(page.getByText(/^Sunrise/)).toBeVisible();

  await page.reload();
  for (const tabName of ['Downloads', 'Library', 'Settings', 'Locker']) {
    await openTab(page, tabName);
  }

  await expect(page.getByText(/sunrise|fieldnotes/i)).toHaveCount(0);
  await enterPin(page);
  await expect(page.getByText(/^Sunrise/)).toBeVisible();
});
