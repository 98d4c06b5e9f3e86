import { removeQualityLabels } from '@/services/detection/mediaUrl';

import { setBoundedEntry } from '../setBoundedEntry';

const MAX_CACHED_KEY_COUNT = 5000;
const MAX_KEY_LENGTH = 64;

/**
 * Every key name that detection knows, site-specific ones included. A URL with a media extension
 * is found under any key; these only refine it. Patterns apply to the key in snake case.
 */
const KEY_PATTERNS = {
  /** Subtrees without the page's own media: ads, and Instagram's music clips. */
  ignored:
    /^(ads?|adverts?|advertising|advertisements?|vast|(pre|mid|post)_?rolls?|ad_(breaks?|schedule|urls?|tag_url)|clips_metadata)$/,
  /** Background music, which is dropped beside a video. */
  soundtrack: /^(music|sound)(_info)?$/,
  /** A URL here may be media although it has no extension. */
  media:
    /(^|_)(videos?|audio|play(able|back|list)?|streams?|hls|dash|mp4|manifest|progressive|renditions?|variants?|sources|formats|[hs]d|download_addr|(content|media)_(url|src))(_|$)/,
  /** A URL here is not media unless its extension says so. */
  nonMedia:
    /(^|_)(page|embed|share|permalink|canonical|license|tracking|beacon|profile|avatar|sprites?|storyboards?)(_|$)/,
  /** The URL of the enclosing object, whose key says what it is. */
  genericUrl: /^(urls?|uri|src|file|href|link|source|url_list|base_url)$/,
  /** Copies that are offered only when the video has no other. */
  fallback:
    /^download_addr$|^(?!.*(no|without|un)_?watermark).*watermark|(^|_)(preview|teaser|hover|scrubber|thumb|thumbnail|animated|wm)s?(_|$)/,
  /** Collections whose members are encodings or mirrors of one video. */
  renditions:
    /(^|_)(variants|versions|sources?|formats|qualit(y|ies)|renditions|progressive|bit_?rates?|resolutions|encodings|permutations|representations|levels|streams|cdns|mirrors|urls|backups?|url_list|video_files|auto)(_|$)/,
  /** Collections whose members are separate videos. */
  feed: /(^|_)(feed|items|posts|edges|entries|results|videos|clips|reels|stories|playlist|data)$|^$/,
  /** Another video than that of the enclosing object. */
  otherItem:
    /(^|_)(related|next|prev|previous|recommended|recommendations|suggested|suggestions|quoted|trailers?|carousel|sidecar)(_|$)/,
  /** Subtrees that describe something other than the video. */
  otherSubject:
    /(^|_)(user|author|owner|actors?|channel|uploader|publisher|creator|pinner|board|profile|music|comments?|location|site|seo|category|tags?|share|ui|labels|i18n)(_|$)/,
  title: /^((video|grid|post|media|clip|episode)_)?(title|headline)$/,
  caption: /^(caption|desc|full_text|text|message|name|edge_media_to_caption)$/,
  /** A title of last resort. */
  summary: /^(description|alt|alt_text)$/,
  /** The text of an enclosing title or caption object. */
  text: /^(text|simple_text|rendered|value|content)$/,
  thumbnail:
    /thumb|poster|cover|(^|_)(images?|img|picture|artwork|still|preview|display_url|media_url_https)(_|\d|$)/,
  duration: /(^|_)duration(_|$)|^length_seconds$/,
  milliseconds: /_(ms|millis|milliseconds)$/,
  id: /^(id|pk|code|short_?code|slug|id_str|rest_id|(video|item|media|post)_id)$/,
  width: /^(w|width)$/,
  height: /^(h|height)$/,
  bitrate: /^(bit_?rate|bandwidth)$/,
  quality: /^(quality|label|name|res|resolution|quality_label)$/,
  label: /^(label|name)$/,
  language: /^(language|lang|srclang|locale)$/,
};

/** Looked up by exact name, because every object is checked for them. */
export const CONTENT_TYPE_KEYS = [
  'type',
  'content_type',
  'contentType',
  'mime',
  'mime_type',
  'mimeType',
  'encodingFormat',
];

export type KeyRole = keyof typeof KEY_PATTERNS;
export type KeyRoles = ReadonlySet<KeyRole>;

const RENDITION_WORDS =
  /\b(v|download|save|here|link|file|video|audio|watch|play|auto|default|source|original|high|medium|low|large|small|tiny|mobile|full|quality|[fu]?hd|sd|[hl]q|[248]k|mp[34]|m4a|webm|hls|dash|h26[45]|[\d.]{1,6} ?[kmg]b)\b/gi;

const rolesByKey = new Map<string, KeyRoles>();

/** Returns the roles of key, in any casing. */
export function getKeyRoles(key: string): KeyRoles {
  let roles = rolesByKey.get(key);
  if (!roles) {
    const snakeCaseKey = key
      .slice(0, MAX_KEY_LENGTH)
      .replace(/([a-z\d])([A-Z])/g, '$1_$2')
      .replace(/[-.: ]/g, '_')
      .toLowerCase();
    const allRoles = Object.keys(KEY_PATTERNS) as KeyRole[];
    roles = new Set(
      allRoles.filter(role => KEY_PATTERNS[role].test(snakeCaseKey)),
    );
    setBoundedEntry(rolesByKey, key, roles, MAX_CACHED_KEY_COUNT);
  }
  return roles;
}

export function hasKeyRole(key: string, role: KeyRole): boolean {
  return getKeyRoles(key).has(role);
}

/** True for text such as "720p" or "Download HD", which names an encoding and not a video. */
export function isRenditionLabel(text: string): boolean {
  return /^[\s\-–_()[\],.:·|/]*$/.test(
    removeQualityLabels(text).replace(/_/g, ' ').replace(RENDITION_WORDS, ''),
  );
}
