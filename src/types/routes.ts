import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  Browser: undefined;
  Downloads: undefined;
  Library: undefined;
  Locker: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Bookmarks: undefined;
  VideoPlayer: { mediaFileId: string };
  AudioPlayer: undefined;
  /** mediaFileIdsToLock move into the Locker once the PIN is set. */
  PinSetup:
    { mediaFileIdsToLock?: string[]; opensLocker?: boolean } | undefined;
  /** Each operation asks for the current PIN first. */
  PinManagement: { operation: 'changePin' | 'changeRecovery' | 'removePin' };
  PinRecovery: { opensLocker: boolean };
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParams {}
  }
}
