/** The share sheet or a picker, which the system shows over the app. */
export interface SystemScreen {
  /** Resolves when the screen closes: at once, unless it is held open. */
  showScreen(): Promise<void>;
  /** Keeps screens open until the returned function is called. */
  holdOpen(): () => void;
  isOpen(): boolean;
}

export function createSystemScreen(): SystemScreen {
  let closure = Promise.resolve();
  let isOpen = false;
  return {
    async showScreen() {
      isOpen = true;
      await closure;
      isOpen = false;
    },
    holdOpen() {
      let closeScreen = (): void => {};
      closure = new Promise(resolve => {
        closeScreen = resolve;
      });
      return closeScreen;
    },
    isOpen: () => isOpen,
  };
}
