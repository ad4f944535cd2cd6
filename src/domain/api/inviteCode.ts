import * as z from 'zod';

export const INVITE_CODE_LENGTH = 8;
/** Without 0 O Q, 1 I L, 2 Z, 5 S, 8 B and U V, which pass for one another. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPRTWXY34679';

/** As typed, in either case or width and with spaces or dashes, to as stored. */
export const cleanInviteCode = (typed: string): string =>
  typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cc}\p{Cf}\u2212\u30FC]/gu, '');

/** ACDE FGHJ */
export const formatInviteCode = (code: string): string =>
  `${code.slice(0, 4)} ${code.slice(4)}`;

export const inviteCodeSchema = z.string().max(100).overwrite(cleanInviteCode);
