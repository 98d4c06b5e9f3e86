import { createMemoryFileSystem } from '@dev/adapters/memory/fileSystem';
import fc from 'fast-check';

import { openStateFile } from './stateFile';

const openSettings = fileSystem =>
  openStateFile(fileSystem, 'settings', () => true);

/** Makes the next write store only its first byteCount bytes and throw. */
function interruptNextWrite(fileSystem, byteCount) {
  const { writeFile } = fileSystem;
  fileSystem.writeFile = (path, content) => {
    fileSystem.writeFile = writeFile;
    const bytes = Buffer.from(content);
    writeFile(path, bytes.subarray(0, byteCount % bytes.length));
    throw new Error('write interrupted');
  };
}

test('has no content on a fresh install', async () => {
  const stateFile = await openSettings(createMemoryFileSystem());

  expect(stateFile.getContent()).toBeUndefined();
});

test('reopens with the content of the last write', async () => {
  const fileSystem = createMemoryFileSystem();
  const stateFile = await openSettings(fileSystem);

  ['first', 'second', 'third'].forEach(text =>
    stateFile.writeContent({ text }),
  );

  expect((await openSettings(fileSystem)).getContent()).toEqual({
    text: 'third',
  });
});

test('keeps the last complete content when later writes stop at any byte', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
      async byteCounts => {
        const fileSystem = createMemoryFileSystem();
        const stateFile = await openSettings(fileSystem);
        stateFile.writeContent({ text: 'complete' });

        for (const byteCount of byteCounts) {
          interruptNextWrite(fileSystem, byteCount);
          expect(() =>
            stateFile.writeContent({ text: 'partial 🎬' }),
          ).toThrow();
        }

        expect((await openSettings(fileSystem)).getContent()).toEqual({
          text: 'complete',
        });
      },
    ),
    { seed: 1 },
  );
});

test('keeps a copy of the slot files when none parses', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.createDirectory('state');
  fileSystem.writeFile('state/settings-1.json', '{"sequenceNumber');

  await openSettings(fileSystem);

  const [name] = fileSystem.listNames('state');
  expect(name).toMatch(/^settings-1\.json\.unreadable-/);
});

test('rejects when a slot file cannot be read', async () => {
  const fileSystem = createMemoryFileSystem();
  (await openSettings(fileSystem)).writeContent({ text: 'complete' });
  fileSystem.readBytes = () => Promise.reject(new Error('permission denied'));
  fileSystem.readText = fileSystem.readBytes;

  await expect(openSettings(fileSystem)).rejects.toThrow('permission denied');
});

test('opens the older slot when readText rejects a truncated character, as on iOS', async () => {
  const fileSystem = createMemoryFileSystem();
  (await openSettings(fileSystem)).writeContent({ text: 'complete' });
  fileSystem.writeFile(
    'state/settings-0.json',
    Buffer.from('{"🎬').subarray(0, -1),
  );
  fileSystem.readText = async path =>
    new TextDecoder('utf-8', { fatal: true }).decode(
      fileSystem.getContent(path),
    );

  expect((await openSettings(fileSystem)).getContent()).toEqual({
    text: 'complete',
  });
});
