import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import { CLIPS_DIRECTORY } from '@dev/site/demoSite';

const TRACK_OPTIONS = '-movflags dash+global_sidx';

const FFMPEG_COMMANDS = [
  '-i sunrise-720.mp4 -t 8 -c copy -movflags faststart high.mp4',
  '-i sunrise-360.mp4 -t 8 -c copy low.mp4',
  '-i high.mp4 -an -c copy silent.mp4',
  `-i high.mp4 -an -c copy ${TRACK_OPTIONS} video-track.mp4`,
  `-i high.mp4 -vn -c copy ${TRACK_OPTIONS} audio-track.mp4`,
  `-i high.mp4 -c copy -encryption_scheme cenc-aes-ctr -encryption_key ${'1'.repeat(32)} -encryption_kid ${'2'.repeat(32)} encrypted.mp4`,
  ...['video', 'audio'].map(
    track =>
      `-i ${track}-track.mp4 -c copy -hls_playlist_type vod -hls_segment_type fmp4 -hls_fmp4_init_filename ${track}-init.mp4 -hls_segment_filename split/${track}-%d.mp4 split/${track}.m3u8`,
  ),
];

const SPLIT_MASTER_PLAYLIST = `#EXTM3U
#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="audio",NAME="Audio",DEFAULT=YES,URI="audio.m3u8"
#EXT-X-STREAM-INF:BANDWIDTH=200000,RESOLUTION=1280x720,CODECS="avc1.64001f,mp4a.40.2",AUDIO="audio"
video.m3u8
`;

/** Fills directory with the demo clips and with 8-second copies in other packagings. */
export function buildMedia(directory) {
  fs.cpSync(CLIPS_DIRECTORY, directory, { recursive: true });
  fs.mkdirSync(`${directory}/split`);
  fs.writeFileSync(`${directory}/split/master.m3u8`, SPLIT_MASTER_PLAYLIST);
  for (const command of FFMPEG_COMMANDS) {
    execFileSync('ffmpeg', ['-v', 'error', ...command.split(' ')], {
      cwd: directory,
    });
  }
}

/** Returns an MPD whose picture and sound are one file each. */
export function buildTrackManifest(cdnOrigin) {
  return `<?xml version="1.0"?>
<MPD xmlns="urn:mpeg:dash:schema:mpd:2011" type="static" mediaPresentationDuration="PT8S"><Period>
  <AdaptationSet contentType="video">
    <Representation id="v" mimeType="video/mp4" codecs="avc1.64001f" width="1280" height="720" bandwidth="200000">
      <BaseURL>${cdnOrigin}/video-track.mp4?oh=1&amp;oe=2</BaseURL><SegmentBase indexRange="0-1"/>
    </Representation>
  </AdaptationSet>
  <AdaptationSet contentType="audio">
    <Representation id="a" mimeType="audio/mp4" codecs="mp4a.40.2" bandwidth="32000">
      <BaseURL>${cdnOrigin}/audio-track.mp4?oh=1&amp;oe=2</BaseURL><SegmentBase indexRange="0-1"/>
    </Representation>
  </AdaptationSet>
</Period></MPD>`;
}
