import { createId } from '@/utils/createId';

import { buildMediaEvent } from './buildPageEvents';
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
  return [
    buildPageMessage([{ type: 'page', details: { title } }], frame),
    buildPageMessage([buildMediaEvent('element', sourceUrls)], frame),
  ];
}
