import type {Page} from '@playwright/test';
import {seedWith} from '~/support/books/seeds';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from './support/app';
import {expectLine, save, write} from './support/entry';
import {openRow, rows, startSlip} from './support/list';
import {look} from './support/look';

const HEADER =
  '取引No,取引日,借方勘定科目,借方補助科目,借方税区分,借方金額(円),貸方勘定科目,貸方補助科目,貸方金額(円),摘要';
const JOURNAL = [
  HEADER,
  ...[9, 10, 11, 12].map(
    month =>
      `${month},2026/${month}/5,賃借料,,課税仕入 10%,132000,普通預金,城南信用金庫,132000,${month}月分 店舗家賃`,
  ),
  '20,2026/12/10,研修費,,課税仕入 10%,8800,現金,,8800,焙煎セミナー',
  '21,2026/12/11,謎の勘定,,対象外,100,現金,,100,不明',
  '22,2026/12/32,雑費,,対象外,100,現金,,100,',
].join('\r\n');

async function chooseFile(page: Page, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose a(nother)? file$/).click();
  const buffer = Buffer.from(contents);
  await (
    await chooser
  ).setFiles({name: '仕訳帳.csv', mimeType: 'text/csv', buffer});
}

test('@copy past slips come in once, can be copied at once, and can be removed', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await button(page, 'Settings').click();
  await button(page, /^Bring in past slips/).click();
  await look(page, 'old-start');
  await chooseFile(page, '%PDF-1.7');
  await expect(text(page, /^This is a PDF or a picture/)).toBeVisible();

  await chooseFile(page, JOURNAL);
  await expect(text(page, 'New entries: 6')).toBeVisible();
  await expect(text(page, 'Row 8')).toBeVisible();
  await expect(text(page, /“2026\/12\/32” is not a date/)).toBeVisible();
  await button(page, /^謎の勘定/).click();
  await look(page, 'old-choice');
  await button(page, 'Leave its entries out').click();
  await button(page, /^Accounts that were matched/).click();
  await expectAccessible(page);
  await look(page, 'old-settle');
  await button(page, 'Bring in').click();
  await expect(text(page, /^Entries brought in: 5/)).toBeVisible();
  await look(page, 'old-done');
  await chooseFile(page, JOURNAL);
  await expect(
    text(page, 'Already here, and not added again: 5'),
  ).toBeVisible();

  await page.reload();
  await expect(text(page, '1月分 店舗家賃')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await look(page, 'old-due');
  await field(page, 'Search slips').fill('セミナー');
  await expect(rows(page)).toHaveText([/焙煎セミナー.*Old books/]);
  await openRow(page, 'セミナー');
  await look(page, 'old-found');
  await page.getByRole('dialog').getByRole('button', {name: 'Copy'}).click();
  await expectLine(page, {Account: '研修費', Amount: '8,800'});
  await look(page, 'old-copy');
  await save(page);

  await button(page, 'Settings').click();
  await button(page, /^Bring in past slips/).click();
  await button(page, 'Remove').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Remove'}).click();
  await expect(text(page, 'The past slips were removed')).toBeVisible();
  await page.reload();
  await expect(rows(page)).toHaveText([
    /No\. ?1.*焙煎セミナー|焙煎セミナー.*No\. ?1/,
  ]);
  await expect(text(page, '1月分 店舗家賃')).toBeHidden();
});

test('@copy Setup leads on to past slips, which teach the first slip', async ({
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Bring in past slips').click();
  await field(page, 'Business name').fill('喫茶みどり');
  await look(page, 'old-setup');
  await button(page, 'Bring in past slips').click();
  await chooseFile(page, JOURNAL);
  await button(page, 'Bring in').click();
  await button(page, 'Done').click();
  await expect(text(page, '1月分 店舗家賃')).toBeVisible();
  await startSlip(page, 'payment');
  await write(page, 'Description', '焙煎');
  await page.getByText('セミナー').filter({visible: true}).first().click();
  await expectLine(page, {Account: '研修費', Description: '焙煎セミナー'});
});
