import { createMemoryFileSystem } from '@dev/adapters/memory/fileSystem';
import { DownloadTask, File } from 'expo-file-system';

import { encodeNativeUrl } from './encodeNativeUrl';
import {
  createAndroidFileTransfer,
  createIosFileTransfer,
} from './fileTransfer';
import { createResumeDataStore } from './resumeDataStore';

jest.mock('expo-file-system', () => {
  class MockDownloadTask {
    static fromSavable({ url, fileUri, resumeData }, options) {
      return Object.assign(
        new MockDownloadTask(url, { uri: fileUri }, options),
        { resumeData },
      );
    }

    constructor(url, file, options) {
      Object.assign(this, { url, file, options, state: 'active' });
      this.completion = new Promise((resolve, reject) =>
        Object.assign(this, { resolve, reject }),
      );
      this.pause = jest.fn(() => this.resolve(null));
      MockDownloadTask.onCreated(this);
    }

    downloadAsync = () => this.completion;
    resumeAsync = () => this.completion;
    savable = () => ({ resumeData: 'opaque' });

    addListener(_eventName, listener) {
      this.emitProgress = listener;
      return { remove() {} };
    }
  }

  function MockFile(_directory, path) {
    this.uri = `file:///documents/${path}`;
  }
  MockFile.downloadFileAsync = jest.fn();
  return { DownloadTask: MockDownloadTask, File: MockFile, Paths: {} };
});

const FACTORIES = {
  android: createAndroidFileTransfer,
  ios: createIosFileTransfer,
};

function startTransfer(
  platform,
  method,
  fileSystem = createMemoryFileSystem(),
) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const pendingTask = new Promise(
    resolve => (DownloadTask.onCreated = resolve),
  );
  const completion = FACTORIES[platform](fileSystem)[method]({
    url: 'https://cdn.example/a|b.mp4',
    headers: { Referer: 'https://site.example/' },
    path: 'data',
    signal: controller.signal,
    onProgress,
  });
  return { completion, controller, onProgress, pendingTask, fileSystem };
}

test.each([
  [
    'https://a.example/[1]|{x}^.mp4',
    'https://a.example/%5B1%5D%7C%7Bx%7D%5E.mp4',
  ],
  ['https://a.example/100%.mp4?q=%2F', 'https://a.example/100%25.mp4?q=%2F'],
  ['http://[::1]/v?ids[]=1&acl=/*~a+b#t', 'http://[::1]/v?ids[]=1&acl=/*~a+b'],
])('encodeNativeUrl(%s) is %s', (url, expectedUrl) => {
  expect(encodeNativeUrl(url)).toBe(expectedUrl);
});

describe('on Android', () => {
  test('a segment uses downloadFileAsync with a signal', async () => {
    const { completion, controller } = startTransfer(
      'android',
      'downloadSegment',
    );

    await completion;

    expect(File.downloadFileAsync).toHaveBeenLastCalledWith(
      'https://cdn.example/a%7Cb.mp4',
      { uri: 'file:///documents/data' },
      expect.objectContaining({
        signal: controller.signal,
        idempotent: true,
        headers: { Referer: 'https://site.example/' },
      }),
    );
  });

  test('the status of a refused segment is read from the message', async () => {
    File.downloadFileAsync.mockRejectedValueOnce(
      new Error('response has status: 429'),
    );

    await expect(
      startTransfer('android', 'downloadSegment').completion,
    ).rejects.toMatchObject({ status: 429 });
  });

  test('a file resumes from its size on disk', async () => {
    const fileSystem = createMemoryFileSystem();
    fileSystem.writeFile('data', '12345');

    const task = await startTransfer('android', 'downloadResumable', fileSystem)
      .pendingTask;

    expect(task.resumeData).toBe('5');
  });

  test('a pause that the task has dropped is repeated at its next progress event', async () => {
    const { completion, controller, pendingTask } = startTransfer(
      'android',
      'downloadResumable',
    );
    const task = await pendingTask;
    task.pause.mockImplementationOnce(() => {});

    controller.abort();
    task.emitProgress();

    await expect(completion).rejects.toThrow('paused');
  });
});

describe('on iOS', () => {
  test('a segment uses a DownloadTask', async () => {
    const task = await startTransfer('ios', 'downloadSegment').pendingTask;

    expect(task.url).toBe('https://cdn.example/a%7Cb.mp4');
  });

  test('a file resumes from the data of its last pause', async () => {
    const { completion, controller, pendingTask, fileSystem } = startTransfer(
      'ios',
      'downloadResumable',
    );
    await pendingTask;
    controller.abort();
    await Promise.allSettled([completion]);

    const task = await startTransfer('ios', 'downloadResumable', fileSystem)
      .pendingTask;

    expect(task.resumeData).toBe('opaque');
  });
});

describe('the resume data of a request with a Cookie header', () => {
  const request = { path: 'data', headers: { Cookie: 'session=1' } };

  test('is not written to disk', () => {
    const fileSystem = createMemoryFileSystem();

    createResumeDataStore(fileSystem).writeData(request, 'opaque');

    expect(fileSystem.listFilePaths()).toEqual([]);
  });

  test('is readable in the same process', async () => {
    const store = createResumeDataStore(createMemoryFileSystem());

    store.writeData(request, 'opaque');

    expect(await store.readData(request)).toBe('opaque');
  });
});

describe.each([
  ['android', 'Unable to download a file: HTTP 404'],
  ['ios', 'server returned HTTP 404'],
])('a DownloadTask on %s', (platform, message) => {
  test('rejects with the status in its message', async () => {
    const { completion, pendingTask } = startTransfer(
      platform,
      'downloadResumable',
    );

    (await pendingTask).reject(new Error(message));

    await expect(completion).rejects.toMatchObject({ status: 404 });
  });

  test('reports a total of -1 as unknown', async () => {
    const { onProgress, pendingTask } = startTransfer(
      platform,
      'downloadResumable',
    );

    (await pendingTask).options.onProgress({ bytesWritten: 7, totalBytes: -1 });

    expect(onProgress).toHaveBeenCalledWith({
      bytesWritten: 7,
      totalBytes: undefined,
    });
  });
});
