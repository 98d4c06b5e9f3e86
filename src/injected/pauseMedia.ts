import { PAUSE_MEDIA_MESSAGE } from '@/constants/pageScript';

import { suppressErrors } from './wrapNative';

// Detached elements and those in shadow roots are out of a query's reach.
const playingElements = new Set<HTMLMediaElement>();
const frameElements = new Set<HTMLIFrameElement>();

export function trackPlayback(element: HTMLMediaElement): void {
  if (element.paused) {
    playingElements.delete(element);
  } else {
    playingElements.add(element);
  }
}

export function trackFrame(element: HTMLIFrameElement): void {
  if (element.getRootNode() !== document) {
    frameElements.add(element);
  }
}

function pauseAllMedia(): void {
  const elements = document.querySelectorAll<HTMLMediaElement>('video, audio');
  [...elements, ...playingElements].forEach(element => element.pause());

  const childWindows = [
    ...Array.from(window),
    ...[...frameElements].map(element => element.contentWindow),
  ];
  childWindows.forEach(child => child?.postMessage(PAUSE_MEDIA_MESSAGE, '*'));
}

export function listenForPauseMessage(): void {
  const handleMessage = suppressErrors((event: MessageEvent) => {
    if (event.data === PAUSE_MEDIA_MESSAGE) {
      // This listener is the frame's first, so the page's own do not see the message.
      event.stopImmediatePropagation();
      pauseAllMedia();
    }
  });
  window.addEventListener('message', handleMessage, true);
}
