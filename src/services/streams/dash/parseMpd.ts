import {
  inheritAttributes,
  type Representation,
  stringToMpdXml,
} from 'mpd-parser';

import { assertWithinLimit, MAX_MANIFEST_BYTES } from '../limits';
import { runParser } from '../manifest/runParser';
import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Elements whose count mpd-parser takes quadratic time in. */
const STRUCTURAL_ELEMENT =
  /<(Period|AdaptationSet|Representation|BaseURL|EventStream)\b/g;
const MAX_STRUCTURAL_ELEMENT_COUNT = 5000;
/** The format tag of a template such as "$Number%0100d$". */
const OVERSIZED_NUMBER_FORMAT = /%0\d{3,}d\$/;

export interface Mpd {
  isProtected: boolean;
  isDynamic: boolean;
  periodCount: number;
  /** Of all periods, in document order. */
  representations: Representation[];
}

function parseDocument(text: string): Element {
  assertWithinLimit(text.length, MAX_MANIFEST_BYTES, 'characters');
  assertWithinLimit(
    text.match(STRUCTURAL_ELEMENT)?.length ?? 0,
    MAX_STRUCTURAL_ELEMENT_COUNT,
    'structural elements',
  );
  // The XML parser would accept a truncated document.
  if (!text.includes('</MPD')) {
    throw new UnsupportedStreamError('invalid_manifest', 'MPD has no end tag');
  }
  if (OVERSIZED_NUMBER_FORMAT.test(text)) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      'URL template pads a number to over 99 digits',
    );
  }
  return runParser(() => stringToMpdXml(text.trim()));
}

/** Keeps each element's first BaseURL: mpd-parser repeats a Representation for every combination. */
function removeAlternativeBaseUrls(mpd: Element): void {
  const parents = new Set<ParentNode | null>();
  for (const baseUrl of Array.from(mpd.getElementsByTagName('BaseURL'))) {
    const parent = baseUrl.parentNode;
    if (parents.has(parent)) {
      parent?.removeChild(baseUrl);
    }
    parents.add(parent);
  }
}

/** Parses an MPD without expanding its segments. */
export function parseMpd(text: string, manifestUri: string): Mpd {
  const mpd = parseDocument(text);
  removeAlternativeBaseUrls(mpd);
  const { representationInfo } = runParser(() =>
    inheritAttributes(mpd, { manifestUri }),
  );
  return {
    // mpd-parser reports only the protection schemes that it knows.
    isProtected:
      mpd.getElementsByTagNameNS('*', 'ContentProtection').length > 0,
    isDynamic: mpd.getAttribute('type') === 'dynamic',
    periodCount: mpd.getElementsByTagName('Period').length,
    representations: representationInfo,
  };
}
