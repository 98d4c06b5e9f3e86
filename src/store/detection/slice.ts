import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageRate } from '@/services/detection/messageRate';
import {
  type FindingsUpdate,
  updateFindings,
} from '@/services/detection/updateFindings';
import type { PageFindings, ProbeResults } from '@/types/detection';
import type { PageMessage } from '@/types/pageMessage';
import { parseHttpUrl } from '@/utils/url';

const MAX_BLOCKED_HOST_COUNT = 200;

interface DetectionState {
  /** The top frame's document, as the page script identifies it. */
  documentId?: string;
  findings: PageFindings;
  blockedRequestCount: number;
  blockedHosts: string[];
  /** The web view's, for requests that no page message describes. */
  userAgent?: string;
  messageRate?: MessageRate;
}

const initialState: DetectionState = {
  findings: {
    pageUrl: '',
    pages: [],
    reports: [],
    players: [],
    probeResults: {},
  },
  blockedRequestCount: 0,
  blockedHosts: [],
};

function clearDocument({
  userAgent,
  messageRate,
}: DetectionState): DetectionState {
  return { ...initialState, userAgent, messageRate };
}

const detectionSlice = createSlice({
  name: 'detection',
  initialState,
  reducers: {
    detectionCleared: clearDocument,
    documentLoaded: (
      state,
      action: PayloadAction<Pick<PageMessage, 'documentId' | 'userAgent'>>,
    ) => ({ ...clearDocument(state), ...action.payload }),
    /** Android reports pushState like a load, so only a change of origin proves a new document. */
    pageUrlChanged(state, { payload: pageUrl }: PayloadAction<string>) {
      if (
        parseHttpUrl(pageUrl)?.origin !==
        parseHttpUrl(state.findings.pageUrl)?.origin
      ) {
        return {
          ...clearDocument(state),
          findings: { ...initialState.findings, pageUrl },
        };
      }
      state.findings.pageUrl = pageUrl;
    },
    messageCounted(state, action: PayloadAction<MessageRate>) {
      state.messageRate = action.payload;
    },
    findingsReceived(state, action: PayloadAction<FindingsUpdate>) {
      state.findings = updateFindings(
        original(state.findings)!,
        action.payload,
      );
    },
    linkOpened(state, action: PayloadAction<string>) {
      state.findings.openedSourceId = action.payload;
    },
    probesFinished(state, action: PayloadAction<ProbeResults>) {
      Object.assign(state.findings.probeResults, action.payload);
    },
    failedProbesDiscarded({ findings: { probeResults } }) {
      for (const [sourceId, result] of Object.entries(probeResults)) {
        if (result?.status === 'failed') {
          delete probeResults[sourceId];
        }
      }
    },
    /** The payload has one host for each blocked request. */
    requestsBlocked(state, { payload: hosts }: PayloadAction<string[]>) {
      state.blockedRequestCount += hosts.length;
      state.blockedHosts = [
        ...new Set([...state.blockedHosts, ...hosts]),
      ].slice(0, MAX_BLOCKED_HOST_COUNT);
    },
  },
});

export const {
  detectionCleared,
  documentLoaded,
  failedProbesDiscarded,
  findingsReceived,
  linkOpened,
  messageCounted,
  pageUrlChanged,
  probesFinished,
  requestsBlocked,
} = detectionSlice.actions;
export const detectionReducer = detectionSlice.reducer;
