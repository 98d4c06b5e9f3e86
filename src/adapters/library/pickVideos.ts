import { Directory, File, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PickedVideo } from '@/types/adapters/library';

import { resolveFile } from '../device/fileSystem';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['videos'],
  allowsMultipleSelection: true,
  // Android derives assetId only from a documents provider's URI, which the photo picker never returns.
  legacy: true,
  // With the default passthrough preset, this makes iOS copy a video without transcoding it.
  preferredAssetRepresentationMode:
    UIImagePickerPreferredAssetRepresentationMode.Current,
  shouldDownloadFromNetwork: true,
};

export function clearPickerCache(): void {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  if (directory.exists) {
    directory.delete();
  }
}

/** The picker copies each video into the cache; moving that copy needs no further space. */
export async function pickVideos(
  outputDirectory: string,
): Promise<PickedVideo[]> {
  const { assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
  return (assets ?? []).map(asset => {
    const copy = new File(asset.uri);
    const path = `${outputDirectory}/${copy.name}`;
    copy.moveSync(resolveFile(path));
    return {
      path,
      info: {
        durationMs: Math.round(asset.duration ?? 0),
        width: asset.width,
        height: asset.height,
      },
      original: {
        assetId: asset.assetId ?? undefined,
        fileName: asset.fileName ?? undefined,
        sizeBytes: asset.fileSize ?? undefined,
      },
    };
  });
}
