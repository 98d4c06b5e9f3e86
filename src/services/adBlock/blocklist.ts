import blocklist from '@/assets/blocklist.json';
import { parseHttpUrl } from '@/utils/url';

import { findListedDomain } from './findListedDomain';

/** Each entry also stands for its subdomains. */
export const BLOCKED_HOSTS: string[] = blocklist;

const blockedDomains = new Set(BLOCKED_HOSTS);

export function isUrlBlocked(url: string): boolean {
  const hostname = parseHttpUrl(url)?.hostname.toLowerCase() ?? '';
  return findListedDomain(hostname, blockedDomains) !== undefined;
}
