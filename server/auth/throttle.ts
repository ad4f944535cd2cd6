import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import {digest} from './secrets';

export const WINDOW_MS = 15 * 60_000;
const ANYWHERE = '*';
/** The origin of a row that says only that the login's password was set within the window. */
const PASSWORD_SET = 'password set';

/** At most `limit` failures in a window, for `subject` from `origin`. */
interface Quota {
  subject: string;
  origin: string;
  limit: number;
}

// Hashed, since people type passwords into the email field.
const loginSubject = (email: string): string => digest(email);

/**
 * One address cannot lock a login for everyone, and many cannot guess without
 * end. A login whose password was just set is let past its address's lock.
 */
export async function passwordQuotas(
  {db, now}: Context,
  email: string,
  ip: string,
): Promise<Quota[]> {
  const subject = loginSubject(email);
  const justSet = await db
    .selectFrom('attempts')
    .select('subject')
    .where(eb => eb.and({subject, origin: PASSWORD_SET}))
    .where('endsAt', '>', now())
    .executeTakeFirst();
  return [
    ...(justSet ? [] : [{subject: 'password', origin: ip, limit: 100}]),
    {subject, origin: ip, limit: 10},
    {subject, origin: ANYWHERE, limit: 100},
  ];
}

/** For registrations with a right code, which are refused for another cause. */
export const registrationQuotas = (ip: string): Quota[] => [
  {subject: 'registration', origin: ip, limit: 200},
];

export const inviteQuotas = (ip: string): Quota[] => [
  {subject: 'invite', origin: ip, limit: 30},
];

function count({db, now}: Context, {subject, origin}: Omit<Quota, 'limit'>) {
  const time = now();
  const endsAt = time + WINDOW_MS;
  return db
    .insertInto('attempts')
    .values({subject, origin, count: 1, endsAt})
    .onConflict(conflict =>
      conflict.columns(['subject', 'origin']).doUpdateSet(eb => {
        const running = eb.case().when('attempts.endsAt', '>', time);
        return {
          count: running
            .then(eb('attempts.count', '+', 1))
            .else(1)
            .end(),
          endsAt: running
            .then(eb.ref('attempts.endsAt'))
            .else(eb.ref('excluded.endsAt'))
            .end(),
        };
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

const giveBack = ({db}: Context, {subject, origin}: Quota) =>
  db
    .updateTable('attempts')
    .set(eb => ({count: eb('count', '-', 1)}))
    .where(eb => eb.and({subject, origin}))
    .where('count', '>', 0)
    .execute();

/**
 * Counts in the database, so that the limits hold across processes. An attempt
 * is counted before it runs, so that parallel guesses cannot slip past, and is
 * given back unless it is refused.
 */
export async function throttled<Result>(
  context: Context,
  quotas: readonly Quota[],
  attempt: () => Promise<Result>,
): Promise<Result> {
  let owed: Quota[] = [];
  try {
    for (const quota of quotas) {
      const row = await count(context, quota);
      owed.push(quota);
      if (row.count > quota.limit) {
        const minutes = Math.ceil((row.endsAt - context.now()) / 60_000);
        throw new Refusal('api.tooManyAttempts', {minutes});
      }
    }
    return await attempt().catch(error => {
      owed = error instanceof Refusal ? [] : owed;
      throw error;
    });
  } finally {
    await Promise.all(owed.map(quota => giveBack(context, quota)));
  }
}

export async function liftLock(context: Context, email: string): Promise<void> {
  const subject = loginSubject(email);
  await context.db
    .deleteFrom('attempts')
    .where('subject', '=', subject)
    .execute();
  await count(context, {subject, origin: PASSWORD_SET});
}
