import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// Seeing Node's Buffer, which Hermes lacks, the library would take Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encodingModule = jest.requireActual('@exodus/bytes/encoding.js');
  globalThis.Buffer = nodeBuffer;
  return encodingModule;
});

setUpTests();

// The first render transforms React Native's modules when Jest's cache is cold.
configure({ asyncUtilTimeout: 10_000 });
