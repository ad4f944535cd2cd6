import {seedWith} from '~/support/books/seeds';
import {backendOn, BACKENDS} from '../server/support/backends';
import {heldByFirm, linkedApp, YEAR} from './support';
import {sendPeriod} from '@/store/sending/queue';

const DAY_MS = 86_400_000;

describe.each(BACKENDS)('two tablets with %s', backend => {
  const server = backendOn(backend);

  /** Both have the unsent slip `a`. The second one's clock is wrong by `clockOffsetMs`. */
  async function pair(clockOffsetMs = 0) {
    const x = await linkedApp(seedWith(), server);
    await x.pay('a', 100);
    const y = await x.another(await x.backUp(), {clockOffsetMs});
    await y.signIn();
    await y.sync();
    return {x, y};
  }

  describe.each([-DAY_MS, DAY_MS])('whose clocks differ by %d ms', offset => {
    test('a later Save stands, whichever tablet made it', async () => {
      const {x, y} = await pair(offset);
      for (const [from, to, amount] of [
        [y, x, 200],
        [x, y, 300],
      ]) {
        await from.edit('a', {amount: `${amount}`});
        await x.staff.returnBatch((await from.send()).id, 'again');
        await Promise.all([from.sync(), to.sync()]);
        expect([to.spent(), to.books().conflicts]).toEqual([amount, []]);
      }
    });

    test.each([
      ['books', 200],
      ['other', 300],
    ])(
      'Saves on both are kept in view until the user takes the %s side',
      async (side, spent) => {
        const {x, y} = await pair(offset);
        await x.edit('a', {amount: '300'});
        await y.edit('a', {amount: '200'});
        await x.staff.returnBatch((await y.send()).id, 'again');
        await x.sync();
        await x.restart();
        expect(x.spent()).toBe(200);
        expect(x.books().conflicts).toMatchObject([
          {other: {lines: [{amount: 300}]}},
        ]);
        await x.answer(side);
        await x.send();
        await y.sync();
        expect([x.spent(), y.spent(), y.books().conflicts]).toEqual([
          spent,
          spent,
          [],
        ]);
      },
    );
  });

  test('a slip deleted on one and changed on the other is asked about', async () => {
    const {x, y} = await pair();
    await x.edit('a', {amount: '300'});
    await y.remove('a');
    await y.pay('b', 1);
    await y.send();
    await x.sync();
    expect(x.books().conflicts).toMatchObject([
      {kind: 'firmAside', other: null},
    ]);
    await x.answer('books');
    await x.send();
    await y.sync();
    expect([y.spent(), y.books().conflicts]).toEqual([301, []]);
  });

  test('the same correction on both counts once', async () => {
    const {x, y} = await pair();
    const restore = await x.backUp();
    await x.edit('a', {amount: '200'});
    await x.staff.acceptBatch((await x.send()).id);
    await restore();
    for (const app of [x, y]) {
      await app.edit('a', {amount: '300'});
      await app.sync();
      await app.answer('other');
    }
    await x.send();
    await y.sync();
    expect([x.spent(), y.spent(), y.books().conflicts]).toEqual([300, 300, []]);
  });

  test('sending at the same moment cannot give the firm one number twice', async () => {
    const {x, y} = await pair();
    await x.send();
    await y.sync();
    await x.pay('from x', 1);
    await y.pay('from y', 2);
    await Promise.all([x, y].map(app => app.dispatch(sendPeriod(YEAR))));
    await Promise.all([x.sync(), y.sync()]);
    expect(await heldByFirm(x)).toHaveLength(2);
    await (x.find('from x').status === 'sent' ? y : x).send();
    expect((await heldByFirm(x)).map(each => each[0])).toEqual(['1', '2', '3']);
  });
});
