/** The number of leading characters that identify a manifest. */
const SIGNATURE_LENGTH = 4096;

const XML_ROOT_ELEMENT = /<([a-z][\w:.-]*)/i;

/** Identifies a manifest by its first characters, whatever its content type or extension. */
export function getManifestFormat(
  leadingText: string,
): 'hls' | 'dash' | undefined {
  // trimStart also removes a byte order mark.
  const signature = leadingText.slice(0, SIGNATURE_LENGTH).trimStart();
  if (signature.startsWith('#EXTM3U')) {
    return 'hls';
  }
  const isMpd =
    signature.startsWith('<') &&
    XML_ROOT_ELEMENT.exec(signature.replace(/<!--[^]*?-->/g, ''))?.[1] ===
      'MPD';
  return isMpd ? 'dash' : undefined;
}
