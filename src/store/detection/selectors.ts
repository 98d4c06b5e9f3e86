import { createSelector } from '@reduxjs/toolkit';

import { buildCandidates } from '@/services/detection/buildCandidates';
import { buildMediaGroups } from '@/services/detection/buildMediaGroups';
import {
  getEmptyReason,
  listOfferableGroups,
  listUnprobedSources,
} from '@/services/detection/offerableGroups';
import type { PageFindings } from '@/types/detection';

import type { RootState } from '../types';

const selectFindings = (state: RootState): PageFindings =>
  state.detection.findings;

const selectOfferableGroups = createSelector([selectFindings], findings =>
  listOfferableGroups(buildMediaGroups(findings), findings.probeResults),
);

/** In the sheet's order. A video appears once one of its sources has been probed. */
export const selectCandidates = createSelector(
  [selectOfferableGroups, selectFindings],
  buildCandidates,
);

/** The most relevant first. */
export const selectUnprobedSources = createSelector(
  [selectOfferableGroups, selectFindings],
  (groups, { probeResults }) => listUnprobedSources(groups, probeResults),
);

export const selectIsProbing = (state: RootState): boolean =>
  selectUnprobedSources(state).length > 0;

export const selectEmptyReason = createSelector(
  [selectFindings],
  getEmptyReason,
);

export const selectBlockedRequestCount = (state: RootState): number =>
  state.detection.blockedRequestCount;

export const selectBlockedHosts = (state: RootState): string[] =>
  state.detection.blockedHosts;
