const ENTRY_LINE = /^(#EXTINF|#EXT-X-MAP|#EXT-X-BYTERANGE|[^#])/;

export const SEPARATE_AUDIO_MASTER = `#EXTM3U
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="English",DEFAULT=YES,URI="audio.m3u8"
#EXT-X-STREAM-INF:BANDWIDTH=500000,RESOLUTION=320x180,AUDIO="audio"
video.m3u8
`;

/** Writes a playlist of the segments of the playlists named partNames, with a discontinuity between them. */
export function joinPlaylists(site, name, partNames) {
  const parts = partNames.map(partName =>
    site
      .readText(partName)
      .split('\n')
      .filter(line => ENTRY_LINE.test(line))
      .join('\n'),
  );
  const entries = parts.join('\n#EXT-X-DISCONTINUITY\n');
  site.writeFile(
    name,
    `#EXTM3U\n#EXT-X-TARGETDURATION:3\n${entries}\n#EXT-X-ENDLIST\n`,
  );
}

export function listSegmentNames(site, playlistName) {
  return site.readText(playlistName).match(/^[^#\n].*/gm);
}
