import type { Browser, CDPSession } from '@playwright/test';

import { isUrlBlocked } from '@/services/adBlock/blocklist';

/**
 * Models the patched web view, which fails each request to an ad host. Unlike Playwright's
 * routes, interception in the browser process also sees redirects and service workers.
 */
export async function blockAdHosts(
  browser: Browser,
  onBlocked: (host: string) => void,
): Promise<CDPSession> {
  const session = await browser.newBrowserCDPSession();
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    const isBlocked = isUrlBlocked(request.url);
    if (isBlocked) {
      onBlocked(new URL(request.url).hostname);
    }
    const reply = isBlocked
      ? session.send('Fetch.failRequest', {
          requestId,
          errorReason: 'BlockedByClient',
        })
      : session.send('Fetch.continueRequest', { requestId });
    // The page may have cancelled the request in the meantime.
    reply.catch(() => {});
  });
  await session.send('Fetch.enable');
  return session;
}
