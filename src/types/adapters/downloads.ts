export type DownloadAdapters = object;
