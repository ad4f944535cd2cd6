import type {Page} from '@playwright/test';
import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {line, seedWith, slip} from '~/support/books/seeds';
import {dayIn} from '@/domain/calendar';
import {expect, field, tab, text} from '../support/app';
import {cafeMonth, tillReceipt} from '../support/cafe';
import {keyIn, save} from '../support/entry';
import {test} from '../support/firm';
import {link} from '../support/firstSlips';
import {enter, inDialog, press} from '../support/japanese';
import {startSlip} from '../support/list';
import {settled} from '../support/look';
import {importScans} from '../support/receipts';

/** In the past, or the firm's server would flag the slips' dates. */
const TODAY = '2026-03-19';

const books = () =>
  seedWith(
    [1, 2, 3]
      .flatMap(month =>
        cafeMonth(month).map(({type, day, debit, credit, ...entry}) =>
          slip(type, dayIn(`2026-0${month}`, day), [
            line(debit, credit, entry.amount, entry.description, {
              taxCategory:
                type === 'purchase'
                  ? 'reduced8'
                  : Math.max(debit, credit) < 500 || debit === 712
                    ? 'outOfScope'
                    : 'taxable10',
            }),
          ]),
        ),
      )
      .filter(({date}) => date <= TODAY),
    {name: '喫茶ひなた', entityType: 'sole', fiscalStartMonth: 1},
  );

/** ImageMagick's 256 colours make a picture a third of the size. */
async function take(page: Page, name: string) {
  await expect(page.locator('[aria-live=polite][role=status]')).toBeHidden();
  await settled(page);
  const file = path.resolve(__dirname, `../../screenshots/${name}.png`);
  execFileSync(
    'convert',
    ['-', '-strip', '+dither', '-colors', '256', `PNG8:${file}`],
    {
      input: await page.screenshot(),
    },
  );
}

test('the README’s pictures', async ({openApp, firm}) => {
  const page = await openApp({locale: 'ja-JP', today: TODAY, seed: books()});
  const staff = await openApp({locale: 'ja-JP'});
  await link(page, staff, firm);

  await tab(page, '伝票').click();
  await startSlip(page, 'payment');
  await press(page, '証憑を添付');
  await importScans(page, [
    await tillReceipt(page, '珈琲館あおい', '2026年3月19日', [
      ['ブレンド 3点', 1980],
      ['フィルター 4箱', 1320],
    ]),
  ]);
  await expect(page.getByRole('dialog')).toBeHidden();
  await enter(page, '1行目の勘定科目', 'かいぎ');
  await press(page, 'ガイド');
  const answer = async (...answers: string[]) => {
    for (const each of answers) {
      await page.keyboard.insertText(each);
      await page.keyboard.press('Enter');
    }
  };
  await answer('珈琲館あおい', '北丘牧場');
  await take(page, 'guided');
  await answer('2', '3', '商談');
  await enter(page, '1行目の金額', 1980);
  await enter(page, '2行目の勘定科目', 'しょうもう');
  await enter(page, '2行目の摘要', 'ペーパーフィルター');
  await field(page, '2行目の金額').fill('1,320');
  await take(page, 'entry');
  await save(page);
  await press(page, '明日にする');
  await take(page, 'home');

  await press(page, 'まとめて入力');
  await field(page, '1件目の金額').click();
  await keyIn(page, '31900');
  await take(page, 'grid');
  await press(page, '破棄');
  await inDialog(page, '破棄').click();

  await press(page, '新規', '給与');
  await field(page, '日付').fill('2026/03/25');
  await field(page, '氏名').click();
  await keyIn(page, '佐藤', '96000', '510');
  await press(page, '従業員を追加');
  await expect(field(page, '氏名')).toBeFocused();
  await keyIn(page, '高橋', '320000', '6750', '44820', '15200', '1800');
  await take(page, 'payroll');
  await page.reload();

  await tab(page, '帳簿').click();
  await press(page, '前の月');
  await take(page, 'cash-book');

  await tab(page, '会計事務所').click();
  await press(page, '送信', /へ送信$/);
  await expect(text(page, '送信する伝票はありません')).toBeVisible();
  await expect(page.getByTestId('batch')).toContainText('送信済');
  await tab(staff, '受信箱').click();
  await press(staff, '更新', /^喫茶ひなた/);
  await expect(staff.getByTestId('sent-slip').first()).toBeVisible();
  await take(staff, 'inbox');
});
