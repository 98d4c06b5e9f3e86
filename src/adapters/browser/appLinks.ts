import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { AppLinks } from '@/types/adapters/browser';
import type { DeviceAdapters } from '@/types/adapters/device';

/** Returns the pending shared text, or "", and clears it so that it is delivered once. */
function consumeSharedText(): string {
  const payloads = getSharedPayloads();
  if (payloads.length > 0) {
    clearSharedPayloads();
  }
  return payloads
    .filter(({ shareType }) => shareType === 'url' || shareType === 'text')
    .map(({ value }) => value)
    .join(' ');
}

export function createNativeAppLinks({
  platform,
  appLifecycle,
}: DeviceAdapters): AppLinks {
  return {
    async shareUrl(url) {
      // Android ignores the url field.
      await Share.share(platform === 'ios' ? { url } : { message: url });
    },
    openInOtherApp: url => Linking.openURL(url),
    subscribeToSharedText(listener) {
      function deliverSharedText(): void {
        const text = consumeSharedText();
        if (text !== '') {
          listener(text);
        }
      }

      deliverSharedText();
      return appLifecycle.subscribe(state => {
        if (state === 'active') {
          deliverSharedText();
        }
      });
    },
  };
}
