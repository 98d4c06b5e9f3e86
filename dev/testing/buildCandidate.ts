import type { MediaCandidate } from '@/types/candidate';
import { createId } from '@/utils/createId';

import { buildVariant } from './buildVariant';

export function buildCandidate(
  overrides: Partial<MediaCandidate> = {},
): MediaCandidate {
  const { pageUrl = 'https://videos.example/watch/sunrise' } = overrides;
  return {
    id: createId(),
    pageUrl,
    title: 'Sunrise over the high pass',
    kind: 'video',
    variants: [buildVariant()],
    subtitles: [],
    requestContext: { referer: pageUrl },
    ...overrides,
  };
}
