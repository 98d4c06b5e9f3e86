import { createMemoryFileSystem } from '@dev/adapters/memory/fileSystem';

import { openPartStore } from './partStore';

/** Opens the files that a killed process left. */
function reopenStore(contentsByName) {
  const fileSystem = createMemoryFileSystem();
  fileSystem.createDirectory('work');
  Object.entries(contentsByName).forEach(([name, content]) =>
    fileSystem.writeFile(`work/${name}`, content),
  );
  return {
    fileSystem,
    partStore: openPartStore(fileSystem, 'work', 'work/data'),
  };
}

test('deletes a part whose length was never verified', () => {
  const { fileSystem } = reopenStore({ '4-a': 'wrong body' });

  expect(fileSystem.listFilePaths()).toEqual([]);
});

test('continues an append that was interrupted within a part', async () => {
  const { fileSystem, partStore } = reopenStore({
    data: 'abcdef',
    '4-a': 'efgh',
    '4-a.verified': '',
  });

  await partStore.assembleParts(
    { adapters: { fileSystem }, signal: new AbortController().signal },
    8,
  );

  expect(await fileSystem.readText('work/data')).toBe('abcdefgh');
});
