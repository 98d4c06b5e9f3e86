import { removeByteRange } from '@/services/detection/mediaUrl';
import {
  getContentTypeFormat,
  getSignatureFormat,
  getUrlExtension,
  getUrlFormat,
  isManifestFormat,
  isMediaContentType,
} from '@/services/media/mediaFormat';
import {
  decodeSignature,
  hasSegmentSignature,
} from '@/services/media/mediaSignature';
import { getManifestFormat } from '@/services/streams/getManifestFormat';
import type { ReportedSource } from '@/types/pageMessage';

import { scanJsonText } from '../json/scanJsonText';
import { resolveUrl } from '../pageText';
import { reportMedia, reportMediaWhenIdle } from '../reporter';
import { recordMediaRequest } from './blobSources';

const SEGMENT_EXTENSION = /^(ts|m2ts?|m4s|m4f|cmf[va]|aac)$/;
const SEGMENT_CONTENT_TYPE = /mp2t|iso\.segment/i;
/** An object or array, or a prefix that guards it against script inclusion. */
const JSON_START = /^\s*([[{]|for ?\(;;\)|while ?\(1\)|\)\]\})/;

export interface ResponseSummary {
  /** The URL after redirects. */
  url: string;
  method: string;
  status: number;
  contentType: string;
}

function reportSource(source: ReportedSource): void {
  reportMedia({ origin: 'network', sources: [source] });
}

/** False for a POST, and for a blob: or data: URL. */
function canRequestAgain({ url, method }: ResponseSummary): boolean {
  return /^(GET|HEAD)$/i.test(method) && url.startsWith('http');
}

function reportBinaryResponse(
  response: ResponseSummary,
  leadingBytes: Uint8Array,
): void {
  const { url, status, contentType } = response;
  const isSegment =
    hasSegmentSignature(leadingBytes) ||
    SEGMENT_CONTENT_TYPE.test(contentType) ||
    SEGMENT_EXTENSION.test(getUrlExtension(url));
  const format = getContentTypeFormat(contentType) ?? getUrlFormat(url);
  const isFile =
    Boolean(format) ||
    isMediaContentType(contentType) ||
    getSignatureFormat(leadingBytes) !== undefined;

  if (isSegment || isFile) {
    recordMediaRequest(url);
  }
  if (isFile && !isSegment && canRequestAgain(response)) {
    const wholeUrl = removeByteRange(url);
    reportSource({
      url: wholeUrl,
      format,
      isSliced: status === 206 || wholeUrl !== url,
    });
  }
}

/** Reports a response that is a manifest or a media file. Returns true when reportResponseText needs the whole body. */
export function reportResponseStart(
  response: ResponseSummary,
  leadingBytes: Uint8Array,
): boolean {
  const leadingText = decodeSignature(leadingBytes);
  const format = getManifestFormat(leadingText);
  if (JSON_START.test(leadingText) || (format && !canRequestAgain(response))) {
    return true;
  }
  if (format) {
    reportSource({ url: response.url, format });
  } else {
    reportBinaryResponse(response, leadingBytes);
  }
  return false;
}

/** Reports the media in a JSON body, or a manifest that the app could not request again. */
export function reportResponseText(
  response: ResponseSummary,
  text: string,
): void {
  const format = getManifestFormat(text);
  if (format) {
    reportSource({
      url: resolveUrl(response.url) ?? document.baseURI,
      manifestText: text,
      format,
    });
  } else {
    reportMediaWhenIdle(baseUrl => scanJsonText(text, baseUrl));
  }
}

/** Covers a web view that ran this script after the page's own. */
export function reportEarlierManifests(): void {
  for (const { name: url } of performance.getEntriesByType('resource')) {
    const format = getUrlFormat(url);
    if (isManifestFormat(format)) {
      reportSource({ url, format });
    }
  }
}
