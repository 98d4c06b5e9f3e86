import { findWebAddress } from '@/services/browser/findWebAddress';
import type { BookmarkFields } from '@/types/bookmark';
import { collapseWhitespace, truncateText } from '@/utils/text';
import { getDisplayHost } from '@/utils/url';

/** In Unicode code points. */
const MAX_TITLE_LENGTH = 100;

type BookmarkErrors = Partial<BookmarkFields>;

interface BookmarkValidation {
  /** The normalised fields; absent when there is an error. */
  fields?: BookmarkFields;
  /** A message for the user for each invalid field. */
  errors: BookmarkErrors;
}

function getTitleError(title: string): string | undefined {
  if (title === '') {
    return 'Enter a title.';
  }
  return Array.from(title).length > MAX_TITLE_LENGTH
    ? `Use ${MAX_TITLE_LENGTH} characters or fewer.`
    : undefined;
}

function getUrlError(
  url: string | undefined,
  usedUrls: string[],
): string | undefined {
  if (url === undefined) {
    return 'Enter a web address, like example.com.';
  }
  return usedUrls.includes(url)
    ? 'This address is already bookmarked.'
    : undefined;
}

/** Validates typed fields. usedUrls are the URLs of the other bookmarks. */
export function validateBookmarkFields(
  input: BookmarkFields,
  usedUrls: string[],
): BookmarkValidation {
  const title = collapseWhitespace(input.title);
  const url = findWebAddress(input.url);
  const errors = {
    title: getTitleError(title),
    url: getUrlError(url, usedUrls),
  };
  return url === undefined || errors.title || errors.url
    ? { errors }
    : { errors, fields: { title, url } };
}

/** Returns valid fields for a page: its title cut to the limit, or its host without one. */
export function suggestBookmarkFields(page: BookmarkFields): BookmarkFields {
  const title = collapseWhitespace(page.title) || getDisplayHost(page.url);
  return {
    title: truncateText(title, MAX_TITLE_LENGTH),
    url: page.url,
  };
}
