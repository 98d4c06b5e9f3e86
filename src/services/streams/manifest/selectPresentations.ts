import type { DecoderList } from '@/types/adapters/device';
import { removeDuplicates } from '@/utils/removeDuplicates';
import { sortByScores } from '@/utils/sortByScores';

import {
  areCodecsPlayable,
  getCompatibilityScore,
  getRequiredDecoder,
  isAudioCodec,
} from '../../media/codecSupport';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import type { Presentation } from './types';

/** AV1 is the last resort: most phones decode it in software, too slowly for high resolutions. */
function filterPlayable(
  presentations: Presentation[],
  decoderList: DecoderList,
): Presentation[] {
  const playable = presentations.filter(({ codecs }) =>
    areCodecsPlayable(codecs, decoderList),
  );
  const withoutAv1 = playable.filter(
    ({ codecs }) => !codecs.map(getRequiredDecoder).includes('av1'),
  );
  return withoutAv1.length > 0 ? withoutAv1 : playable;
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

/** Returns what to offer: one presentation per height, highest first, then one for audio only. */
export function selectPresentations(
  presentations: Presentation[],
  decoderList: DecoderList,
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
    filterPlayable(withVideo, decoderList),
    ({ height, bitrate }) => height ?? bitrate,
  );
  const audioOnly =
    filterPlayable(withoutVideo, decoderList).at(0) ?? deriveAudioOnly(videos);

  const isPlayable = withVideo.length > 0 ? videos.length > 0 : audioOnly;
  if (!isPlayable) {
    throw new UnsupportedStreamError(
      'unsupported_codec',
      `no variant has a decoder: the best has codecs "${sorted[0].codecs}"`,
    );
  }
  return audioOnly ? [...videos, audioOnly] : videos;
}
