/** Documents that a page builds itself, without a request. */
const INLINE_SCHEMES = ['about', 'blob', 'data'];

/** These would expose the phone's files, or run code, if another app received them. */
const FORBIDDEN_SCHEMES = ['', 'content', 'file', 'intent', 'javascript'];

interface LinkTarget {
  kind: 'web' | 'inline' | 'other_app' | 'forbidden';
  url: string;
}

function getScheme(url: string): string {
  return /^([a-z][a-z\d+.-]*):/i.exec(url)?.[1].toLowerCase() ?? '';
}

/** Rewrites Android's "intent://path#Intent;scheme=name;end" as "name://path". */
function unwrapIntentUrl(intentUrl: string): string {
  const [address, parameters = ''] = intentUrl.split('#Intent');
  const scheme = /;scheme=([^;]+)/.exec(parameters)?.[1] ?? '';
  return scheme + address.slice('intent'.length);
}

/** Returns what a link that a page wants to open leads to, with the URL that opens it. */
export function classifyLink(url: string): LinkTarget {
  const scheme = getScheme(url);
  if (scheme === 'http' || scheme === 'https') {
    return { kind: 'web', url };
  }
  if (INLINE_SCHEMES.includes(scheme)) {
    return { kind: 'inline', url };
  }
  const appUrl = scheme === 'intent' ? unwrapIntentUrl(url) : url;
  const isForbidden = [...FORBIDDEN_SCHEMES, ...INLINE_SCHEMES].includes(
    getScheme(appUrl),
  );
  return { kind: isForbidden ? 'forbidden' : 'other_app', url: appUrl };
}
