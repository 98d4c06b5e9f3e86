import type { MediaCandidate, Variant } from '@/types/candidate';
import type { DefaultQuality } from '@/types/settings';

/** Returns the variant for quality, which is the highest for "ask". A video never yields audio only. */
export function pickVariant(
  { variants }: MediaCandidate,
  quality: DefaultQuality,
): Variant {
  if (quality !== 'lowest') {
    return variants[0];
  }
  const videoVariants = variants.filter(variant => !variant.isAudioOnly);
  return videoVariants.at(-1) ?? variants[variants.length - 1];
}
