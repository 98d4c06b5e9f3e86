import type {
  DownloadErrorCode,
  DownloadErrorReason,
  DownloadFailure,
} from '@/types/download';
import { formatBytes } from '@/utils/format';

const MESSAGES: Record<DownloadErrorCode | DownloadErrorReason, string> = {
  network: 'The connection kept dropping. Check your internet and try again.',
  http_4xx: 'The site refused this download. Try again in a few minutes.',
  http_5xx: 'The site is having trouble. Try again later.',
  no_space: 'Not enough space. Free some up and try again.',
  unsupported: 'This video cannot be saved. Try another quality.',
  link_expired: 'This link has expired. Open the page and download it again.',
  not_media:
    'The site did not send a video. Open the page and sign in if it asks.',
  merge_interrupted:
    'Merging was interrupted twice. Try again and keep Reelkeep open.',
  encrypted:
    'This video is protected and cannot be saved. Watch it on its page.',
  live: 'A live stream cannot be saved. Try again after it has ended.',
  multiple_periods:
    'This video comes in parts that cannot be joined. Watch it on its page.',
  codec_change:
    'This video changes format partway and cannot be saved. Try another quality.',
  unsupported_codec: 'This phone cannot play this format. Try another quality.',
  manifest_too_large:
    'This video has too many parts to save. Watch it on its page.',
  invalid_manifest:
    'The site’s playlist could not be read. Open the page and download it again.',
  gap: 'Part of this video is missing on the site. Try another quality.',
  no_audio: 'This video has no sound to save. Download it as a video.',
  damaged_segment:
    'Part of this video arrived damaged. Try again, or pick another quality.',
};

/** Returns the sentences that tell the user what went wrong and what to do. */
export function getFailureMessage({
  errorCode = 'network',
  errorReason,
  shortfallBytes,
}: Partial<DownloadFailure>): string {
  return shortfallBytes
    ? `Not enough space. Free ${formatBytes(shortfallBytes)} and try again.`
    : MESSAGES[errorReason ?? errorCode];
}
