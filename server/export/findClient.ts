import {cleanEmail} from '@/domain/api/auth';
import {nameKey} from '@/domain/chart/editing';
import type {Context} from '../context';
import type {ClientKey} from './plan';

/**
 * By email address or business name, among those that have sent a batch or are
 * linked. One that has changed firms is a client of each.
 */
export async function findClient(
  {db}: Context,
  wanted: string,
  firmId?: string,
): Promise<ClientKey> {
  const businesses = await db
    .selectFrom('businesses')
    .innerJoin('users', 'users.id', 'userId')
    .select(['businesses.id', 'businesses.firmId', 'name', 'email'])
    .execute();
  const found: (ClientKey & {email: string})[] = [];
  for (const {id, name, email, ...business} of businesses) {
    if (email === cleanEmail(wanted) || nameKey(name) === nameKey(wanted)) {
      const senders = await db
        .selectFrom('batches')
        .select('firmId')
        .distinct()
        .where('businessId', '=', id)
        .execute();
      for (const firm of new Set(
        [business, ...senders].map(row => row.firmId),
      )) {
        if (firm && firm === (firmId ?? firm)) {
          found.push({firmId: firm, businessId: id, email});
        }
      }
    }
  }
  if (!found.length) {
    throw new Error(`There is no client ${wanted}. See \`admin list\`.`);
  }
  if (found.length > 1) {
    const emails = new Set(found.map(client => client.email));
    throw new Error(
      emails.size > 1
        ? `Several clients are called ${wanted}. Give one of ${[...emails].join(', ')}.`
        : `${wanted} has been a client of several firms. Give --firm.`,
    );
  }
  return {firmId: found[0].firmId, businessId: found[0].businessId};
}
