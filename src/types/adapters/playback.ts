export type PlaybackAdapters = object;

export type PlaybackViews = object;
