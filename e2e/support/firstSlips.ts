import type {Page} from '@playwright/test';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {button, expect, field, tab, text} from './app';
import {cafeMonth, tillReceipt} from './cafe';
import {save} from './entry';
import type {Firm} from './firm';
import {enter, fillLogin, fillSlip, press} from './japanese';
import {startSlip} from './list';
import {look} from './look';
import {importScans} from './receipts';

// The first half of firstMonth.spec.ts: from Setup to forty slips.

export const JANUARY = cafeMonth(1);
const OWNER = {email: 'owner@example.com', password: 'kissa-hinata'};

export async function setUp(page: Page) {
  await field(page, '事業者名').fill('喫茶ひなた');
  await page.getByRole('radio', {name: '個人事業主'}).click();
  await field(page, '現金').fill('10万');
  await field(page, '預金口座1').fill('みなと信金 本店');
  await field(page, '預金口座1の残高').fill('８５０，０００');
  await look(page, 'setup');
  await press(page, 'はじめる');
  for (const name of ['証憑', '帳簿', 'グラフ', '会計事務所', '伝票']) {
    await tab(page, name).click();
    await look(page, `empty-${name}`);
  }
}

export async function link(page: Page, staff: Page, firm: Firm) {
  await press(staff, /^会計事務所の方/);
  await fillLogin(staff, firm, firm.staff);
  await look(staff, 'staff-sign-in');
  await press(staff, 'ログイン');
  await tab(staff, 'テンプレート').click();
  await look(staff, 'templates-empty');
  await press(staff, '標準セットを取り込む');
  await expect(button(staff, /の操作$/)).toHaveCount(8);
  await look(staff, 'templates');

  await tab(page, '会計事務所').click();
  await press(page, '招待コードを入力');
  await field(page, '招待コード').fill(firm.inviteCode);
  await fillLogin(page, firm, OWNER);
  await look(page, 'register');
  await press(page, '登録');
  await expect(text(page, '連携済み')).toBeVisible();
  await look(page, 'linked');
}

export async function writeTheMonth(page: Page) {
  await tab(page, '伝票').click();
  for (const type of SLIP_TYPES) {
    await startSlip(page, type);
    for (const entry of JANUARY.filter(each => each.type === type)) {
      await fillSlip(page, entry);
      await press(page, '保存して次へ');
      await expect(page.getByLabel(/^1行目の摘要: ./)).toBeHidden();
    }
    await press(page, 'キャンセル');
  }
}

export async function writeFromReceipts(page: Page) {
  await tab(page, '証憑').click();
  await importScans(page, [
    await tillReceipt(page, '珈琲館あおい', '2027年1月14日', [
      ['ブレンド 3点', 1980],
      ['ケーキ 3点', 1320],
    ]),
    await tillReceipt(page, 'まるや包装', '2027年1月18日', [
      ['紙カップ', 2200],
    ]),
    await tillReceipt(page, '文具のつばめ', '2027年1月21日', [
      ['レジ用紙', 1980],
    ]),
  ]);
  await expect(button(page, /^未添付/)).toHaveCount(3);
  await look(page, 'receipts');
  const fromReceipt = async (shop: string) => {
    await press(page, RegExp(`^未添付.*${shop}`));
    await look(page, 'receipt');
    await press(page, 'この証憑から伝票を作成');
    await look(page, 'new-slip');
    await press(page, '出金伝票');
  };

  await fromReceipt('あおい');
  await enter(page, '日付', 14);
  await enter(page, '1行目の勘定科目', 'かいぎ');
  await press(page, 'ガイド');
  for (const answer of [
    '珈琲館あおい',
    'こもれび焙煎所',
    '2',
    '3',
    '新豆の試飲',
  ]) {
    await page.keyboard.insertText(answer);
    await look(page, `guided-${answer}`);
    await page.keyboard.press('Enter');
  }
  await enter(page, '1行目の金額', '1980+1320');
  await look(page, 'entry');
  await save(page);

  const supplies = {type: 'payment', debit: 728, credit: 111} as const;
  await fromReceipt('まるや');
  await fillSlip(page, {
    ...supplies,
    day: 18,
    description: '紙カップ',
    amount: 22_000,
  });
  await save(page);
  await fromReceipt('つばめ');
  await fillSlip(page, {
    ...supplies,
    day: 21,
    description: 'レジ用紙',
    amount: 1980,
  });
  await save(page);
  await look(page, 'receipts-linked');

  await tab(page, '伝票').click();
  await press(page, '新規', '過去の伝票をコピー');
  await field(page, '伝票を検索').last().fill('レジ');
  await look(page, 'copy-past');
  await press(page, 'この伝票をコピー');
  await look(page, 'entry-copy');
  await save(page);
  await expect(text(page, '未送信 40件')).toBeVisible();
  await look(page, 'home');
}
