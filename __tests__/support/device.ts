import { act } from '@testing-library/react-native';

export async function setLifecycleState({ appLifecycle }, state) {
  await act(async () => appLifecycle.setState(state));
}

export async function setNetworkState({ networkMonitor }, state) {
  await act(async () => networkMonitor.setState(state));
}

/** Runs the timers that are due within durationMs, and the promises that they resolve. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
