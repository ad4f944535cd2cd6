import {firmApi} from '@/store/session';
import {seedWith} from '~/support/books/seeds';
import {backendOn, BACKENDS} from '../server/support/backends';
import {linkedApp, paid, refusal} from './support';

describe.each(BACKENDS)('a return that a client puts back, with %s', name => {
  const server = backendOn(name);
  async function sent() {
    const app = await linkedApp(seedWith([paid('a', 1)]), server);
    return {app, id: (await app.send()).id, api: app.dispatch(firmApi())};
  }

  test('is never shown to staff as their own', async () => {
    const {app, id, api} = await sent();
    await api.restoreReturn(id, {note: 'Book it as travel'});
    const marked = {id, note: 'Book it as travel', returnedByClient: true};
    expect((await app.staff.inbox()).items).toMatchObject([marked]);
    expect(await app.staff.batch(id)).toMatchObject(marked);
    await app.sync();
    const again = await app.send();
    expect((await app.staff.resend(again.id)).returns).toMatchObject([marked]);
    const byStaff = await app.staff.returnBatch(again.id, 'No');
    expect(byStaff.returnedByClient).toBeUndefined();
  });

  test('puts no notes on single slips', async () => {
    const {app, id, api} = await sent();
    const slipNotes = [{slipId: app.find('a').id, note: 'Agreed'}];
    await api.restoreReturn(id, {note: 'x', slipNotes}).catch(() => {});
    expect((await app.staff.batch(id)).slipNotes).toBeUndefined();
  });

  test.each(['acceptBatch', 'returnBatch'])(
    'changes nothing after %s',
    async decide => {
      const {app, id, api} = await sent();
      const decided = await app.staff[decide](id, 'From staff');
      await expect(api.restoreReturn(id, {note: 'x'})).rejects.toEqual(
        refusal('api.alreadyDecided'),
      );
      expect((await app.staff.inbox()).items).toEqual([decided]);
    },
  );
});
