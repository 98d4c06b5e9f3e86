import type { MediaKind } from '@/types/library';

import { stripAdtsHeaders } from '../codecs/adts';
import { inlineParameterSets } from '../codecs/parameterSets';
import { DamagedSegmentError } from '../DamagedSegmentError';
import type { MergeContext } from '../mergeContext';
import type { Program } from '../mpegTs/parseProgram';
import type { PacketBatch } from '../packets';
import type { SegmentFile } from '../segments/segmentFile';
import { UnsupportedStreamError } from '../UnsupportedStreamError';
import { readFastPathBatches } from './readFastPathBatches';
import { readLibraryBatches } from './readLibraryBatches';
import { readLibraryTransportBatches } from './readLibraryTransportBatches';
import { readMp4Batches } from './readMp4Batches';
import { readPackedAudioBatches } from './readPackedAudioBatches';

function continuesRun(file: SegmentFile, previous?: SegmentFile): boolean {
  return (
    !file.isDiscontinuity &&
    file.container === previous?.container &&
    (file.container !== 'mp4' ||
      file.initialization === previous.initialization) &&
    JSON.stringify(file.program) === JSON.stringify(previous.program)
  );
}

/** Splits files into runs: consecutive segments that one demuxer state applies to. */
function splitIntoRuns(files: SegmentFile[]): SegmentFile[][] {
  const runs: SegmentFile[][] = [];
  files.forEach((file, index) => {
    if (continuesRun(file, files[index - 1])) {
      runs[runs.length - 1].push(file);
    } else {
      runs.push([file]);
    }
  });
  return runs;
}

/** Returns the streams of kinds in file's program. Refuses one that cannot be saved. */
function selectStreams(file: SegmentFile, kinds: MediaKind[]): Program {
  if (!file.program) {
    throw new DamagedSegmentError('no program map table', [file]);
  }
  const program: Program = {};
  for (const kind of kinds) {
    program[kind] = file.program[kind];
    const handling = program[kind]?.handling;
    if (handling === 'encrypted' || handling === 'unsupported_codec') {
      throw new UnsupportedStreamError(
        handling,
        `MPEG-TS ${kind} stream: ${handling}`,
      );
    }
  }
  return program;
}

async function* readTransportBatches(
  run: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const program = selectStreams(run[0], kinds);
  const isSilentPartOfAudio = !program.audio && !kinds.includes('video');
  if (!isSilentPartOfAudio) {
    yield* kinds.some(kind => program[kind]?.handling === 'library')
      ? readLibraryTransportBatches(run, program, context)
      : readFastPathBatches(run, program, context);
  }
}

async function* readRunBatches(
  run: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  if (run[0].container === 'mpegTs') {
    yield* readTransportBatches(run, kinds, context);
  } else if (run[0].container === 'packedAudio') {
    yield* readPackedAudioBatches(run, kinds, context);
  } else if (run[0].container === 'mp4') {
    yield* readMp4Batches(run, kinds, context);
  } else {
    for (const file of run) {
      yield* readLibraryBatches([file], kinds, context);
    }
  }
}

/** Demuxes the packets of kinds from a track's media segments, with the segments' own timestamps. */
export async function* readTrackBatches(
  files: SegmentFile[],
  kinds: MediaKind[],
  context: MergeContext,
): AsyncGenerator<PacketBatch> {
  const canFormatChange = files
    .slice(1)
    .some(
      ({ initialization }) =>
        !initialization || initialization !== files[0].initialization,
    );
  for (const run of splitIntoRuns(files)) {
    // MPEG-TS already carries its parameter sets in each key frame.
    const needsParameterSets = canFormatChange && run[0].container !== 'mpegTs';
    for await (const batch of readRunBatches(run, kinds, context)) {
      yield stripAdtsHeaders(
        needsParameterSets ? inlineParameterSets(batch) : batch,
      );
    }
  }
}
