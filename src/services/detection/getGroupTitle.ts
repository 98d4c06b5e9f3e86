import type { MediaGroup } from '@/types/detection';
import { getDisplayHost, parseHttpUrl } from '@/utils/url';

import { decodePercentEncoding } from './decodePercentEncoding';
import { getGroupField, hasOnlyOrigin } from './groupFields';

/** File names that say nothing about the video. */
const GENERIC_FILE_NAME =
  /^(master|index|playlist|manifest|main|stream|video|)$/i;

function getUrlTitle(url: string, pageUrl: string): string {
  const fileName = parseHttpUrl(url)?.pathname.split('/').pop() ?? '';
  const title = decodePercentEncoding(fileName)
    .replace(/\.\w{1,5}$/, '')
    .trim();
  return GENERIC_FILE_NAME.test(title) ? getDisplayHost(pageUrl) : title;
}

/** Returns the item's own title, or else pageTitle or the file name. A linked file never takes pageTitle. */
export function getGroupTitle(
  group: MediaGroup,
  pageTitle: string | undefined,
): string {
  const { reports, sources } = group;
  const title = hasOnlyOrigin(group, 'link')
    ? reports.find(report => report.title)?.title
    : (getGroupField(group, 'title') ?? pageTitle);
  return title ?? getUrlTitle(sources[0].url, reports[0].pageUrl);
}
