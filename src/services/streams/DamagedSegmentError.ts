import { UnsupportedStreamError } from './UnsupportedStreamError';

/** Downloaded bytes that are not the complete media that the manifest describes. */
export class DamagedSegmentError extends UnsupportedStreamError {
  /** The files to download again. */
  readonly paths: string[];

  constructor(message: string, files: { path: string }[] = []) {
    const paths = files.map(({ path }) => path);
    super('damaged_segment', [...paths.slice(0, 1), message].join(': '));
    this.paths = paths;
  }
}

/** Reports a demuxer's failure as damage to files, unless it already names a reason. */
export function toSegmentError(
  error: unknown,
  files: { path: string }[],
): UnsupportedStreamError {
  return error instanceof UnsupportedStreamError
    ? error
    : new DamagedSegmentError(String(error), files);
}
