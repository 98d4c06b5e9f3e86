import { getUrlFormat } from '@/services/detection/mediaFormat';
import { createId } from '@/utils/createId';

import { buildPageMessage } from './buildPageMessage';

interface VideoPage {
  pageUrl: string;
  title: string;
  sourceUrls: string[];
}

/** Returns what the page script posts for a new document with one video element. */
export function buildVideoPageMessages({
  pageUrl,
  title,
  sourceUrls,
}: VideoPage): string[] {
  const frame = { documentId: createId(), frameUrl: pageUrl };
  const sources = sourceUrls.map(url => ({ url, format: getUrlFormat(url) }));
  return [
    buildPageMessage([{ type: 'page', details: { title } }], frame),
    buildPageMessage(
      [{ type: 'media', report: { origin: 'element', sources } }],
      frame,
    ),
  ];
}
