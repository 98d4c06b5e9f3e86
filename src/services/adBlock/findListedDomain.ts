/** Returns the shortest entry of domains that is hostname or a parent domain of it. */
export function findListedDomain(
  hostname: string,
  domains: ReadonlySet<string>,
): string | undefined {
  let domain = '';
  for (const label of hostname.split('.').reverse()) {
    domain = domain ? `${label}.${domain}` : label;
    if (domains.has(domain)) {
      return domain;
    }
  }
  return undefined;
}
