import type {Page} from '@playwright/test';
import type {SlipType} from '@/domain/slips/slip';
import type {Scan} from './receipts';

/** A one-line slip: accounts by code, and a day of the month. */
export interface Entry {
  day: number;
  type: SlipType;
  debit: number;
  credit: number;
  description: string;
  amount: number;
}

const entries = (
  type: SlipType,
  rows: [number, number, number, string, number][],
): Entry[] =>
  rows.map(([day, debit, credit, description, amount]) => ({
    day,
    type,
    debit,
    credit,
    description,
    amount,
  }));

const OPEN_DAYS = [5, 6, 8, 9, 12, 13, 15, 16, 19, 20, 22, 23, 26, 27, 28, 29];

/** A made-up café's month, in date order. */
export const cafeMonth = (month: number): Entry[] =>
  [
    ...entries(
      'sales',
      OPEN_DAYS.map(day => [
        day,
        111,
        511,
        '店内売上',
        38_000 + ((day * day * 131 + month * 977) % 290) * 110,
      ]),
    ),
    ...entries('purchase', [
      [5, 612, 111, 'こもれび焙煎所 珈琲豆', 32_400],
      [6, 612, 111, '北丘牧場 牛乳・生クリーム', 6_480],
      [12, 612, 111, '麦の穂ベーカリー 食パン', 8_640],
      [13, 612, 111, '北丘牧場 牛乳・生クリーム', 7_020],
      [19, 612, 111, 'こもれび焙煎所 珈琲豆', 29_160],
      [20, 612, 111, '北丘牧場 牛乳・生クリーム', 6_480],
      [26, 612, 111, '駅前青果 いちご・レモン', 4_860],
    ]),
    ...entries('payment', [
      [8, 733, 111, `${month}月分 新聞代`, 4_400],
      [9, 727, 111, '切手 10枚', 1_100],
      [15, 723, 111, 'ショップカード印刷', 8_800],
      [22, 731, 111, 'エスプレッソマシン点検', 16_500],
      [25, 712, 111, `${month}月分 アルバイト給与`, 96_000],
    ]),
    ...entries('receipt', [
      [4, 111, 121, 'つり銭の引出し', 30_000],
      [16, 111, 812, '貸し棚の使用料', 5_500],
    ]),
    ...entries('transfer', [
      [15, 121, 111, '売上金の預入れ', 200_000],
      [20, 732, 121, `${month}月分 電気料金`, 28_600],
      [21, 732, 121, `${month}月分 ガス料金`, 12_100],
      [25, 737, 121, `${month}月分 店舗家賃`, 132_000],
      [27, 727, 121, `${month}月分 インターネット`, 5_280],
      [28, 121, 111, '売上金の預入れ', 300_000],
    ]),
  ].sort((a, b) => a.day - b.day);

/** A till receipt lying on a counter, drawn by the browser. */
export async function tillReceipt(
  page: Page,
  shop: string,
  date: string,
  items: [string, number][],
): Promise<Scan> {
  const url = await page.evaluate(
    paper => {
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] = [720, 1080];
      const pen = canvas.getContext('2d')!;
      pen.fillStyle = '#6d5847';
      pen.fillRect(0, 0, 720, 1080);
      pen.rotate(0.012);
      pen.fillStyle = '#fbfaf5';
      pen.fillRect(60, 36, 612, 1000);
      pen.fillStyle = '#2b2b2b';
      const total = paper.items.reduce((sum, [, yen]) => sum + yen, 0);
      const rows: [string, number | null, number][] = [
        [paper.shop, null, 50],
        ['領 収 書', null, 36],
        [paper.date, null, 30],
        ...paper.items.map((item): [string, number, number] => [...item, 34]),
        ['合計', total, 46],
        ['(内消費税)', Math.floor(total / 11), 28],
        ['毎度ありがとうございます', null, 26],
      ];
      rows.forEach(([words, yen, size], row) => {
        const y = 160 + row * 96;
        pen.font = `${size}px NotoSansJP-Regular`;
        pen.textAlign = yen === null ? 'center' : 'left';
        pen.fillText(words, yen === null ? 366 : 104, y);
        pen.textAlign = 'right';
        pen.fillText(yen === null ? '' : `¥${yen.toLocaleString()}`, 628, y);
      });
      return canvas.toDataURL('image/jpeg');
    },
    {shop, date, items},
  );
  return {
    name: `${shop}.jpg`,
    buffer: Buffer.from(url.split(',')[1], 'base64'),
  };
}
