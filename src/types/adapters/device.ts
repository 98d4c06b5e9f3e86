import type { FileSystem } from './fileSystem';

export type PhonePlatform = 'android' | 'ios';

export type Unsubscribe = () => void;

export interface NetworkState {
  /** False also when a network is connected and the system reports no internet behind it. */
  isOnline: boolean;
  /** True on Wi-Fi and Ethernet. */
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

/** "inactive" occurs on iOS only: the app switcher, Control Centre or a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

/** A codec, or a 10-bit profile that not every decoder of its codec implements. */
export type DecoderName =
  | 'avc'
  | 'avcHigh10'
  | 'hevc'
  | 'hevcMain10'
  | 'vp8'
  | 'vp9'
  | 'vp9Profile2'
  | 'av1'
  | 'aac'
  | 'mp3'
  | 'ac3'
  | 'eac3'
  | 'flac'
  | 'opus'
  | 'vorbis';

/** The decoders of this phone's player. */
export interface DecoderList {
  hasDecoder(name: DecoderName): boolean;
}

export interface DeviceAdapters {
  platform: PhonePlatform;
  fileSystem: FileSystem;
  networkMonitor: NetworkMonitor;
  appLifecycle: AppLifecycle;
  decoderList: DecoderList;
}
