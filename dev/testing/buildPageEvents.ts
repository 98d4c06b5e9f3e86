import { getUrlFormat } from '@/services/media/mediaFormat';
import type {
  MediaReport,
  PageEvent,
  PlayerReport,
  ReportedSource,
  ReportOrigin,
} from '@/types/pageMessage';

/** A source is given as its URL or in full. */
export function buildMediaEvent(
  origin: ReportOrigin,
  sources: (string | ReportedSource)[],
  overrides: Partial<MediaReport> = {},
): PageEvent {
  return {
    type: 'media',
    report: {
      origin,
      sources: sources.map(source =>
        typeof source === 'string'
          ? { url: source, format: getUrlFormat(source) }
          : source,
      ),
      ...overrides,
    },
  };
}

export function buildPlayerEvent(overrides: Partial<PlayerReport>): PageEvent {
  return {
    type: 'player',
    player: {
      id: 'player-1',
      isPlaying: false,
      hasPlayed: false,
      isAudible: true,
      isProtected: false,
      isLive: false,
      visibleArea: 0,
      ...overrides,
    },
  };
}
