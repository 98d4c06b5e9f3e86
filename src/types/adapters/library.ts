export type LibraryAdapters = object;
