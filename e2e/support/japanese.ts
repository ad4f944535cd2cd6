import type {Page} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {FIXED_SIDE} from '@/domain/slips/slip';
import {button, field} from './app';
import type {Entry} from './cafe';
import type {Firm} from './firm';

/** Replaces the text of a cell in the slip, and presses Enter. */
export async function enter(page: Page, name: string, typed: string | number) {
  await page
    .getByLabel(RegExp(`^${name}(:|$)`))
    .filter({visible: true})
    .click();
  await field(page, name).fill(String(typed));
  await page.keyboard.press('Enter');
}

/** Fills in an empty slip. Sales and purchases are left on cash. */
export async function fillSlip(page: Page, entry: Entry) {
  await enter(page, '日付', entry.day);
  if (entry.type === 'transfer') {
    await enter(page, '1行目の借方科目', entry.debit);
    await enter(page, '1行目の貸方科目', entry.credit);
  } else if (FIXED_SIDE[entry.type]?.role === 'cash') {
    const free = entry.type === 'payment' ? entry.debit : entry.credit;
    await enter(page, '1行目の勘定科目', free);
  }
  await enter(page, '1行目の摘要', entry.description);
  await enter(page, '1行目の金額', entry.amount);
}

export async function fillLogin(
  page: Page,
  firm: Firm,
  {email, password}: {email: string; password: string},
) {
  await field(page, 'サーバーアドレス').fill(firm.address);
  await field(page, 'メールアドレス').fill(email);
  await page.getByLabel('パスワード', {exact: true}).fill(password);
}

export const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});

export const press = async (page: Page, ...names: (string | RegExp)[]) => {
  for (const name of names) {
    await button(page, name).click();
  }
};

export async function download(page: Page, name: string): Promise<Buffer> {
  const saving = page.waitForEvent('download');
  await press(page, name);
  return readFileSync(await (await saving).path());
}
