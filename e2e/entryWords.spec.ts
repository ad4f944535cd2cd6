import type {Page} from '@playwright/test';
import {seedWith} from '~/support/books/seeds';
import {button, expect, field, test, text} from './support/app';
import {
  cell,
  expectLine,
  keyIn,
  pick,
  save,
  tapKeys,
  write,
} from './support/entry';
import {rows, startSlip} from './support/list';

/** Types kana into the focused input and converts them, through the browser's own IME events. */
async function convert(page: Page, kana: string, written: string) {
  const session = await page.context().newCDPSession(page);
  for (let end = 1; end <= kana.length; end++) {
    await session.send('Input.imeSetComposition', {
      text: kana.slice(0, end),
      selectionStart: end,
      selectionEnd: end,
    });
  }
  await session.send('Input.insertText', {text: written});
}

const listed = (page: Page, name: RegExp) =>
  page.getByTestId('panel').getByRole('button', {name});

test('@entry everyday words find accounts, and settle a new business’s tax', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await startSlip(page, 'payment');
  await write(page, 'Account', 'げんせん');
  await expect(listed(page, /^Withholdings “源泉”/)).toBeVisible();
  await write(page, 'Account', '山田様 香典');
  await listed(page, /^Entertainment “香典”/).click();
  await expectLine(page, {Description: '山田様 香典', Tax: 'Out of scope'});
  await keyIn(page, '5000');

  await write(page, 'Description', '日経新聞 1月分', 2);
  await listed(page, /^Books and Newspapers/).click();
  await expectLine(page, {Tax: 'Reduced 8%'}, 2);
  await keyIn(page, '4900');
  await save(page);
  await expect(rows(page)).toHaveText([/¥9,900/]);
});

test('@entry the kana typed for a bank, a sub-account or a phrase find it afterwards', async ({
  openApp,
}) => {
  const page = await openApp();
  await field(page, 'Business name').fill('珊瑚商店');
  await field(page, /^Bank account 1$/).click();
  await convert(page, 'るりぎんこう', '瑠璃銀行');
  await expect(text(page, 'Reading: るりぎんこう')).toBeVisible();
  await button(page, 'Start').click();

  await startSlip(page, 'transfer');
  await pick(page, 'Credit account', 'るり');
  await pick(page, 'Debit account', '734');
  await cell(page, 'Debit sub-account').click();
  await convert(page, 'ひすいかい', '翡翠会');
  await listed(page, /Add the sub-account/).click();
  await expect(field(page, 'Description, line 1')).toBeFocused();
  await convert(page, 'こはくさい', '琥珀祭');
  await button(page, 'Save as phrase').click();
  await expect(text(page, 'Saved as a phrase')).toBeVisible();
  await write(page, 'Amount', '3000');
  await page.keyboard.press('Enter');

  await pick(page, 'Debit account', 'kohaku', 2);
  await pick(page, 'Debit sub-account', 'ひすい', 2);
  await expectLine(page, {'Credit account': '瑠璃銀行'});
  await expectLine(
    page,
    {'Debit sub-account': '翡翠会', Description: '琥珀祭'},
    2,
  );
});

test('@entry the keypad adds tax as a till does, gives the rest, and offers a way out of a refusal', async ({
  openApp,
}) => {
  const page = await openApp({seed: seedWith()});
  await startSlip(page, 'payment');
  const amountOn = async (line: number, keys: string[]) => {
    await pick(page, 'Account', '728', line);
    await cell(page, 'Amount', line).click();
    await tapKeys(page, keys);
  };
  await amountOn(1, [...'198', '+10% tax', '+8% tax', 'Next line']);
  await amountOn(2, [...'298', '+8% tax', 'Next line']);
  await expectLine(page, {Amount: '213', Tax: 'Reduced 8%'});
  await expectLine(page, {Amount: '322'}, 2);

  await amountOn(3, [...'12347×.7']);
  await expect(listed(page, /^Round down ¥8,642/)).toBeVisible();
  await listed(page, /^Round up ¥8,643/).click();
  await tapKeys(page, ['Next line']);

  await amountOn(4, [...'−143']);
  await button(page, 'Save').click();
  await expect(text(page, /Amount must be at least 1/)).toBeVisible();
  await button(page, 'Take it off line 3').click();
  await expectLine(page, {Amount: '8,500'}, 3);

  await amountOn(4, ['Rest', ...'1', '00', '00', 'Next']);
  await expect(text(page, /¥965 short of the receipt’s total/)).toBeVisible();
  await cell(page, 'Amount', 4).click();
  await tapKeys(page, ['Rest']);
  await expectLine(page, {Amount: '965'}, 4);
  await save(page);
  await expect(rows(page)).toHaveText([/¥10,000/]);
});
