import { areCodecsPlayable, getRequiredDecoder } from './codecSupport';

test.each([
  ['avc1.64001f', 'avc'],
  ['avc1.66.30', 'avc'],
  ['avc1.6e0028', 'avcHigh10'],
  ['avc1.f40028', undefined],
  ['hvc1.1.6.l93.b0', 'hevc'],
  ['hev1.2.4.l153.b0', 'hevcMain10'],
  ['hvc1.4.10.l120', undefined],
  ['dvh1.05.06', undefined],
  ['vp9', 'vp9'],
  ['vp09.00.40.08', 'vp9'],
  ['vp09.02.40.10', 'vp9Profile2'],
  ['av01.0.08m.08', 'av1'],
  ['mp4a.40.2', 'aac'],
  ['mp4a.40.34', 'mp3'],
  ['ac-3', 'ac3'],
  ['mp4a.a5', 'ac3'],
  ['ec-3', 'eac3'],
  ['eac3', 'eac3'],
  ['ac-4.02.01.01', undefined],
])('the codec %s needs the decoder %s', (codec, expectedDecoder) => {
  expect(getRequiredDecoder(codec)).toBe(expectedDecoder);
});

test('a codec without a known decoder plays on no phone', () => {
  expect(areCodecsPlayable(['avc1', 'dtsc'], { hasDecoder: () => true })).toBe(
    false,
  );
});
