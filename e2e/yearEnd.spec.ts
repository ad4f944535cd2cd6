import type {Page} from '@playwright/test';
import Encoding from 'encoding-japanese';
import {unzipSync} from 'fflate';
import Papa from 'papaparse';
import {dayIn} from '@/domain/calendar';
import {plantFormat1} from '~/support/books/plantFormat1';
import {line, seedWith, slip} from '~/support/books/seeds';
import {memoryStore} from '~/support/standIns/memoryStore';
import {button, expect, field, tab, text} from './support/app';
import {figure} from './support/books';
import {tillReceipt} from './support/cafe';
import {keyIn, save} from './support/entry';
import {test} from './support/firm';
import {link} from './support/firstSlips';
import {download, enter, inDialog, press} from './support/japanese';
import {openRow} from './support/list';
import {look} from './support/look';
import {importScans} from './support/receipts';
import {storeValues} from './support/storage';

const UNTAXED = {taxCategory: 'outOfScope'} as const;

/** Written up to the end of November. Today is 6 January. */
const booksOfFirstRelease = () =>
  seedWith(
    [
      ...[28_600, 27_500, 29_700].flatMap((power, at) => {
        const month = 9 + at;
        const paid = (day, ...entry: Parameters<typeof line>) =>
          slip('transfer', dayIn(`2026-${`0${month}`.slice(-2)}`, day), [
            line(...entry),
          ]);
        return [
          paid(18, 732, 121, power, `${month}月分 電気料金`),
          paid(25, 712, 121, 96_000, `${month}月分 給与 佐藤`, UNTAXED),
          paid(28, 737, 121, 132_000, `${month}月分 店舗家賃`),
        ];
      }),
      slip('sales', '2026-11-30', [line(111, 511, 1_650_000, '店内売上')]),
    ],
    {
      name: '喫茶ひなた',
      entityType: 'sole',
      fiscalStartMonth: 1,
      banks: [{name: 'みなと信金', balance: 1_500_000}],
    },
  );

const LAST_YEAR = [
  '"2000",1,"","R.07/11/12","研修費","","","課対仕入込10%適格",8800,0,"現金","","","対象外",8800,0,"焙煎セミナー","","",0,"","","0","0","no"',
  '"2000",2,"","R.07/12/10","損害保険料","","","非課仕入",24000,0,"現金","","","対象外",24000,0,"店舗の火災保険","","",0,"","","0","0","no"',
].join('\r\n');

/** Debits less credits over the year, worked out by hand from what is typed below. */
const MOVED = {
  現金: 1_650_000 - 24_000 - 300_000 - 10_000 - 5_400 - 2_200,
  みなと信金:
    -(85_800 + 31_900) -
    3 * 96_000 -
    (96_000 + 251_430) -
    4 * 132_000 +
    299_560,
  売上高: -1_650_000,
  水道光熱費: 85_800 + 31_900,
  給料賃金: 4 * 96_000 + 320_000,
  預り金: -(6_750 + 44_820 + 15_200 + 1_800),
  地代家賃: 4 * 132_000,
  損害保険料: 24_000,
  支払手数料: 440,
  接待交際費: 10_000 + 5_400,
  消耗品費: 2_200,
};
const yen = (amount: number) => `¥${amount.toLocaleString('en')}`;
const cards = (page: Page) => page.getByTestId('due').filter({visible: true});
const radio = (page: Page, name: string) =>
  page.getByRole('radio', {name, exact: true});

async function upgrade(page: Page) {
  const stored = memoryStore();
  await plantFormat1(stored, booksOfFirstRelease());
  await expect(field(page, '事業者名')).toBeVisible();
  await storeValues(page, Object.fromEntries(stored.values));
  await page.reload();
  await expect(text(page, '今月の予定（6件）')).toBeVisible();
  await look(page, 'upgraded');
}

async function bringInLastYear(page: Page) {
  await press(page, '設定', /^過去の伝票を取り込む/);
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'ファイルを選ぶ');
  const bytes = Encoding.convert(Encoding.stringToCode(LAST_YEAR), 'SJIS');
  const file = {name: '令和7年.txt', mimeType: 'text/plain'};
  await (await chooser).setFiles({...file, buffer: Buffer.from(bytes)});
  await expect(text(page, '新しい仕訳 2件')).toBeVisible();
  await look(page, 'old-file');
  await press(page, '取り込む');
  await expect(text(page, /^2件の仕訳を取り込みました/)).toBeVisible();
  await page.reload();
  await field(page, '伝票を検索').fill('火災');
  await openRow(page, '火災保険');
  await inDialog(page, 'コピー').click();
  await enter(page, '日付', '12/10');
  await look(page, 'old-copy');
  await save(page);
  await press(page, 'クリア');
}

async function enterPayroll(page: Page) {
  await press(page, '新規');
  await look(page, 'new');
  await press(page, '給与');
  await field(page, '日付').fill('12/25');
  await field(page, '氏名').fill('佐藤');
  await field(page, '総支給額').fill('96000');
  await press(page, '従業員を追加');
  await expect(field(page, '氏名')).toBeFocused();
  await keyIn(page, '高橋', '32万', '6750', '44820', '15200', '1800');
  await expect(text(page, '差引支給額 ¥251,430')).toBeVisible();
  await expect(field(page, '総支給額')).toHaveValue('320,000');
  await look(page, 'payroll');
  await press(page, '2枚の伝票にする');
  await expect(text(page, '残り1枚')).toBeVisible();
  await press(page, /^保存/);
  await expect(text(page, '残り1枚')).toBeHidden();
  await look(page, 'payroll-slip');
  await save(page);
  await expect(cards(page).filter({hasText: /12月分 ?給与/})).toHaveCount(0);
}

async function enterPassbook(page: Page) {
  await press(page, '新規');
  await inDialog(page, /みなと信金/).click();
  for (const [day, direction, account, words, amount] of [
    ['12/15', '入金', '111', '売上金の預入れ', 300_000],
    ['16', '出金', 'ふりこみ', '振込手数料', 440],
  ] as const) {
    await enter(page, '日付', day);
    await radio(page, direction).click();
    await enter(page, '1行目の摘要', words);
    await enter(page, '1行目の勘定科目', account);
    await enter(page, '1行目の金額', amount);
    await look(page, `passbook-${amount}`);
    await press(page, '保存して次へ');
    await expect(page.getByLabel(/^1行目の摘要: ./)).toBeHidden();
  }
  await press(page, 'キャンセル');
}

async function enterReceipts(page: Page) {
  await tab(page, '証憑').click();
  await importScans(page, [
    await tillReceipt(page, '祝儀の控え', '2026年12月5日', [['祝金', 10_000]]),
    await tillReceipt(page, '菓子舗やまぶき', '2026年12月8日', [
      ['詰合せ', 5400],
    ]),
    await tillReceipt(page, 'まるや包装', '2026年12月22日', [
      ['紙カップ', 2200],
    ]),
  ]);
  await expect(button(page, /^未添付/)).toHaveCount(3);
  await press(page, /^未添付.*祝儀/, 'この証憑から伝票を作成', '出金伝票');
  const gift = async (day: string, amount: number, ...answers: string[]) => {
    await enter(page, '日付', day);
    await enter(page, '1行目の勘定科目', 'こうさい');
    await enter(page, '1行目の金額', amount);
    await press(page, 'ガイド', /^2?\s*贈答/);
    for (const answer of answers) {
      await page.keyboard.insertText(answer);
      await page.keyboard.press('Enter');
    }
    await look(page, `gift-${amount}`);
    await press(page, '保存して次へ');
  };
  await gift('12/5', 10_000, '4', '北丘牧場', '2');
  await expect(text(page, '未処理の証憑 あと1枚')).toBeVisible();
  await gift('8', 5400, '3', 'こもれび焙煎所', '2', 'やまぶき 菓子', '1', '2');
  await expect(text(page, /^未処理の証憑/)).toBeHidden();
  await enter(page, '日付', 22);
  await enter(page, '1行目の勘定科目', 'しょうもう');
  await enter(page, '1行目の摘要', '紙カップ');
  await enter(page, '1行目の金額', 22_000);
  await save(page);
}

async function enterLateBills(page: Page) {
  await tab(page, '伝票').click();
  await look(page, 'due');
  await press(page, /^今月の予定.*一覧$/, '前の月');
  await look(page, 'due-december');
  await press(page, 'まとめて入力');
  await field(page, '1件目の金額').click();
  await keyIn(page, '31900');
  await expect(page.getByTestId('grid-summary')).toHaveText(/2件\s+¥163,900/);
  await look(page, 'grid');
  await press(page, 'すべて保存');
  await expect(page.getByTestId('entered')).toHaveCount(4);
  await press(page, '戻る');
  await expect(cards(page)).toHaveText([/^1月分/, /^1月分/, /^1月分/]);
}

async function handOver(page: Page, staff: Page) {
  const send = async () => {
    await look(page, 'send');
    await press(page, /へ送信$/);
    await tab(page, '会計事務所').click();
    await expect(page.getByTestId('batch').first()).toContainText('送信済');
    await tab(staff, '受信箱').click();
    await press(staff, '更新', /^喫茶ひなた/);
  };
  await tab(page, '会計事務所').click();
  await press(page, '送信');
  await send();
  await look(staff, 'batch');
  await staff.getByTestId('sent-slip').filter({hasText: '紙カップ'}).click();
  await field(staff, 'この伝票へのコメント').fill('領収書は2,200円です');
  await look(staff, 'query');
  await press(staff, '閉じる', '差し戻す');
  await inDialog(staff, '差し戻す').click();
  await expect(text(staff, '差し戻しました')).toBeVisible();

  await press(page, '更新');
  await tab(page, '伝票').click();
  await look(page, 'returned');
  await page
    .getByTestId('returned-slips')
    .getByText(/領収書は2,200円/)
    .click();
  await enter(page, '1行目の金額', 2200);
  await save(page);
  await press(page, '再送信');
  await send();
  await radio(staff, '変更点（1）').click();
  await expect(text(staff, /¥22,000 → ¥2,200/)).toBeVisible();
  await look(staff, 'resent');
  await press(staff, '受理');
  await inDialog(staff, '受理').click();
  await expect(text(staff, '受理しました')).toBeVisible();
}

async function checkTheBooks(page: Page) {
  await tab(page, '帳簿').click();
  await page.getByRole('tab', {name: /^現金/}).click();
  await expect(figure(page, '次月繰越')).toHaveText(yen(100_000 + MOVED.現金));
  await page.getByRole('tab', {name: /^預金/}).click();
  await expect(figure(page, '次月繰越')).toHaveText(
    yen(1_500_000 + MOVED.みなと信金),
  );
  await page.getByRole('tab', {name: /^収支表/}).click();
  await press(page, /2027年1月/, '前期');
  await look(page, 'profit');
  await expect(figure(page, '概算利益')).toHaveText(
    yen(MOVED.現金 + MOVED.みなと信金 + MOVED.預り金),
  );
}

async function checkTheExport(staff: Page) {
  await tab(staff, '顧問先').click();
  await button(staff, /喫茶ひなた/)
    .first()
    .click();
  await press(staff, '書き出す');
  await inDialog(staff, '書き出す').click();
  await expect(text(staff, /^伝票 20枚・証憑 3件/)).toBeVisible();
  await look(staff, 'export');
  const [journal] = Object.values(
    unzipSync(await download(staff, 'ファイルを保存')),
  );
  const written = Papa.parse<string[]>(
    new TextDecoder('shift_jis').decode(journal).trim(),
  ).data;
  const moved: Record<string, number> = {};
  for (const row of written) {
    moved[row[4]] = (moved[row[4]] ?? 0) + Number(row[8]);
    moved[row[10]] = (moved[row[10]] ?? 0) - Number(row[14]);
  }
  expect(moved).toEqual(MOVED);
  const taxOf = (amount: number) =>
    written.find(row => +row[8] === amount)?.[7];
  expect([24_000, 10_000, 5400, 2200].map(taxOf)).toEqual([
    '非課仕入',
    '対象外',
    '課対仕入込軽減8%区分70%',
    '課対仕入込10%適格',
  ]);
}

test('a café’s year-end, in Japanese, from 0.1.0’s books to the firm’s export', async ({
  openApp,
  firm,
}) => {
  test.setTimeout(process.env.LOOK ? 0 : 300_000);
  const page = await openApp({locale: 'ja-JP'});
  const staff = await openApp({locale: 'ja-JP'});
  await upgrade(page);
  await bringInLastYear(page);
  await enterPayroll(page);
  await enterPassbook(page);
  await link(page, staff, firm);
  await enterReceipts(page);
  await enterLateBills(page);
  await handOver(page, staff);
  await checkTheBooks(page);
  await checkTheExport(staff);
});
