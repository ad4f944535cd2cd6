import type {Profile} from '@/domain/api/auth';
import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import {digest, randomToken} from './secrets';

const DAY_MS = 24 * 60 * 60_000;
/** Since the token was last used. */
export const SESSION_MS = 90 * DAY_MS;

export interface Caller extends Profile {
  tokenHash: string;
}

/** Refused if the password was replaced while it was being checked. */
export async function startSession(
  {db, now}: Context,
  {id, passwordHash}: {id: string; passwordHash: string},
): Promise<string> {
  const token = randomToken();
  await db.transaction().execute(async tx => {
    await tx
      .updateTable('users')
      .set({passwordHash})
      .where(eb => eb.and({id, passwordHash}))
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('api.wrongLogin'));
    await tx
      .insertInto('sessions')
      .values({
        tokenHash: digest(token),
        userId: id,
        expiresAt: now() + SESSION_MS,
      })
      .execute();
  });
  return token;
}

export async function callerOf(
  {db, now}: Context,
  token: string,
): Promise<Caller> {
  const tokenHash = digest(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('businesses', 'businesses.userId', 'users.id')
    .leftJoin('firms', join =>
      join.on(eb =>
        eb(
          'firms.id',
          '=',
          eb.fn.coalesce('users.firmId', 'businesses.firmId'),
        ),
      ),
    )
    .select([
      'sessions.userId',
      'role',
      'email',
      'expiresAt',
      'businesses.id as businessId',
      'firms.id as firmId',
      'firms.name as firmName',
    ])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirstOrThrow(() => new Refusal('api.signInNeeded'));
  const expiresAt = now() + SESSION_MS;
  if (expiresAt - row.expiresAt > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({expiresAt})
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return {
    tokenHash,
    userId: row.userId,
    role: row.role,
    email: row.email,
    businessId: row.businessId ?? undefined,
    firmId: row.firmId ?? undefined,
    firmName: row.firmName ?? undefined,
  };
}

export async function endSession({db}: Context, {tokenHash}: Caller) {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
