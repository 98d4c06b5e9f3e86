/** Returns text unchanged when it is not valid percent-encoded UTF-8. */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
