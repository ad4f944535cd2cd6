import fc from 'fast-check';
import {addMonths, daysIn, monthNumberOf, yearOf} from '@/domain/calendar';
import {movePeriodWords} from '@/domain/copying/periodWords';

const DECEMBER = '2026-12-25';

test.each([
  ['12月分 家賃', '1月分 家賃'],
  ['１２月分　家賃', '１月分　家賃'],
  ['家賃(11月分)', '家賃(12月分)'],
  ['1月分 前払', '2月分 前払'],
  ['12 月分', '1 月分'],
  ['12月度 給与', '1月度 給与'],
  ['12月給与 0020 営業部', '1月給与 0020 営業部'],
  ['十二月分', '一月分'],
  ['2026年12月', '2027年1月'],
  ['２０２６年１２月分', '２０２７年１月分'],
  ['2026年 11月分', '2026年 12月分'],
  ['26年12月分', '27年1月分'],
  ['8年12月分', '9年1月分'],
  ['令和8年12月分', '令和9年1月分'],
  ['令和08年12月01日', '令和09年01月01日'],
  ['R8.12', 'R9.1'],
  ['Ｒ８．１２ 電気', 'Ｒ９．１ 電気'],
  ['R8.12月分', 'R9.1月分'],
  ['R8/11/30締', 'R8/12/31締'],
  ['2026/12', '2027/1'],
  ['2026/09', '2026/10'],
  ['2026.12分', '2027.1分'],
  ['2026-12 rent', '2027-01 rent'],
  ['2026-11-30', '2026-12-31'],
  ['202612分', '202701分'],
  ['2026/11/1～2026/11/30', '2026/12/1～2026/12/31'],
  ['2026/11～2026/12', '2026/12～2027/1'],
  ['12/2026', '1/2027'],
  ['12/1-12/31', '1/1-1/31'],
  ['11/1～11/30 電気', '12/1～12/31 電気'],
  ['11/1～30', '12/1～31'],
  ['1/11-30/11', '1/12-31/12'],
  ['25/12/2026', '25/1/2027'],
  ['12/20締', '1/20締'],
  ['11・12月分 水道', '12・1月分 水道'],
  ['10,11,12月分', '11,12,1月分'],
  ['10～12月分', '11～1月分'],
  ['11月・12月分', '12月・1月分'],
  ['2026年12月～2027年2月分', '2027年1月～2027年3月分'],
  ['11月1日～11月30日分', '12月1日～12月31日分'],
  ['11月1日～30日', '12月1日～31日'],
  ['11月21日～12月20日', '12月21日～1月20日'],
  ['12月末締', '1月末締'],
  ['12月25日伝票No322', '1月25日伝票No322'],
  ['101号室 12月分', '101号室 1月分'],
  ['101-12月分', '101-1月分'],
  ['12月分 3ヶ月目', '1月分 3ヶ月目'],
  ['令和8年度 住民税 12月分', '令和8年度 住民税 1月分'],
  ['Rent December', 'Rent January'],
  ['Rent for December 2026', 'Rent for January 2027'],
  ['DEC RENT', 'JAN RENT'],
  ['dec rent', 'jan rent'],
  ["Dec '26", "Jan '27"],
  ['Dec-26', 'Jan-27'],
  ['Sept. fees', 'Oct. fees'],
  ['Nov/Dec water', 'Dec/Jan water'],
  ['Nov 1-30', 'Dec 1-31'],
  ['1-30 Nov 2026', '1-31 Dec 2026'],
  ['November 1st to 30th', 'December 1st to 31st'],
  ['Dec 31, 2026', 'Jan 31, 2027'],
  ['Unit 30 November', 'Unit 30 December'],
  ['May Tanaka December salary', 'May Tanaka January salary'],
])('%s becomes %s a month later', (text, moved) => {
  expect(movePeriodWords(text, DECEMBER, 1)).toBe(moved);
});

test.each([
  '保守 12ヶ月',
  '12か月分',
  '6カ月定期',
  '3月間',
  '第2月曜 定例会',
  '第1月極駐車場',
  'プラン2月額',
  '13月',
  '112月',
  '五月人形',
  '望月商店',
  '2026年度 会費',
  '2027年3月期 顧問料',
  '3月決算',
  '2019年4月契約 リース',
  'No.2026-12',
  'INV-2026-12',
  'INV2026/12',
  '型番 AB-12/24',
  '2026-12-0045',
  '2026-1234',
  '03-1234-5678',
  '090-2026-12',
  'CR8.12',
  'タイヤ 195/65-15',
  '返済 12/60回',
  '3/12',
  '電気代 1/2',
  '家事按分 1/3',
  '12.5kg',
  '24/7 support',
  'Lunch with May',
  'May Tanaka',
  'Jun様',
  'Decking',
  'Marketing',
  'Mayfair',
  'Augusta',
  '',
])('%s stays as it is', text => {
  expect(movePeriodWords(text, DECEMBER, 1)).toBe(text);
});

test.each([
  ['7月1日～7月31日分', '2026-07-31', 2, '9月1日～9月30日分'],
  ['1月1日～1月31日分', '2027-01-31', 1, '2月1日～2月28日分'],
  ['1月1日～1月31日分', '2028-01-31', 1, '2月1日～2月29日分'],
  ['2月1日～2月28日分', '2027-02-28', 1, '3月1日～3月31日分'],
  ['1月29日～2月28日', '2027-02-28', 1, '2月28日～3月28日'],
  ['12月分', '2027-01-10', 1, '1月分'],
  ['2027年1月分', '2027-01-10', -1, '2026年12月分'],
  ['９月分', '2026-09-25', 1, '１０月分'],
  ['2026年度 会費', '2026-04-20', 12, '2027年度 会費'],
  ['令和7年分 所得税', '2026-03-10', 11, '令和8年分 所得税'],
  ['FY26 dues', '2026-04-20', 12, 'FY27 dues'],
  ['2026年4月～2027年3月分', '2026-04-01', 12, '2027年4月～2028年3月分'],
  ['平成31年4月分', '2019-04-25', 93, '令和9年1月分'],
  ['令和元年12月分', '2019-12-25', 1, '令和2年1月分'],
  ['May rent', '2026-05-25', 1, 'June rent'],
  ['Rent for May', '2026-05-25', 1, 'Rent for June'],
  ['May Rent', '2026-05-25', 4, 'September Rent'],
  ['Lunch with May', '2026-05-25', 1, 'Lunch with May'],
  ['May Tanaka wages', '2026-05-25', 1, 'May Tanaka wages'],
  ["June's birthday", '2026-05-25', 1, "June's birthday"],
  ['may be refunded', '2026-05-25', 1, 'may be refunded'],
])('%s of %s, %i months on, is %s', (text, date, months, moved) => {
  expect(movePeriodWords(text, date, months)).toBe(moved);
});

const month = fc.integer({min: 0, max: 120}).map(n => addMonths('2020-01', n));
const wholeMonth = each =>
  `${yearOf(each)}年${monthNumberOf(each)}月1日～${monthNumberOf(each)}月${daysIn(each)}日分`;

test('a whole month is still a whole month, however far it moves', () => {
  fc.assert(
    fc.property(month, fc.integer({min: -24, max: 120}), (from, by) => {
      expect(movePeriodWords(wholeMonth(from), `${from}-15`, by)).toBe(
        wholeMonth(addMonths(from, by)),
      );
    }),
    {seed: 4},
  );
});

test('whatever the text, only digits change in it', () => {
  const pieces = fc.constantFrom(
    ...'1 2 12 31 0 ２ 2026 年 月 日 分 度 / - . ～ ・ R 令和 家賃 𠮷 No'.split(
      ' ',
    ),
    ' ',
  );
  fc.assert(
    fc.property(
      fc.array(pieces, {maxLength: 12, size: 'max'}),
      fc.integer({min: 1, max: 14}),
      (parts, by) => {
        const rest = text => text.replace(/[\d０-９]+/g, '#');
        const text = parts.join('');
        expect(rest(movePeriodWords(text, DECEMBER, by))).toBe(rest(text));
      },
    ),
    {seed: 4, numRuns: 3000},
  );
});
