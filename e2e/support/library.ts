import { DEMO_ITEMS } from '@dev/site/catalog';
import { buildMediaFile } from '@dev/testing/buildMediaFile';
import { readDemoClip } from '@dev/testing/readDemoClip';

import { libraryReducer, mediaFilesAdded } from '@/store/library/slice';

import { pressButton } from './preview';

const HOUR_MS = 3_600_000;
const VIDEO_ITEMS = DEMO_ITEMS.filter(item => item.delivery !== 'audio');
const AUDIO_ITEM = DEMO_ITEMS.find(item => item.delivery === 'audio');

/** An item that is delivered as a stream has no single file, and uses the sunrise clip. */
function getClipName({ slug, delivery, heights }) {
  if (delivery === 'audio') {
    return `${slug}.m4a`;
  }
  return delivery === 'mp4' ? `${slug}-${heights[0]}.mp4` : 'sunrise-720.mp4';
}

function buildSeedEntry({ slug = undefined, ...overrides }, index) {
  const defaultItem =
    overrides.kind === 'audio'
      ? AUDIO_ITEM
      : VIDEO_ITEMS[index % VIDEO_ITEMS.length];
  const item = DEMO_ITEMS.find(demo => demo.slug === slug) ?? defaultItem;
  const [height] = item.heights;
  const clip = readDemoClip(getClipName(item));
  const mediaFile = buildMediaFile({
    name: item.title,
    kind: item === AUDIO_ITEM ? 'audio' : 'video',
    durationMs: item.durationSeconds * 1000,
    ...(height && { width: Math.round((height * 16) / 9), height }),
    sizeBytes: clip.length,
    createdAt: new Date(Date.now() - index * 6 * HOUR_MS).toISOString(),
    ...overrides,
  });
  const files = { [mediaFile.path]: clip };
  if (mediaFile.thumbnailPath) {
    files[mediaFile.thumbnailPath] = readDemoClip(`${item.slug}.jpg`);
  }
  return { mediaFile, files };
}

export function buildLibraryState(mediaFiles) {
  const action = mediaFilesAdded(
    mediaFiles.map(mediaFile => ({ mediaFile, subtitleTracks: [] })),
  );
  return { library: libraryReducer(undefined, action) };
}

/**
 * Builds openPreview's options for one playable file per item of overrides, newest first.
 * An item holds MediaFile fields and, optionally, the slug of the demo clip to use.
 */
export function buildLibrarySeed(overrides) {
  const entries = overrides.map(buildSeedEntry);
  return {
    files: Object.assign({}, ...entries.map(entry => entry.files)),
    state: buildLibraryState(entries.map(entry => entry.mediaFile)),
  };
}

/** Runs openPicker, and answers the file chooser that it opens with files. */
export async function pickFiles(page, openPicker, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await chooser.setFiles(files);
}

/** Opens the action sheet of the file called name, and presses the row actionLabel. */
export async function runFileAction(page, name, actionLabel) {
  await pressButton(page, `Actions for ${name}`);
  await pressButton(page, actionLabel);
}
