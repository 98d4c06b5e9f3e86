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

/**
 * On Hermes, Intl.Collator calls into the platform for each comparison, and foldText for each
 * text. So all names are folded as one text, and sorted by the engine without a comparator.
 */
function sortByName(mediaFiles: MediaFile[]): MediaFile[] {
  const names = mediaFiles.map(file => file.name).join('\n');
  const nameKeys = foldText(names).replace(NUMBERS, padNumber).split('\n');
  return mediaFiles
    .map((_file, index) => `${nameKeys[index]}\t${index}`)
    .sort()
    .map(line => mediaFiles[Number(line.slice(line.lastIndexOf('\t') + 1))]);
}

/** Returns a sorted copy. */
export function sortMediaFiles(
  mediaFiles: MediaFile[],
  { key, isDescending }: SortOrder,
): MediaFile[] {
  if (key === 'name') {
    const sortedFiles = sortByName(mediaFiles);
    return isDescending ? sortedFiles.reverse() : sortedFiles;
  }
  const field = key === 'date' ? 'createdAt' : 'sizeBytes';
  const direction = isDescending ? -1 : 1;
  return [...mediaFiles].sort((first, second) => {
    if (first[field] === second[field]) {
      return 0;
    }
    return first[field] < second[field] ? -direction : direction;
  });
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
