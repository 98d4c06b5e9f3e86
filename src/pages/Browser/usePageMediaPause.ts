import type React from 'react';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { PAUSE_MEDIA_SCRIPT } from '@/services/detection/buildPageScript';
import { selectPageProblem } from '@/store/browser/selectors';
import {
  selectIsPlayerOpen,
  selectIsPlaying,
} from '@/store/playback/selectors';
import type { WebViewHandle } from '@/types/adapters/browser';

type WebViewRef = React.RefObject<WebViewHandle | null>;

function usePauseTrigger(webViewRef: WebViewRef, isTriggered: boolean): void {
  useEffect(() => {
    if (isTriggered) {
      webViewRef.current?.runScript(PAUSE_MEDIA_SCRIPT);
    }
  }, [isTriggered, webViewRef]);
}

/** Pauses the page's media when a player opens or resumes, and when a message covers the page. */
export function usePageMediaPause(webViewRef: WebViewRef): void {
  usePauseTrigger(webViewRef, useAppSelector(selectIsPlayerOpen));
  usePauseTrigger(webViewRef, useAppSelector(selectIsPlaying));
  usePauseTrigger(webViewRef, useAppSelector(selectPageProblem) !== undefined);
}
