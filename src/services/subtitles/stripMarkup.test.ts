import { stripMarkup } from './stripMarkup';

test.each([
  '<i>Hello</i> <B>there</B>',
  '<i>Hello there',
  '< i >Hello there< /i >',
  '<font color="#ff0000" face="Arial">Hello</font> there',
  '<v.loud Mary Ann>Hello there</v>',
  '<c.yellow.bg_blue>Hello</c> <lang en-GB>there</lang>',
  'Hello<00:00:01.500><c> there</c>',
  '<ruby>Hello<rt>hi</rt></ruby> there',
  '<yellow>Hello there</yellow>',
  '{\\an8}Hello there',
  '{\\pos(10,20)\\i1}Hello\\hthere{\\i0}',
  '{y:i}Hello there',
  '{i}Hello there{/i}',
  '<i>\nHello there\n</i>',
])('removes the markup of %j', text => {
  expect(stripMarkup(text)).toBe('Hello there');
});

test.each([
  'a < b',
  'a < b and c > d',
  'if a<b and c>d',
  'I <3 you </3 >_<',
  '<inaudible>',
  '<< Bonjour >>',
  '{laughs}',
  'Q&A at AT&T &copy',
  'Write to <ann@example.com>',
])('keeps the literal text %j', text => {
  expect(stripMarkup(text)).toBe(text);
});

test.each(['One<br>Two', 'One<BR />Two', 'One\\NTwo'])(
  'converts the line break in %j',
  text => {
    expect(stripMarkup(text)).toBe('One\nTwo');
  },
);

test('decodes named and numeric entities', () => {
  expect(stripMarkup('Tom &amp; Zo&euml;&#39;s &#x266A;')).toBe(
    "Tom & Zoë's ♪",
  );
});

test('keeps an escaped tag as text', () => {
  expect(stripMarkup('Type &lt;b&gt;')).toBe('Type <b>');
});
