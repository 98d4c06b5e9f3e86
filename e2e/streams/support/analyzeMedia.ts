import { spawnSync } from 'node:child_process';
import fs from 'node:fs';

const ANALYSIS_SAMPLE_RATE = 8000;
const WHITE_LUMA = 230;
const SILENCE_LEVEL = 128;
const TONE_AMPLITUDE = 15;
const MIN_MARKER_INTERVAL_SECONDS = 0.4;

function runTool(tool, filePath, options) {
  return spawnSync(
    tool,
    ['-v', 'error', '-i', filePath, ...options.split(' ')],
    {
      maxBuffer: Infinity,
    },
  );
}

function probeFile(filePath) {
  const entries =
    'format=start_time,duration:stream=codec_type,codec_name,channels,sample_rate,height:frame=media_type,pts_time,height';
  return JSON.parse(
    runTool('ffprobe', filePath, `-show_entries ${entries} -of json`).stdout,
  );
}

/** Returns the first of each burst of activeTimes. */
function listOnsets(activeTimes) {
  return activeTimes.filter(
    (time, index) =>
      index === 0 ||
      time - activeTimes[index - 1] > MIN_MARKER_INTERVAL_SECONDS,
  );
}

function decodeVideo(filePath, frames) {
  const { stdout: lumas, stderr } = runTool(
    'ffmpeg',
    filePath,
    '-map 0:v -vf scale=1:1 -vsync passthrough -enc_time_base 1/90000 -pix_fmt gray -f rawvideo -',
  );
  const whiteFrames = frames.filter((_, index) => lumas[index] > WHITE_LUMA);
  return {
    markerTimes: listOnsets(whiteFrames.map(frame => Number(frame.pts_time))),
    decodeErrors: String(stderr),
  };
}

/** Counts time in decoded samples, as players do, so that a gap in the timestamps shows as drift. */
function decodeAudio(filePath, frames) {
  const { stdout: samples, stderr } = runTool(
    'ffmpeg',
    filePath,
    `-map 0:a -ac 1 -ar ${ANALYSIS_SAMPLE_RATE} -f u8 -`,
  );
  const toneTimes = [...samples].flatMap((sample, index) =>
    Math.abs(sample - SILENCE_LEVEL) > TONE_AMPLITUDE
      ? Number(frames[0].pts_time) + index / ANALYSIS_SAMPLE_RATE
      : [],
  );
  return { markerTimes: listOnsets(toneTimes), decodeErrors: String(stderr) };
}

function listTopLevelBoxes(bytes) {
  const types = [];
  for (let offset = 0; offset < bytes.length;) {
    const size = bytes.readUInt32BE(offset);
    types.push(bytes.toString('latin1', offset + 4, offset + 8));
    offset += size === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : size;
  }
  return types;
}

/** Decodes every frame of the file at filePath with ffmpeg. */
export function analyzeMedia(filePath) {
  const { format, streams, frames } = probeFile(filePath);
  const analyzeTrack = (kind, decodeTrack) => {
    const stream = streams.find(({ codec_type }) => codec_type === kind);
    const trackFrames = frames.filter(({ media_type }) => media_type === kind);
    return (
      stream && {
        ...stream,
        frames: trackFrames,
        ...decodeTrack(filePath, trackFrames),
      }
    );
  };
  return {
    startSeconds: Number(format.start_time),
    durationSeconds: Number(format.duration),
    boxTypes: listTopLevelBoxes(fs.readFileSync(filePath)),
    video: analyzeTrack('video', decodeVideo),
    audio: analyzeTrack('audio', decodeAudio),
  };
}
