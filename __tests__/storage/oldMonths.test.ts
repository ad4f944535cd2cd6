import {commit, loadOldMonths} from '@/store/commit';
import {examineBackup} from '@/store/backupRestore';
import {makeBackup} from '@/store/backup';
import {backUp, pick, restore} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';
import {keyOf, payment, threeSlips, watch} from './support';

const old = (date, words) => ({
  ...payment(date, words),
  status: 'accepted',
  old: true,
});
const oldMonths = {
  '2026-11': [old('2026-11-25', '11月分')],
  '2027-01': [old('2027-01-01', '初詣'), old('2027-01-02', '初荷')],
};
const MONTHS = Object.keys(oldMonths);

let app, before;
beforeEach(async () => {
  app = await startApp({seed: threeSlips()});
  before = app.books();
  const months = {'2026-11': 1, '2027-01': 2};
  await app.dispatch(
    commit(books => ({oldMonths, oldBooks: {...books.oldBooks, months}})),
  );
});

async function loaded(tablet) {
  await tablet.dispatch(loadOldMonths(MONTHS));
  return tablet.books().oldMonths;
}

test('slips from old software change no total, and are read only when asked for', async () => {
  const calls = watch(app.keyValues);
  const next = await app.restart();
  const {months, summaries, counters} = before;
  expect(next.books()).toMatchObject({months, summaries, counters});
  expect(calls.reads().filter(name => name.startsWith('old/'))).toEqual([]);
  expect(await loaded(next)).toEqual(oldMonths);
});

test('a backup carries them, though they are not in memory', async () => {
  const next = await startApp();
  await restore(next, await backUp(await app.restart()));
  expect(await loaded(next)).toEqual(oldMonths);
});

test('removing them leaves none of their text stored', async () => {
  const next = await app.restart();
  await next.dispatch(
    commit(books => ({
      oldMonths: {'2026-11': [], '2027-01': []},
      oldBooks: {...books.oldBooks, months: {}},
    })),
  );
  expect([...next.keyValues.values.values()].join('')).not.toContain('初詣');
});

test.each(['on the device', 'in the file'])(
  'a month of them that is damaged %s costs only itself, and is named',
  async where => {
    const named = {lostOldMonths: ['2026-11']};
    let file = await backUp(app);
    if (where === 'in the file') {
      file.write('12', file.indexOf('11月分'));
    } else {
      app.keyValues.values.set(keyOf(app.keyValues, 'old/2026-11@0'), '1\n[');
      const damaged = await app.restart();
      expect(await damaged.dispatch(makeBackup())).toMatchObject(named);
      file = await backUp(damaged);
    }
    const next = await startApp();
    const staged = await next.dispatch(examineBackup(await pick(next, file)));
    expect(staged).toMatchObject(named);
    await restore(next, file);
    expect(await loaded(next)).toEqual({'2027-01': oldMonths['2027-01']});
  },
);
