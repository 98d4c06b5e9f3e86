import type { KindFilter, MediaFile, SortOrder } from '@/types/library';

import { foldText } from './foldText';

/** Numbers in names are padded to this length, so that "Part 2" sorts before "Part 10". */
const NUMBER_KEY_LENGTH = 16;

type KeyGetter<Key> = (mediaFile: MediaFile) => Key;

/** Records are immutable, so a key stays valid for as long as its record exists. */
function cacheByRecord(buildKey: KeyGetter<string>): KeyGetter<string> {
  const keysByRecord = new WeakMap<MediaFile, string>();
  return mediaFile => {
    let key = keysByRecord.get(mediaFile);
    if (key === undefined) {
      key = buildKey(mediaFile);
      keysByRecord.set(mediaFile, key);
    }
    return key;
  };
}

const getSearchKey = cacheByRecord(({ name }) => foldText(name));

// Intl.Collator would call into the platform for each comparison on Hermes.
const SORT_KEY_GETTERS: Record<SortOrder['key'], KeyGetter<string | number>> = {
  date: file => file.createdAt,
  size: file => file.sizeBytes,
  name: cacheByRecord(file =>
    getSearchKey(file).replace(/\d+/g, digits =>
      digits.padStart(NUMBER_KEY_LENGTH, '0'),
    ),
  ),
};

/** Returns a sorted copy; files with equal keys keep their order. */
export function sortMediaFiles(
  mediaFiles: MediaFile[],
  { key, isDescending }: SortOrder,
): MediaFile[] {
  const sortKeys = mediaFiles.map(SORT_KEY_GETTERS[key]);
  const direction = isDescending ? -1 : 1;
  return mediaFiles
    .map((_file, index) => index)
    .sort((firstIndex, secondIndex) => {
      if (sortKeys[firstIndex] === sortKeys[secondIndex]) {
        return firstIndex - secondIndex;
      }
      return sortKeys[firstIndex] < sortKeys[secondIndex]
        ? -direction
        : direction;
    })
    .map(index => mediaFiles[index]);
}

/** Keeps the files of kindFilter whose name contains every word of searchText, ignoring case and accents. */
export function filterMediaFiles(
  mediaFiles: MediaFile[],
  { searchText, kindFilter }: { searchText: string; kindFilter: KindFilter },
): MediaFile[] {
  let matches = mediaFiles.filter(
    file => kindFilter === 'all' || file.kind === kindFilter,
  );
  for (const word of new Set(foldText(searchText).match(/\S+/g))) {
    matches = matches.filter(file => getSearchKey(file).includes(word));
  }
  return matches;
}
