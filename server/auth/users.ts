import {
  cleanEmail,
  cleanPassword,
  emailProblem,
  passwordProblem,
  type Login,
  type PasswordChange,
  type Registration,
  type Session,
} from '@/domain/api/auth';
import {refuse} from '@/domain/api/errors';
import {newId} from '@/domain/id';
import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import type {Tables} from '../db/tables';
import {firmWithCode} from '../firms/firms';
import {callerOf, startSession, type Caller} from './sessions';
import {
  inviteQuotas,
  liftLock,
  passwordQuotas,
  registrationQuotas,
  throttled,
} from './throttle';

type User = Tables['users'];

export const findUser = ({db}: Context, email: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', cleanEmail(email))
    .executeTakeFirst();

/** Staff when `firmId` is given, else a bookkeeper. */
export async function createUser(
  {db, passwords}: Context,
  {email, password}: Login,
  firmId: string | null,
): Promise<User> {
  refuse(emailProblem(email) ?? passwordProblem(password));
  const passwordHash = await passwords.hash(cleanPassword(password));
  return db
    .insertInto('users')
    .values({
      id: newId(),
      email: cleanEmail(email),
      passwordHash,
      role: firmId ? 'firmStaff' : 'bookkeeper',
      firmId,
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('api.emailTaken'));
}

/** Revokes the login's tokens, except the one that asked. */
export async function setPassword(
  context: Context,
  user: Pick<User, 'id' | 'email'>,
  password: string,
  keptTokenHash = '',
): Promise<void> {
  refuse(passwordProblem(password));
  const passwordHash = await context.passwords.hash(cleanPassword(password));
  await context.db.transaction().execute(async tx => {
    await tx
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', user.id)
      .execute();
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', user.id)
      .where('tokenHash', '!=', keptTokenHash)
      .execute();
  });
  await liftLock(context, user.email);
}

const checkPassword = async (
  context: Context,
  {email, password}: Login,
  ip: string,
  refusal: string,
): Promise<User> =>
  throttled(context, await passwordQuotas(context, email, ip), async () => {
    const user = await findUser(context, email);
    const right = await context.passwords.matches(user?.passwordHash, password);
    if (!user || !right) {
      throw new Refusal(refusal);
    }
    return user;
  });

async function sessionFor(context: Context, user: User): Promise<Session> {
  const accessToken = await startSession(context, user);
  return {accessToken, profile: await callerOf(context, accessToken)};
}

export const logIn = async (context: Context, login: Login, ip: string) =>
  sessionFor(
    context,
    await checkPassword(context, login, ip, 'api.wrongLogin'),
  );

/** A second login could never link these books, so none is made. */
async function refuseTakenBooks(
  {db}: Context,
  {businessId = '', email}: Registration,
): Promise<void> {
  const owner = await db
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'userId')
    .select('email')
    .where('businesses.id', '=', businessId)
    .executeTakeFirst();
  if (owner && owner.email !== email) {
    throw new Refusal('api.booksTaken');
  }
}

export async function register(
  context: Context,
  registration: Registration,
  ip: string,
): Promise<Session> {
  // A slip of the pen here is no guess, so it stays outside the throttle.
  refuse(
    emailProblem(registration.email) ?? passwordProblem(registration.password),
  );
  await throttled(context, inviteQuotas(ip), () =>
    firmWithCode(context, registration.inviteCode),
  );
  const user = await throttled(context, registrationQuotas(ip), async () => {
    await refuseTakenBooks(context, registration);
    return createUser(context, registration, null);
  });
  return sessionFor(context, user);
}

export async function changePassword(
  context: Context,
  {email, tokenHash}: Caller,
  {currentPassword: password, newPassword}: PasswordChange,
  ip: string,
): Promise<void> {
  const login = {email, password};
  const user = await checkPassword(context, login, ip, 'api.wrongPassword');
  await setPassword(context, user, newPassword, tokenHash);
}
