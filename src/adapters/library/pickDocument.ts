import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PhonePlatform } from '@/types/adapters/device';
import type { PickedDocument } from '@/types/adapters/library';

/** Offers files of every type: providers disagree on the MIME type of a subtitle file. */
export async function pickDocument(
  platform: PhonePlatform,
): Promise<PickedDocument | undefined> {
  // Android would make the cache copy on its main thread, however large the file is.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) {
    return undefined;
  }
  const [{ uri, name, size }] = assets;
  const file = new File(uri);
  return {
    name,
    sizeBytes: size ?? file.size,
    readBytes: () => file.bytes(),
    deleteCopy() {
      // On iOS uri is a copy in the app's inbox; on Android it is the user's own document.
      if (platform === 'ios') {
        file.delete();
      }
    },
  };
}
