import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';

import { findChromium } from '@dev/executables';

import { expect, test } from './support/fixtures';

/** Runs dev:detect with a Chromium that resolves every host name to loopback. */
function runDetectCommand(...commandArguments) {
  const executablePath = test.info().outputPath('chromium');
  fs.writeFileSync(
    executablePath,
    `#!/bin/sh\nexec '${findChromium()}' '--host-resolver-rules=MAP * 127.0.0.1' --no-proxy-server "$@"`,
    { mode: 0o755 },
  );
  return new Promise(resolve => {
    execFile(
      'npm',
      ['run', '--silent', 'dev:detect', '--', ...commandArguments],
      { env: { ...process.env, CHROMIUM_PATH: executablePath } },
      (error, stdout) =>
        resolve({ exitCode: error?.code ?? 0, ...JSON.parse(stdout) }),
    );
  });
}

test('prints the candidates and the blocked hosts of a page', async ({
  site,
}) => {
  site.addPage(
    '/watch',
    `<title>Sunrise</title><script src="${site.getOrigin('ad.doubleclick.net')}/ad.js"></script><video src="/low.mp4"></video>`,
  );

  expect(
    await runDetectCommand(`${site.getOrigin('127.0.0.1')}/watch`),
  ).toMatchObject({
    exitCode: 0,
    candidates: [{ title: 'Sunrise', variants: [{ height: 360 }] }],
    blockedHosts: ['ad.doubleclick.net'],
  });
});

test("saves the highest variant with the page's cookies", async ({
  site,
  mediaDirectory,
}) => {
  site.addRoute('/high.mp4', {
    file: 'high.mp4',
    isAllowed: ({ cookie }) => cookie === 'session=1',
  });
  site.addPage(
    '/watch',
    '<video><source src="/low.mp4"><source src="/high.mp4"></video>',
    { headers: { 'Set-Cookie': 'session=1; HttpOnly' } },
  );

  const { filePath } = await runDetectCommand(
    `${site.getOrigin('127.0.0.1')}/watch`,
    '--output-directory',
    test.info().outputPath('storage'),
  );

  expect(
    fs
      .readFileSync(filePath)
      .equals(fs.readFileSync(`${mediaDirectory}/high.mp4`)),
  ).toBe(true);
});

test('opens no connection to a blocked host', async ({ site }) => {
  let connectionCount = 0;
  const adServer = net.createServer(socket => {
    connectionCount++;
    socket.destroy();
  });
  await once(adServer.listen(0, '127.0.0.1'), 'listening');
  const adOrigin = `http://ad.doubleclick.net:${adServer.address().port}`;
  site.addPage(
    '/watch',
    `<link rel="preconnect" href="${adOrigin}"><iframe src="${adOrigin}"></iframe>`,
  );

  const { blockedHosts } = await runDetectCommand(
    `${site.getOrigin('127.0.0.1')}/watch`,
  );
  adServer.close();

  expect({ blockedHosts, connectionCount }).toEqual({
    blockedHosts: ['ad.doubleclick.net'],
    connectionCount: 0,
  });
});

test('exits with 1 when there is nothing to save', async ({ site }) => {
  site.addPage('/about', '<h1>About</h1>');

  const outcome = await runDetectCommand(
    `${site.getOrigin('127.0.0.1')}/about`,
    '--output-directory',
    test.info().outputPath('storage'),
  );

  expect(outcome).toMatchObject({
    exitCode: 1,
    candidates: [],
    state: 'failed',
    filePath: null,
  });
});

test('exits with 1 for a URL that is not http(s)', async () => {
  expect(await runDetectCommand('ftp://site.test/')).toMatchObject({
    exitCode: 1,
    error: expect.stringContaining('usage'),
  });
});
