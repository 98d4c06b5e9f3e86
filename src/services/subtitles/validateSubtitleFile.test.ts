import {
  MAX_SUBTITLE_BYTES,
  validateSubtitleFile,
} from './validateSubtitleFile';

test.each([
  ['film.srt', 'srt'],
  ['FILM.SRT', 'srt'],
  ['film.en.vtt', 'vtt'],
])('accepts %s at the size limit as %s', (name, expectedFormat) => {
  expect(validateSubtitleFile({ name, sizeBytes: MAX_SUBTITLE_BYTES })).toBe(
    expectedFormat,
  );
});

test.each(['film.ass', 'film.srt.zip', 'srt'])(
  'rejects %s for its type',
  name => {
    expect(() => validateSubtitleFile({ name, sizeBytes: 100 })).toThrow(
      expect.objectContaining({
        userMessage: 'Choose an SRT or VTT subtitle file.',
      }),
    );
  },
);

test('rejects a file one byte over the limit for its size', () => {
  expect(() =>
    validateSubtitleFile({
      name: 'film.srt',
      sizeBytes: MAX_SUBTITLE_BYTES + 1,
    }),
  ).toThrow(
    expect.objectContaining({
      userMessage: 'Subtitle files must be 2 MB or smaller.',
    }),
  );
});
