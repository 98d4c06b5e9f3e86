import type { Variant } from '@/types/candidate';
import { formatResolution } from '@/utils/format';

/** Returns a label such as "720p", or "Audio" or "Video" when variant has no resolution. */
export function getVariantLabel(variant: Variant): string {
  if (variant.isAudioOnly || ['m4a', 'mp3'].includes(variant.format)) {
    return 'Audio';
  }
  return formatResolution(variant) ?? 'Video';
}
