import type { DeviceAdapters } from '@/types/adapters/device';

import { previewPhone } from '../../frame/previewPhone';
import { createMemoryDeviceAdapters } from '../memory/device';
import type { MemoryFileSystem } from '../memory/fileSystem';

const LOW_FREE_BYTES = 20_000_000;
const NORMAL_FREE_BYTES = 25_000_000_000;

/** Models an Android phone whose conditions follow the switches beside the frame. */
export function createPreviewDeviceAdapters(
  fileSystem: MemoryFileSystem,
): DeviceAdapters {
  const device = createMemoryDeviceAdapters({ fileSystem });
  const { isOffline, isOnMobileData, isStorageLow, isInBackground } =
    previewPhone;

  function updateNetworkState(): void {
    const isOnline = !isOffline.getState();
    device.networkMonitor.setState({
      isOnline,
      isWifi: isOnline && !isOnMobileData.getState(),
    });
  }

  isOffline.subscribe(updateNetworkState);
  isOnMobileData.subscribe(updateNetworkState);
  isStorageLow.subscribe(isLow =>
    fileSystem.setFreeBytes(isLow ? LOW_FREE_BYTES : NORMAL_FREE_BYTES),
  );
  isInBackground.subscribe(isHidden =>
    device.appLifecycle.setState(isHidden ? 'background' : 'active'),
  );
  return device;
}
