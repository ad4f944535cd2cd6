import {newSubAccount} from '@/domain/chart/editing';
import {selectBackupDue} from '@/store/backup';
import {reminderPutOff} from '@/store/backupSlice';
import {addPhraseList, saveSubAccount} from '@/store/chart';
import {refreshToday, replaceBooks} from '@/store/opening';
import {saveOpeningBalance} from '@/store/settings';
import {deleteSlip} from '@/store/slips';
import {payment, save, settled} from '../storage/support';
import {addPhoto, backUp, restore} from '~/support/standIns/backups';
import {account, seedWith, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

let app, time;
beforeEach(async () => {
  time = new Date(`${TODAY}T12:00:00`);
  app = await startApp({seed: seedWith(), now: () => time});
});

function dueOn(day, tablet = app) {
  time = new Date(`2027-01-${day}T09:00:00`);
  tablet.dispatch(refreshToday());
  return selectBackupDue(tablet.getState());
}

test('empty books need no backup', () => {
  expect(dueOn('31')).toBe(false);
});

test.each([
  ['slip', () => save(app, payment(TODAY))],
  ['receipt', () => addPhoto(app, 'photo')],
])('a first %s is asked about from the next day', async (_what, work) => {
  await work();
  expect([dueOn('06'), dueOn('07')]).toEqual([false, true]);
});

test('twenty slips are asked about on the day', async () => {
  for (let count = 0; count < 20; count++) {
    expect(selectBackupDue(app.getState())).toBe(false);
    await save(app, payment(TODAY));
  }
  expect(selectBackupDue(app.getState())).toBe(true);
});

test('a backup is recent for a week, and enough for good while nothing is added', async () => {
  await save(app, payment(TODAY));
  const file = await backUp(app);
  await settled();
  expect(dueOn('31', await app.restart())).toBe(false);
  dueOn('08');
  await save(app, payment('2026-05-01'));
  expect([dueOn('12'), dueOn('13')]).toEqual([false, true]);
  await restore(app, file);
  expect(dueOn('13')).toBe(false);
});

test.each([
  ['deletion', saved => deleteSlip(saved)],
  [
    'sub-account',
    () => saveSubAccount(newSubAccount(account(151), '山田商店')),
  ],
  ['phrase', () => addPhraseList(null, [{text: '雑貨'}])],
  [
    'balance',
    () =>
      saveOpeningBalance({accountId: account(111), subAccountId: null}, '5'),
  ],
])(
  'a %s since the backup is asked about, until a restore undoes it',
  async (_what, change) => {
    const saved = await save(app, payment(TODAY));
    const file = await backUp(app);
    dueOn('20');
    await app.dispatch(change(saved));
    await settled();
    expect([dueOn('20'), dueOn('21', await app.restart())]).toEqual([
      false,
      true,
    ]);
    await restore(app, file);
    expect(dueOn('21')).toBe(false);
  },
);

test.each([
  ['a year', '2028-01-06', '31'],
  ['three days', '2027-01-09', '10'],
])(
  'a backup made with the clock %s fast does not hide later work',
  async (_how, wrongDay, later) => {
    time = new Date(`${wrongDay}T12:00:00`);
    await backUp(app);
    await settled();
    time = new Date(`${TODAY}T13:00:00`);
    app = await app.restart();
    await save(app, payment(TODAY));
    await settled();
    expect([dueOn('07'), dueOn(later, await app.restart())]).toEqual([
      true,
      true,
    ]);
    await backUp(app);
    expect(dueOn(later)).toBe(false);
  },
);

test('nor does restoring such a backup', async () => {
  time = new Date('2028-01-06T12:00:00');
  const file = await backUp(app);
  dueOn('06');
  await restore(app, file);
  dueOn('08');
  await save(app, payment(TODAY));
  expect([dueOn('12'), dueOn('13')]).toEqual([false, true]);
});

test('a backup of another business does not count', async () => {
  await backUp(app);
  await app.dispatch(replaceBooks(async () => seedWith().documents));
  await save(app, payment(TODAY));
  expect(dueOn('07')).toBe(true);
});

test('it can be put off until tomorrow', async () => {
  await save(app, payment(TODAY));
  app.dispatch(reminderPutOff('2027-01-07'));
  expect([dueOn('07'), dueOn('08')]).toEqual([false, true]);
});
