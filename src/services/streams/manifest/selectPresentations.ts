import type { PhonePlatform } from '@/types/adapters/device';
import { removeDuplicates } from '@/utils/removeDuplicates';
import { sortByScores } from '@/utils/sortByScores';

import {
  type CodecSupport,
  getCodecSupport,
  getCompatibilityScore,
  isAudioCodec,
} from '../../media/codecSupport';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import type { Presentation } from './types';

/** Keeps those that every phone plays or, when there are none, those that some phones play. */
function filterPlayable(
  presentations: Presentation[],
  platform: PhonePlatform,
): Presentation[] {
  const filterBySupport = (support: CodecSupport): Presentation[] =>
    presentations.filter(
      ({ codecs }) => getCodecSupport(codecs, platform) === support,
    );
  const alwaysPlayable = filterBySupport('all');
  return alwaysPlayable.length > 0 ? alwaysPlayable : filterBySupport('some');
}

/** Returns the sound of a video presentation; undefined when it is known to have none. */
function toAudioOnly({
  video,
  audio,
  codecs,
  bitrate,
}: Presentation): Presentation | undefined {
  const audioOnly = { subtitles: [], codecs: codecs.filter(isAudioCodec) };
  if (audio) {
    return { ...audioOnly, audio };
  }
  const isSilent = codecs.length > 0 && audioOnly.codecs.length === 0;
  return isSilent
    ? undefined
    : { ...audioOnly, audio: video, bitrate, isAudioExtracted: true };
}

/** Prefers the best separate audio, then the sound of the smallest video. */
function deriveAudioOnly(videos: Presentation[]): Presentation | undefined {
  const candidates = videos.flatMap(video => toAudioOnly(video) ?? []);
  return (
    candidates.find(({ isAudioExtracted }) => !isAudioExtracted) ??
    candidates.at(-1)
  );
}

/** Returns what to offer on platform: one presentation per height, highest first, then one for audio only. */
export function selectPresentations(
  presentations: Presentation[],
  platform: PhonePlatform,
): Presentation[] {
  if (presentations.length === 0) {
    throw new UnsupportedStreamError(
      'invalid_manifest',
      'manifest lists no video or audio',
    );
  }
  const sorted = sortByScores(presentations, ({ height, codecs, bitrate }) => [
    height ?? 0,
    getCompatibilityScore(codecs),
    bitrate ?? 0,
  ]);
  const withVideo = sorted.filter(({ video }) => video);
  const withoutVideo = sorted.filter(({ video }) => !video);

  const videos = removeDuplicates(
    filterPlayable(withVideo, platform),
    ({ height, bitrate }) => height ?? bitrate,
  );
  const audioOnly =
    filterPlayable(withoutVideo, platform).at(0) ?? deriveAudioOnly(videos);

  const isPlayable = withVideo.length > 0 ? videos.length > 0 : audioOnly;
  if (!isPlayable) {
    throw new UnsupportedStreamError(
      'unsupported_codec',
      `no variant plays on ${platform}: the best has codecs "${sorted[0].codecs}"`,
    );
  }
  return audioOnly ? [...videos, audioOnly] : videos;
}
