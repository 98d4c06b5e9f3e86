import type { InputTrack } from 'mediabunny';

/** Returns whether track has a protected sample entry (ISO/IEC 14496-12, 8.12). */
export async function isTrackEncrypted(track: InputTrack): Promise<boolean> {
  const sampleEntryType = await track.getInternalCodecId();
  return sampleEntryType === 'encv' || sampleEntryType === 'enca';
}
