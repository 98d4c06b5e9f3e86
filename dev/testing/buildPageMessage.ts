import type { PageEvent, PageMessage } from '@/types/pageMessage';

/** Returns the text that the page script posts for events; by default, from a top frame. */
export function buildPageMessage(
  events: PageEvent[],
  overrides: Partial<PageMessage> = {},
): string {
  const message: PageMessage = {
    documentId: 'document-1',
    isTopFrame: true,
    frameUrl: 'https://videos.example/watch',
    events,
    ...overrides,
  };
  return JSON.stringify(message);
}
