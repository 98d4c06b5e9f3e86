import { selectIsInternetReachable } from '../device/selectors';
import { observeStore } from '../observeStore';
import type { StartController } from '../types';
import { pauseNetworkFailures, resumeTasks } from './taskThunks';

/** Lets a connection that has just returned become usable. */
const AUTO_RESUME_DELAY_MS = 5000;
/** Android can report a lost internet connection this long after requests begin to fail. */
const MAX_OFFLINE_REPORT_DELAY_MS = 120_000;

/** Resumes the tasks that the network paused: at launch, and 5 s after the connection returns. */
export const startAutoResumeController: StartController = store => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function resumeInterruptedTasks(): void {
    store.dispatch(resumeTasks(task => task.pauseReason === 'network'));
  }

  if (selectIsInternetReachable(store.getState())) {
    resumeInterruptedTasks();
  }
  const unsubscribe = observeStore(
    store,
    selectIsInternetReachable,
    isReachable => {
      clearTimeout(timer);
      if (isReachable) {
        timer = setTimeout(resumeInterruptedTasks, AUTO_RESUME_DELAY_MS);
      } else {
        store.dispatch(
          pauseNetworkFailures(Date.now() - MAX_OFFLINE_REPORT_DELAY_MS),
        );
      }
    },
  );
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};
