import { execFileSync } from 'node:child_process';

export const DURATION_SECONDS = 6;
export const FRAME_RATE = 30;

export const H264 =
  '-c:v libx264 -preset veryfast -pix_fmt yuv420p -g 60 -bf 3 -sc_threshold 0';
export const H265 =
  '-c:v libx265 -preset ultrafast -pix_fmt yuv420p -x265-params keyint=60:scenecut=0:log-level=error';
/** ffmpeg gives the key frame of an open group a wrong timestamp in fragmented MP4. */
export const H265_CLOSED_GOP = `${H265}:open-gop=0`;
export const AAC = '-c:a aac';
export const HLS = '-f hls -hls_time 2 -hls_playlist_type vod';
export const HLS_FMP4 = `${HLS} -hls_segment_type fmp4`;
export const DASH = '-f dash -seg_duration 2';
/** Keeps ffmpeg from shifting each output by its own encoder delay. */
export const SHARED_CLOCK = '-output_ts_offset 1';

/** True for 0.2 s from the middle of each second. */
const IS_MARKER_TIME = 'between(mod(t,1),0.499,0.7)';

/**
 * Encodes a clip in directory, with options split on spaces. The picture turns white and a tone
 * sounds at the same moment in each second, which measures the audio/video offset from the content.
 */
export function encodeClip(
  directory,
  options,
  {
    durationSeconds = DURATION_SECONDS,
    size = '320x180',
    frameRate = FRAME_RATE,
    sampleRate = 48_000,
  } = {},
) {
  const video = `testsrc2=s=${size}:r=${frameRate}:d=${durationSeconds},drawbox=c=white:t=fill:enable='${IS_MARKER_TIME}'`;
  const audio = `aevalsrc='0.8*sin(2*PI*880*t)*${IS_MARKER_TIME}':s=${sampleRate}:d=${durationSeconds}`;
  execFileSync(
    'ffmpeg',
    `-y -v error -f lavfi -i ${video} -f lavfi -i ${audio} ${options}`.split(
      ' ',
    ),
    { cwd: directory },
  );
}
