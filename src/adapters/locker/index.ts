import { getUptimeAsync } from 'expo-device';

import type { DeviceAdapters } from '@/types/adapters/device';
import type { LockerAdapters } from '@/types/adapters/locker';

import { createNativeCryptoProvider } from './cryptoProvider';
import { createNativeScreenProtection } from './screenProtection';
import { createNativeSecureStore } from './secureStore';

export function createNativeLockerAdapters({
  platform,
}: DeviceAdapters): LockerAdapters {
  return {
    secureStore: createNativeSecureStore(),
    cryptoProvider: createNativeCryptoProvider(),
    // The patch in patches/ makes getUptimeAsync count deep sleep.
    uptimeClock: { getUptimeMs: getUptimeAsync },
    screenProtection: createNativeScreenProtection(platform),
  };
}
