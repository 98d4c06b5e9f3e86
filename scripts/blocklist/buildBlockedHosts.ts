import { entities } from 'third-party-web';

import { findListedDomain } from '@/services/adBlock/findListedDomain';

import adNetworkHosts from './adNetworkHosts.json';
import contentHosts from './contentHosts.json';

/**
 * Returns the sorted hosts of third-party-web's "ad" category (MIT, Patrick Hulce) and of
 * adNetworkHosts.json, without those of contentHosts.json or of a listed parent domain.
 */
export function buildBlockedHosts(): string[] {
  const excludedHosts = new Set(Object.values(contentHosts).flat());
  const hosts = new Set(
    entities
      .filter(({ category }) => category === 'ad')
      .flatMap(({ domains }) => domains)
      .map(domain => domain.replace('*.', '').toLowerCase())
      .concat(Object.values(adNetworkHosts).flat())
      .filter(host => !excludedHosts.has(host)),
  );
  return [...hosts]
    .filter(host => findListedDomain(host, hosts) === host)
    .sort();
}
