import {problem, type Problem} from '../problem';
import {MAX_RECEIPT_BYTES} from '../receipts/receipt';
import {splitMediaKey} from './media';

/** How much of a file's start tells its type. */
export const HEAD_BYTES = 1024;

function mimeOf(head: Uint8Array): string | undefined {
  const text = String.fromCharCode(...head.subarray(0, HEAD_BYTES));
  if (text.startsWith('\xFF\xD8\xFF')) {
    return 'image/jpeg';
  }
  if (text.startsWith('\x89PNG\r\n\x1A\n')) {
    return 'image/png';
  }
  return text.includes('%PDF-') ? 'application/pdf' : undefined;
}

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
  return mimeOf(arrived.head) === stated.mime
    ? undefined
    : problem('api.mediaType');
}
