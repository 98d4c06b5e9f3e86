import { getManifestFormat } from './getManifestFormat';

it.each([
  ['#EXTM3U\n', 'hls'],
  ['\uFEFF\r\n#EXTM3U', 'hls'],
  ['<MPD>', 'dash'],
  [
    '<?xml version="1.0"?>\n<!-- made by <packager> -->\n<MPD type="static">',
    'dash',
  ],
  ['<html><pre>#EXTM3U <MPD></pre>', undefined],
  ['{"manifest": "<MPD>"}', undefined],
  ['', undefined],
])('getManifestFormat(%j) is %s', (text, expected) => {
  expect(getManifestFormat(text)).toBe(expected);
});
