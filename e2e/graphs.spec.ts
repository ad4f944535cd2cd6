import type {Page} from '@playwright/test';
import {line, seedWith, slip} from '~/support/books/seeds';
import {
  button,
  expect,
  expectAccessible,
  SIZES,
  tab,
  test,
  text,
} from './support/app';
import {openGraph, savedPdf} from './support/books';

const marchAndApril = () => [
  slip('sales', '2026-03-15', [line(111, 511, 50_000)]),
  slip('sales', '2026-04-10', [line(111, 511, 20_000)]),
];

const value = (page: Page, name: string) =>
  page.getByRole('listitem', {name, exact: true});

/** Each bar's height, under its month and the value written above it. */
const bars = (page: Page) =>
  page.getByRole('img', {name: /^Monthly sales/}).evaluate(picture => {
    const labels = [...picture.querySelectorAll('text')];
    const found = [...picture.querySelectorAll('polygon')].flatMap(shape => {
      const {x, width, height} = shape.getBBox();
      const words = labels
        .filter(
          label => Math.abs(+label.getAttribute('x')! - x - width / 2) < 1,
        )
        .map(label => label.textContent);
      return words.length === 2 && height > 2
        ? [[words.join(' '), height]]
        : [];
    });
    return Object.fromEntries(found) as Record<string, number>;
  });

const expectBars = (page: Page, names: string[]) =>
  expect.poll(async () => Object.keys(await bars(page))).toEqual(names);

test('acceptance 8: the monthly graph reads 50,000 for March and 20,000 for April', async ({
  openApp,
}) => {
  const page = await openApp({
    today: '2026-05-01',
    seed: seedWith(marchAndApril(), {entityType: 'sole', fiscalStartMonth: 1}),
  });
  await openGraph(page, 'Monthly sales');
  await expectBars(page, ['Mar 50,000', 'Apr 20,000']);
  const heights = await bars(page);
  expect(heights['Apr 20,000'] / heights['Mar 50,000']).toBeCloseTo(0.4);
  await expect(value(page, 'March 2026, Sales 50,000')).toBeVisible();
  await expectAccessible(page);
  expect((await savedPdf(page)).texts).toEqual(
    expect.arrayContaining(['Monthly sales', '50,000', '20,000', '70,000']),
  );
});

test('acceptance 8: with an April start, March is across the year switch', async ({
  openApp,
}) => {
  const page = await openApp({
    today: '2026-05-01',
    seed: seedWith(marchAndApril()),
  });
  await openGraph(page, 'Monthly sales');
  await expectBars(page, ['Apr 20,000']);
  await button(page, 'Previous year').click();
  await expectBars(page, ['Mar 50,000']);
  await button(page, 'Previous year').click();
  await expect(text(page, /^No sales in this fiscal year/)).toBeVisible();
});

test('the daily graph and the pie give their values on a phone in the dark', async ({
  openApp,
}) => {
  const page = await openApp({
    viewport: SIZES.phone,
    colorScheme: 'dark',
    seed: seedWith([
      slip('sales', '2027-01-05', [line(111, 511, 8000)]),
      slip('payment', '2027-01-05', [
        line(728, 111, 3000),
        line(725, 111, 1000),
        line(112, 111, 20_000),
      ]),
    ]),
  });
  await openGraph(page, 'Daily');
  await expect(
    value(page, '5 Jan (Tue), Sales 8,000, Cash spending 4,000'),
  ).toBeVisible();
  await tab(page, 'Expenses').click();
  await expect(
    value(page, '1. Supplies, Amount 3,000, Per cent 75.0%'),
  ).toBeVisible();
  await expectAccessible(page);
});
