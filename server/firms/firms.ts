import type {Firm, OwnFirm} from '@/domain/api/firm';
import {Refusal} from '@/domain/problem';
import {randomInviteCode} from '../auth/secrets';
import type {Context} from '../context';

export const firmWithCode = ({db}: Context, code: string): Promise<Firm> =>
  db
    .selectFrom('firms')
    .select(['id', 'name'])
    .where('inviteCode', '=', code)
    .executeTakeFirstOrThrow(() => new Refusal('api.codeUnknown'));

export const ownFirm = ({db}: Context, id: string): Promise<OwnFirm> =>
  db
    .selectFrom('firms')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export const changeInviteCode = ({db}: Context, id: string): Promise<OwnFirm> =>
  db
    .updateTable('firms')
    .set({inviteCode: randomInviteCode()})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
