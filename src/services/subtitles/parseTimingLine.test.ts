import { parseTimingLine } from './parseTimingLine';

test.each([
  '00:01:02,500 --> 00:01:04,000',
  '00:01:02.500 --> 00:01:04.000',
  '01:02.500 --> 01:04.000',
  '0:1:2,5 --> 0:1:4',
  '00:01:02:500 --> 00:01:04:000',
  '00:01:02,500000 --> 00:01:04,000000',
  '00:01:02,500-->00:01:04,000',
  '00: 01: 02,500 -> 00: 01: 04,000',
  '00：01：02，500 –> 00：01：04，000',
  '00:01:02.500 --> 00:01:04.000 align:start line:10%',
  '00:01:02,500 --> 00:01:04,000  X1:40 X2:600 Y1:20 Y2:50',
])('reads "%s" as 62.5 s to 64 s', line => {
  expect(parseTimingLine(line)).toEqual({ startMs: 62_500, endMs: 64_000 });
});

test('reads hours of three digits', () => {
  expect(parseTimingLine('100:00:00.000 --> 100:00:01.000').startMs).toBe(
    360_000_000,
  );
});

test('reads a negative start as 0', () => {
  expect(parseTimingLine('-00:00:01,000 --> 00:00:02,000').startMs).toBe(0);
});

test.each(['', '12', '00:00:01,000', '00:00:01,000 -->', '1 --> 2'])(
  'returns undefined for "%s"',
  line => {
    expect(parseTimingLine(line)).toBeUndefined();
  },
);
