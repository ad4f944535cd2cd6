import type {Page} from '@playwright/test';
import {meeting} from '~/support/books/guidedSamples';
import {PASSWORD} from '~/support/standIns/testServer';
import {formatInviteCode} from '@/domain/api/inviteCode';
import {defaultChart} from '@/domain/chart/defaultChart';
import {newId} from '@/domain/id';
import {
  button,
  expect,
  expectAccessible,
  field,
  tab,
  text,
} from './support/app';
import {signInAsStaff, test, type Firm} from './support/firm';

async function openTab(page: Page, firm: Firm, name: string) {
  await signInAsStaff(page, firm);
  await tab(page, name).click();
}

const dialog = (page: Page) => page.getByRole('dialog');

test('@guided staff write a template for an account that a client added', async ({
  openApp,
  server,
  firm,
}) => {
  const added = {
    ...defaultChart('sole')[0],
    id: newId(),
    code: '790',
    name: '試食費',
    englishName: '',
  };
  await server.createClient(firm, {}, [added]);
  const page = await openApp();
  await openTab(page, firm, 'Templates');
  await button(page, 'New template').click();
  await button(page, 'Publish').click();
  await expect(text(page, 'Give the template a name')).toBeVisible();

  await button(page, 'Account: Choose an account').click();
  await field(page, 'Search by name, code or client').fill('みどり');
  await button(page, '790 試食費 Only for 喫茶みどり').click();
  await field(page, 'Name').fill('試食');
  await field(page, 'Question 1').fill('品名');
  for (const prompt of ['備考', '人数', '場所']) {
    await button(page, 'Add a question').click();
    await page.keyboard.insertText(prompt);
  }
  await page
    .getByRole('radiogroup', {name: 'Answer to question 3'})
    .getByText('Number')
    .click();
  await page
    .getByRole('radiogroup', {name: 'Answer to question 4'})
    .getByText('Choice')
    .click();
  await expect(
    text(page, 'Question 4 needs at least one choice').first(),
  ).toBeVisible();
  await field(page, 'Choices for question 4, one to a line').fill('店内\n催事');

  const pattern = field(page, 'Pattern');
  await button(page, '{1} 品名').click();
  await button(page, '{2} 備考').click();
  await page.keyboard.insertText(' 計名');
  await page.keyboard.press('ArrowLeft');
  await button(page, '{3} 人数').click();
  await expect(pattern).toHaveValue('{1} {2} 計{3}名');
  await expect(
    text(page, 'The pattern does not use question 4').first(),
  ).toBeVisible();
  await pattern.press('End');
  await page.keyboard.insertText(' ｛４｝');
  await button(page, 'Delete question 2').click();
  await button(page, 'Delete').click();
  await button(page, 'Move question 3 up').click();
  await expect(pattern).toHaveValue('{1} 計{3}名 {2}');
  await expectAccessible(page);

  await button(page, 'Try it').click();
  await field(page, '品名').fill('焼菓子');
  await button(page, 'Next').click();
  await page.getByRole('radio', {name: '催事'}).click();
  await button(page, '8').click();
  await button(page, 'Finish').click();
  await expect(text(page, '焼菓子 計8名 催事')).toBeVisible();
  await button(page, 'Close').click();

  await button(page, 'Back').click();
  await expect(text(page, 'Discard what you typed?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Publish').click();
  await expect(button(page, /^試食 Version 1/)).toBeVisible();
  expect(await firm.staff.api.templates()).toMatchObject([
    {
      accountId: added.id,
      pattern: '{1} 計{3}名 {2}',
      questions: [
        {prompt: '品名'},
        {choices: ['店内', '催事']},
        {kind: 'number'},
      ],
    },
  ]);
});

test('@guided a colleague’s edit is a conflict that keeps what was typed', async ({
  openApp,
  firm,
}) => {
  const {api} = firm.staff;
  await api.publishTemplate({...meeting(), baseVersion: 0});
  const page = await openApp();
  await openTab(page, firm, 'Templates');
  await button(page, /^Meeting Version 1/).click();
  const long = `${'打合せ'.repeat(8)} {1} {2} {3} {4} {5}`;
  await field(page, 'Pattern').fill(long);
  await expect(
    text(page, /^About 64 characters, so the end is likely/),
  ).toBeVisible();

  const theirs = '{5} {4} {3} {2} {1}';
  await api.publishTemplate({...meeting({pattern: theirs}), baseVersion: 1});
  await button(page, 'Publish').click();
  await expect(dialog(page)).toContainText(theirs);
  await button(page, 'Close').click();
  await expect(field(page, 'Pattern')).toHaveValue(long);
  await button(page, 'Publish').click();
  await button(page, 'Publish mine in its place').click();
  await button(page, /^Meeting Version 3/).click();

  await field(page, 'Pattern').fill('{1}{2}{3}{4}{5}');
  await api.publishTemplate({...meeting({pattern: theirs}), baseVersion: 3});
  await button(page, 'Publish').click();
  await button(page, 'Discard my edits and open theirs').click();
  await expect(field(page, 'Pattern')).toHaveValue(theirs);
  await field(page, 'Name').fill('捨てる');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Meeting Version 4/)).toBeVisible();
});

test('@guided staff adopt the starter set, then duplicate and withdraw a template', async ({
  openApp,
  firm,
}) => {
  const page = await openApp();
  await openTab(page, firm, 'Templates');
  await button(page, 'Adopt the starter set').click();
  await expect(button(page, /^Actions for/)).toHaveCount(8);
  await expectAccessible(page);

  await button(page, 'Actions for Dining').click();
  await button(page, 'Duplicate').click();
  await button(page, 'Publish').click();
  await button(page, 'Actions for Dining').click();
  await button(page, 'Withdraw').click();
  await expect(text(page, 'Withdraw “Dining”?')).toBeVisible();
  await button(page, 'Withdraw').click();
  await expect(
    button(page, 'Add starter templates (1 not in use)'),
  ).toBeVisible();
  await field(page, 'Search').fill('kousai');
  await expect(button(page, /^Actions for/)).toHaveCount(2);
  await expect(button(page, 'Actions for Dining (copy)')).toBeVisible();
});

test('@guided staff find a client, reset their password, unlink them and change the code', async ({
  openApp,
  server,
  firm,
}) => {
  const {email} = await server.createClient(firm);
  await server.createClient(firm, {name: '港南電機'});
  const page = await openApp({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openTab(page, firm, 'Clients');
  await field(page, 'Search clients').fill('ﾐﾄﾞﾘ');
  await expect(button(page, /^港南電機/)).toBeHidden();
  await expectAccessible(page);

  await button(page, /^喫茶みどり/).click();
  await button(page, 'Reset password').click();
  await expect(text(page, 'Reset the password of 喫茶みどり?')).toBeVisible();
  await button(page, 'Reset password').click();
  const shared = () => page.evaluate(() => navigator.clipboard.readText());
  await dialog(page).getByRole('button', {name: 'Share'}).click();
  await expect(text(page, 'Password copied')).toBeVisible();
  const {login} = server.api();
  await expect(login({email, password: PASSWORD})).rejects.toThrow();
  await login({email, password: await shared()});
  await button(page, 'Done').click();

  await button(page, /^喫茶みどり/).click();
  await button(page, 'Unlink').click();
  await expect(text(page, 'Unlink 喫茶みどり?')).toBeVisible();
  await button(page, 'Unlink').click();
  await expect(button(page, /^喫茶みどり.*Unlinked/)).toBeVisible();

  await button(page, 'Change code').click();
  await dialog(page).getByRole('button', {name: 'Change code'}).click();
  await expect(text(page, formatInviteCode(firm.inviteCode))).toBeHidden();
  await button(page, 'Share').click();
  await expect(text(page, 'Invitation copied')).toBeVisible();
  const {inviteCode} = await firm.staff.api.firm();
  expect((await shared()).replaceAll(' ', '')).toContain(inviteCode);
  expect(await shared()).toContain(firm.address);

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(button(page, /firm staff/i)).toBeVisible();
});
