import type { Variant } from '@/types/candidate';
import { formatResolution } from '@/utils/format';

import { isAudioFormat } from '../media/mediaFormat';

/** Returns a label such as "720p", or "Audio" or "Video" when variant has no resolution. */
export function getVariantLabel(variant: Variant): string {
  if (variant.isAudioOnly || isAudioFormat(variant.format)) {
    return 'Audio';
  }
  return formatResolution(variant) ?? 'Video';
}
