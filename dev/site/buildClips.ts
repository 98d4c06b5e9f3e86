import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { sumBy } from '@/utils/sumBy';

import { DEMO_ITEMS, type DemoItem } from './catalog';
import { CLIPS_DIRECTORY } from './demoSite';

const FRAME_RATE = 24;
const SEGMENT_SECONDS = 2;
const CHORD =
  '0.05*(sin(2*PI*220*t)+sin(2*PI*277*t)+sin(2*PI*330*t))*(0.6+0.4*sin(t))';
const AUDIO_OPTIONS = '-c:a aac -b:a 32k';
const VIDEO_OPTIONS = `-c:v libx264 -crf 30 -pix_fmt yuv420p -g ${FRAME_RATE * SEGMENT_SECONDS} -sc_threshold 0`;

/** Runs ffmpeg in the clips directory. options is split on spaces; literalArguments is not. */
function runFfmpeg(options: string, ...literalArguments: string[]): void {
  execFileSync(
    'ffmpeg',
    ['-y', '-v', 'error', ...options.split(' '), ...literalArguments],
    { cwd: CLIPS_DIRECTORY, stdio: 'inherit' },
  );
}

function buildInputOptions({ slug, durationSeconds }: DemoItem): string {
  return `-i ${slug}.jpg -f lavfi -i aevalsrc=${CHORD}:d=${durationSeconds}`;
}

/** Returns the options of one video stream that zooms slowly into the artwork. */
function buildZoomOptions(
  item: DemoItem,
  height: number,
  streamIndex = 0,
): string {
  const frameCount = item.durationSeconds * FRAME_RATE;
  const width = Math.round((height * 16) / 9 / 2) * 2;
  const zoom = `z=1+0.2*on/${frameCount}:x=(iw-iw/zoom)/2:y=(ih-ih/zoom)/2`;
  return `-map 0:v -filter:v:${streamIndex} scale=3840:-1,zoompan=${zoom}:d=${frameCount}:s=${width}x${height}:fps=${FRAME_RATE},setsar=1`;
}

/** With -crf, ffmpeg states only the audio bitrate in a master playlist. */
function writeMeasuredBandwidths({ slug, durationSeconds }: DemoItem): void {
  const directory = path.join(CLIPS_DIRECTORY, slug);
  const measureBitrate = (height: string): number => {
    const names = fs
      .readdirSync(directory)
      .filter(name => name.startsWith(`${height}-`));
    const sizeBytes = sumBy(
      names,
      name => fs.statSync(path.join(directory, name)).size,
    );
    return Math.round((8 * sizeBytes) / durationSeconds);
  };
  const masterPath = path.join(directory, 'master.m3u8');
  const playlist = fs
    .readFileSync(masterPath, 'utf8')
    .replace(/\d+(?=,RESOLUTION=\d+x(\d+))/g, (_, height) =>
      String(measureBitrate(height)),
    );
  fs.writeFileSync(masterPath, playlist);
}

function buildClip(item: DemoItem): void {
  const { slug, heights } = item;
  const input = buildInputOptions(item);
  const encoding = `${VIDEO_OPTIONS} ${AUDIO_OPTIONS}`;
  const videoStreams = heights.map((height, index) =>
    buildZoomOptions(item, height, index),
  );

  switch (item.delivery) {
    case 'audio':
      runFfmpeg(
        `${input} -map 1:a -map 0:v ${AUDIO_OPTIONS} -c:v copy -disposition:v attached_pic -movflags +faststart ${slug}.m4a`,
      );
      break;
    case 'mp4':
      for (const height of heights) {
        runFfmpeg(
          `${input} ${buildZoomOptions(item, height)} -map 1:a ${encoding} -movflags +faststart ${slug}-${height}.mp4`,
        );
      }
      break;
    case 'hls':
      fs.mkdirSync(path.join(CLIPS_DIRECTORY, slug), { recursive: true });
      runFfmpeg(
        `${input} ${videoStreams.map(stream => `${stream} -map 1:a`).join(' ')} ${encoding} -hls_time ${SEGMENT_SECONDS} -hls_playlist_type vod -master_pl_name master.m3u8 -hls_segment_filename ${slug}/%v-%d.m2t -var_stream_map`,
        heights
          .map((height, index) => `v:${index},a:${index},name:${height}`)
          .join(' '),
        `${slug}/%v.m3u8`,
      );
      writeMeasuredBandwidths(item);
      break;
    case 'dash':
      fs.mkdirSync(path.join(CLIPS_DIRECTORY, slug), { recursive: true });
      runFfmpeg(
        `${input} ${videoStreams.join(' ')} -map 1:a ${encoding} -seg_duration ${SEGMENT_SECONDS} -adaptation_sets`,
        'id=0,streams=v id=1,streams=a',
        `${slug}/manifest.mpd`,
      );
      break;
  }
}

DEMO_ITEMS.forEach(buildClip);
