import type {Page} from '@playwright/test';
import {pdfPages, textsOf} from '~/support/programs/pdfPages';
import {expect, field, tab, text} from './support/app';
import {restoreFrom} from './support/backup';
import {figure} from './support/books';
import {save} from './support/entry';
import {test} from './support/firm';
import {
  JANUARY,
  link,
  setUp,
  writeFromReceipts,
  writeTheMonth,
} from './support/firstSlips';
import {download, enter, inDialog, press} from './support/japanese';
import {openRow, rows} from './support/list';
import {look} from './support/look';

const sum = (amounts: number[]) => amounts.reduce((a, b) => a + b, 0);
const onCash = (side: 'debit' | 'credit') =>
  sum(JANUARY.filter(each => each[side] === 111).map(each => each.amount));
/** The opening cash, the month's entries, and the four slips written from receipts. */
const CLOSING = (
  100_000 +
  onCash('debit') -
  onCash('credit') -
  sum([3300, 2200, 1980, 1980])
).toLocaleString('en');

async function handOver(page: Page, staff: Page) {
  const batch = page.getByTestId('batch').first();
  const send = async () => {
    await tab(page, '会計事務所').click();
    await press(page, '送信');
    await look(page, 'send');
    await press(page, /へ送信$/);
    await expect(batch).toContainText('送信済');
    await tab(staff, '受信箱').click();
    await press(staff, '更新');
    await look(staff, 'inbox');
    await press(staff, /^喫茶ひなた/);
  };
  await send();
  await press(staff, /珈琲館あおい/);
  await look(staff, 'batch');
  await press(staff, '閉じる', '差し戻す');
  await field(staff, '顧問先へのコメント').fill(
    '1月18日の紙カップは、領収書では2,200円です。ご確認ください。',
  );
  await look(staff, 'return');
  await inDialog(staff, '差し戻す').click();
  await expect(text(staff, '差し戻しました')).toBeVisible();

  await press(page, '更新');
  await expect(batch).toContainText('領収書では2,200円です');
  await look(page, 'returned');
  await tab(page, '伝票').click();
  await look(page, 'home-returned');
  await field(page, '伝票を検索').fill('紙カップ');
  await look(page, 'search');
  await openRow(page, '紙カップ');
  await enter(page, '1行目の金額', 2200);
  await look(page, 'entry-returned');
  await save(page);
  await press(page, 'クリア');

  await send();
  await press(staff, '受理');
  await inDialog(staff, '受理').click();
  await expect(text(staff, '受理しました')).toBeVisible();
  await press(page, '更新');
  await expect(batch).toContainText('受理済');
  await look(page, 'accepted');
  await tab(staff, '顧問先').click();
  await look(staff, 'clients');
}

async function readTheBooks(page: Page) {
  await tab(page, 'グラフ').click();
  for (const name of ['日別', '月別売上', '費用の内訳']) {
    await tab(page, name).click();
    await look(page, `graph-${name}`);
  }
  await tab(page, '帳簿').click();
  for (const name of [/^預金/, /^仕訳一覧/, /^仕訳帳/, /^収支表/, /^現金/]) {
    await page.getByRole('tab', {name}).click();
    await look(page, `book-${name.source.slice(1)}`);
  }
  await expect(figure(page, '次月繰越')).toHaveText(`¥${CLOSING}`);
  await press(page, '共有');
  await expect(page.locator('[data-page="1"] canvas')).toBeVisible();
  await look(page, 'pdf');
  const pdf = await download(page, 'PDF保存');
  expect(pdfPages(pdf).flatMap(textsOf)).toContain(CLOSING);
  await press(page, '戻る');
}

async function copyIntoFebruary(page: Page) {
  await page.route('**/preview.json', route =>
    route.fulfill({json: {storageName: 'books', today: '2027-02-26'}}),
  );
  await page.reload();
  await look(page, 'february');
  await press(page, '2027年1月の伝票を選んでコピー');
  await page.getByRole('radio', {name: '振替'}).click();
  await rows(page, '店舗家賃').click();
  await rows(page, '電気料金').click();
  await look(page, 'select');
  await press(page, '月を選んでコピー');
  await field(page, '1件目の金額').fill('31900');
  await look(page, 'copy-several');
  await press(page, 'すべて保存');
  await expect(rows(page)).toHaveText([
    /2月25日.*2月分 店舗家賃/,
    /2月20日.*¥31,900/,
  ]);
  await look(page, 'february-copied');
}

test('a café’s first month, in Japanese, from Setup to a new tablet', async ({
  openApp,
  firm,
}) => {
  // With LOOK it stops for some 200 pictures.
  test.setTimeout(process.env.LOOK ? 0 : 360_000);
  const tablet = () => openApp({locale: 'ja-JP', today: '2027-01-29'});
  const [page, staff] = [await tablet(), await tablet()];
  await setUp(page);
  await link(page, staff, firm);
  await writeTheMonth(page);
  await writeFromReceipts(page);
  await handOver(page, staff);
  await readTheBooks(page);
  await copyIntoFebruary(page);

  await press(page, '設定');
  await look(page, 'settings');
  await press(page, /^バックアップする/);
  await expect(text(page, /^伝票 42件/)).toBeVisible();
  await look(page, 'backup');
  const backup = await download(page, 'ファイルを保存');

  const next = await tablet();
  await restoreFrom(next, backup);
  await expect(text(next, '証憑 3件')).toBeVisible();
  await look(next, 'restore');
  await press(next, '復元する');
  await tab(next, '帳簿').click();
  await expect(figure(next, '次月繰越')).toHaveText(`¥${CLOSING}`);
  await tab(next, '会計事務所').click();
  await look(next, 'restored-firm');
});
