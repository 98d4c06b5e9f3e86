import { getInfoAsync } from 'expo-file-system/legacy';

import { createNativeFileSystem } from './fileSystem';

/** Byte arrays by file URI. */
const mockFiles = new Map();
/** Child names by directory URI. */
const mockDirectories = new Map();

jest.mock('expo-file-system', () => {
  function requireEntry(entries, uri) {
    if (!entries.has(uri)) {
      throw new Error(`${uri} does not exist`);
    }
    return entries.get(uri);
  }

  class Entry {
    constructor(entries, parent, path) {
      this.entries = entries;
      this.uri = parent.uri + path;
      this.exists = entries.has(this.uri);
    }
    create() {
      this.entries.set(this.uri, []);
    }
    delete() {
      requireEntry(this.entries, this.uri);
      this.entries.delete(this.uri);
    }
  }

  class File extends Entry {
    constructor(parent, path) {
      super(mockFiles, parent, path);
      this.size = mockFiles.get(this.uri)?.length ?? 0;
    }
    open() {
      const content = requireEntry(mockFiles, this.uri);
      return {
        readBytes(length) {
          return content.slice(this.offset, this.offset + length);
        },
        writeBytes(bytes) {
          content.splice(this.offset, bytes.length, ...bytes);
        },
      };
    }
  }

  class Directory extends Entry {
    constructor(parent, path) {
      super(mockDirectories, parent, path);
    }
    info() {
      return { files: mockDirectories.get(this.uri) ?? null };
    }
  }

  const Paths = {
    document: { uri: 'file:///files/' },
    cache: { uri: 'file:///cache/' },
  };
  return { Directory, File, FileMode: {}, Paths };
});
jest.mock('expo-file-system/legacy', () => ({
  getInfoAsync: jest.fn(),
  readDirectoryAsync: async uri => [...mockDirectories.get(uri)],
}));

const fileSystem = createNativeFileSystem();

beforeEach(() => {
  mockFiles.clear();
  mockDirectories.clear();
});

describe('getFileSize', () => {
  test('returns undefined for an absent file', () => {
    expect(fileSystem.getFileSize('absent')).toBeUndefined();
  });

  test('returns 0 for an empty file', () => {
    mockFiles.set('file:///files/empty', []);

    expect(fileSystem.getFileSize('empty')).toBe(0);
  });
});

describe('openFile', () => {
  test('creates an absent file in write mode', () => {
    fileSystem.openFile('data', 'write').writeBytes(0, [1]);

    expect(mockFiles.get('file:///files/data')).toEqual([1]);
  });

  test('throws for an absent file in read mode', () => {
    expect(() => fileSystem.openFile('absent', 'read')).toThrow('not exist');
  });

  test('writes at offset and keeps the other bytes', () => {
    mockFiles.set('file:///files/data', [1, 2, 3]);

    fileSystem.openFile('data', 'write').writeBytes(1, [9]);

    expect(mockFiles.get('file:///files/data')).toEqual([1, 9, 3]);
  });

  test('reads from offset', () => {
    mockFiles.set('file:///files/data', [1, 2, 3]);

    expect(fileSystem.openFile('data', 'read').readBytes(1, 2)).toEqual([2, 3]);
  });
});

describe.each(['listNames', 'listNamesAsync'])('%s', method => {
  test('returns the names in a directory', async () => {
    mockDirectories.set('file:///files/media', ['a.mp4']);

    expect(await fileSystem[method]('media')).toEqual(['a.mp4']);
  });

  test('returns no name for an absent directory', async () => {
    expect(await fileSystem[method]('absent')).toEqual([]);
  });
});

describe('deletePath', () => {
  test.each([
    ['file', mockFiles],
    ['directory', mockDirectories],
  ])('deletes a %s', (_entryType, entries) => {
    entries.set('file:///files/entry', []);

    fileSystem.deletePath('entry');

    expect(entries.size).toBe(0);
  });

  test('accepts an absent path', () => {
    expect(() => fileSystem.deletePath('absent')).not.toThrow();
  });
});

describe('measureUsedBytes', () => {
  function mockDirectorySizes(sizesByUri) {
    getInfoAsync.mockImplementation(async uri => ({
      exists: uri in sizesByUri,
      size: sizesByUri[uri],
    }));
  }

  test('adds the document and cache directories', async () => {
    mockDirectorySizes({ 'file:///files/': 500, 'file:///cache/': 7 });

    expect(await fileSystem.measureUsedBytes()).toBe(507);
  });

  test('counts a cache directory that the system deleted as 0', async () => {
    mockDirectorySizes({ 'file:///files/': 500 });

    expect(await fileSystem.measureUsedBytes()).toBe(500);
  });
});
