import { createProbeQueue } from './createProbeQueue';

const RESULT = { status: 'live' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function listDeliveries(sourceIds) {
  const deliveries = [];
  const probeSource = ({ id }) =>
    id === 'stalled' ? new Promise(() => {}) : Promise.resolve(RESULT);
  createProbeQueue(probeSource, results =>
    deliveries.push(Object.keys(results)),
  ).setSources(sourceIds.map(id => ({ id })));
  await jest.runAllTimersAsync();
  return deliveries;
}

test('delivers the results of quick probes in one batch', async () => {
  const sourceIds = ['a', 'b', 'c', 'd', 'e', 'f'];

  expect(await listDeliveries(sourceIds)).toEqual([sourceIds]);
});

test('delivers a result while another probe stalls', async () => {
  expect(await listDeliveries(['stalled', 'a'])).toEqual([['a']]);
});
