import { EncodedPacket, Mp4OutputFormat, Output } from 'mediabunny';

import type { FileHandle } from '@/types/adapters/fileSystem';
import type { MediaKind } from '@/types/library';
import { throwIfAborted } from '@/utils/abort';

import { toSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import type { Packet, TrackFormats } from '../packets';
import type { OutputBatch } from '../timeline/interleaveTracks';
import { createFileTarget, type FileTarget } from './createFileTarget';
import { addAudioTrack, addVideoTrack, type OutputTrack } from './outputTracks';

/** Writes packets to an unfragmented MP4, whose index follows the media. */
export class Mp4Writer {
  private readonly file: FileTarget;
  private readonly output: Output;
  private readonly openTracks = new Map<MediaKind, OutputTrack>();
  private readonly context: MergeContext;

  constructor(handle: FileHandle, context: MergeContext) {
    this.context = context;
    this.file = createFileTarget(handle);
    this.output = new Output({
      format: new Mp4OutputFormat({ fastStart: false }),
      target: this.file.target,
    });
  }

  async startFile({ video, audio }: TrackFormats): Promise<void> {
    if (video) {
      this.openTracks.set('video', addVideoTrack(this.output, video));
    }
    if (audio) {
      this.openTracks.set('audio', addAudioTrack(this.output, audio));
    }
    await this.output.start();
  }

  async writeBatch(batch: OutputBatch): Promise<void> {
    try {
      for (const track of this.openTracks.values()) {
        await this.writePackets(track, track.selectPackets(batch));
      }
    } catch (error) {
      throwIfAborted(this.context.signal);
      throw toSegmentError(error, batch.files);
    }
    this.file.throwIfWriteFailed();
    for (const kind of batch.endedKinds) {
      this.openTracks.get(kind)?.closeTrack();
      this.openTracks.delete(kind);
    }
  }

  async finalizeFile(): Promise<void> {
    await this.output.finalize();
    this.file.throwIfWriteFailed();
  }

  private async writePackets(
    track: OutputTrack,
    packets: Packet[],
  ): Promise<void> {
    for (const { data, isKey, timestamp, duration } of packets) {
      const type = isKey ? 'key' : 'delta';
      await track.addPacket(new EncodedPacket(data, type, timestamp, duration));
      if (this.context.isYieldDue()) {
        await this.context.yieldIfDue();
      }
    }
  }
}
