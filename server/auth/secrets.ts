import {createHash, randomBytes, randomInt} from 'node:crypto';
import {INVITE_ALPHABET, INVITE_CODE_LENGTH} from '@/domain/api/inviteCode';

const legible = (length: number): string =>
  Array.from(
    {length},
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

export const randomInviteCode = (): string => legible(INVITE_CODE_LENGTH);

/** 71 bits that can be read out over the telephone. */
export const randomPassword = (): string =>
  [4, 4, 4, 4].map(legible).join('-').toLowerCase();

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const digest = (text: string): string =>
  createHash('sha256').update(text).digest('hex');
