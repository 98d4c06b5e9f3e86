import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { getDemoClipPath } from '../testing/readDemoClip';

function runCommand(filePath) {
  const { status, stdout } = spawnSync(
    process.execPath,
    [path.join(__dirname, 'run.js'), 'subtitles', filePath],
    { encoding: 'utf8' },
  );
  return { status, output: JSON.parse(stdout) };
}

test('prints the cues of a readable file and exits with 0', () => {
  const { status, output } = runCommand(getDemoClipPath('sunrise.vtt'));

  expect(status).toBe(0);
  expect(output.cues[0]).toEqual({
    startMs: 500,
    endMs: 8000,
    text: 'We reached the pass just before dawn.',
  });
});

test("prints the user's message for a rejected file and exits with 1", () => {
  expect(runCommand(getDemoClipPath('sunrise.jpg'))).toEqual({
    status: 1,
    output: { error: 'Choose an SRT or VTT subtitle file.' },
  });
});
