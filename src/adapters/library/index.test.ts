import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';

import { createNativeLibraryAdapters } from '.';

const MEDIA_STORE_URI = 'content://media/external/video/media';

/** File sizes by URI. */
const mockFiles = new Map();
/** The gallery assets that the app may read, by id. */
const mockAssets = new Map();

jest.mock('expo-file-system', () => {
  class File {
    constructor(...segments) {
      this.uri = segments.join('/');
      this.name = this.uri.split('/').at(-1);
      this.size = mockFiles.get(this.uri);
    }
    moveSync({ uri }) {
      mockFiles.set(uri, this.size);
      this.delete();
    }
    delete() {
      mockFiles.delete(this.uri);
    }
  }
  return { File, Paths: { document: 'file:///documents' } };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
jest.mock('expo-image-manipulator', () => {
  async function saveAsync() {
    mockFiles.set('file:///cache/frame.jpg', 1);
    return { uri: 'file:///cache/frame.jpg' };
  }
  const renderAsync = async () => ({ saveAsync, release() {} });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => ({ renderAsync, release() {} }) },
  };
});
jest.mock('expo-media-library', () => ({
  AssetField: {},
  MediaType: {},
  requestPermissionsAsync: jest.fn(),
  Asset: class {
    static delete = jest.fn();
    constructor(id) {
      this.id = id;
    }
    getFilename = async () => mockAssets.get(this.id).filename;
    getUri = async () => `file:///gallery/${this.id}`;
  },
  Query: class {
    eq = () => this;
    exeForMetadata = async () => [...mockAssets.values()];
  },
}));

const createAdapters = platform => createNativeLibraryAdapters({ platform });

beforeEach(() => {
  mockFiles.clear();
  mockAssets.clear();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Asset.delete.mockImplementation(async assets =>
    assets.forEach(({ id }) => mockAssets.delete(id)),
  );
});

test('shareFile passes the MIME type of a name that contains "#"', async () => {
  await createAdapters('android').shareSheet.shareFile('Sunrise #shorts.mp4');

  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'video/mp4' });
});

describe('frameExtractor', () => {
  /** On iOS the player returns no frame until its item has loaded. */
  function startSavingFrame(platform, finalStatus = 'readyToPlay') {
    const player = {
      status: 'loading',
      addListener(_event, listener) {
        setTimeout(() =>
          listener(Object.assign(player, { status: finalStatus })),
        );
        return { remove() {} };
      },
      generateThumbnailsAsync: async () =>
        platform === 'android' || player.status === 'readyToPlay'
          ? [{ release() {} }]
          : [],
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    const completion = createAdapters(platform).frameExtractor.saveFrame({
      videoPath: 'temp/clip.mp4',
      timeMs: 4000,
      maxSize: 720,
      outputPath: '.locker/clip.jpg',
    });
    return { player, completion };
  }

  test.each(['android', 'ios'])(
    'on %s saves the frame and leaves no copy in the cache',
    async platform => {
      await startSavingFrame(platform).completion;

      expect([...mockFiles.keys()]).toEqual([
        'file:///documents/.locker/clip.jpg',
      ]);
    },
  );

  test('releases the player when the video cannot be loaded', async () => {
    const { player, completion } = startSavingFrame('ios', 'error');

    await expect(completion).rejects.toThrow('no frame at 4000 ms');

    expect(player.release).toHaveBeenCalledTimes(1);
  });
});

describe('documentPicker', () => {
  test.each([
    ['ios', 'deletes the inbox copy', 'file:///inbox/a.srt', false],
    ['android', "keeps the user's document", 'content://documents/7', true],
  ])('on %s deleteCopy %s', async (platform, _outcome, uri, isKept) => {
    mockFiles.set(uri, 10);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.srt' }] });

    (await createAdapters(platform).documentPicker.pickDocument()).deleteCopy();

    expect(mockFiles.has(uri)).toBe(isKept);
  });

  test('resolves to undefined on Cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(
      await createAdapters('ios').documentPicker.pickDocument(),
    ).toBeUndefined();
  });
});

describe('gallery.pickVideos', () => {
  function pickVideos() {
    const uri = 'file:///cache/ImagePicker/copy.mp4';
    mockFiles.set(uri, 10);
    launchImageLibraryAsync.mockImplementation(async ({ legacy }) => ({
      assets: [{ uri, assetId: legacy ? '42' : null }],
    }));
    return createAdapters('android').gallery.pickVideos('temp');
  }

  test("moves the picker's copy out of the cache", async () => {
    await pickVideos();

    expect([...mockFiles.keys()]).toEqual(['file:///documents/temp/copy.mp4']);
  });

  test('uses the Android picker that reports assetId', async () => {
    expect(await pickVideos()).toMatchObject([{ original: { assetId: '42' } }]);
  });
});

describe('gallery.deleteOriginals', () => {
  function addAsset(id) {
    mockAssets.set(id, { id, filename: 'Beach.mp4' });
    mockFiles.set(`file:///gallery/${id}`, 100);
  }

  const deleteOriginal = (platform, original) =>
    createAdapters(platform).gallery.deleteOriginals([
      { sizeBytes: 100, ...original },
    ]);

  test.each([
    ['its assetId', { assetId: '42' }],
    ['its file name', { fileName: 'Beach.mp4' }],
    ["the photo picker's numeric name", { fileName: '42.mp4' }],
  ])('on Android finds an original by %s', async (_key, original) => {
    addAsset(`${MEDIA_STORE_URI}/42`);

    expect(await deleteOriginal('android', original)).toBe(1);
  });

  test('on Android keeps a video of the same name and another size', async () => {
    addAsset(`${MEDIA_STORE_URI}/42`);

    await deleteOriginal('android', { fileName: 'Beach.mp4', sizeBytes: 101 });

    expect(mockAssets.size).toBe(1);
  });

  test('on Android keeps two videos that match equally', async () => {
    addAsset(`${MEDIA_STORE_URI}/42`);
    addAsset(`${MEDIA_STORE_URI}/43`);

    await deleteOriginal('android', { fileName: 'Beach.mp4' });

    expect(mockAssets.size).toBe(2);
  });

  test('on iOS deletes by the ph:// identifier', async () => {
    addAsset('ph://A1/L0/001');

    expect(await deleteOriginal('ios', { assetId: 'A1/L0/001' })).toBe(1);
  });

  test('on iOS does not count an asset outside limited access', async () => {
    expect(await deleteOriginal('ios', { assetId: 'A1/L0/001' })).toBe(0);
  });

  test('does not count an asset that survives a resolved request', async () => {
    addAsset(`${MEDIA_STORE_URI}/42`);
    Asset.delete.mockResolvedValue(undefined);

    expect(await deleteOriginal('android', { assetId: '42' })).toBe(0);
  });

  test('deletes nothing without the permission', async () => {
    addAsset('ph://A1/L0/001');
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await deleteOriginal('ios', { assetId: 'A1/L0/001' })).toBe(0);
  });
});
