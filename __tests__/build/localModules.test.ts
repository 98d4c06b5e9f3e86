import { execFileSync } from 'node:child_process';

import { PROJECT_DIRECTORY } from './runExpo';

test('autolinking adds the decoder list module to the Android project', () => {
  const output = execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/autolinking'),
      ...['resolve', '--platform', 'android', '--json'],
    ],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );

  expect(output).toContain('app.reelkeep.decoderlist.DecoderListModule');
});
