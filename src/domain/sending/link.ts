import * as z from 'zod';
import type {Profile} from '../api/auth';
import type {Firm} from '../api/firm';
import {cleanInviteCode, INVITE_CODE_LENGTH} from '../api/inviteCode';
import type {Business} from '../business';
import {problem, type Problem} from '../problem';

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
}

export const awaitingLink = (
  {business}: Linkage,
  pendingCode: string,
): Linkage => ({
  business: {...business, firmId: null, linkStatus: 'pending'},
  firmLink: {...NO_LINK, pendingCode},
});

export const linkedTo = (
  {business, firmLink}: Linkage,
  firm: Firm,
): Partial<Linkage> =>
  business.firmId === firm.id && firmLink.firmName === firm.name
    ? {}
    : {
        business: {...business, firmId: firm.id, linkStatus: 'linked'},
        firmLink: {...NO_LINK, firmName: firm.name},
      };

export const unlinked = (
  {business}: Linkage,
  firmName: string | null = null,
): Linkage => ({
  business: {...business, firmId: null, linkStatus: 'none'},
  firmLink: {...NO_LINK, firmName},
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
