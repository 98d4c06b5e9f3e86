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
  return buildStreamPlan(variant, {
    platform: adapters.platform,
    fetchText: url =>
      runRequest(session, url, () => fetchText(adapters, url, options)),
  });
}

/** Builds the plan once per task: stored segments match only the manifest that listed them. */
export async function loadStreamPlan(
  session: DownloadSession,
  variant: Variant,
  directory: string,
): Promise<StreamPlan> {
  const { fileSystem } = session.adapters;
  const path = getPlanPath(directory);
  if (hasStoredPlan(fileSystem, directory)) {
    return JSON.parse(await fileSystem.readText(path));
  }
  // A subtitle playlist can use up its retries without failing the plan.
  const plan = await fetchStreamPlan(withSeparateRetries(session), variant);
  fileSystem.writeFile(`${path}.partial`, JSON.stringify(plan));
  fileSystem.moveFile(`${path}.partial`, path);
  return plan;
}
