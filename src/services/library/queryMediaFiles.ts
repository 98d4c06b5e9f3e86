import type { KindFilter, MediaFile, SortOrder } from '@/types/library';

import { foldText } from './foldText';

/** Numbers in names are padded to this length, so that "Part 2" sorts before "Part 10". */
const NUMBER_KEY_LENGTH = 10;
const NUMBERS = /\d+/g;

/** Records are immutable, so a key stays valid for as long as its record exists. */
const searchKeysByRecord = new WeakMap<MediaFile, string>();

function getSearchKey(mediaFile: MediaFile): string {
  let searchKey = searchKeysByRecord.get(mediaFile);
  if (searchKey === undefined) {
    searchKey = foldText(mediaFile.name);
    searchKeysByRecord.set(mediaFile, searchKey);
  }
  return searchKey;
}

function padNumber(digits: string): string {
  return digits.padStart(NUMBER_KEY_LENGTH, '0');
}

// Intl.Collator would call into the platform for each comparison on Hermes.
const SORT_KEY_GETTERS: Record<
  SortOrder['key'],
  (mediaFile: MediaFile) => string | number
> = {
  date: file => file.createdAt,
  size: file => file.sizeBytes,
  name: file => getSearchKey(file).replace(NUMBERS, padNumber),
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
