import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PageRequest, PageStatus } from '@/types/browser';
import { parseHttpUrl } from '@/utils/url';

/** Ten times the longest back list that a web view keeps. */
const MAX_VISITED_URL_COUNT = 1000;

/** Never persisted: the app stores no browsing history. */
interface BrowserState {
  /** Absent while the start page shows. */
  request?: PageRequest;
  status: PageStatus;
  /** A URL that was requested or that failed, shown in place of status.url. */
  pendingUrl?: string;
  failure?: 'load_failed' | 'crashed';
  /** Every URL that the open web view has shown or failed to load, and so all of its back and forward lists. */
  visitedUrls: string[];
  /** Increases when the page closes, so that the next page gets a new web view. */
  sessionId: number;
  isDesktopSite: boolean;
  isScreenFocused: boolean;
}

const initialState: BrowserState = {
  status: {
    url: '',
    title: '',
    canGoBack: false,
    canGoForward: false,
    loadProgress: 1,
  },
  visitedUrls: [],
  sessionId: 0,
  isDesktopSite: false,
  isScreenFocused: false,
};

function addVisitedUrl(state: BrowserState, url: string): void {
  if (state.visitedUrls.at(-1) !== url) {
    state.visitedUrls = [
      ...state.visitedUrls.filter(visitedUrl => visitedUrl !== url),
      url,
    ].slice(-MAX_VISITED_URL_COUNT);
  }
}

const browserSlice = createSlice({
  name: 'browser',
  initialState,
  reducers: {
    pageRequested(state, { payload: url }: PayloadAction<string>) {
      state.request = { id: (state.request?.id ?? 0) + 1, url };
      state.pendingUrl = url;
      state.failure = undefined;
      state.status.loadProgress = 0;
    },
    pageStatusChanged(state, action: PayloadAction<Partial<PageStatus>>) {
      // A web view can deliver an event after its page was closed.
      if (!state.request) {
        return;
      }
      const { url = '', ...otherFields } = action.payload;
      Object.assign(state.status, otherFields);
      if (parseHttpUrl(url)) {
        state.status.url = url;
        state.pendingUrl = state.failure ? state.pendingUrl : undefined;
        addVisitedUrl(state, url);
      }
    },
    pageLoadFailed(state, action: PayloadAction<string>) {
      if (!state.request) {
        return;
      }
      state.failure = 'load_failed';
      // Android tries to load another app's link when the navigation check takes over 250 ms.
      if (parseHttpUrl(action.payload)) {
        state.pendingUrl = action.payload;
        addVisitedUrl(state, action.payload);
      }
      state.status.loadProgress = 1;
    },
    pageCrashed(state) {
      state.failure = 'crashed';
      state.status = { ...initialState.status, url: state.status.url };
    },
    /** The user left a failed or unfinished load. */
    pageLoadAbandoned(state) {
      state.failure = undefined;
      state.pendingUrl = undefined;
      state.status.loadProgress = 1;
    },
    /** A candidate's pageUrl comes from the page script, and can differ from the web view's URL. */
    downloadSourceRecorded(state, action: PayloadAction<string>) {
      addVisitedUrl(state, action.payload);
    },
    /** Returns to the start page, and discards the back list and the candidates. */
    pageClosed: ({ sessionId, isScreenFocused }) => ({
      ...initialState,
      sessionId: sessionId + 1,
      isScreenFocused,
    }),
    desktopSiteToggled(state) {
      state.isDesktopSite = !state.isDesktopSite;
    },
    browserFocusChanged(state, action: PayloadAction<boolean>) {
      state.isScreenFocused = action.payload;
    },
  },
});

export const {
  pageRequested,
  pageStatusChanged,
  pageLoadFailed,
  pageCrashed,
  pageLoadAbandoned,
  downloadSourceRecorded,
  pageClosed,
  desktopSiteToggled,
  browserFocusChanged,
} = browserSlice.actions;
export const browserReducer = browserSlice.reducer;
