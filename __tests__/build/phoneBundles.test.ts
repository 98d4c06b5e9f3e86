import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const outputDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), 'reelkeep-export-'),
);

function listBundledSources(platform) {
  const bundleDirectory = path.join(
    outputDirectory,
    '_expo/static/js',
    platform,
  );
  const mapName = fs
    .readdirSync(bundleDirectory)
    .find(name => name.endsWith('.map'));
  return JSON.parse(
    fs.readFileSync(path.join(bundleDirectory, mapName), 'utf8'),
  ).sources;
}

beforeAll(() => {
  runExpo(PROJECT_DIRECTORY, [
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ]);
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', platform => {
  test('contains the native adapters', () => {
    expect(listBundledSources(platform)).toContain('/src/adapters/index.ts');
  });

  test('contains the Hermes variant of the text decoders', () => {
    expect(listBundledSources(platform)).toContain(
      '/node_modules/@exodus/bytes/fallback/platform.native.js',
    );
  });

  test('contains the patched view config of the web view', () => {
    expect(listBundledSources(platform)).toContain(
      '/node_modules/react-native-webview/src/RNCWebViewNativeComponent.ts',
    );
  });

  test('contains nothing from dev/', () => {
    expect(
      listBundledSources(platform).filter(source => source.startsWith('/dev/')),
    ).toEqual([]);
  });
});
