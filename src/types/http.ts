/** What a request must repeat from the web view for the media host to accept it. */
export interface RequestContext {
  /** The URL of the page or frame that holds the media. */
  referer?: string;
  userAgent?: string;
}

export interface ByteRange {
  offset: number;
  length: number;
}

export interface TextResponse {
  text: string;
  /** The URL after redirects. */
  finalUrl: string;
}
