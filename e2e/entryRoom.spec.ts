import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {button, expect, SIZES, test, text} from './support/app';
import {cell, keyIn} from './support/entry';
import {openRow} from './support/list';

const NOTE =
  'The guests and their company are missing.\nPlease add the head count too.\nThe second receipt is unreadable.\nSend it again by Friday, with the original.';

/** Full, returned with a long note, and overdrawing the cash. */
const seed = () =>
  seedWith([
    slip(
      'payment',
      TODAY,
      [1, 2, 3, 4, 5, 6, 7].map(at =>
        line(725, 111, at * 9000, `Dinner ${at}`),
      ),
      {status: 'returned', returnNote: NOTE},
    ),
  ]);

/** Wholly inside every box that clips it. */
const expectInView = locator => expect(locator).toBeInViewport({ratio: 0.97});

for (const [name, viewport] of [
  ['the smallest phone', {width: 360, height: 640}],
  ['a tablet', SIZES.landscape],
] as const) {
  test(`@entry on ${name} the paper scrolls to the active line, and no notice hides it, a key or Save`, async ({
    openApp,
  }) => {
    const page = await openApp({seed: seed(), viewport});
    await openRow(page, 'Dinner 1');
    const expectRoomFor = async (at: number) => {
      await expect(cell(page, 'Amount', at)).toBeFocused();
      await expectInView(page.getByTestId(`line-${at}`));
      await expectInView(cell(page, 'Amount', at));
      for (const key of ['7', '9', '0', 'Next line', 'Save']) {
        await expectInView(button(page, key));
      }
    };
    await expectRoomFor(1);
    for (let at = 1; at < 7; at++) {
      await keyIn(page, '', '');
    }
    await expectRoomFor(7);
    await keyIn(page, '');
    await expect(text(page, /^That was the last line/)).toBeVisible();
    await page.keyboard.press('Shift+Tab');
    await expectRoomFor(7);

    if (viewport.width === 360) {
      await button(page, /\+2 more/).click();
      await expect(page.getByRole('dialog')).toContainText('by Friday');
      await button(page, 'Close').click();
      await button(page, 'Put the keypad and lists away').click();
      await expect(button(page, '7')).toHaveCount(0);
      await expectInView(page.getByTestId('line-6'));
      await cell(page, 'Amount', 6).click();
      await expectRoomFor(6);
    }
  });
}
