import { createSelector } from '@reduxjs/toolkit';

import { removeFragment } from '@/utils/url';

import { selectLifecycleState } from '../device/selectors';
import { selectPrivateTaskPageUrls } from '../downloads/selectors';
import { selectLockedMediaRecords } from '../library/selectors';
import type { RootState } from '../types';

const selectLockedSourceUrls = createSelector(
  [selectLockedMediaRecords],
  lockedFiles =>
    new Set(lockedFiles.map(file => removeFragment(file.sourcePageUrl ?? ''))),
);

/** Returns whether the web view has shown the source of a locked file or private download. */
export const selectHasVisitedPrivateSource = createSelector(
  [
    (state: RootState) => state.browser.visitedUrls,
    selectLockedSourceUrls,
    selectPrivateTaskPageUrls,
  ],
  (visitedUrls, lockedSourceUrls, privateTaskPageUrls) => {
    const taskSourceUrls = new Set(privateTaskPageUrls.map(removeFragment));
    return visitedUrls
      .map(removeFragment)
      .some(url => lockedSourceUrls.has(url) || taskSourceUrls.has(url));
  },
);

/** True once a web view that has shown a private source is out of view. */
export const selectMustClosePage = (state: RootState): boolean =>
  (!state.browser.isScreenFocused ||
    selectLifecycleState(state) === 'background') &&
  selectHasVisitedPrivateSource(state);
