import { seedMediaFiles } from '@dev/testing/seedMediaFiles';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from './controls';
import { createTestAdapters, renderApp } from './renderApp';

const MENU_LABEL_PREFIX = 'Actions for ';

/** Adds one media file per item of overrides, and resolves to their records. */
export function seedFiles({ adapters, store }, overrides) {
  return act(async () => seedMediaFiles(store, adapters.fileSystem, overrides));
}

/** Renders the app on the Library tab, with one file per item of overrides. */
export async function renderLibrary(
  overrides,
  adapters = createTestAdapters(),
) {
  const app = await renderApp(adapters);
  await seedFiles(app, overrides);
  await openTab('Library');
  return app;
}

/** Returns the names of the rendered cards, in the order in which they were mounted. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(new RegExp(`^${MENU_LABEL_PREFIX}`))
    .map(button =>
      button.props.accessibilityLabel.slice(MENU_LABEL_PREFIX.length),
    );
}

/** Opens the action sheet of the file called name, and presses the row actionLabel. */
export async function runFileAction(name, actionLabel) {
  await pressButton(MENU_LABEL_PREFIX + name);
  await pressButton(actionLabel);
}

export async function selectFiles(names) {
  await pressButton('Select');
  for (const name of names) {
    fireEvent.press(screen.getByRole('checkbox', { name }));
  }
}
