import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Hermes has no Buffer. @exodus/bytes checks for it once, when any of its modules first loads,
// and with Node's it would take Expo's UTF-8-only TextDecoder for a complete one.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/hex.js');
globalThis.Buffer = nodeBuffer;

setUpTests();

// The preset ends each native animation on a real timer, which updates the tab bar outside act().
NativeModules.NativeAnimatedModule.startAnimatingNode = () => undefined;

// The preset's performance.now is a jest.fn, which would record each of React's calls.
performance.now = Date.now;

// React captures a stack trace for each element. Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
