import { test as baseTest } from '@playwright/test';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { startFaultServer } from '@dev/site/faultServer';

import { encodeClip } from './ffmpeg';

function runDownloadCommand(url, outputDirectory) {
  const commandArguments = ['run', '--silent', 'dev:download', '--', url];
  return new Promise(resolve => {
    execFile(
      'npm',
      [...commandArguments, '--output-directory', outputDirectory],
      (_, stdout, stderr) =>
        resolve({ ...JSON.parse(stdout), message: stderr.trim() }),
    );
  });
}

function createSite(directory, origin, outputDirectory) {
  const resolvePath = name => path.join(directory, name);
  const readText = name => fs.readFileSync(resolvePath(name), 'utf8');
  const writeFile = (name, content) =>
    fs.writeFileSync(resolvePath(name), content);

  return {
    readText,
    writeFile,
    readBytes: name => fs.readFileSync(resolvePath(name)),
    deleteFile: name => fs.rmSync(resolvePath(name), { force: true }),
    editText: (name, editContent) =>
      writeFile(name, editContent(readText(name))),
    editBytes: (name, editContent) =>
      writeFile(name, editContent(fs.readFileSync(resolvePath(name)))),
    encodeClip: (options, source) => encodeClip(directory, options, source),
    /** Runs dev:download on the named manifest, and returns its JSON outcome with the failure message. */
    downloadStream: name =>
      runDownloadCommand(`${origin}/${name}`, outputDirectory),
  };
}

/** Serves every file as text/plain, and redirects /moved/playlist to /playlist. */
function serveDirectory(directory) {
  return startFaultServer(request => {
    if (request.path === '/moved/playlist') {
      return { status: 302, headers: { location: '/playlist' } };
    }
    const filePath = path.join(directory, request.path.split('?')[0]);
    return fs.existsSync(filePath)
      ? {
          body: fs.readFileSync(filePath),
          headers: { 'content-type': 'text/plain' },
        }
      : { status: 404 };
  });
}

/** Adds the fixture "site": an empty directory that is served on loopback. */
export const test = baseTest.extend({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  async site({}, runTest, testInfo) {
    const directory = testInfo.outputPath('site');
    fs.mkdirSync(directory);
    const server = await serveDirectory(directory);
    await runTest(
      createSite(directory, server.origin, testInfo.outputPath('storage')),
    );
    await server.close();
  },
});
