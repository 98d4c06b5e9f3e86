import { expect } from '@playwright/test';

const MESSAGE_PATTERNS = {
  encrypted: /is protected/,
  live: /live stream/,
  unsupported_codec: /cannot play this format/,
  codec_change: /changes format/,
  damaged_segment: /arrived damaged/,
};

/** Expects a dev:download outcome to be a failure with the user's sentence for reason. */
export function expectRefusal(outcome, reason) {
  expect(outcome).toEqual({
    state: 'failed',
    errorCode: 'unsupported',
    filePath: null,
    message: expect.stringMatching(MESSAGE_PATTERNS[reason]),
  });
}
