import { removeFragment } from '@/utils/url';

import { getExtensionFormat, getUrlExtension } from '../media/mediaFormat';

const BYTE_RANGE_PARAMETER =
  /^(byte_?(start|end)=\d+|(range|bytes|byterange)=\d+-\d*)$/i;

/** The query parameters with which CDNs sign a URL or limit its lifetime. */
const SIGNATURE_PARAMETER =
  /^(_nc_\w+|x-amz-[\w-]+|\w*token|sig|signature|hash|hmac|auth|policy|key-pair-id|hdnts|hdnea|exp|expires?|oh|oe|efg|tag|source|e|s|t|ts|_)=/i;

/** Matches "720", "720p60" and "1280x720". Group 1 is the preceding separator. */
const QUALITY_LABEL =
  /(^|[^a-z\d])(?:\d{3,4}x)?(144|240|270|360|480|540|576|720|1080|1440|2160)(?:p\d{0,2})?(?![a-z\d])/gi;

/** Removes the fragment and the matching query parameters; all other bytes stay as they are. */
function removeParameters(url: string, pattern: RegExp): string {
  const requestUrl = removeFragment(url);
  const queryIndex = requestUrl.indexOf('?');
  if (queryIndex < 0) {
    return requestUrl;
  }
  const query = requestUrl
    .slice(queryIndex + 1)
    .split('&')
    .filter(parameter => !pattern.test(parameter))
    .join('&');
  return requestUrl.slice(0, queryIndex) + (query && `?${query}`);
}

/** Returns the URL of the whole file for a URL whose query selects a byte range. */
export function removeByteRange(url: string): string {
  return removeParameters(url, BYTE_RANGE_PARAMETER);
}

/**
 * Returns a key that is equal for two signatures of one file. Without a media extension,
 * a token may be all that identifies the file, so it is kept.
 */
export function getResourceKey(url: string): string {
  const wholeUrl = removeByteRange(url);
  return getExtensionFormat(getUrlExtension(url))
    ? removeParameters(wholeUrl, SIGNATURE_PARAMETER)
    : wholeUrl;
}

/** Removes labels such as "720p", so that the qualities of one video give equal text. */
export function removeQualityLabels(text: string): string {
  return text.replace(QUALITY_LABEL, '$1');
}
