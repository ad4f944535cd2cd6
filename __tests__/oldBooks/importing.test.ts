import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {slipsOf, storedMonths, unsentCount} from '@/domain/books';
import {postingName} from '@/domain/chart/account';
import {isOld} from '@/domain/oldBooks/ids';
import {likelyKind, proposalFor} from '@/domain/oldBooks/matching';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {slipProblems} from '@/domain/slips/rules';
import {slipContentSchema} from '@/domain/slips/slip';
import {loadPastMonths} from '@/store/oldBooks';
import {
  bringInOldSlips,
  readOldFile,
  removeOldBooks,
} from '@/store/oldBooksImport';
import {sample, yayoiRow} from '../journalFile/support';

const quiet = () => ({signal: new AbortController().signal, onProgress() {}});
const own = slip('payment', '2026-11-02', [line(728, 111, 500, '自分の伝票')]);
const start = (banks = [{name: '', balance: 0}]) =>
  startApp({seed: seedWith([own], {banks})});

async function readFile(app, file, job = quiet()) {
  app.device.fake.picks.push([{name: 'journal.csv', bytes: Buffer.from(file)}]);
  return app.dispatch(
    readOldFile(await app.device.fileDialogs.pickFile(), job),
  );
}

async function bringIn(
  app,
  file,
  {chosen = {}, addsSubAccounts = true, job = quiet()} = {},
) {
  const {entries} = await readFile(app, file);
  const assignments = new Map(
    entries.accounts.map(each => [
      each.id,
      chosen[each.id] ?? proposalFor(app.books(), each),
    ]),
  );
  return app.dispatch(
    bringInOldSlips(entries, {assignments, addsSubAccounts}, job),
  );
}

async function oldSlips(app) {
  const months = storedMonths(withOldSlips(app.books()));
  await app.dispatch(loadPastMonths(months));
  const books = withOldSlips(app.books());
  return months
    .flatMap(month => slipsOf(books, month))
    .filter(each => each.old);
}

const described = async app =>
  (await oldSlips(app)).map(({type, lines: [first]}) =>
    [
      type,
      postingName(app.books(), first.debitAccountId, first.debitSubId, 'ja'),
      postingName(app.books(), first.creditAccountId, first.creditSubId, 'ja'),
    ].join(', '),
  );

const paid = (name, amount = 100, date = '2026/10/01', text = '') =>
  yayoiRow(
    2000,
    date,
    `${name},対象外,${amount}`,
    `現金,対象外,${amount}`,
    text,
  );

test('old slips can be read after a restart, and are no part of the books', async () => {
  let app = await start();
  const {summaries, counters, months} = app.books();
  await bringIn(app, sample('yayoi.txt'));
  app = await app.restart();
  expect(app.books().oldMonths ?? {}).toEqual({});
  expect(await described(app)).toEqual([
    'transfer, 地代家賃, 普通預金 / 城南信用金庫',
    'transfer, 普通預金 / 城南信用金庫, 売掛金 / 青葉商事',
    'purchase, 仕入高, 現金',
    'sales, 現金, 売上高',
  ]);
  for (const each of await oldSlips(app)) {
    expect(slipProblems(app.books(), each)).toEqual([]);
    expect(isOld(slipContentSchema.parse(each))).toBe(true);
  }
  expect(isOld(own)).toBe(false);
  expect(slipsOf(withOldSlips(app.books()), '2026-11')).toHaveLength(3);
  expect(app.books()).toMatchObject({summaries, counters, months});
  expect(unsentCount(app.books())).toBe(1);
  expect([...app.device.fake.disk.keys()]).toEqual([]);
});

test("a deposit's sub-account is matched to the bank of that name, and never to another", async () => {
  const named = await start([{name: '城南信用金庫 本店', balance: 0}]);
  await bringIn(named, sample('freee.csv'));
  expect((await described(named))[0]).toBe(
    'transfer, 地代家賃, 城南信用金庫 本店',
  );

  const other = await start([{name: 'みずほ銀行', balance: 0}]);
  await bringIn(other, sample('freee.csv'));
  expect((await described(other))[0]).toBe('transfer, 地代家賃, 城南信用金庫');
  expect(
    other.books().accounts.find(({name}) => name === '城南信用金庫').role,
  ).toBe('bank');
});

test('a file brought in twice adds nothing, even from other software; equal entries of one file stay', async () => {
  const app = await start();
  await bringIn(app, sample('yayoi.txt'));
  const again = await readFile(
    await app.restart(),
    sample('money-forward.csv'),
  );
  expect(again.entries).toMatchObject({count: 0, alreadyHere: 4});
  expect((await bringIn(app, paid('雑費').repeat(2))).entries).toBe(2);
  expect((await bringIn(app, paid('雑費').repeat(3))).entries).toBe(1);
  expect(await oldSlips(app)).toHaveLength(7);
});

test('names match by everyday word; the rest are settled once', async () => {
  const app = await start();
  const chosen = {
    謎の費用: {to: 'account', accountId: account(749)},
    損益: {to: 'nowhere'},
  };
  const file = ['接待交際費', '[製]消耗品費', '謎の費用', '研修費', '損益'].map(
    name => paid(name),
  );
  expect(await bringIn(app, file.join(''), {chosen})).toMatchObject({
    entries: 4,
    leftOut: 1,
  });
  await bringIn(app, paid('謎の費用', 200) + paid('損益', 200));
  expect(
    app.books().accounts.find(({name}) => name === '研修費'),
  ).toMatchObject({category: 'expense', defaultTax: 'outOfScope'});
  expect(await described(app)).toEqual(
    ['交際費', '消耗品費', '雑費', '研修費', '雑費'].map(
      name => `payment, ${name}, 現金`,
    ),
  );
});

test.each([
  ['未払給与', 'liability'],
  ['長期貸付金', 'asset'],
  ['減価償却累計額', 'asset'],
  ['受取配当金', 'revenue'],
  ['貸倒引当金繰入', 'expense'],
  ['事業主貸', 'equity'],
  ['商品期末たな卸高', 'expense'],
  ['商品売上値引及び戻り高', 'revenue'],
  ['みずほ（銀行）', 'bank'],
])('%s is proposed as %s', (name, kind) => {
  expect(likelyKind({account: name, side: 'credit'})).toBe(kind);
  expect(likelyKind({account: name, side: 'debit'})).toBe(kind);
});

test('formal names are matched to the plain ones', async () => {
  const app = await start();
  const {accounts} = app.books();
  await bringIn(
    app,
    yayoiRow(2000, '2026/10/01', '旅費及び交通費,,1', '現金,,1') +
      yayoiRow(2000, '2026/10/02', '工具、器具及び備品,,1', '現金,,1'),
  );
  expect(await described(app)).toEqual([
    'payment, 旅費交通費, 現金',
    'payment, 工具器具備品, 現金',
  ]);
  expect(app.books().accounts).toEqual(accounts);
});

test('sub-accounts are added only when the user wants them', async () => {
  const app = await start();
  await bringIn(app, sample('yayoi.txt'), {addsSubAccounts: false});
  expect(app.books().subAccounts).toEqual([]);
  expect((await described(app))[1]).toBe('transfer, 普通預金, 売掛金');
});

test('a long entry becomes several slips, and a long description is cut and counted', async () => {
  const app = await start();
  const row = flag =>
    yayoiRow(flag, '2026/10/01', '雑費,,1', '現金,,1', 'あ'.repeat(61));
  const outcome = await bringIn(
    app,
    row(2110) + row(2100).repeat(7) + row(2101),
  );
  const slips = await oldSlips(app);
  expect(outcome).toEqual({entries: 1, leftOut: 0, shortened: 1});
  expect(slips.map(({lines}) => lines.length)).toEqual([7, 2]);
  expect(slips[0].lines[0].description).toHaveLength(60);
});

test('Cancel between two writes takes back the slips and the new accounts', async () => {
  let app = await start();
  await bringIn(app, sample('yayoi.txt'));
  const {accounts, subAccounts, oldBooks} = app.books();
  const stopper = new AbortController();
  const job = {
    signal: stopper.signal,
    onProgress: done => done > 0.8 && stopper.abort(),
  };
  const file = ['09', '10', '12'].map(month =>
    paid('研修費', 1, `2026/${month}/01`),
  );
  await expect(bringIn(app, file.join(''), {job})).rejects.toThrow(
    'oldBooks.cancelled',
  );
  app = await app.restart();
  const now = app.books();
  expect([now.accounts, now.subAccounts, now.oldBooks]).toEqual([
    accounts,
    subAccounts,
    oldBooks,
  ]);
  expect(await oldSlips(app)).toHaveLength(4);
});

test('removed slips are gone from the disk, and can be brought in again', async () => {
  let app = await start();
  await bringIn(app, sample('yayoi.txt'));
  app = await app.restart();
  await app.dispatch(removeOldBooks());
  expect(await oldSlips(app)).toEqual([]);
  expect([...app.keyValues.values.values()].join()).not.toContain('店舗家賃');
  expect((await bringIn(app, sample('yayoi.txt'))).entries).toBe(4);
});

test('a file over the limit is refused before it is copied', async () => {
  const app = await start();
  const picked = {name: 'big.csv', size: 51 * 1024 * 1024, copyTo: jest.fn()};
  await expect(app.dispatch(readOldFile(picked, quiet()))).rejects.toThrow(
    'oldBooks.tooLarge',
  );
  expect(picked.copyTo).not.toHaveBeenCalled();
});
