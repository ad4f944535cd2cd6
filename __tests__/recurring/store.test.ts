import {monthOf} from '@/domain/calendar';
import {duesOf, proposalOf} from '@/domain/recurring/schedule';
import {workOutSchedule} from '@/store/recurring';
import {saveSlip} from '@/store/slips';
import {seedWith, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {keyOf} from '../storage/support';
import {bank, rents} from './support';

const periodsIn = async app => {
  const {series} = await new Promise<any>((done, failed) =>
    app.dispatch(workOutSchedule(monthOf(TODAY), {done, failed})),
  );
  return duesOf(series, TODAY);
};

test('what is learned keeps its identity, and a slip its period, through a restart', async () => {
  const app = await startApp({seed: seedWith(rents())});
  const [due] = await periodsIn(app);
  const draft = proposalOf(app.books(), due);
  await app.dispatch(
    saveSlip({
      ...draft,
      date: '2027-02-01',
      lines: [{...draft.lines[0], description: ''}],
    }),
  );
  expect(await periodsIn(await app.restart())).toMatchObject([
    {id: due.id, state: 'entered'},
  ]);
});

test('a slip that completes a run is learned from at once', async () => {
  const [october, ...later] = ['10', '11', '12'].map((month, at) =>
    bank(`2026-${month}-1${at}`, 732, 9000 + at, '電気代'),
  );
  const app = await startApp({seed: seedWith([october, later[1]])});
  expect(await periodsIn(app)).toEqual([]);
  await app.dispatch(saveSlip(typedIn(app.books(), later[0])));
  expect(await periodsIn(app)).toMatchObject([
    {month: '2027-01', state: 'due'},
  ]);
});

test('looking again writes nothing', async () => {
  const app = await startApp({seed: seedWith(rents())});
  await periodsIn(app);
  const before = app.books();
  await periodsIn(app);
  expect(app.books()).toBe(before);
});

test('an old month that cannot be read does not stop the list', async () => {
  const app = await startApp({
    seed: seedWith([bank('2025-02-10', 728, 500, '電池'), ...rents()]),
  });
  app.keyValues.values.set(keyOf(app.keyValues, 'slips/2025-02'), '1\n[');
  expect(await periodsIn(app)).toMatchObject([
    {month: '2027-01', state: 'due'},
  ]);
});
