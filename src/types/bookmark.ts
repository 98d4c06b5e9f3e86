export interface Bookmark {
  id: string;
  /** 1 to 100 characters. */
  title: string;
  url: string;
  position: number;
  /** ISO 8601. */
  createdAt: string;
}

/** The fields of a bookmark that the user edits. */
export type BookmarkFields = Pick<Bookmark, 'title' | 'url'>;
