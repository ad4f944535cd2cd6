import {problem, type Problem} from '../problem';
import {kindOf, type FileKind} from '../receipts/fileKind';
import {MAX_RECEIPT_BYTES} from '../receipts/receipt';
import {splitMediaKey} from './media';

/** The app converts every other picture to one of these. None can run as a page. */
export const MEDIA_TYPES: Record<string, FileKind> = {
  'image/jpeg': 'jpeg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export const sizeProblem = (bytes: number): Problem | undefined =>
  bytes > MAX_RECEIPT_BYTES
    ? problem('api.tooLarge', {limit: MAX_RECEIPT_BYTES})
    : undefined;

/** Whether what arrived is what the key and the stated type promise. */
export function uploadProblem(
  stated: {key: string; mime: string},
  arrived: {head: Uint8Array; sha256: string},
): Problem | undefined {
  if (arrived.sha256 !== splitMediaKey(stated.key).sha256) {
    return problem('api.mediaDamaged');
  }
  return kindOf(arrived.head) === MEDIA_TYPES[stated.mime]
    ? undefined
    : problem('api.mediaType');
}
