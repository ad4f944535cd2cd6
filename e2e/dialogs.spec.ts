import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {button, expect, field, tab, test, text} from './support/app';

const seed = () =>
  seedWith([slip('payment', TODAY, [line(726, 111, 210, 'Bus')])]);

test('dialogs stack, Escape closes the top one, and Discard closes both', async ({
  openApp,
}) => {
  const page = await openApp({seed: seed()});
  await button(page, 'Settings').click();
  await button(page, /喫茶みどり/).click();
  await field(page, 'Business name').fill('Another name');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Discard')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(field(page, 'Business name')).toBeFocused();
  await expect(field(page, 'Business name')).toHaveValue('Another name');
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog', {includeHidden: true})).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, 'New')).toBeVisible();
});

test('@entry the second half of a double tap reaches nothing, while repeated digits all count', async ({
  openApp,
}) => {
  const page = await openApp({seed: seed(), hasTouch: true});
  const tapQuickly = async (target, times: number, gap: number) => {
    const {x, y, width, height} = await target.boundingBox();
    for (let n = 0; n < times; n++) {
      await page.touchscreen.tap(x + width / 2 + n, y + height / 2);
      await page.waitForTimeout(gap);
    }
  };
  await button(page, 'New').tap();
  await button(page, 'Payment slip').tap();
  await button(page, /^Bus/).tap();
  await expect(button(page, '7')).toBeVisible();
  await page.waitForTimeout(400);
  await tapQuickly(button(page, '7'), 3, 0);
  await tapQuickly(button(page, 'Save'), 2, 80);
  await expect(text(page, '¥777').first()).toBeVisible();
  await expect(tab(page, 'Slips')).toHaveAttribute('aria-selected', 'true');
});
