import { createMemoryFileSystem } from '@dev/adapters/memory/fileSystem';
import fc from 'fast-check';

import { openStateFile } from './stateFile';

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
  const stateFile = await openStateFile(createMemoryFileSystem());

  expect(stateFile.initialContent).toBeUndefined();
});

test('reopens with the content of the last write', async () => {
  const fileSystem = createMemoryFileSystem();
  const stateFile = await openStateFile(fileSystem);

  ['first', 'second', 'third'].forEach(stateFile.writeContent);

  expect((await openStateFile(fileSystem)).initialContent).toBe('third');
});

test('keeps the last complete content when later writes stop at any byte', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
      async byteCounts => {
        const fileSystem = createMemoryFileSystem();
        const stateFile = await openStateFile(fileSystem);
        stateFile.writeContent('complete');

        for (const byteCount of byteCounts) {
          interruptNextWrite(fileSystem, byteCount);
          expect(() => stateFile.writeContent('partial 🎬')).toThrow();
        }

        expect((await openStateFile(fileSystem)).initialContent).toBe(
          'complete',
        );
      },
    ),
    { seed: 1 },
  );
});

test('keeps a copy of the slot files when none parses', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.createDirectory('state');
  fileSystem.writeFile('state/slot-1.json', '{"sequenceNumber');

  await openStateFile(fileSystem);

  const [name] = fileSystem.listNames('state');
  expect(name).toMatch(/^slot-1\.json\.unreadable-/);
});

test('rejects when a slot file cannot be read', async () => {
  const fileSystem = createMemoryFileSystem();
  (await openStateFile(fileSystem)).writeContent('complete');
  fileSystem.readBytes = () => Promise.reject(new Error('permission denied'));

  await expect(openStateFile(fileSystem)).rejects.toThrow('permission denied');
});
