export interface HttpRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  /** name is in lower case. */
  getHeader(name: string): string | undefined;
  /** Resolves to the next bytes of the body, or to undefined at its end. */
  readChunk(): Promise<Uint8Array | undefined>;
}

/** For probes and small bodies only: it has no back-pressure and no timeout. */
export interface HttpClient {
  /** Sends one GET request. It follows no redirect and adds no cookie. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

/** The web view's cookies. */
export interface CookieStore {
  getCookieHeader(url: string): Promise<string | undefined>;
  clearCookies(): Promise<void>;
}

export interface TransferProgress {
  bytesWritten: number;
  /** Absent when the response has no Content-Length. */
  totalBytes?: number;
}

export interface TransferRequest extends HttpRequest {
  /** The destination, relative to the storage root. */
  path: string;
  onProgress(progress: TransferProgress): void;
}

/**
 * Moves a response body to disk natively. Both methods follow redirects with the same
 * headers, expose neither response headers nor a success status, and reject with
 * HttpStatusError on an error status. Partial bytes are at path on Android only.
 */
export interface FileTransfer {
  /** Replaces path. The request may have a Range header. */
  downloadSegment(request: TransferRequest): Promise<void>;
  /** Continues an interrupted call for the same path; restarts when the server answers 200. */
  downloadResumable(request: TransferRequest): Promise<void>;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt; resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Replaces a delivered notification with the same id. */
  showNotification(id: string, text: NotificationText): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Lists the notifications of showNotification that are still shown, also from earlier launches. */
  getDeliveredIds(): Promise<string[]>;
}

export interface ProgressNotification extends NotificationText {
  /** An integer from 0 to 100; absent when the total is unknown. */
  percent?: number;
}

export interface BackgroundWork {
  /** Keeps the process running where the platform allows it, and shows or updates notification. */
  showProgress(notification: ProgressNotification): Promise<void>;
  /** Ends what showProgress started. */
  stopProgress(): Promise<void>;
  /** Sets whether the system launches the app periodically for deferred work. */
  setDeferredWorkEnabled(isEnabled: boolean): Promise<void>;
  /** A deferred launch lasts until the promise of handler resolves, or the system ends it. */
  setDeferredWorkHandler(handler: () => Promise<void>): void;
}

export interface DownloadAdapters {
  httpClient: HttpClient;
  cookieStore: CookieStore;
  fileTransfer: FileTransfer;
  notifications: Notifications;
  backgroundWork: BackgroundWork;
}

export type HttpAdapters = Pick<DownloadAdapters, 'httpClient' | 'cookieStore'>;
