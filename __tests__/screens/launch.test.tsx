import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/controls';
import { createTestAdapters, launchApp } from '../support/renderApp';

/** Renders the app over storage whose first access fails. */
function renderAppWithStorageFailure() {
  const adapters = createTestAdapters();
  jest
    .spyOn(adapters.fileSystem, 'createDirectory')
    .mockImplementationOnce(() => {
      throw new Error('storage unavailable');
    });
  launchApp(adapters);
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('shows the failure page when storage cannot be opened', async () => {
  renderAppWithStorageFailure();

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('starts the app when "Try again" succeeds', async () => {
  renderAppWithStorageFailure();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Settings')).toBeVisible();
});
