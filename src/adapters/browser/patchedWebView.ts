import {
  type NativeSyntheticEvent,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** The props that the patch in patches/ adds to react-native-webview. */
export interface PatchedWebViewProps {
  blockedHosts: string[];
  onRequestBlocked: (event: NativeSyntheticEvent<{ host: string }>) => void;
}

interface PatchedWebViewModule extends TurboModule {
  clearCache(): Promise<void>;
}

/** Deletes the cache and site storage. Unlike the view's clearCache, it needs no mounted view. */
export function clearSiteData(): Promise<void> {
  return TurboModuleRegistry.getEnforcing<PatchedWebViewModule>(
    'RNCWebViewModule',
  ).clearCache();
}
