import {
  loadLockerConfig,
  requireLockerConfig,
  writeLockerConfig,
} from '@/services/locker/configStorage';
import {
  buildPinFields,
  buildRecoveryFields,
} from '@/services/locker/credentials';
import { writeInstallMarker } from '@/services/locker/installMarker';
import type { Recovery } from '@/types/locker';

import type { AppThunk } from '../types';
import { runAuthorizedOperation } from './runAuthorizedOperation';

interface PinChange {
  pin: string;
  opensLocker?: boolean;
}

interface PinCreation extends PinChange {
  recovery?: Recovery;
}

/** Stores the first PIN. Rejects when the secure store holds one or cannot be read. */
export function createPin({
  pin,
  recovery,
  opensLocker,
}: PinCreation): AppThunk<Promise<void>> {
  return runAuthorizedOperation(
    { operation: 'createPin', opensLocker },
    async adapters => {
      const { cryptoProvider, fileSystem } = adapters;
      if (await loadLockerConfig(adapters)) {
        throw new Error('createPin: the secure store already holds a PIN');
      }
      writeInstallMarker(fileSystem);
      await writeLockerConfig(adapters, {
        ...(await buildPinFields(cryptoProvider, pin)),
        ...(recovery && (await buildRecoveryFields(cryptoProvider, recovery))),
        failedAttempts: 0,
      });
    },
  );
}

/** Replaces the PIN and keeps the recovery question. */
export function changePin({
  pin,
  opensLocker,
}: PinChange): AppThunk<Promise<void>> {
  return runAuthorizedOperation(
    { operation: 'changePin', opensLocker },
    async adapters =>
      writeLockerConfig(adapters, {
        ...(await requireLockerConfig(adapters)),
        ...(await buildPinFields(adapters.cryptoProvider, pin)),
      }),
  );
}

export function changeRecovery(recovery: Recovery): AppThunk<Promise<void>> {
  return runAuthorizedOperation(
    { operation: 'changeRecovery' },
    async adapters =>
      writeLockerConfig(adapters, {
        ...(await requireLockerConfig(adapters)),
        ...(await buildRecoveryFields(adapters.cryptoProvider, recovery)),
      }),
  );
}
