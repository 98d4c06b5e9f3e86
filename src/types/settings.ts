export type DefaultQuality = 'highest' | 'lowest' | 'ask';

export type SearchEngineId = 'duckduckgo' | 'google' | 'bing' | 'brave';

export interface Settings {
  adBlock: boolean;
  /** 1 to 5. */
  maxParallel: number;
  wifiOnly: boolean;
  defaultQuality: DefaultQuality;
  searchEngine: SearchEngineId;
  /** 0.75 to 2. */
  subtitleScale: number;
  backgroundPlay: boolean;
}
