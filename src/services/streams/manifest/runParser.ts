import { UnsupportedStreamError } from '../UnsupportedStreamError';

/** Calls a manifest library, and reports its failure as an invalid manifest. */
export function runParser<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw new UnsupportedStreamError('invalid_manifest', String(error));
  }
}
