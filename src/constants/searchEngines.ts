import type { SearchEngineId } from '@/types/settings';

interface SearchEngine {
  name: string;
  /** The percent-encoded query is appended to this prefix. */
  queryUrlPrefix: string;
}

export const SEARCH_ENGINES: Record<SearchEngineId, SearchEngine> = {
  duckduckgo: {
    name: 'DuckDuckGo',
    queryUrlPrefix: 'https://duckduckgo.com/?q=',
  },
  google: {
    name: 'Google',
    queryUrlPrefix: 'https://www.google.com/search?q=',
  },
  bing: { name: 'Bing', queryUrlPrefix: 'https://www.bing.com/search?q=' },
  brave: {
    name: 'Brave',
    queryUrlPrefix: 'https://search.brave.com/search?q=',
  },
};
