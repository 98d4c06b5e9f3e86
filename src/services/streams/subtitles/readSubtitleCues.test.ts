import {
  buildAdaptationSet,
  buildMasterPlaylist,
  buildMediaPlaylist,
  buildVariantEntry,
} from '@dev/testing/streams/manifests';
import { prepareMerge } from '@dev/testing/streams/mergeFiles';
import { loadDemoStream } from '@dev/testing/streams/remoteStream';
import { parseSubtitleFile } from '@/services/subtitles/parseSubtitleFile';

import { mergeStream } from '../mergeStream';

/** The earliest timestamp of the demo HLS clip. */
const START_TICKS = 131_410;

const hlsFiles = loadDemoStream('hls');

const buildWebVtt = (cue, timestampMap) =>
  `WEBVTT\n${timestampMap ? `X-TIMESTAMP-MAP=${timestampMap}\n` : ''}\n${cue}\n`;

async function mergeCues(files) {
  const options = await prepareMerge(files);
  const { subtitles } = await mergeStream(options);
  return subtitles.flatMap(({ path }) =>
    parseSubtitleFile(options.fileSystem.getContent(path)),
  );
}

function mergeHlsCues(segments, videoLines = ['360-0.m2t', '360-1.m2t']) {
  return mergeCues({
    ...hlsFiles,
    ...segments,
    manifest: buildMasterPlaylist(
      '#EXT-X-MEDIA:TYPE=SUBTITLES,GROUP-ID="text",NAME="English",URI="text.m3u8"',
      buildVariantEntry({ attributes: 'SUBTITLES="text"' }),
    ),
    'video.m3u8': buildMediaPlaylist(...videoLines),
    'text.m3u8': buildMediaPlaylist(...Object.keys(segments)),
  });
}

const CUE = '00:00.500 --> 00:01.500\nHello';

it.each([
  ['no timestamp map', CUE, undefined],
  [
    'a map to the first timestamp',
    CUE,
    `MPEGTS:${START_TICKS},LOCAL:00:00:00.000`,
  ],
  [
    'a map of local time',
    '01:00:00.500 --> 01:00:01.500\nHello',
    `LOCAL:01:00:00.000,MPEGTS:${START_TICKS}`,
  ],
  [
    'a map to a later timestamp',
    '00:00.000 --> 00:01.000\nHello',
    `MPEGTS:${START_TICKS + 45_000},LOCAL:00:00.000`,
  ],
  [
    'a map that belongs to other timestamps',
    CUE,
    'MPEGTS:900000000,LOCAL:00:00:00.000',
  ],
])(
  'times a cue from the start of the file with %s',
  async (_, cue, timestampMap) => {
    expect(await mergeHlsCues([buildWebVtt(cue, timestampMap)])).toEqual([
      { startMs: 500, endMs: 1500, text: 'Hello' },
    ]);
  },
);

it('follows the video across a timestamp reset', async () => {
  const segment = buildWebVtt(CUE, `MPEGTS:${START_TICKS},LOCAL:00:00:00.000`);

  const cues = await mergeHlsCues(
    [segment, segment],
    ['360-0.m2t', '#EXT-X-DISCONTINUITY', '360-0.m2t'],
  );

  expect(cues.map(({ startMs }) => startMs)).toEqual([500, 2500]);
});

it.each([
  ['repeated in', '00:01.000 --> 00:03.000', '00:01.000 --> 00:03.000'],
  ['split between', '00:01.000 --> 00:02.000', '00:02.000 --> 00:03.000'],
])('saves a cue that is %s two segments once', async (_, ...timings) => {
  expect(
    await mergeHlsCues(timings.map(timing => buildWebVtt(`${timing}\nHello`))),
  ).toEqual([{ startMs: 1000, endMs: 3000, text: 'Hello' }]);
});

it('keeps text that looks like markup', async () => {
  const [{ text }] = await mergeHlsCues([
    buildWebVtt(`${CUE} &lt;b&gt; &amp;amp;`),
  ]);

  expect(text).toBe('Hello <b> &amp;');
});

it.each([
  ['has no cues', 'WEBVTT\n'],
  ['is absent', undefined],
  ['is an HTML page', '<html>Not found</html>'],
])('saves the other cues when a segment %s', async (_, segment) => {
  expect(await mergeHlsCues([buildWebVtt(CUE), segment])).toHaveLength(1);
});

it('saves the WebVTT file of a DASH manifest', async () => {
  const files = loadDemoStream('dash');
  const adaptationSet = buildAdaptationSet({
    id: 'text',
    mimeType: 'text/vtt',
    addressing: '<BaseURL>text</BaseURL>',
  });
  const manifest = files.manifest.replace(
    '</Period>',
    `${adaptationSet}</Period>`,
  );

  expect(
    await mergeCues({ ...files, manifest, text: buildWebVtt(CUE) }),
  ).toMatchObject([{ startMs: 500 }]);
});
