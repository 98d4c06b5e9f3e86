import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  createVideoPlayer,
  type VideoPlayer,
  type VideoThumbnail,
} from 'expo-video';

import type { PhonePlatform } from '@/types/adapters/device';
import type { FrameRequest } from '@/types/adapters/library';

import { resolveFile } from '../device/fileSystem';

const LOAD_TIMEOUT_MS = 10_000;
const JPEG_QUALITY = 0.8;

/** Resolves once the player's item has loaded or failed, or after LOAD_TIMEOUT_MS. */
function waitForItem(player: VideoPlayer): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(stopWaiting, LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', checkStatus);
    checkStatus(player);

    function checkStatus({ status }: Pick<VideoPlayer, 'status'>): void {
      if (status === 'readyToPlay' || status === 'error') {
        stopWaiting();
      }
    }

    function stopWaiting(): void {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

/** Encodes frame into a file in the cache, and releases its bitmaps. */
async function encodeJpeg(frame: VideoThumbnail): Promise<File> {
  const context = ImageManipulator.manipulate(frame);
  try {
    const image = await context.renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return new File(uri);
  } finally {
    context.release();
    frame.release();
  }
}

export async function saveFrame(
  platform: PhonePlatform,
  { videoPath, timeMs, maxSize, outputPath }: FrameRequest,
): Promise<void> {
  const player = createVideoPlayer(resolveFile(videoPath).uri);
  try {
    // iOS takes frames from the loaded item. Android opens the file itself.
    if (platform === 'ios') {
      await waitForItem(player);
    }
    const [frame] = await player.generateThumbnailsAsync([timeMs / 1000], {
      maxWidth: maxSize,
      maxHeight: maxSize,
    });
    if (!frame) {
      throw new Error(`no frame at ${timeMs} ms in "${videoPath}"`);
    }
    // Moving leaves no thumbnail of a locked file in the cache.
    (await encodeJpeg(frame)).moveSync(resolveFile(outputPath));
  } finally {
    player.release();
  }
}
