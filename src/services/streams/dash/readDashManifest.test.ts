import { buildAdaptationSet, buildMpd } from '@dev/testing/streams/manifests';
import {
  createStreamContext,
  planFiles,
  STREAM_BASE_URL,
} from '@dev/testing/streams/remoteStream';

import { buildStreamPlan } from '../buildStreamPlan';

const VIDEO = buildAdaptationSet();

const buildAudio = options =>
  buildAdaptationSet({ id: 'audio', mimeType: 'audio/mp4', ...options });
const buildPeriods = (...contents) =>
  buildMpd(
    contents
      .map(content => `<Period duration="PT2S">${content}</Period>`)
      .join(''),
  );
const buildTimelineTemplate = entries =>
  `<SegmentTemplate media="$Time$"><SegmentTimeline>${entries}</SegmentTimeline></SegmentTemplate>`;
const listNames = ({ segments }) =>
  segments.map(({ url }) => url.replace(STREAM_BASE_URL, ''));

describe('addressing in a 6 s period', () => {
  it.each([
    [
      '<SegmentTemplate initialization="init" media="$Number%02d$" duration="3" startNumber="0"/>',
      ['init', '00', '01'],
    ],
    [
      '<SegmentTemplate media="$Number$" duration="2" startNumber="5" endNumber="6"/>',
      ['5', '6'],
    ],
    [
      buildTimelineTemplate('<S t="10" d="2" r="1"/><S d="1"/>'),
      ['10', '12', '14'],
    ],
    [buildTimelineTemplate('<S d="2" r="-1"/>'), ['0', '2', '4']],
    [
      '<SegmentList duration="6"><SegmentURL media="a"/><SegmentURL media="b"/></SegmentList>',
      ['a', 'b'],
    ],
    [
      '<BaseURL>file.mp4?a=1&amp;b=2</BaseURL><SegmentBase indexRange="0-9"/>',
      ['file.mp4?a=1&b=2'],
    ],
    [
      '<BaseURL>first.mp4</BaseURL><BaseURL>mirror.mp4</BaseURL>',
      ['first.mp4'],
    ],
  ])('expands %s to %j', async (addressing, expected) => {
    const { tracks } = await planFiles({
      manifest: buildMpd(buildAdaptationSet({ addressing })),
    });

    expect(listNames(tracks[0])).toEqual(expected);
  });
});

it.each([
  ['PT6S', false],
  ['PT6.02S', true],
  ['PT7S', true],
  ['PT7.5S', false],
  ['PT0.5S', false],
])(
  'with 2 s segments and duration %s, the last is optional: %s',
  async (duration, expected) => {
    const { tracks } = await planFiles({
      manifest: buildMpd(VIDEO, `mediaPresentationDuration="${duration}"`),
    });

    expect(tracks[0].segments.at(-1).isOptional ?? false).toBe(expected);
  },
);

it('plans embedded manifest text without a request', async () => {
  const variant = {
    url: 'https://page.test/post/1',
    manifestText: buildMpd(VIDEO),
  };

  const { tracks } = await buildStreamPlan(variant, createStreamContext({}));

  expect(tracks[0].segments[0].url).toBe('https://page.test/post/video-1');
});

describe('audio selection', () => {
  it.each([
    [
      'the main role',
      { attributes: 'lang="de"' },
      { attributes: 'lang="en"', descriptors: '<Role value="main"/>' },
    ],
    [
      'the programme over a commentary',
      { descriptors: '<Role value="commentary"/>' },
      {},
    ],
    [
      'AAC over Opus',
      { attributes: 'codecs="opus"' },
      { attributes: 'codecs="mp4a.40.2"' },
    ],
  ])('takes %s', async (_, other, expected) => {
    const audios =
      buildAudio({ ...other, id: 'other' }) +
      buildAudio({ ...expected, id: 'expected' });

    const { tracks } = await planFiles({ manifest: buildMpd(VIDEO + audios) });

    expect(listNames(tracks[1])[0]).toBe('expected-1');
  });
});

it('joins periods that have their own BaseURL', async () => {
  const manifest = buildPeriods(
    `<BaseURL>a/</BaseURL>${VIDEO}`,
    `<BaseURL>b/</BaseURL>${VIDEO}`,
  );

  expect(listNames((await planFiles({ manifest })).tracks[0])).toEqual([
    'a/video-1',
    'b/video-1',
  ]);
});

it('subtracts presentationTimeOffset from the timestamps', async () => {
  const addressing =
    '<SegmentTemplate media="a" timescale="10" duration="60" presentationTimeOffset="25"/>';

  const { tracks } = await planFiles({
    manifest: buildMpd(buildAdaptationSet({ addressing })),
  });

  expect(tracks[0].segments).toMatchObject([{ timestampOffsetSeconds: -2.5 }]);
});

it.each([
  [
    'an unknown protection scheme',
    'encrypted',
    buildMpd(
      buildAdaptationSet({
        descriptors: '<ContentProtection schemeIdUri="urn:other"/>',
      }),
    ),
  ],
  ['type="dynamic"', 'live', buildMpd(VIDEO, 'type="dynamic"')],
  [
    'other ids in a later period',
    'multiple_periods',
    buildPeriods(VIDEO, buildAdaptationSet({ id: 'ad' })),
  ],
  [
    'sound in only one period',
    'multiple_periods',
    buildPeriods(VIDEO, VIDEO + buildAudio()),
  ],
  ['a remote period', 'multiple_periods', buildPeriods(VIDEO, '')],
  [
    'a hole in its timeline',
    'gap',
    buildMpd(
      buildAdaptationSet({
        addressing: buildTimelineTemplate('<S d="2"/><S t="4" d="2"/>'),
      }),
    ),
  ],
  [
    'a billion repeats',
    'manifest_too_large',
    buildMpd(
      buildAdaptationSet({
        addressing: buildTimelineTemplate('<S d="1" r="1000000000"/>'),
      }),
    ),
  ],
  [
    'a duration of a century',
    'manifest_too_large',
    buildMpd(VIDEO, 'mediaPresentationDuration="P100Y"'),
  ],
  [
    'a number padded to 100 MB',
    'invalid_manifest',
    buildMpd(VIDEO.replace('$Number$', () => '$Number%0100000000d$')),
  ],
  [
    'gigabytes of URLs',
    'manifest_too_large',
    buildMpd(
      buildAdaptationSet({ id: 'a'.repeat(100_000) }),
      'mediaPresentationDuration="P1D"',
    ),
  ],
  ['no duration', 'invalid_manifest', buildMpd(VIDEO, '')],
  ['no representation', 'invalid_manifest', buildMpd('')],
  [
    'its end cut off',
    'invalid_manifest',
    buildMpd(VIDEO + buildAudio()).slice(0, -60),
  ],
])('refuses an MPD with %s as %s', async (_, reason, manifest) => {
  await expect(planFiles({ manifest })).rejects.toMatchObject({ reason });
});
