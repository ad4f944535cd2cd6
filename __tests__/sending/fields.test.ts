import {monthOf} from '@/domain/calendar';
import {reversalOf} from '@/domain/copying/copies';
import {copyOf} from '@/domain/slips/draft';
import {WITHHOLDINGS} from '@/domain/readyMade/accounts';
import {duesOf, proposalOf} from '@/domain/recurring/schedule';
import {saveSubAccount} from '@/store/chart';
import {workOutSchedule} from '@/store/recurring';
import {saveSlip} from '@/store/slips';
import {ANSWERS, answeredLine, meeting} from '~/support/books/guidedSamples';
import {newSubAccount} from '@/domain/chart/editing';
import {
  account,
  line,
  seedWith,
  slip,
  TODAY,
  typedIn,
} from '~/support/books/seeds';
import {bank, rents} from '../recurring/support';
import {linkedApp, paid} from './support';

// What later features keep on a slip, through a restore and its catching up.

async function catchUp(app) {
  await app.signIn();
  await app.sync();
  expect(app.state().firm.problem).toBeNull();
}

async function dueOn(app) {
  const {series} = await new Promise<any>((done, failed) =>
    app.dispatch(workOutSchedule(monthOf(TODAY), {done, failed})),
  );
  return duesOf(series, TODAY)[0];
}

describe('a recurring slip that was entered from its card after the backup', () => {
  async function enterRent(app, date, typed = {}) {
    const draft = proposalOf(app.books(), await dueOn(app));
    const lines = [{...draft.lines[0], ...typed}];
    await app.dispatch(saveSlip({...draft, date, lines}));
  }
  async function restored() {
    const first = await linkedApp(seedWith(rents()));
    await dueOn(first);
    const backup = await first.backUp();
    await enterRent(first, '2027-01-05', {
      description: '更新',
      amount: '99000',
    });
    await first.send();
    return first.another(backup);
  }

  test('is not due again, whatever its wording', async () => {
    const app = await restored();
    await catchUp(app);
    expect(await dueOn(app)).toMatchObject({
      month: '2027-01',
      state: 'entered',
    });
  });

  test('is asked about if it was entered again, on another day', async () => {
    const app = await restored();
    await enterRent(app, '2027-01-25');
    await catchUp(app);
    expect(app.books().conflicts).toMatchObject([{kind: 'lookAlike'}]);
    await app.answer('other');
    expect(app.books().summaries['2027-01'].debits[account(737)]).toBe(99_000);
    expect(await dueOn(app)).toMatchObject({state: 'entered'});
  });
});

async function madeOnBothSides(source, make) {
  const first = await linkedApp(seedWith([source]));
  await first.staff.acceptBatch((await first.send()).id);
  await first.sync();
  const backup = await first.backUp();
  await first.dispatch(
    saveSlip(make(first.books(), source, '2027-01-04', 'undo')),
  );
  await first.send();
  const app = await first.another(backup);
  await app.dispatch(saveSlip(make(app.books(), source, TODAY, 'undo')));
  await catchUp(app);
  return app;
}

test('a slip that was reversed on both sides, on different days, is asked about and reversed once', async () => {
  const app = await madeOnBothSides(paid('a', 3300, '2026-12-01'), reversalOf);
  expect(app.books().conflicts).toMatchObject([{kind: 'lookAlike'}]);
  await app.answer('other');
  expect(app.spent()).toBe(0);
});

test('two plain copies of one transfer are two slips', async () => {
  const app = await madeOnBothSides(bank('2026-12-01', 728, 500, 'a'), copyOf);
  expect([app.books().conflicts, app.spent()]).toEqual([[], 1500]);
});

test('Guided answers, the no-invoice mark and the note on the slip come back', async () => {
  const first = await linkedApp();
  const backup = await first.backUp();
  const typed = slip('payment', TODAY, [
    {...answeredLine(meeting(), ANSWERS), noInvoice: true},
    line(728, 111, 500, 'b', {noneOfThese: account(728)}),
  ]);
  const {id: slipId, lines} = await first.dispatch(
    saveSlip(typedIn(first.books(), typed)),
  );
  expect(lines[0]).toMatchObject({
    noInvoice: true,
    guided: {answers: expect.any(Array)},
  });
  await first.staff.returnBatch((await first.send()).id, 'All', [
    {slipId, note: 'This one'},
  ]);
  const app = await first.another(backup);
  await catchUp(app);
  const [back] = app.slips();
  expect([back.lines, back.returnNote, back.slipNote]).toEqual([
    lines,
    'All',
    'This one',
  ]);
});

const STANDARD = {id: WITHHOLDINGS.incomeTax.id};
test.each([
  ['on both sides', STANDARD, STANDARD],
  ['here, and by hand there', {}, STANDARD],
  ['there, and by hand here', STANDARD, {}],
])(
  'a standard sub-account that was added %s stays one',
  async (_name, there, here) => {
    async function withhold(app, ids, amount) {
      const sub = {...newSubAccount(account(315), '源泉所得税'), ...ids};
      await app.dispatch(saveSubAccount(sub));
      const lines = [line(728, 315, amount, 'pay', {creditSubId: sub.id})];
      await app.dispatch(
        saveSlip(typedIn(app.books(), slip('transfer', TODAY, lines))),
      );
      return sub.id;
    }
    const first = await linkedApp();
    const backup = await first.backUp();
    const id = await withhold(first, there, 1);
    await first.send();
    const app = await first.another(backup);
    await withhold(app, here, 2);
    await catchUp(app);
    expect(app.books().subAccounts).toMatchObject([{id}]);
    expect(app.slips().map(({lines}) => lines[0].creditSubId)).toEqual([
      id,
      id,
    ]);
  },
);
