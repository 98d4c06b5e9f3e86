import type { PageEvent, PageMessage } from '@/types/pageMessage';

export const PAGE_URL = 'https://videos.example/watch';

/** Returns the text that the page script posts for events; by default, from a top frame. */
export function buildPageMessage(
  events: PageEvent[],
  overrides: Partial<PageMessage> = {},
): string {
  const message: PageMessage = {
    documentId: 'document-1',
    isTopFrame: true,
    frameUrl: PAGE_URL,
    events,
    ...overrides,
  };
  return JSON.stringify(message);
}
