import {
  createObservableState,
  type ObservableState,
} from '../adapters/observableState';

/** The conditions of the simulated phone. */
export interface PreviewPhone {
  isOffline: ObservableState<boolean>;
  isOnMobileData: ObservableState<boolean>;
  isStorageLow: ObservableState<boolean>;
  isInBackground: ObservableState<boolean>;
  isLandscape: ObservableState<boolean>;
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}

/** Kept on the top window, so that the frame's switches, the app and Playwright share it. */
export const previewPhone: PreviewPhone = (window.parent.previewPhone ??= {
  isOffline: createObservableState(false),
  isOnMobileData: createObservableState(false),
  isStorageLow: createObservableState(false),
  isInBackground: createObservableState(false),
  isLandscape: createObservableState(false),
});

/** The demo site listens on the port after the preview's. */
export const DEMO_SITE_ORIGIN = `http://${location.hostname}:${Number(location.port) + 1}`;
