/** A load that the app asked for, as opposed to one that a page started. */
export interface PageRequest {
  /** Increases by 1 with each request, so that the same url can be requested again. */
  id: number;
  url: string;
}

/** What the web view reports about the document that it shows. */
export interface PageStatus {
  /** The committed URL; not http(s) before the first document commits. */
  url: string;
  title: string;
  canGoBack: boolean;
  canGoForward: boolean;
  /** 0 to 1; 1 when nothing is loading. */
  loadProgress: number;
}

export interface NavigationRequest {
  url: string;
  isTopFrame: boolean;
}

/** Why the Browser shows a message in place of the open page. */
export type PageProblem = 'offline' | 'blocked' | 'load_failed' | 'crashed';
