import { BLOCKED_HOSTS } from '@/services/adBlock/blocklist';
import { PAGE_SCRIPT_BUNDLE } from '@/services/detection/pageScript.generated';

import { buildBlockedHosts } from './blocklist/buildBlockedHosts';
import { bundlePageScript } from './bundlePageScript';

test('the committed page script equals the output of build:page-script', async () => {
  expect(PAGE_SCRIPT_BUNDLE).toBe(await bundlePageScript());
});

test('the committed blocklist equals the output of build:blocklist', () => {
  expect(BLOCKED_HOSTS).toEqual(buildBlockedHosts());
});
