import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { act, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '../support/renderApp';

test('shows a saved video with its thumbnail and quality', async () => {
  const { store, adapters } = await renderApp();
  act(() => {
    seedMediaFiles(store, adapters.fileSystem, [{ name: 'Sailing home' }]);
  });
  await openTab('Library');

  expect(await screen.findByText('Sailing home')).toBeOnTheScreen();
  expect(screen.getByText('720p')).toBeOnTheScreen();
});
