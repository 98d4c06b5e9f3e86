/** Returns a finished media playlist. A line that is not a tag becomes a 2 s segment. */
export function buildMediaPlaylist(...lines: string[]): string {
  const entries = lines.map(line =>
    line.startsWith('#') ? line : `#EXTINF:2,\n${line}`,
  );
  return [
    '#EXTM3U',
    '#EXT-X-TARGETDURATION:2',
    ...entries,
    '#EXT-X-ENDLIST',
  ].join('\n');
}

export function buildMasterPlaylist(...lines: string[]): string {
  return ['#EXTM3U', ...lines].join('\n');
}

/** Returns a master playlist's entry, whose URI defaults to "video.m3u8". */
export function buildVariantEntry({
  height = 360,
  bandwidth = 800_000,
  codecs = 'avc1.64001f,mp4a.40.2',
  attributes = 'FRAME-RATE=24',
  uri = 'video.m3u8',
} = {}): string {
  const resolution = `${(height * 16) / 9}x${height}`;
  return `#EXT-X-STREAM-INF:BANDWIDTH=${bandwidth},RESOLUTION=${resolution},CODECS="${codecs}",${attributes}\n${uri}`;
}

/** Returns an MPD. content without a Period element becomes its only period. */
export function buildMpd(
  content: string,
  attributes = 'mediaPresentationDuration="PT6S"',
): string {
  const periods = content.includes('<Period')
    ? content
    : `<Period>${content}</Period>`;
  return `<?xml version="1.0"?><MPD xmlns="urn:mpeg:dash:schema:mpd:2011" ${attributes}>${periods}</MPD>`;
}

/** Returns an AdaptationSet with one Representation, which holds addressing. */
export function buildAdaptationSet({
  id = 'video',
  mimeType = 'video/mp4',
  attributes = '',
  descriptors = '',
  addressing = '<SegmentTemplate media="$RepresentationID$-$Number$" duration="2"/>',
} = {}): string {
  return `<AdaptationSet mimeType="${mimeType}" ${attributes}>${descriptors}<Representation id="${id}" bandwidth="400000">${addressing}</Representation></AdaptationSet>`;
}
