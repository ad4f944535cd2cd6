import {account, seedWith} from './seeds';
import type {Seed} from './plant';
import {withSlips} from '@/domain/books';
import {
  addMonths,
  dayIn,
  daysIn,
  monthNumberOf,
  monthOf,
  type Month,
} from '@/domain/calendar';
import {fiscalYearOf} from '@/domain/fiscalYear';
import type {Slip, SlipType} from '@/domain/slips/slip';

/** The last day of a fiscal year, when start-up has two whole years to read. */
export const BENCH_TODAY = '2027-03-31';
export const SLIPS_A_YEAR = 10_000;
export const SAMPLE_SEED = 20270106;

const PLACES =
  '青葉 みどり 東海 さくら 北星 ひかり 港南 若草 つばめ 山手 白鷺 こだま 大和 あけぼの 錦 ミナト'.split(
    ' ',
  );
const TRADES =
  '商事 物産 食品 工業 運輸 マート 電機 書店 興産 サービス 印刷 不動産'.split(
    ' ',
  );

type Kind = [
  type: SlipType,
  debit: number,
  credit: number,
  weight: number,
  things: string,
];

const EVERYDAY: Kind[] = [
  ['payment', 726, 111, 16, '電車代 タクシー代 駐車料金 高速代 バス代'],
  ['payment', 728, 111, 12, 'コピー用紙 洗剤 電池 トナー ゴミ袋 文房具'],
  ['payment', 725, 111, 6, '打合せ 会議弁当 コーヒー代'],
  ['payment', 736, 111, 6, 'ガソリン代 洗車 オイル交換'],
  ['payment', 722, 111, 4, '宅配便 梱包材 送料'],
  ['payment', 724, 111, 3, '手土産 接待 お祝い'],
  ['sales', 111, 511, 14, '店頭売上 出張販売'],
  ['sales', 151, 511, 8, '納品 卸売'],
  ['purchase', 612, 311, 9, '商品仕入 材料 飲料'],
  ['receipt', 111, 151, 7, '売掛金回収'],
  ['transfer', 311, 121, 7, '買掛金支払'],
  ['transfer', 121, 111, 3, '預入'],
];
const MONTHLY = [
  [737, '家賃'],
  [732, '電気代'],
  [727, '電話代'],
  [738, 'リース料'],
  [712, '給与'],
] as const;
const MONTHLY_SLIPS = 100;

/** A small seeded generator (Park–Miller), so that every run times the same books. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A busy company's books: 10,000 slips a year, up to `BENCH_TODAY`, all but the last month accepted. */
export function sampleBooks(years: number, seed = SAMPLE_SEED): Seed {
  const random = seededRandom(seed);
  const below = (n: number) => Math.floor(random() * n);
  const pick = <T>(items: readonly T[]) => items[below(items.length)];
  const kinds = EVERYDAY.flatMap(kind => Array<Kind>(kind[3]).fill(kind));
  const party = (n: number) =>
    PLACES[n % PLACES.length] +
    TRADES[Math.floor(n / PLACES.length) % TRADES.length];
  let ids = 0;
  const nextId = () =>
    `10000000-0000-4000-8000-${String(++ids).padStart(12, '0')}`;
  const {documents} = seedWith([], {name: '見本食品株式会社', cash: 5_000_000});
  const last = monthOf(BENCH_TODAY);
  const slips: Slip[] = [];

  function add(
    month: Month,
    day: number,
    [type, debit, credit]: Kind,
    texts: string[],
  ): void {
    const key = `${fiscalYearOf(month, documents.business.fiscalStartMonth)}/${type}`;
    documents.counters[key] = (documents.counters[key] ?? 0) + 1;
    slips.push({
      id: nextId(),
      type,
      number: documents.counters[key],
      date: dayIn(month, day),
      status: month === last ? 'saved' : 'accepted',
      updatedAt: `${dayIn(month, day)}T03:00:00.000Z`,
      lines: texts.map((description, index) => ({
        id: nextId(),
        lineNo: index + 1,
        debitAccountId: account(debit),
        debitSubId: null,
        creditAccountId: account(credit),
        creditSubId: null,
        amount: 100 + below(type === 'payment' ? 9_000 : 60_000),
        taxCategory: random() < 0.15 ? 'reduced8' : 'taxable10',
        description,
      })),
    });
  }

  for (let back = years * 12 - 1; back >= 0; back--) {
    const month = addMonths(last, -back);
    const count = Math.floor((SLIPS_A_YEAR + (back % 12)) / 12) - MONTHLY_SLIPS;
    for (let n = 0; n < MONTHLY_SLIPS; n++) {
      const [debit, thing] = MONTHLY[n % MONTHLY.length];
      add(
        month,
        1 + ((n * 7) % 31),
        ['transfer', debit, 121, 0, ''],
        [`${party(n)} ${monthNumberOf(month)}月分 ${thing}`],
      );
    }
    for (let n = 0; n < count; n++) {
      const kind = pick(kinds);
      const lines = random() < 0.85 ? 1 : 2 + below(3);
      const text = () =>
        `${party(below(192))} ${pick(kind[4].split(' '))}${random() < 0.2 ? ` No.${below(9000)}` : ''}`;
      add(
        month,
        1 + Math.floor((n * daysIn(month)) / count),
        kind,
        Array.from({length: lines}, text),
      );
    }
  }
  return {
    documents,
    months: withSlips({summaries: {}, months: {}}, {put: slips}),
  };
}
