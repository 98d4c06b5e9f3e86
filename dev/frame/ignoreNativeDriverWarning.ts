const WARNING_PREFIX = 'Animated: `useNativeDriver` is not supported';

/** Paper always requests the native animation driver, which only a phone has. */
export function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (...values: unknown[]): void => {
    if (!String(values[0]).startsWith(WARNING_PREFIX)) {
      logWarning(...values);
    }
  };
}
