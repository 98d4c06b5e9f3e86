import { readFileSync } from 'node:fs';

import { dependencies } from '../../../package.json';
import { ASSET_CREDITS, LIBRARY_CREDITS } from './credits';

function readManifest(packageName) {
  return JSON.parse(
    readFileSync(`node_modules/${packageName}/package.json`, 'utf8'),
  );
}

/** Returns the "owner/name" at the end of any form of a manifest's repository field. */
function getRepositoryPath({ repository }) {
  const address = repository.url ?? repository;
  return address
    .replace(/\.git$/, '')
    .split(/[/:]/)
    .slice(-2)
    .join('/');
}

test.each([...Object.keys(dependencies), 'third-party-web'])(
  'credits the repository of %s with a licence that its manifest declares',
  packageName => {
    const manifest = readManifest(packageName);

    const credit = [...ASSET_CREDITS, ...LIBRARY_CREDITS].find(
      ({ url }) => url === `https://github.com/${getRepositoryPath(manifest)}`,
    );

    expect(manifest.license.split(' AND ')).toContain(credit?.license);
  },
);
