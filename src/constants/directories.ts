/** Library files, with their thumbnails and subtitles. */
export const LIBRARY_DIRECTORY = 'media';

/** Locked files, with their thumbnails and subtitles. */
export const LOCKER_DIRECTORY = '.locker';

/** Unfinished downloads, imports and copies for sharing, each in its own subdirectory. */
export const TEMP_DIRECTORY = 'temp';

/** The persisted Redux state. */
export const STATE_DIRECTORY = 'state';
