import {makePaper} from '@/services/reports/paper';
import {line, slip} from '~/support/books/seeds';
import {pdfPages, textsOf} from '~/support/programs/pdfPages';
import {CASH_BOOK, JANUARY, reportOn} from './support';

const AWKWARD = [
  '髙橋商店 ㈱ ｶﾌｪ 𠮷',
  '<b>A&B</b>',
  '(a\\) Tj =1+1',
  'Café Ångström',
];
const payments = texts =>
  texts.map(text =>
    slip('payment', '2027-01-05', [line(728, 111, 3000, text)]),
  );
const numbered = count => Array.from({length: count}, (_, n) => `entry${n}`);

async function paperOf(made, rasterised = []) {
  const {device, report} = await made;
  const paper = await makePaper(device, report);
  await paper.print();
  return {
    paper,
    device,
    // What the printer was given, which is the file that Save PDF hands over.
    pages: pdfPages(
      device.fake.disk.get(device.fake.printed[0].path),
      rasterised,
    ),
  };
}

test('awkward text is on the page literally, and every character of it shows in ink', async () => {
  const {pages} = await paperOf(
    reportOn(payments([...AWKWARD, 'tea🍵']), CASH_BOOK, 'ja', '<i>𠮷田</i>'),
    [1],
  );
  expect(textsOf(pages[0])).toEqual(
    expect.arrayContaining([...AWKWARD, 'tea〓', '<i>𠮷田</i>']),
  );
  expect(pages[0].texts.filter(each => !(each.ink > 0.6))).toEqual([]);
});

test('a line without an invoice is marked with its share, and each page has the legend', async () => {
  const slips = payments(numbered(70));
  slips[69].lines[0].noInvoice = true;
  const {pages} = await paperOf(reportOn(slips, CASH_BOOK, 'ja'), [2]);
  expect(textsOf(pages[1])).toContain('☆70% entry69');
  expect(
    pages.map(page => textsOf(page).find(text => text.includes('経過措置'))),
  ).toEqual(
    Array(2).fill('☆70%は適格請求書のない仕入れ（経過措置により70%控除対象）'),
  );
  expect(pages[1].texts.filter(each => !(each.ink > 0.6))).toEqual([]);
});

test('a long book is A4, with the heading, column heads and a number on every page, and each row once', async () => {
  const {pages} = await paperOf(
    reportOn(payments(numbered(130)), {kind: 'journalBook', period: JANUARY}),
    [3],
  );
  expect(pages).toHaveLength(3);
  pages.forEach((page, index) => {
    expect(page.size).toEqual([595, 842]);
    expect(textsOf(page)).toEqual(
      expect.arrayContaining([
        'Journal book',
        '喫茶みどり',
        '1 Jan 2027 – 31 Jan 2027',
        'Debit account',
        `${index + 1} / 3`,
      ]),
    );
  });
  expect(
    pages.flatMap(textsOf).filter(text => text.startsWith('entry')),
  ).toEqual(numbered(130));
  expect(pages[2].texts.filter(each => !(each.ink > 0.6))).toEqual([]);
});

test('long descriptions wrap, and the largest amounts stay whole inside the margins', async () => {
  const long = 'あいうえおかきくけこ'.repeat(6);
  const slips = Array.from({length: 12}, () =>
    slip('payment', '2027-01-05', [line(728, 111, 9_999_999_999, long)]),
  );
  const {pages} = await paperOf(reportOn(slips, CASH_BOOK));
  expect(
    textsOf(pages[0])
      .filter(text => /^[あ-こ]+$/.test(text))
      .join(''),
  ).toBe(long.repeat(12));
  expect(textsOf(pages[0])).toContain('-119,999,899,988');
  expect(
    pages[0].texts.filter(each => each.left < 35 || each.right > 560),
  ).toEqual([]);
});

test.each(['daily', 'monthlySales', 'expenseComposition'])(
  'the %s graph fits one page with its values, and an empty one still prints',
  async kind => {
    const slips = [
      slip('sales', '2027-01-31', [line(111, 511, 3000)]),
      ...payments(['']),
    ];
    const {pages} = await paperOf(reportOn(slips, {kind, period: JANUARY}));
    expect(pages).toHaveLength(1);
    expect(textsOf(pages[0])).toEqual(
      expect.arrayContaining(['3,000', 'Total']),
    );
    const empty = await paperOf(reportOn([], {kind, period: JANUARY}));
    expect(textsOf(empty.pages[0])).toEqual(
      expect.arrayContaining(['0', 'Total']),
    );
  },
);

describe('with a clock that is always due for a pause', () => {
  beforeEach(() => {
    let now = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  test('progress only rises, and the file goes when it is discarded', async () => {
    const {device, report} = await reportOn(payments(numbered(200)), CASH_BOOK);
    const seen = [];
    const paper = await makePaper(device, report, {
      onProgress: done => seen.push(done),
    });
    expect(seen.length).toBeGreaterThan(paper.pages);
    expect(seen).toEqual([...seen].sort());
    expect(seen.at(-1)).toBeCloseTo(1);
    await paper.discard();
    expect(device.fake.disk.size).toBe(0);
  });

  test('a cancel stops the work and leaves no file', async () => {
    const {device, report} = await reportOn(payments(numbered(200)), CASH_BOOK);
    const stopper = new AbortController();
    const onProgress = jest.fn(() => stopper.abort());
    await expect(
      makePaper(device, report, {signal: stopper.signal, onProgress}),
    ).rejects.toThrow('Cancelled');
    expect(onProgress).toHaveBeenCalledTimes(1);
    expect(device.fake.disk.size).toBe(0);
  });
});

test('a failed print leaves the PDF to save', async () => {
  const {paper, device} = await paperOf(reportOn([], CASH_BOOK));
  device.fake.failNext('printer.print', new Error('No printer'));
  await expect(paper.print()).rejects.toThrow('No printer');
  expect(await device.fileDialogs.save(paper.file)).toBe('done');
  expect(device.fake.saved[0].name).toBe(
    'Cash book (Cash) 1 Jan 2027 – 31 Jan 2027.pdf',
  );
});
