import { useState } from 'react';

import type { PageRequest } from '@/types/browser';

/** The list at one load of a document; id changes with every load, a reload included. */
interface PageLoad {
  id: number;
  urls: string[];
  index: number;
}

interface BackForwardList {
  loadId: number;
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
  loadUrl(url: string): void;
  goBack(): void;
  goForward(): void;
}

function appendUrl({ id, urls, index }: PageLoad, url: string): PageLoad {
  return url === urls[index]
    ? { id: id + 1, urls, index }
    : {
        id: id + 1,
        urls: [...urls.slice(0, index + 1), url],
        index: index + 1,
      };
}

function moveIndex(load: PageLoad, offset: number): PageLoad {
  const index = load.index + offset;
  return index in load.urls ? { ...load, id: load.id + 1, index } : load;
}

/** Models a web view's session history. loadId changes whenever url must be loaded. */
export function useBackForwardList(request: PageRequest): BackForwardList {
  const [load, setLoad] = useState({ id: 0, urls: [request.url], index: 0 });
  const [requestId, setRequestId] = useState(request.id);
  if (request.id !== requestId) {
    setRequestId(request.id);
    setLoad(appendUrl(load, request.url));
  }

  return {
    loadId: load.id,
    url: load.urls[load.index],
    canGoBack: load.index > 0,
    canGoForward: load.index < load.urls.length - 1,
    loadUrl: url => setLoad(current => appendUrl(current, url)),
    goBack: () => setLoad(current => moveIndex(current, -1)),
    goForward: () => setLoad(current => moveIndex(current, 1)),
  };
}
