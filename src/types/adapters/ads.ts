export type AdAdapters = object;
