import { fetchText } from '@/services/http/fetchText';
import { buildStreamPlan } from '@/services/streams/buildStreamPlan';
import { MAX_MANIFEST_BYTES } from '@/services/streams/limits';
import type { FileSystem } from '@/types/adapters/fileSystem';
import type { Variant } from '@/types/candidate';
import type { StreamPlan } from '@/types/stream';

import { runRequest } from '../requests/runRequest';
import { type DownloadSession, withSeparateRetries } from '../session';

const getPlanPath = (directory: string): string => `${directory}/plan.json`;

export function hasStoredPlan(
  fileSystem: FileSystem,
  directory: string,
): boolean {
  return fileSystem.getFileSize(getPlanPath(directory)) !== undefined;
}

function fetchStreamPlan(
  session: DownloadSession,
  variant: Variant,
): Promise<StreamPlan> {
  const { adapters, requestContext, signal } = session;
  const options = { requestContext, signal, maxBytes: MAX_MANIFEST_BYTES };
  // A subtitle playlist can exhaust these retries without failing the plan.
  const planSession = withSeparateRetries(session);
  return buildStreamPlan(variant, {
    decoderList: adapters.decoderList,
    fetchText: url =>
      runRequest(planSession, url, () => fetchText(adapters, url, options)),
  });
}

function storePlan(
  fileSystem: FileSystem,
  directory: string,
  plan: StreamPlan,
): void {
  const path = getPlanPath(directory);
  fileSystem.writeFile(`${path}.partial`, JSON.stringify(plan));
  fileSystem.deletePath(path);
  fileSystem.moveFile(`${path}.partial`, path);
}

/** Serialises the tracks of plan with each URL reduced to its file name, which excludes its signature. */
function describeLayout({ tracks }: StreamPlan): string {
  return JSON.stringify(tracks, (key, value) =>
    key === 'url' ? value.split('?')[0].split('/').pop() : value,
  );
}

/** Builds the plan once per task: stored segments match only the manifest that listed them. */
export async function loadStreamPlan(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<StreamPlan> {
  const { fileSystem } = session.adapters;
  if (hasStoredPlan(fileSystem, directory)) {
    return JSON.parse(await fileSystem.readText(getPlanPath(directory)));
  }
  const plan = await fetchStreamPlan(session, variant);
  storePlan(fileSystem, directory, plan);
  return plan;
}

/** Replaces the stored plan if the manifest now lists the same segments under new URLs. Resolves to whether it did. */
export async function renewStreamPlan(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<boolean> {
  const storedPlan = await loadStreamPlan(session, variant, directory);
  const plan = await fetchStreamPlan(session, variant);
  const isRenewal =
    describeLayout(plan) === describeLayout(storedPlan) &&
    JSON.stringify(plan.tracks) !== JSON.stringify(storedPlan.tracks);
  if (isRenewal) {
    storePlan(session.adapters.fileSystem, directory, plan);
  }
  return isRenewal;
}
