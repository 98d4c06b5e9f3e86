import { buildDownloadTask } from '@dev/testing/buildDownloadTask';

import { describeProgress } from './describeProgress';

test.each([
  ['running', { bytesReceived: 50, speedBps: 2000 }, '2 kB/s'],
  ['running', { bytesReceived: 50, speedBps: 0 }, 'Waiting'],
  ['running', { bytesReceived: 100, speedBps: 0 }, 'Saving'],
  ['running', { bytesReceived: 100, mergeFraction: 0.25 }, '25%'],
  ['paused', { bytesReceived: 50, speedBps: 2000 }, 'Paused'],
])(
  'a %s task of 100 bytes at %j has the status "%s"',
  (state, progress, expectedStatus) => {
    const task = buildDownloadTask({ state });

    const { status } = describeProgress(task, { ...progress, bytesTotal: 100 });

    expect(status).toBe(expectedStatus);
  },
);
