/** Runs a clean-up step whose failure must not fail its caller. */
export function tryCleanUp(cleanUp: () => void): void {
  try {
    cleanUp();
  } catch {
    // The next launch finds the same files and tries again.
  }
}
