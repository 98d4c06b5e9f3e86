import fc from 'fast-check';

import { parseSubtitleFile } from './parseSubtitleFile';
import { SubtitleFileError } from './SubtitleFileError';

const FIRST_TIMING = '00:00:01,000 --> 00:00:02,500';
const SECOND_TIMING = '00:00:03,000 --> 00:00:04,000';
const FIRST_BLOCK = `${FIRST_TIMING}\nHello\nthere\n`;
const SECOND_BLOCK = `${SECOND_TIMING}\nGoodbye\n`;
const CLEAN_SRT = `1\n${FIRST_BLOCK}\n2\n${SECOND_BLOCK}`;
const EXPECTED_CUES = [
  { startMs: 1000, endMs: 2500, text: 'Hello\nthere' },
  { startMs: 3000, endMs: 4000, text: 'Goodbye' },
];

const parseText = text => parseSubtitleFile(new TextEncoder().encode(text));

const formatTimestamp = timeMs =>
  new Date(timeMs).toISOString().slice(11, 23).replace('.', ',');

test.each([
  ['no irregularity', CLEAN_SRT],
  ['a BOM', `\uFEFF${CLEAN_SRT}`],
  ['CRLF line endings', CLEAN_SRT.replaceAll('\n', '\r\n')],
  ['CR line endings', CLEAN_SRT.replaceAll('\n', '\r')],
  ['CRLF converted twice', CLEAN_SRT.replaceAll('\n', '\r\r\n')],
  ['a blank line after every line', CLEAN_SRT.replaceAll('\n', '\n\n')],
  ['spaces around every line', CLEAN_SRT.replaceAll('\n', ' \n\t')],
  ['no blank line between cues', CLEAN_SRT.replaceAll('\n\n', '\n')],
  ['no final line ending', CLEAN_SRT.trimEnd()],
  ['no indexes', `${FIRST_BLOCK}\n${SECOND_BLOCK}`],
  ['unordered cues', `${SECOND_BLOCK}\n${FIRST_BLOCK}`],
  ['a second file appended', `1\n${FIRST_BLOCK}\uFEFF1\n${SECOND_BLOCK}`],
  ['a title above the first cue', `My film\n\n${CLEAN_SRT}`],
  ['an empty cue', `0\n00:00:00,000 --> 00:00:01,000\n\n${CLEAN_SRT}`],
  ['a cue that ends before it starts', `${CLEAN_SRT}\n0:09 --> 0:08\nNever`],
  [
    'a damaged timing line',
    `${FIRST_BLOCK}\n0x --> y\nLost\n\n${SECOND_BLOCK}`,
  ],
  ['a truncated last cue', `${CLEAN_SRT}\n3\n00:00:0`],
  ['NUL padding and a DOS end marker', `${CLEAN_SRT}\x1a\0\0\0`],
  ['a WebVTT header', `WEBVTT - Film\nKind: captions\n\n${CLEAN_SRT}`],
  [
    'WebVTT identifiers',
    `WEBVTT\n\nintro\n${FIRST_BLOCK}\nkeynote\n${SECOND_BLOCK}`,
  ],
  [
    'NOTE, STYLE and REGION blocks',
    `WEBVTT\n\nSTYLE\n::cue { color: red }\n\nREGION\nid:a\n\n${FIRST_BLOCK}\nNOTE\nCheck this\n\n${SECOND_BLOCK}\nNOTE end`,
  ],
])('a file with %s gives the cues of the clean file', (_condition, text) => {
  expect(parseText(text)).toEqual(EXPECTED_CUES);
});

test.each(['42', 'NOTE the time', 'Paris --> Rome', '10:30 sharp'])(
  'keeps the dialogue "%s", which resembles file structure',
  text => {
    const [cue] = parseText(`${FIRST_TIMING}\n${text}\n\n${SECOND_BLOCK}`);

    expect(cue.text).toBe(text);
  },
);

test('keeps the times of overlapping cues', () => {
  expect(parseText('0:01 --> 0:09\nLong\n\n0:02 --> 0:03\nShort')).toEqual([
    { startMs: 1000, endMs: 9000, text: 'Long' },
    { startMs: 2000, endMs: 3000, text: 'Short' },
  ]);
});

test.each([
  ['an empty file', ''],
  ['a header alone', 'WEBVTT\n'],
  ['a web page', '<!doctype html><!-- 404 --><p>Not found</p>'],
  ['a cue of markup alone', `${FIRST_TIMING}\n<i></i>`],
])('rejects %s as unreadable', (_content, text) => {
  expect(() => parseText(text)).toThrow(
    expect.objectContaining({
      userMessage: 'Subtitle file could not be read.',
    }),
  );
});

test('reads back any cues that were written as SRT', () => {
  const cueArbitrary = fc
    .tuple(fc.nat(80_000_000), fc.integer({ min: 1, max: 9000 }), fc.lorem())
    .map(([startMs, durationMs, text]) => ({
      startMs,
      endMs: startMs + durationMs,
      text,
    }));

  fc.assert(
    fc.property(fc.array(cueArbitrary, { minLength: 1 }), cues => {
      const blocks = cues.map(
        ({ startMs, endMs, text }, index) =>
          `${index + 1}\n${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`,
      );

      expect(parseText(blocks.join('\n'))).toEqual(
        cues.toSorted((first, second) => first.startMs - second.startMs),
      );
    }),
    { seed: 1 },
  );
});

test('rejects arbitrary bytes with a SubtitleFileError', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 500, size: 'max' }), bytes => {
      expect(() => parseSubtitleFile(bytes)).toThrow(SubtitleFileError);
    }),
    { seed: 1 },
  );
});
