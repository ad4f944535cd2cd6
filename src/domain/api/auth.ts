import * as z from 'zod';
import {idSchema} from '../id';
import {problem, Refusal, type Problem} from '../problem';
import {tidy} from '../text';
import {inviteCodeSchema} from './inviteCode';
import {MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH} from './limits';

const USER_ROLES = ['bookkeeper', 'firmStaff'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const cleanEmail = (typed: string): string =>
  tidy(typed.normalize('NFKC')).toLowerCase();

/** The same password whichever width the keyboard was in. */
export const cleanPassword = (typed: string): string => typed.normalize('NFKC');

// Looser than the RFC: older Japanese mobile addresses have doubled dots.
const EMAIL = /^[^\s@]{1,64}@[^\s@.,]{1,63}(\.[^\s@.,]{1,63}){1,8}$/;

export const emailProblem = (typed: string): Problem | undefined =>
  EMAIL.test(cleanEmail(typed)) ? undefined : problem('api.emailInvalid');

/** For a new password. */
export function passwordProblem(typed: string): Problem | undefined {
  const {length} = Array.from(cleanPassword(typed));
  if (length < MIN_PASSWORD_LENGTH) {
    return problem('api.passwordTooShort', {limit: MIN_PASSWORD_LENGTH});
  }
  return length > MAX_PASSWORD_LENGTH
    ? problem('api.passwordTooLong', {limit: MAX_PASSWORD_LENGTH})
    : undefined;
}

const password = z.string().max(1000).overwrite(cleanPassword);

export const loginSchema = z.object({
  email: z.string().max(320).overwrite(cleanEmail),
  password,
});
export type Login = z.infer<typeof loginSchema>;

export const registrationSchema = loginSchema.extend({
  inviteCode: inviteCodeSchema,
  /** The books that the login is for. Refused if they have another login already. */
  businessId: idSchema.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: password,
  newPassword: password,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileSchema = z.object({
  userId: idSchema,
  role: z.enum(USER_ROLES),
  email: z.string(),
  /** The books that a bookkeeper's first link bound to this login. */
  businessId: idSchema.optional(),
  /** For a bookkeeper, present only while the business is linked. */
  firmId: idSchema.optional(),
  firmName: z.string().optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  profile: profileSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export function linkedFirmOf({firmId}: Profile): string {
  if (!firmId) {
    throw new Refusal('api.notLinked');
  }
  return firmId;
}

/** A login sends only the books that its first link bound to it. */
export function checkOwnBooks(profile: Profile, businessId: string): void {
  if (profile.businessId !== businessId) {
    throw new Refusal(profile.businessId ? 'api.otherBooks' : 'api.notLinked');
  }
}
