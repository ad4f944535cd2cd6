import * as z from 'zod';
import {Refusal, type Problem} from '../problem';

/** The server's own refusals, with their HTTP status. A domain rule's is 422. */
export const API_STATUS = {
  'api.malformed': 400,
  'api.serverOutdated': 400,
  'api.mediaDamaged': 400,
  'api.signInNeeded': 401,
  'api.wrongLogin': 401,
  'api.wrongRole': 403,
  'api.wrongPassword': 403,
  'api.notLinked': 403,
  'api.otherBooks': 403,
  'api.notFound': 404,
  'api.codeUnknown': 404,
  'api.emailTaken': 409,
  'api.booksTaken': 409,
  'api.alreadyLinked': 409,
  'api.templateConflict': 409,
  'api.batchChanged': 409,
  'api.batchCancelled': 409,
  'api.batchesUnseen': 409,
  'api.slipAlreadySent': 409,
  'api.alreadyDecided': 409,
  'api.tooLarge': 413,
  'api.storageFull': 413,
  'api.mediaType': 415,
  'api.emailInvalid': 422,
  'api.passwordTooShort': 422,
  'api.passwordTooLong': 422,
  'api.accountUnknown': 422,
  'api.tooManyAccounts': 422,
  'api.tooManyTemplates': 422,
  'api.slipRepeated': 422,
  'api.slipOutsidePeriod': 422,
  'api.mediaMissing': 422,
  'api.noteMissing': 422,
  'api.noteTooLong': 422,
  'api.tooManyAttempts': 429,
  'api.serverError': 500,
  'api.diskFull': 503,
} as const;

export const statusOf = (code: string): number =>
  (API_STATUS as Record<string, number>)[code] ?? 422;

/** The body of every refusal. The app words `code`; `message` is for other callers. */
export const errorSchema = z.object({
  code: z.string(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  message: z.string(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** Throws the problem, if there is one. */
export function refuse(found: Problem | undefined): void {
  if (found) {
    throw new Refusal(found.code, found.values);
  }
}
