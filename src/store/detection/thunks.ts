import { PAGE_MESSAGE_PREFIX } from '@/constants/pageScript';
import { isUrlBlocked } from '@/services/adBlock/blocklist';
import { buildDetectedReport } from '@/services/detection/buildDetectedReport';
import { buildFindingsUpdate } from '@/services/detection/buildFindingsUpdate';
import { countMessage } from '@/services/detection/messageRate';
import { parsePageMessage } from '@/services/detection/parsePageMessage';
import { isLikelyMedia } from '@/services/detection/probeResults';
import { probeSource } from '@/services/detection/probeSource';
import { getUrlFormat } from '@/services/media/mediaFormat';
import { parseHttpUrl } from '@/utils/url';

import type { AppThunk } from '../types';
import {
  documentLoaded,
  findingsReceived,
  linkOpened,
  messageCounted,
  probesFinished,
  requestsBlocked,
} from './slice';

/** Handles data that the frame at senderUrl posted. Invalid data, and data over the size or rate limit, is ignored. */
export const receivePageMessage =
  (data: string, senderUrl: string): AppThunk =>
  (dispatch, getState) => {
    // A page's own use of the bridge must not exhaust the page script's rate limit.
    if (!data.startsWith(PAGE_MESSAGE_PREFIX)) {
      return;
    }

    const { messageRate, documentId, findings } = getState().detection;
    const updatedRate = countMessage(messageRate, data.length, Date.now());
    if (!updatedRate) {
      return;
    }
    dispatch(messageCounted(updatedRate));
    const message = parsePageMessage(data);
    if (!message) {
      return;
    }

    if (message.isTopFrame && message.documentId !== documentId) {
      dispatch(
        documentLoaded({
          documentId: message.documentId,
          userAgent: message.userAgent,
        }),
      );
    }
    if (message.events.some(event => event.type !== 'blocked')) {
      dispatch(
        findingsReceived(
          buildFindingsUpdate(message, senderUrl, findings.pageUrl),
        ),
      );
    }
    const blockedHosts = message.events
      .flatMap(event => (event.type === 'blocked' ? event.host : []))
      .filter(host => isUrlBlocked(`https://${host}`));
    if (blockedHosts.length > 0) {
      dispatch(requestsBlocked(blockedHosts));
    }
  };

/** Probes a link that the user opened and lists it first. Resolves to whether it is media. */
export const reportMediaLink =
  (link: { url: string }): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { adapters }) => {
    const url = parseHttpUrl(link.url)?.href;
    if (!url || isUrlBlocked(url)) {
      return false;
    }
    const { findings, userAgent } = getState().detection;
    const report = buildDetectedReport(
      { origin: 'link', sources: [{ url, format: getUrlFormat(url) }] },
      findings.pageUrl || url,
      {
        requestContext: { referer: findings.pageUrl || undefined, userAgent },
        // A navigation carries the cookies of its destination.
        senderUrl: url,
      },
    );
    const [source] = report.sources;
    const result = await probeSource(adapters, source);
    const isMedia = isLikelyMedia(source, result);

    const hasNavigated = ![findings.pageUrl, url].includes(
      getState().detection.findings.pageUrl,
    );
    if (isMedia && !hasNavigated) {
      dispatch(probesFinished({ [source.id]: result }));
      dispatch(
        findingsReceived({
          pageUrl: report.pageUrl,
          reports: [report],
          players: [],
        }),
      );
      dispatch(linkOpened(source.id));
    }
    return isMedia;
  };
