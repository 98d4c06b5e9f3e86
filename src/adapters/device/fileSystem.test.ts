import { getInfoAsync } from 'expo-file-system/legacy';

import { createNativeFileSystem } from './fileSystem';

jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: {
    document: { uri: 'file:///files/' },
    cache: { uri: 'file:///cache/' },
  },
}));
jest.mock('expo-file-system/legacy', () => ({ getInfoAsync: jest.fn() }));

function mockDirectorySizes(sizesByUri) {
  getInfoAsync.mockImplementation(async uri => ({
    exists: uri in sizesByUri,
    size: sizesByUri[uri],
  }));
}

describe('measureUsedBytes', () => {
  test('adds the document and cache directories', async () => {
    mockDirectorySizes({
      'file:///files/': 5_000_000_000,
      'file:///cache/': 7,
    });

    expect(await createNativeFileSystem().measureUsedBytes()).toBe(
      5_000_000_007,
    );
  });

  test('counts a cache directory that the system deleted as 0', async () => {
    mockDirectorySizes({ 'file:///files/': 500 });

    expect(await createNativeFileSystem().measureUsedBytes()).toBe(500);
  });
});
