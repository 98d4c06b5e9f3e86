export interface Bookmark {
  id: string;
  /** 1 to 100 characters. */
  title: string;
  url: string;
  position: number;
  /** ISO 8601. */
  createdAt: string;
}
