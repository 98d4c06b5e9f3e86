import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { decodeSubtitleBytes } from './decodeSubtitleBytes';

const ENGLISH_LINE = 'I think that this is the end of the road for them.\n';
const RUSSIAN_TEXT =
  'Где ты был всю ночь? Я не знаю, что случилось. Нам пора идти.';

const buildCue = text => `1\r\n00:00:01,000 --> 00:00:02,000\r\n${text}\r\n`;

test.each([
  ['windows-1252', 'Où étais-tu hier soir ? C’était très étrange.'],
  ['windows-1250', 'Nie wiem, co się stało. Musimy już iść, jest późno.'],
  ['windows-1251', RUSSIAN_TEXT],
  ['koi8-r', RUSSIAN_TEXT],
  ['windows-1253', 'Δεν ξέρω τι έγινε. Πρέπει να φύγουμε τώρα.'],
  ['windows-1254', 'Ne olduğunu bilmiyorum. Yardımın için teşekkür ederim.'],
  ['windows-1255', 'אני לא יודע מה קרה. למה לא אמרת לי את זה?'],
  ['windows-1256', 'لا أعرف ما الذي حدث. شكرا على المساعدة.'],
])('decodes the single-byte code page %s', (encoding, text) => {
  const bytes = createSinglebyteEncoder(encoding)(buildCue(text));

  expect(decodeSubtitleBytes(bytes)).toBe(buildCue(text));
});

test.each([
  ['gbk', '我不知道发生了什么。我们现在得走了。'],
  ['big5', '我不知道發生了什麼。我們現在得走了。'],
  ['shift_jis', '何が起きたのか分からない。もう行かなければならない。'],
  ['euc-kr', '무슨 일이 있었는지 모르겠어요. 우리는 지금 가야 합니다.'],
])('decodes the multi-byte code page %s', (encoding, text) => {
  const bytes = createMultibyteEncoder(encoding)(buildCue(text));

  expect(decodeSubtitleBytes(bytes)).toBe(buildCue(text));
});

describe.each([
  ['with a BOM', '\uFEFF'],
  ['without a BOM', ''],
])('UTF-16 %s', (_condition, prefix) => {
  const text = buildCue(RUSSIAN_TEXT);

  test('is decoded in little-endian order', () => {
    expect(decodeSubtitleBytes(Buffer.from(prefix + text, 'utf16le'))).toBe(
      text,
    );
  });

  test('is decoded in big-endian order', () => {
    expect(
      decodeSubtitleBytes(Buffer.from(prefix + text, 'utf16le').swap16()),
    ).toBe(text);
  });
});

test.each([
  ['utf8', 0],
  ['utf8', 1000],
  ['latin1', 1000],
])(
  'decodes English in %s whose only accent follows %i lines',
  (encoding, lineCount) => {
    const text = `${ENGLISH_LINE.repeat(lineCount)}Meet me at the café.\n${ENGLISH_LINE}`;

    expect(decodeSubtitleBytes(Buffer.from(text, encoding))).toBe(text);
  },
);

test('decodes UTF-8 that is truncated inside its last character', () => {
  const bytes = Buffer.from(`${buildCue('Привет')}Да`).subarray(0, -1);

  expect(decodeSubtitleBytes(bytes)).toContain('Привет');
});

test('decodes UTF-8 that ends in NUL padding', () => {
  const text = buildCue('Hello') + '\0'.repeat(200);

  expect(decodeSubtitleBytes(Buffer.from(text))).toBe(text);
});

test('decodes a line in Windows-1251 that follows 1000 English lines', () => {
  const text = ENGLISH_LINE.repeat(1000) + RUSSIAN_TEXT;

  expect(
    decodeSubtitleBytes(createSinglebyteEncoder('windows-1251')(text)),
  ).toBe(text);
});
