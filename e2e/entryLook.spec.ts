import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {button, expect, expectAccessible, SIZES, test} from './support/app';
import {rows} from './support/list';

const LONG = '株式会社みどり商事 営業部ほか三名との打合せ '
  .repeat(3)
  .slice(0, 60);
const MOST = 9_999_999_999;
const seed = seedWith([
  slip('payment', TODAY, [line(725, 111, MOST, LONG)]),
  slip('transfer', TODAY, [line(213, 121, MOST, LONG)]),
]);

const LOOKS = [
  ['a tablet', SIZES.landscape, 'ja-JP', 'light'],
  ['an upright tablet', SIZES.portrait, 'en-GB', 'dark'],
  ['a phone', SIZES.phone, 'ja-JP', 'dark'],
  ['a phone on its side', {width: 844, height: 390}, 'en-GB', 'light'],
] as const;

for (const [name, viewport, locale, colorScheme] of LOOKS) {
  test(`@entry on ${name} the longest values fit, Save is in reach, and axe finds nothing`, async ({
    openApp,
  }) => {
    const page = await openApp({seed, viewport, locale, colorScheme});
    const input = page.locator('#slipCell');
    const expectClear = async () => {
      await expect(input).toBeInViewport({ratio: 0.95});
      // Text too long for the input's one line is shown whole beneath it.
      if (await input.evaluate(each => each.scrollWidth > each.clientWidth)) {
        await expect(
          page.getByTestId('line-1').getByText(LONG).filter({visible: true}),
        ).toBeInViewport({ratio: 0.9});
      }
      await expect(button(page, /^(Save|保存)$/)).toBeInViewport({ratio: 1});
      await button(page, /^(Save|保存)$/).click({trial: true});
    };
    for (const at of [0, 1]) {
      await rows(page).nth(at).getByRole('button').first().click();
      await expect(button(page, '000')).toBeInViewport({ratio: 1});
      await expect(button(page, '7')).toBeInViewport({ratio: 1});
      await expectClear();
      const cells = at
        ? [/^(Description, line 1|1行目の摘要)/, /^(Date|日付):/]
        : [
            /^(Description, line 1|1行目の摘要)/,
            /^(Account, line 1|1行目の勘定科目)/,
          ];
      await expectAccessible(page);
      for (const cell of cells) {
        await page.getByLabel(cell).filter({visible: true}).click();
        await expectClear();
      }
      await expectAccessible(page);
      await button(page, /^(Cancel|キャンセル)$/).click();
    }
  });
}
