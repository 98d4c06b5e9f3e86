import { expect } from '@playwright/test';

import { analyzeMedia } from './analyzeMedia';
import { DURATION_SECONDS, FRAME_RATE } from './ffmpeg';

const MAX_OFFSET_SECONDS = 0.05;
/** Covers the encoder delay and padding of the audio. */
const DURATION_TOLERANCE = 0.025;

function expectCompleteTrack(track, codec, durationSeconds) {
  expect(track?.codec_name ?? null).toBe(codec);
  if (track) {
    expect(track.decodeErrors).toBe('');
    expect(track.markerTimes).toHaveLength(durationSeconds);
  }
}

export function expectInSync(videoMarkerTimes, audioMarkerTimes) {
  expect(audioMarkerTimes).toHaveLength(videoMarkerTimes.length);
  const offsets = videoMarkerTimes.map((time, index) =>
    Math.abs(time - audioMarkerTimes[index]),
  );
  expect(Math.max(...offsets)).toBeLessThan(MAX_OFFSET_SECONDS);
}

/**
 * Expects a dev:download outcome to be one unfragmented file that starts at zero, has every frame,
 * decodes cleanly and is in sync throughout. A codec of null expects no such track. Returns the analysis.
 */
export function expectCompleteFile(
  outcome,
  {
    videoCodec = 'h264',
    audioCodec = 'aac',
    durationSeconds = DURATION_SECONDS,
    frameCount = durationSeconds * FRAME_RATE,
  } = {},
) {
  expect(outcome).toMatchObject({ state: 'completed' });
  expect(outcome.filePath).toMatch(videoCodec ? /\.mp4$/ : /\.m4a$/);
  const media = analyzeMedia(outcome.filePath);

  expect(media.boxTypes).toContain('moov');
  expect(media.boxTypes).not.toContain('moof');
  expect(media.startSeconds).toBeCloseTo(0, 1);
  expect(Math.abs(media.durationSeconds / durationSeconds - 1)).toBeLessThan(
    DURATION_TOLERANCE,
  );
  expectCompleteTrack(media.video, videoCodec, durationSeconds);
  expectCompleteTrack(media.audio, audioCodec, durationSeconds);
  if (videoCodec) {
    expect(media.video.frames).toHaveLength(frameCount);
  }
  if (videoCodec && audioCodec) {
    expectInSync(media.video.markerTimes, media.audio.markerTimes);
  }
  return media;
}
