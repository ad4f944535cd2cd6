import type {Page} from '@playwright/test';
import {button, expect, field} from './app';

/** The English name of a cell: cell(page, 'Amount'), cell(page, 'Debit account', 2). */
export const cell = (page: Page, name: string, line = 1) =>
  page
    .getByLabel(new RegExp(`^${name}, line ${line}(:|$)`))
    .filter({visible: true});

/** Enters the cell and replaces its text. */
export async function write(page: Page, name: string, typed: string, line = 1) {
  await cell(page, name, line).click();
  await field(page, `${name}, line ${line}`).fill(typed);
}

/** Searches a pick-list and takes its first match. */
export async function pick(page: Page, name: string, typed: string, line = 1) {
  await write(page, name, typed, line);
  await page.keyboard.press('Enter');
}

export async function fillLine(
  page: Page,
  {account, description, amount}: Record<string, string>,
  line = 1,
) {
  if (account) {
    await pick(page, 'Account', account, line);
  }
  if (description) {
    await write(page, 'Description', description, line);
  }
  if (amount) {
    await write(page, 'Amount', amount, line);
  }
}

export async function tapKeys(page: Page, keys: Iterable<string>) {
  for (const name of keys) {
    await page
      .getByRole('group', {name: /^(Keypad|テンキー)$/})
      .getByRole('button', {name, exact: true})
      .click();
  }
}

/** Saves, and waits to be back on the tabs. */
export async function save(page: Page) {
  await button(page, /^(Save|保存)$/).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
}

/** The chips of one group in the panel, such as "Usual entries". */
export const chips = (page: Page, group: string) =>
  page.getByRole('group', {name: group}).getByRole('button');

/** Types on a hardware keyboard, with Enter after each text. */
export async function keyIn(page: Page, ...texts: string[]) {
  for (const typed of texts) {
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
  }
}

/** What each of the named cells of a line holds, whether or not it is the active one. */
export async function expectLine(
  page: Page,
  cells: Record<string, string>,
  line = 1,
) {
  for (const [name, words] of Object.entries(cells)) {
    await expect
      .poll(
        () =>
          cell(page, name, line).evaluate(each =>
            each.id === 'slipCell'
              ? (each as HTMLInputElement).value ||
                each.getAttribute('placeholder')
              : each.textContent,
          ),
        {message: `${name}, line ${line}`},
      )
      .toBe(words);
  }
}

/** `take` gives the number of touches since it was last called. */
export async function countTaps(page: Page) {
  const count = await page.evaluateHandle(() => {
    const seen = {taps: 0};
    addEventListener('touchstart', () => seen.taps++, true);
    return seen;
  });
  return {
    take: () =>
      count.evaluate(seen => {
        const {taps} = seen;
        seen.taps = 0;
        return taps;
      }),
  };
}
