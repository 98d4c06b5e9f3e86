import { createId } from '@/utils/createId';

import { trackPlayback } from '../pauseMedia';
import {
  observeCalls,
  suppressErrors,
  wrapMethod,
  wrapSetter,
} from '../wrapNative';
import {
  type ElementState,
  getElementSource,
  reportElement,
} from './reportElement';

const STATE_EVENTS = [
  'loadstart',
  'loadedmetadata',
  'play',
  'playing',
  'pause',
  'emptied',
  'error',
  'volumechange',
  'encrypted',
];

const statesByElement = new WeakMap<Element, ElementState>();

function markEncrypted(element: HTMLMediaElement): void {
  getElementState(element).encryptedSource = getElementSource(element);
  inspectMediaElement(element);
}

const handleStateEvent = suppressErrors((event: Event) => {
  const element = event.currentTarget as HTMLMediaElement;
  if (event.type === 'encrypted') {
    markEncrypted(element);
  } else {
    inspectMediaElement(element);
  }
});

/** Measures without forcing a layout, and follows scrolling. */
const visibilityObserver = new IntersectionObserver(
  suppressErrors((entries: IntersectionObserverEntry[]) => {
    for (const { target, intersectionRect } of entries) {
      const element = target as HTMLMediaElement;
      getElementState(element).visibleArea = Math.round(
        intersectionRect.width * intersectionRect.height,
      );
      inspectMediaElement(element);
    }
  }),
  { threshold: [0, 0.5, 1] },
);

function getElementState(element: HTMLMediaElement): ElementState {
  let state = statesByElement.get(element);
  if (!state) {
    state = { id: createId(), visibleArea: 0 };
    statesByElement.set(element, state);
    STATE_EVENTS.forEach(name =>
      element.addEventListener(name, handleStateEvent),
    );
    visibilityObserver.observe(element);
  }
  return state;
}

/** Reports element's sources and state, now and whenever they change. */
export function inspectMediaElement(element: HTMLMediaElement): void {
  trackPlayback(element);
  reportElement(element, getElementState(element));
}

/** Waits for a microtask, so that a poster or title that the page sets next is read with the source. */
function scheduleInspection(element: HTMLMediaElement): void {
  queueMicrotask(suppressErrors(() => inspectMediaElement(element)));
}

/** Finds the elements that are never attached to the document. */
export function observeMediaElements(): void {
  const { prototype } = HTMLMediaElement;
  const interceptor = observeCalls(scheduleInspection);
  wrapMethod(
    window,
    'Audio',
    observeCalls((_window, _arguments, element) =>
      scheduleInspection(element as HTMLAudioElement),
    ),
  );
  wrapSetter(prototype, 'src', interceptor);
  wrapMethod(prototype, 'play', interceptor);
  wrapMethod(prototype, 'load', interceptor);
  wrapMethod(
    prototype,
    'setMediaKeys',
    observeCalls((element, [mediaKeys]) => {
      if (mediaKeys) {
        markEncrypted(element);
      }
    }),
  );
}
