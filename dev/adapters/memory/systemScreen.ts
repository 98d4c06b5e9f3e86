import type { ControlledDevice } from './device';

/** The share sheet or a picker, which the system shows over the app. */
export interface SystemScreen {
  /** Resolves when the screen closes: at once, unless it is held open. */
  showScreen(): Promise<void>;
  /** Keeps screens open until the returned function is called. */
  holdOpen(): () => void;
}

/** On Android the app is in the background while a system screen is open. */
export function createSystemScreen({
  platform,
  appLifecycle,
}: ControlledDevice): SystemScreen {
  let closure = Promise.resolve();
  return {
    async showScreen() {
      if (platform === 'ios') {
        return closure;
      }
      appLifecycle.setState('background');
      await closure;
      appLifecycle.setState('active');
    },
    holdOpen() {
      let closeScreen = (): void => {};
      closure = new Promise(resolve => {
        closeScreen = resolve;
      });
      return closeScreen;
    },
  };
}
