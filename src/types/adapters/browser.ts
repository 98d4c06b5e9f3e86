export type BrowserAdapters = object;

export type BrowserViews = object;
