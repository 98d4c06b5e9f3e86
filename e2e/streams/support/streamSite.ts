import { test as baseTest } from '@playwright/test';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { startFaultServer } from '@dev/site/faultServer';

import { encodeClip } from './ffmpeg';

/** Returns the JSON outcome of an npm script, with its failure message. */
function runCommand(script, url, outputDirectory) {
  const commandArguments = ['run', '--silent', script, '--', url];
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
    origin,
    readText,
    writeFile,
    readBytes: name => fs.readFileSync(resolvePath(name)),
    deleteFile: name => fs.rmSync(resolvePath(name), { force: true }),
    editText: (name, editContent) =>
      writeFile(name, editContent(readText(name))),
    editBytes: (name, editContent) =>
      writeFile(name, editContent(fs.readFileSync(resolvePath(name)))),
    encodeClip: (options, source) => encodeClip(directory, options, source),
    downloadStream: name =>
      runCommand('dev:download', `${origin}/${name}`, outputDirectory),
    downloadFromPage: name =>
      runCommand('dev:detect', `${origin}/${name}`, outputDirectory),
    readSavedSubtitles: () =>
      fs
        .readdirSync(outputDirectory, { recursive: true })
        .filter(name => name.endsWith('.vtt'))
        .map(name => fs.readFileSync(path.join(outputDirectory, name), 'utf8')),
  };
}

/** Serves manifests and segments as text/plain, and redirects /moved/playlist to /playlist. */
function serveDirectory(directory) {
  return startFaultServer(request => {
    if (request.path === '/moved/playlist') {
      return { status: 302, headers: { location: '/playlist' } };
    }
    const filePath = path.join(directory, request.path.split('?')[0]);
    const contentType = filePath.endsWith('.html') ? 'text/html' : 'text/plain';
    return fs.existsSync(filePath)
      ? {
          body: fs.readFileSync(filePath),
          headers: { 'content-type': contentType },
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
