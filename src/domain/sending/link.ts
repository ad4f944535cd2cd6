import * as z from 'zod';
import type {Profile} from '../api/auth';
import type {Firm} from '../api/firm';
import {cleanInviteCode, INVITE_CODE_LENGTH} from '../api/inviteCode';
import type {Business} from '../business';
import {problem, type Problem} from '../problem';
import type {Batch, BatchLog} from './batch';

export const firmLinkSchema = z.object({
  /** Kept when the link ends, to say who ended it. */
  firmName: z.string().nullable(),
  /** The invite code that the server has not answered yet. */
  pendingCode: z.string().nullable(),
});
export type FirmLink = z.infer<typeof firmLinkSchema>;

export const NO_LINK: FirmLink = {firmName: null, pendingCode: null};

interface Linkage {
  business: Business;
  firmLink: FirmLink;
  history: BatchLog;
}

/** The next firm's server may not have what this firm accepted, and has not lost it. */
function leaving({firmLink: {firmName}, history}: Linkage): BatchLog {
  const isPresent = (batch: Batch) =>
    batch.status === 'accepted' && !batch.formerFirm;
  return firmName && history.batches.some(isPresent)
    ? {
        ...history,
        batches: history.batches.map(batch =>
          isPresent(batch) ? {...batch, formerFirm: firmName} : batch,
        ),
      }
    : history;
}

export const awaitingLink = (books: Linkage, pendingCode: string): Linkage => ({
  business: {...books.business, firmId: null, linkStatus: 'pending'},
  firmLink: {...NO_LINK, pendingCode},
  history: leaving(books),
});

export const linkedTo = (books: Linkage, firm: Firm): Partial<Linkage> =>
  books.business.firmId === firm.id && books.firmLink.firmName === firm.name
    ? {}
    : {
        business: {...books.business, firmId: firm.id, linkStatus: 'linked'},
        firmLink: {...NO_LINK, firmName: firm.name},
        history: leaving(books),
      };

export const unlinked = (
  books: Linkage,
  firmName: string | null = null,
): Linkage => ({
  business: {...books.business, firmId: null, linkStatus: 'none'},
  firmLink: {...NO_LINK, firmName},
  history: leaving(books),
});

export const isForOtherBooks = (
  profile: Profile,
  business: Business,
): boolean => !!profile.businessId && profile.businessId !== business.id;

/** The server has the last word on a link, but only through these books' own login. */
export function linkAsReported(
  books: Linkage,
  {businessId, firmId, firmName = ''}: Profile,
): Partial<Linkage> {
  if (businessId === books.business.id && firmId) {
    return linkedTo(books, {id: firmId, name: firmName});
  }
  return books.business.linkStatus === 'linked'
    ? unlinked(books, businessId ? books.firmLink.firmName : null)
    : {};
}

/** A code of the wrong length is not worth one of the few attempts that the server allows. */
export function inviteCodeProblem(typed: string): Problem | undefined {
  const {length} = cleanInviteCode(typed);
  if (length === 0) {
    return problem('firm.codeMissing');
  }
  return length === INVITE_CODE_LENGTH ? undefined : problem('api.codeUnknown');
}
