import fc from 'fast-check';

import {
  MAX_EVENTS_PER_MESSAGE,
  MAX_MESSAGE_LENGTH,
} from '@/constants/pageScript';
import { buildMediaEvent } from '@dev/testing/buildPageEvents';
import { buildPageMessage } from '@dev/testing/buildPageMessage';

import { parsePageMessage } from './parsePageMessage';

const URLS = ['https://cdn.example/a.mp4?sig=a%2Fb+c~&x'];
const EVENT = buildMediaEvent('element', URLS);

test.each([
  ['text that is not JSON', 'ready'],
  ['JSON of another shape', '{"event":"ready"}'],
  [
    'a frame URL that is not http(s)',
    buildPageMessage([EVENT], { frameUrl: 'file:///index.html' }),
  ],
  [
    'a message over the length limit',
    buildPageMessage([EVENT]).padEnd(MAX_MESSAGE_LENGTH + 1),
  ],
  [
    'too many events',
    buildPageMessage(Array(MAX_EVENTS_PER_MESSAGE + 1).fill(EVENT)),
  ],
])('rejects %s', (_, data) => {
  expect(parsePageMessage(data)).toBeUndefined();
});

test('keeps a valid event, with its signed query, beside an invalid one', () => {
  expect(
    parsePageMessage(buildPageMessage([{ type: 'media' }, EVENT])).events,
  ).toEqual([EVENT]);
});

test.each([
  { thumbnailUrl: 'file:///a.jpg' },
  { durationMs: -1 },
  { title: 7 },
])('drops the invalid field of %j and keeps its report', fields => {
  expect(
    parsePageMessage(
      buildPageMessage([buildMediaEvent('element', URLS, fields)]),
    ).events,
  ).toEqual([EVENT]);
});

test('drops a user agent with a line break', () => {
  expect(
    parsePageMessage(buildPageMessage([], { userAgent: 'a\r\nCookie: b' }))
      .userAgent,
  ).toBeUndefined();
});

test('never throws, whatever an event holds', () => {
  fc.assert(
    fc.property(fc.jsonValue(), value => {
      const events = [
        value,
        {
          type: 'media',
          report: { origin: 'json', sources: [value], subtitles: value },
        },
      ];
      expect(parsePageMessage(buildPageMessage(events))).toBeDefined();
    }),
    { seed: 1 },
  );
});
