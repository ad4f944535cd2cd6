import type {Page} from '@playwright/test';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {newId} from '@/domain/id';
import {
  button,
  expect,
  expectAccessible,
  field,
  test,
  text,
} from './support/app';

const dialog = (page: Page) => page.getByRole('dialog').last();
const inDialog = (page: Page, name: string | RegExp) =>
  dialog(page).getByRole('button', {name, exact: true});
const choice = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

async function openSettings(page: Page, row?: RegExp) {
  await button(page, 'Settings').click();
  if (row) {
    await button(page, row).click();
  }
}

test('acceptance 2: Settings edits the one business and offers no second', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await openSettings(page);
  await expect(button(page, /^喫茶みどり/)).toHaveCount(1);
  await expect(button(page, /add|new|another|switch|set up/i)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /^喫茶みどり/).click();
  await expect(inDialog(page, /./)).toHaveCount(3);
  await field(page, 'Business name').fill('みどり商店');
  await choice(page, 'Oct').click();
  await button(page, 'Save').click();
  await expect(text(page, /fiscal year starts in Oct/)).toBeVisible();

  await page.reload();
  await expect(text(page, 'みどり商店')).toBeVisible();
  await expect(text(page, 'Set up your business')).toHaveCount(0);
});

test('accounts, sub-accounts and opening balances can be changed', async ({
  openApp,
}) => {
  const page = await openApp({
    seed: seedWith([slip('payment', TODAY, [line(728, 111, 300)])]),
  });
  await openSettings(page, /^喫茶みどり/);
  await expect(text(page, /The fiscal start is fixed/)).toBeVisible();
  await expect(dialog(page).getByRole('radio')).toHaveCount(1);
  await button(page, 'Cancel').click();

  await button(page, /^Accounts/).click();
  await button(page, 'Hide Cash').click();
  await expect(text(page, /cannot be hidden/)).toBeVisible();
  await button(page, 'Add').click();
  await field(page, 'Name').fill('花代');
  await field(page, /^Reading/).fill('はなだい');
  await page.getByRole('radio', {name: /Money we earn/}).click();
  await inDialog(page, 'Add').click();
  await field(page, 'Search accounts').fill('hanada');
  await button(page, /^花代/).click();
  await field(page, 'Name').fill('装花費');
  await page.getByRole('radio', {name: /Something we spend/}).click();
  await button(page, 'Save').click();
  await field(page, 'Search accounts').fill('装花');
  await expect(button(page, /^装花費 .* Expenses/)).toBeVisible();
  await button(page, 'Hide 装花費').click();
  await expect(text(page, 'Hidden')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show 装花費').click();
  await button(page, 'Delete 装花費').click();
  await expect(button(page, /^装花費/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^装花費/)).toBeVisible();
  await field(page, 'Search accounts').fill('728');
  await button(page, 'Delete Supplies').click();
  await expect(
    text(page, /is on a slip, so it cannot be deleted/),
  ).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Sub-accounts/).click();
  await button(page, 'Add').click();
  await field(page, 'Name').fill('駅前店');
  await inDialog(page, 'Add').click();
  await expect(text(page, /Choose the account that/)).toBeVisible();
  await button(page, 'Choose an account').click();
  await field(page, 'Search accounts').fill('装花');
  await inDialog(page, /^装花費/).click();
  await inDialog(page, 'Add').click();
  await expect(button(page, '駅前店 装花費')).toBeVisible();
  await button(page, 'Add').click();
  await choice(page, 'Paste a list').click();
  await button(page, 'Choose an account').click();
  await field(page, 'Search accounts').fill('装花');
  await inDialog(page, /^装花費/).click();
  await field(page, 'Names, one a line').fill(
    '駅前店\n珊瑚堂\tさんごどう\tS1\n本店',
  );
  await inDialog(page, 'Add').click();
  await expect(text(page, 'Added: 2. Already there: 1')).toBeVisible();
  await field(page, 'Search sub-accounts').fill('sango');
  await button(page, 'Delete 珊瑚堂').click();
  await expect(text(page, /Nothing matches/)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Opening balances').click();
  await button(page, 'Cash ¥100,000').click();
  await field(page, 'Opening balance').fill('12.5');
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toBeVisible();
  await field(page, 'Opening balance').fill('１２万円');
  await button(page, 'Save').click();
  await expect(button(page, 'Cash ¥120,000')).toBeVisible();
});

test('phrases are pasted, found, edited and deleted among 5,000', async ({
  openApp,
}) => {
  const phrases = Array.from({length: 5000}, (_, n) => ({
    id: newId(),
    accountId: null,
    text: `定型 ${n}`,
  }));
  const page = await openApp({seed: seedWith([], {}, {phrases})});
  await openSettings(page, /^Phrases/);
  await button(page, 'Add').click();
  await choice(page, 'Paste a list').click();
  await field(page, 'Phrases, one a line').fill('コピー用紙\n\n定型 7\n 切手 ');
  await button(page, 'Cancel').click();
  await expect(text(page, 'Discard what you typed?')).toBeVisible();
  await inDialog(page, 'Cancel').click();
  await inDialog(page, 'Add').click();
  await expect(text(page, 'Added: 2. Already there: 1')).toBeVisible();
  expect(await button(page, /^Delete /).count()).toBeLessThan(200);

  await field(page, 'Search phrases').fill('kopi');
  await button(page, /^コピー用紙/).click();
  await field(page, 'Phrase').fill('コピー代');
  await button(page, 'Save').click();
  await button(page, 'Delete コピー代').click();
  await expect(text(page, /Nothing matches/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, 'コピー代 Any account')).toBeVisible();
  await expectAccessible(page);
});

test('language and dark mode follow the device until chosen, and are kept', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith(), colorScheme: 'dark'});
  await openSettings(page);
  await expect(text(page, 'Accounts')).toHaveCSS('color', 'rgb(224, 224, 224)');
  await choice(page, 'Light').click();
  await choice(page, '日本語').click();
  await expect(text(page, '勘定科目')).toHaveCSS('color', 'rgb(51, 51, 51)');
  await expectAccessible(page);
  await page.reload();
  await button(page, '設定').click();
  await expect(choice(page, 'ライト')).toBeChecked();
});
