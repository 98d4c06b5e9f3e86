import { SEARCH_ENGINES } from '@/constants/searchEngines';
import type { SearchEngineId } from '@/types/settings';
import { collapseWhitespace } from '@/utils/text';

import { findWebAddress } from './findWebAddress';

/** Halves of a truncated emoji, on which encodeURIComponent throws. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Returns the URL in text, or else the URL of a search for it; undefined for blank text. */
export function resolveAddress(
  text: string,
  searchEngine: SearchEngineId,
): string | undefined {
  const query = collapseWhitespace(text.replace(LONE_SURROGATES, ''));
  if (query === '') {
    return undefined;
  }
  return (
    findWebAddress(query) ??
    SEARCH_ENGINES[searchEngine].queryUrlPrefix + encodeURIComponent(query)
  );
}
