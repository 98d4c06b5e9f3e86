import { test as baseTest } from '@playwright/test';

/** The safe-area insets of an iPhone 14 and a first-generation iPhone SE, by viewport width. */
const INSETS_BY_WIDTH = {
  390: { top: 47, bottom: 34 },
  844: { left: 47, right: 47, bottom: 21 },
  320: { top: 20 },
  568: {},
};

function applySafeAreaInsets(page, session) {
  return session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: INSETS_BY_WIDTH[page.viewportSize().width],
  });
}

/** Playwright's test, on a page that has a phone's safe areas. */
export const test = baseTest.extend<{ rotatePhone: () => Promise<void> }>({
  rotatePhone: [
    async ({ page, context }, provideFixture) => {
      // Each written PNG would make Metro show its Fast Refresh indicator.
      await page.routeWebSocket(/\/hot$/, () => {});
      const session = await context.newCDPSession(page);
      await applySafeAreaInsets(page, session);
      await provideFixture(async () => {
        const { width, height } = page.viewportSize();
        await page.setViewportSize({ width: height, height: width });
        await applySafeAreaInsets(page, session);
      });
    },
    { auto: true },
  ],
});
