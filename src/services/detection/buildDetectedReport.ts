import type { DetectedReport, ReportingFrame } from '@/types/detection';
import type { MediaReport } from '@/types/pageMessage';
import { createId } from '@/utils/createId';

import { isUrlBlocked } from '../adBlock/blocklist';
import { hashText } from './hashText';
import { getResourceKey, removeByteRange } from './mediaUrl';

/** Drops the sources on ad hosts, and replaces each byte-range slice with its whole file. */
export function buildDetectedReport(
  report: MediaReport,
  pageUrl: string,
  frame: ReportingFrame,
): DetectedReport {
  const sources = report.sources
    .filter(source => !isUrlBlocked(source.url))
    .map(source => {
      const url = removeByteRange(source.url);
      const id = hashText(source.manifestText ?? url);
      return {
        ...source,
        ...frame,
        url,
        id,
        resourceKey: source.manifestText ? id : getResourceKey(url),
      };
    });
  return { ...report, id: createId(), sources, pageUrl };
}
