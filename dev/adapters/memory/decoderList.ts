import type { DecoderList, DecoderName } from '@/types/adapters/device';

/** Models a phone that has every decoder except missingNames. */
export function createMemoryDecoderList(
  missingNames: DecoderName[] = [],
): DecoderList {
  return { hasDecoder: name => !missingNames.includes(name) };
}
