import {
  MAX_TASK_AGE_MS,
  runAfterIdleTasks,
  runWhenIdle,
  TIME_SLICE_MS,
} from './idleQueue';

// Node, like WebKit, has no requestIdleCallback. The e2e tests cover that scheduler.

let calls;
let nowMs;

function createTask(name, durationMs = 0) {
  return () => {
    calls.push(name);
    nowMs += durationMs;
  };
}

beforeEach(() => {
  calls = [];
  nowMs = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});

afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

test('does not run a task during the call that queues it', () => {
  runWhenIdle(createTask('scan'));

  expect(calls).toEqual([]);
});

test('runs short tasks in order within one time slice', () => {
  runWhenIdle(createTask('first'));
  runWhenIdle(createTask('second'));

  jest.runOnlyPendingTimers();

  expect(calls).toEqual(['first', 'second']);
});

test('yields to the page after TIME_SLICE_MS, then continues', () => {
  runWhenIdle(createTask('first', TIME_SLICE_MS));
  runWhenIdle(createTask('second'));

  jest.runOnlyPendingTimers();
  calls.push('page');
  jest.runOnlyPendingTimers();

  expect(calls).toEqual(['first', 'page', 'second']);
});

test('does not yield before a task that reached MAX_TASK_AGE_MS', () => {
  runWhenIdle(createTask('first', MAX_TASK_AGE_MS));
  runWhenIdle(createTask('second'));

  jest.runOnlyPendingTimers();

  expect(calls).toEqual(['first', 'second']);
});

test('runs a nested task before the next queued one', () => {
  runWhenIdle(() => runWhenIdle(createTask('nested')));
  runWhenIdle(createTask('next'));

  jest.runAllTimers();

  expect(calls).toEqual(['nested', 'next']);
});

test('continues after a task throws', () => {
  runWhenIdle(() => {
    throw new Error('Task failed');
  });
  runWhenIdle(createTask('next'));

  jest.runAllTimers();

  expect(calls).toEqual(['next']);
});

test('runAfterIdleTasks runs its callback at once when the queue is empty', () => {
  runAfterIdleTasks(createTask('report'));

  expect(calls).toEqual(['report']);
});

test('runAfterIdleTasks waits for the queued tasks', () => {
  runWhenIdle(createTask('scan'));
  runAfterIdleTasks(createTask('report'));

  jest.runAllTimers();

  expect(calls).toEqual(['scan', 'report']);
});
