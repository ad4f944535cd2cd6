import {TypedReadings} from '@/domain/search/typedReadings';

/** The texts that an input reports, one after another. */
function readingAfter(texts) {
  const readings = new TypedReadings();
  const steps = texts.split(',');
  steps.forEach((text, at) => readings.follow(steps[at - 1] ?? '', text));
  return readings.of(steps.at(-1).trim());
}

test.each([
  ['one conversion', 'み,みつ,みつい,三井', 'みつい'],
  ['romaji', 'm,み,みt,みts,みつ,みつい,三井', 'みつい'],
  ['a last n', 'し,しｎ,しんｂ,しんぶ,しんぶｎ,新聞', 'しんぶん'],
  [
    'word by word',
    'とうきょう,東京,東京し,東京しょうじ,東京商事',
    'とうきょうしょうじ',
  ],
  [
    'clause by clause',
    'あおきしょうじ,青木しょうじ,青木商事',
    'あおきしょうじ',
  ],
  ['other candidates', 'とうきょう,東響,トウキョウ,東響,東京', 'とうきょう'],
  ['kana that stay', 'おちゃだい,お茶代', 'おちゃだい'],
  ['kana within', 'ひきおとし,引き落とし', 'ひきおとし'],
  ['katakana beside', 'こぴー,コピー,コピーだい,コピー代', 'こぴーだい'],
  ['a Latin word', 'あまぞん,Amazon', 'あまぞん'],
  ['a correction', 'みつう,みつ,みつい,三井', 'みつい'],
  ['a word put in front', 'ぎんこう,銀行,ちば銀行,千葉銀行', 'ちばぎんこう'],
  ['a word deleted', 'ちば,千葉,千,,さが,佐賀', 'さが'],
  ['typing over it all', 'ちば,千葉,A,AB', ''],
  ['a space after', 'ちば,千葉,千葉 ', 'ちば'],
  ['a paste', '東京商工会議所', ''],
  ['no conversion', 'さ,さく,さくら', ''],
])('the reading follows %s', (_name, texts, reading) => {
  expect(readingAfter(texts)).toBe(reading);
});
