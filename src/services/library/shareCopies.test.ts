import { buildShareFileName } from './shareCopies';

test.each([
  ['plain text', 'Sailing home', 'Sailing home.mp4'],
  ['the extension', 'Holiday.MP4', 'Holiday.mp4'],
  ['reserved characters', 'Live: "why?" | [HD]', "Live_ 'why_' - (HD).mp4"],
  ['a leading dot', '..', '_..mp4'],
  ['120 emoji', '🎉'.repeat(120), `${'🎉'.repeat(62)}.mp4`],
  ['120 letters that iOS decomposes', 'é'.repeat(120), `${'é'.repeat(83)}.mp4`],
])(
  'builds a valid file name from a name with %s',
  (_condition, name, expectedFileName) => {
    expect(buildShareFileName({ name, path: 'media/id.mp4' })).toBe(
      expectedFileName,
    );
  },
);
