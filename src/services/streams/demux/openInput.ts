import {
  ADTS,
  CustomSource,
  Input,
  type InputFormat,
  MATROSKA,
  MP3,
  MP4,
  MPEG_TS,
  QTFF,
  WEBM,
} from 'mediabunny';

import type { MergeContext } from '../mergeContext';
import {
  createRangeReader,
  createSegmentReader,
} from '../segments/createSegmentReader';
import type { Container, SegmentFile } from '../segments/segmentFile';

const INPUT_FORMATS: Record<Container, InputFormat[]> = {
  mpegTs: [MPEG_TS],
  mp4: [MP4, QTFF],
  webm: [WEBM, MATROSKA],
  packedAudio: [ADTS, MP3],
};

/** Opens consecutive segments as one input, after their initialization segment unless initInput holds it. */
export function openInput(
  files: SegmentFile[],
  context: MergeContext,
  initInput?: Input,
): Input {
  const { container } = files[0];
  const reader = initInput
    ? createRangeReader(files, context)
    : createSegmentReader(files, context);
  const source = new CustomSource({
    getSize: () => reader.sizeBytes,
    read: (start, end) => reader.readBytes(start, end - start),
    // The MPEG-TS demuxer is slow, so it gets short reads, between which the merge yields.
    prefetchProfile: container === 'mpegTs' ? 'fileSystem' : 'network',
    handleUnhandledError: () => undefined,
  });
  return new Input({ source, formats: INPUT_FORMATS[container], initInput });
}
