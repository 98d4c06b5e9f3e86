export interface DemoItem {
  /** The page is /watch/<slug>; its artwork is clips/<slug>.jpg. */
  slug: string;
  title: string;
  summary: string;
  delivery: 'mp4' | 'hls' | 'dash' | 'audio';
  /** Video heights in pixels, highest first. */
  heights: number[];
  durationSeconds: number;
  hasSubtitles?: boolean;
}

/** The demo site's content. The first item is also its home page. */
export const DEMO_ITEMS: DemoItem[] = [
  {
    slug: 'sunrise',
    title: 'Sunrise over the high pass',
    summary: 'Four days on foot, filmed at first light.',
    delivery: 'mp4',
    heights: [720, 360],
    durationSeconds: 40,
    hasSubtitles: true,
  },
  {
    slug: 'aurora',
    title: 'A night under the aurora',
    summary: 'Six hours of northern sky from one frozen lake.',
    delivery: 'hls',
    heights: [720, 360],
    durationSeconds: 16,
  },
  {
    slug: 'forest',
    title: 'Morning in the old forest',
    summary: 'The mist lifts from the spruce, one ridge at a time.',
    delivery: 'dash',
    heights: [720, 360],
    durationSeconds: 16,
  },
  {
    slug: 'sailing',
    title: 'Sailing home',
    summary: 'The last evening of a long crossing.',
    delivery: 'mp4',
    heights: [1080, 480],
    durationSeconds: 12,
  },
  {
    slug: 'dunes',
    title: 'Walking the dunes',
    summary: 'Where the wind redraws the map each night.',
    delivery: 'mp4',
    heights: [720],
    durationSeconds: 14,
  },
  {
    slug: 'glacier',
    title: 'Crossing the glacier',
    summary: 'Roped up on blue ice before the sun softens it.',
    delivery: 'mp4',
    heights: [720],
    durationSeconds: 11,
  },
  {
    slug: 'planet',
    title: 'How planets get rings',
    summary: 'Ice, dust and a moon that came too close.',
    delivery: 'mp4',
    heights: [720],
    durationSeconds: 13,
  },
  {
    slug: 'radio',
    title: 'Late night radio',
    summary: 'Quiet chords from a rooftop above the city.',
    delivery: 'audio',
    heights: [],
    durationSeconds: 30,
  },
];
