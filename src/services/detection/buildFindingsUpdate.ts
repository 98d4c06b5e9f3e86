import type { PageMessage } from '@/types/pageMessage';
import { removeFragment } from '@/utils/url';

import { isUrlBlocked } from '../adBlock/blocklist';
import { buildDetectedReport } from './buildDetectedReport';
import type { FindingsUpdate } from './updateFindings';

/** Collects message's findings, without the media of ad hosts and of their frames. */
export function buildFindingsUpdate(
  { isTopFrame, frameUrl, userAgent, events }: PageMessage,
  senderUrl: string,
  topFrameUrl: string,
): FindingsUpdate {
  const pageUrl = isTopFrame ? frameUrl : topFrameUrl || frameUrl;
  const update: FindingsUpdate = { pageUrl, reports: [], players: [] };
  if (isUrlBlocked(frameUrl)) {
    return update;
  }

  for (const event of events) {
    if (event.type === 'page' && isTopFrame) {
      update.pageDetails = event.details;
    } else if (
      event.type === 'player' &&
      !isUrlBlocked(event.player.requestUrl ?? frameUrl)
    ) {
      update.players.push(event.player);
    } else if (event.type === 'media') {
      const report = buildDetectedReport(event.report, pageUrl, {
        requestContext: { referer: removeFragment(frameUrl), userAgent },
        senderUrl,
      });
      if (report.sources.length > 0) {
        update.reports.push(report);
      }
    }
  }
  return update;
}
