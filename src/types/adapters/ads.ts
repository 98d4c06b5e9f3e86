export type AdPlacement = 'library' | 'downloads';

export interface AdBanner {
  /** An image with the proportions of 320 x 50. */
  imageUri: string;
  altText: string;
  /** Opens the advertiser's page outside the app. */
  openLink(): Promise<void>;
}

export interface AdProvider {
  /** Resolves to the banner for placement, or to undefined when the provider refuses. */
  showBanner(
    placement: AdPlacement,
    signal?: AbortSignal,
  ): Promise<AdBanner | undefined>;
}

export interface AdAdapters {
  adProvider: AdProvider;
}
