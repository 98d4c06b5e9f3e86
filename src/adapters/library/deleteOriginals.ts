import { File } from 'expo-file-system';
import {
  Asset,
  AssetField,
  type AssetMetadata,
  MediaType,
  Query,
  requestPermissionsAsync,
} from 'expo-media-library';

import { splitExtension } from '@/services/library/mediaPaths';
import type { PhonePlatform } from '@/types/adapters/device';
import type { GalleryOriginal } from '@/types/adapters/library';

async function filterAssets(
  assets: Asset[],
  isMatch: (asset: Asset) => Promise<unknown>,
): Promise<Asset[]> {
  const results = await Promise.all(
    assets.map(asset => isMatch(asset).catch(() => false)),
  );
  return assets.filter((_asset, index) => results[index]);
}

/** Reading a property rejects for an asset that is deleted or outside limited access. */
function filterReadableAssets(assets: Asset[]): Promise<Asset[]> {
  return filterAssets(assets, asset => asset.getFilename());
}

/**
 * Android can route the request to its photo picker, which reports no assetId, and as
 * fileName either the real name or "<MediaStore id>.mp4".
 */
function isCandidate(
  { id, filename }: AssetMetadata,
  { assetId, fileName = '' }: GalleryOriginal,
): boolean {
  return assetId
    ? id.endsWith(`/${assetId}`)
    : filename === fileName || id.endsWith(`/${splitExtension(fileName).stem}`);
}

/** Skips an original unless exactly one candidate has its size. */
async function findMediaStoreAssets(
  originals: GalleryOriginal[],
): Promise<Asset[]> {
  const videos = await new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.VIDEO)
    .exeForMetadata();
  const matchesByOriginal = await Promise.all(
    originals.map(original =>
      filterAssets(
        videos
          .filter(video => isCandidate(video, original))
          .map(video => new Asset(video.id)),
        async asset =>
          new File(await asset.getUri()).size === original.sizeBytes,
      ),
    ),
  );
  return matchesByOriginal.filter(matches => matches.length === 1).flat();
}

function findPhotosAssets(originals: GalleryOriginal[]): Promise<Asset[]> {
  return filterReadableAssets(
    originals.flatMap(({ assetId }) =>
      assetId ? [new Asset(`ph://${assetId}`)] : [],
    ),
  );
}

export async function deleteOriginals(
  platform: PhonePlatform,
  originals: GalleryOriginal[],
): Promise<number> {
  const { granted } = await requestPermissionsAsync(false, ['video']);
  if (!granted) {
    return 0;
  }
  const assets = await (platform === 'ios'
    ? findPhotosAssets(originals)
    : findMediaStoreAssets(originals));
  await Asset.delete(assets);
  // iOS, and Android before version 11, resolve also when an asset was not deleted.
  return assets.length - (await filterReadableAssets(assets)).length;
}
