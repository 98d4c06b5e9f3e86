import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { openTab, pressButton } from './controls';
import { seedFiles } from './library';
import { setUpPin } from './locker';
import { renderApp } from './renderApp';

/** Renders the app with one file per item of overrides, and opens the first from the Library or the Locker. */
export async function renderPlayer(overrides) {
  const app = await renderApp();
  const mediaFiles = await seedFiles(app, overrides);
  await (mediaFiles[0].locked ? setUpPin() : openTab('Library'));
  await pressButton(mediaFiles[0].name);
  return { ...app.adapters, store: app.store, mediaFiles };
}

/** Swipes upwards by distance on the half that controls "Brightness" or "Volume". */
export function swipeZone(label, distance) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`${label} swipe`), [
      { state: State.ACTIVE, translationY: 0 },
      { translationY: -distance },
    ]),
  );
}

export function tapZone(label, gesture = 'tap') {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`${label} ${gesture}`)),
  );
}
