/** Parses text, relative to baseUrl if given; returns undefined unless it is an http(s) URL. */
export function parseHttpUrl(text: string, baseUrl?: string): URL | undefined {
  try {
    const url = new URL(text, baseUrl);
    return url.protocol === 'http:' || url.protocol === 'https:'
      ? url
      : undefined;
  } catch {
    return undefined;
  }
}

/** Returns the host name of an http(s) URL without "www.", or "" for any other text. */
export function getDisplayHost(url: string): string {
  return parseHttpUrl(url)?.hostname.replace(/^www\./, '') ?? '';
}

export function removeFragment(url: string): string {
  return url.split('#')[0];
}
