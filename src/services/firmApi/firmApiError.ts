import {Refusal, type Problem} from '@/domain/problem';

/**
 * - `unreachable`: no answer, a timeout, 5xx, 408, 429, or an answer that is not
 *   our server's. The call may have taken effect; repeating it is harmless.
 * - `unauthorized`: 401. Sign in again.
 * - `refused`: any other 4xx. Nothing changed, and repeating will not help.
 * - `cancelled`: the caller's own AbortSignal.
 */
export type FailureKind =
  'unreachable' | 'unauthorized' | 'refused' | 'cancelled';

function kindOf(code: string, status?: number): FailureKind {
  if (code === 'api.cancelled') {
    return 'cancelled';
  }
  if (status === 401) {
    return 'unauthorized';
  }
  return status && status >= 400 && status < 500 && ![408, 429].includes(status)
    ? 'refused'
    : 'unreachable';
}

/** Every FirmApi call fails with this. It is a Refusal, so `problemOf` words it. */
export class FirmApiError extends Refusal {
  readonly kind: FailureKind;
  /** Absent when nothing answered. */
  readonly status?: number;

  constructor({code, values}: Problem, status?: number) {
    super(code, values);
    this.status = status;
    this.kind = kindOf(code, status);
  }
}
