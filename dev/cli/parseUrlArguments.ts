import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseHttpUrl } from '@/utils/url';

/** Reads "<url> [--output-directory <path>]". Throws usage unless there is one http(s) URL. */
export function parseUrlArguments(usage: string): {
  url: URL;
  outputDirectory?: string;
} {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const url = parseHttpUrl(positionals[0] ?? '');
  if (!url || positionals.length > 1) {
    throw new Error(usage);
  }
  const directory = values['output-directory'];
  // npm runs scripts in the package root; INIT_CWD is the caller's directory.
  return {
    url,
    outputDirectory:
      directory && path.resolve(process.env.INIT_CWD ?? '', directory),
  };
}
