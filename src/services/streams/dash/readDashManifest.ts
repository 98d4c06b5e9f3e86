import type { TextResponse } from '@/types/http';
import { sumBy } from '@/utils/sumBy';

import { parseCodecList } from '../../media/codecSupport';
import type {
  Manifest,
  Presentation,
  SubtitleRendition,
} from '../manifest/types';
import { type DashRendition, joinPeriods } from './joinPeriods';
import { listPeriods, type Period } from './listPeriods';
import { parseMpd } from './parseMpd';

/** Keeps the encodings of the sound that a player starts with: the main role, or else the first. */
function filterMainAudio(audios: DashRendition[]): DashRendition[] {
  const main =
    audios.find(({ attributes }) => attributes.role.value === 'main') ??
    audios.find(({ attributes }) => !attributes.role.value) ??
    audios[0];
  return audios.filter(
    ({ attributes }) =>
      attributes.lang === main.attributes.lang &&
      attributes.role.value === main.attributes.role.value,
  );
}

function toSubtitleRendition(rendition: DashRendition): SubtitleRendition {
  const { label, lang } = rendition.attributes;
  return { ...rendition, label: label || lang || 'Subtitles' };
}

function toPresentation(
  video: DashRendition | undefined,
  audio: DashRendition | undefined,
  subtitles: SubtitleRendition[],
): Presentation {
  const members = [video, audio].flatMap(member => member?.attributes ?? []);
  return {
    video,
    audio,
    subtitles,
    codecs: members.flatMap(({ codecs }) => parseCodecList(codecs)),
    bitrate: sumBy(members, ({ bandwidth }) => bandwidth ?? 0) || undefined,
    width: video?.attributes.width || undefined,
    height: video?.attributes.height || undefined,
  };
}

function listPresentations(periods: Period[]): Presentation[] {
  const audios = filterMainAudio(joinPeriods(periods, 'audio'));
  const subtitles = joinPeriods(periods, 'webvtt').map(toSubtitleRendition);
  const audioChoices = audios.length > 0 ? audios : [undefined];
  return [
    ...joinPeriods(periods, 'video').flatMap(video =>
      audioChoices.map(audio => toPresentation(video, audio, subtitles)),
    ),
    ...audios.map(audio => toPresentation(undefined, audio, [])),
  ];
}

export function readDashManifest({ text, finalUrl }: TextResponse): Manifest {
  const mpd = parseMpd(text, finalUrl);
  return {
    format: 'dash',
    memberUrls: mpd.representations
      .map(({ attributes }) => attributes.baseUrl)
      .filter(url => url !== finalUrl && !url.endsWith('/')),
    listPresentations: () => listPresentations(listPeriods(mpd)),
  };
}
