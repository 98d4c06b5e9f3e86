import type { Input, InputTrack } from 'mediabunny';

import type { MediaInfo } from '@/types/library';

import type { ByteReader } from './byteReader';
import { isTrackEncrypted } from './isTrackEncrypted';
import { EXTENSION_BY_FORMAT, queryMediaInput } from './queryMediaInput';

export interface MediaDetails extends MediaInfo {
  /** The file extension that matches the container, without a dot. */
  extension: string;
  /** mediabunny's name, such as "avc"; absent without video, and for a codec that it does not know. */
  videoCodec?: string;
  /** Like videoCodec. */
  audioCodec?: string;
  hasAudio: boolean;
  isEncrypted: boolean;
}

async function readDurationMs(
  input: Input,
  tracks: InputTrack[],
  canScan: boolean,
): Promise<number> {
  const endSeconds =
    (await input.getDurationFromMetadata(tracks)) ??
    (canScan ? await input.computeDuration(tracks) : 0);
  // Negative timestamps mark encoder delay, which is not played.
  const startSeconds = Math.max(0, await input.getFirstTimestamp(tracks));
  return Math.max(0, Math.round((endSeconds - startSeconds) * 1000));
}

async function readExtension(input: Input, hasVideo: boolean): Promise<string> {
  const extension = EXTENSION_BY_FORMAT.get(await input.getFormat())!;
  return extension === 'mp4' && !hasVideo ? 'm4a' : extension;
}

/**
 * Reads a container's headers. Resolves to undefined when reader holds no known container
 * with a video or audio track. width and height are as displayed, after rotation.
 * durationMs is 0 for a remote file whose headers state no duration.
 */
export function readMediaInfo(
  reader: ByteReader,
): Promise<MediaDetails | undefined> {
  return queryMediaInput(reader, async input => {
    const videoTrack = await input.getPrimaryVideoTrack();
    const audioTrack = await input.getPrimaryAudioTrack();
    const tracks = [videoTrack, audioTrack].filter(track => track !== null);
    if (tracks.length === 0) {
      return undefined;
    }
    const encryptionFlags = await Promise.all(tracks.map(isTrackEncrypted));
    return {
      kind: videoTrack ? 'video' : 'audio',
      durationMs: await readDurationMs(input, tracks, !reader.isRemote),
      width: await videoTrack?.getDisplayWidth(),
      height: await videoTrack?.getDisplayHeight(),
      extension: await readExtension(input, videoTrack !== null),
      videoCodec: (await videoTrack?.getCodec()) ?? undefined,
      audioCodec: (await audioTrack?.getCodec()) ?? undefined,
      hasAudio: audioTrack !== null,
      isEncrypted: encryptionFlags.includes(true),
    };
  });
}
