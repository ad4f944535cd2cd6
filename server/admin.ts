import {cleanEmail, type Login} from '@/domain/api/auth';
import type {OwnFirm} from '@/domain/api/firm';
import {cleanInviteCode} from '@/domain/api/inviteCode';
import {newId} from '@/domain/id';
import {lengthOf, NAME_LIMIT, tidy} from '@/domain/text';
import {randomInviteCode, randomPassword} from './auth/secrets';
import {createUser, findUser, setPassword} from './auth/users';
import type {Context} from './context';

export async function createFirm(
  {db}: Context,
  name: string,
): Promise<OwnFirm> {
  if (!tidy(name) || lengthOf(name) > NAME_LIMIT) {
    throw new Error(`A firm's name needs 1 to ${NAME_LIMIT} characters.`);
  }
  const firm = {id: newId(), name: tidy(name), inviteCode: randomInviteCode()};
  await db.insertInto('firms').values(firm).execute();
  return firm;
}

export const listFirms = ({db}: Context): Promise<OwnFirm[]> =>
  db.selectFrom('firms').selectAll().orderBy('name').execute();

/** By id, name or invite code; with none of these, the only firm. */
export async function findFirm(
  context: Context,
  wanted?: string,
): Promise<OwnFirm> {
  const found = (await listFirms(context)).filter(
    ({id, name, inviteCode}) =>
      wanted === undefined ||
      [id, name].includes(tidy(wanted)) ||
      inviteCode === cleanInviteCode(wanted),
  );
  if (found.length !== 1) {
    throw new Error(
      found.length
        ? 'There are several firms. Give the id of one, which `admin list` shows.'
        : 'There is no such firm. See `admin list` and `admin create-firm`.',
    );
  }
  return found[0];
}

export async function createStaff(
  context: Context,
  firmId: string,
  email: string,
  password = randomPassword(),
): Promise<Login> {
  await createUser(context, {email, password}, firmId);
  return {email: cleanEmail(email), password};
}

async function existingUser(context: Context, email: string) {
  const user = await findUser(context, email);
  if (!user) {
    throw new Error(`There is no login for ${cleanEmail(email)}.`);
  }
  return user;
}

/**
 * Signs the login out for good and frees its address. Its row stays, outside
 * the firm, because batches record who decided them.
 */
export async function removeStaff(
  context: Context,
  email: string,
): Promise<string> {
  const user = await existingUser(context, email);
  if (user.role !== 'firmStaff') {
    throw new Error(
      `${user.email} is a bookkeeper's login. Staff unlink a client in the app.`,
    );
  }
  await setPassword(context, user, randomPassword());
  await context.db
    .updateTable('users')
    .set({email: `removed ${user.id} ${user.email}`, firmId: null})
    .where('id', '=', user.id)
    .execute();
  return user.email;
}

/** For staff and bookkeepers alike. Signs the login out everywhere. */
export async function resetPassword(
  context: Context,
  email: string,
  password = randomPassword(),
): Promise<Login> {
  const user = await existingUser(context, email);
  await setPassword(context, user, password);
  return {email: user.email, password};
}

/** A firm's staff, and its clients with their businesses. */
export const listLogins = ({db}: Context, firmId: string) =>
  db
    .selectFrom('users')
    .leftJoin('businesses', 'userId', 'users.id')
    .select(['email', 'role', 'name as businessName'])
    .where(eb => eb.or({'users.firmId': firmId, 'businesses.firmId': firmId}))
    .orderBy('role', 'desc')
    .orderBy('email')
    .execute();
