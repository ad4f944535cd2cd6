import {earlierAnswers} from '@/domain/guided/earlierAnswers';
import {offersFor} from '@/domain/guided/offers';
import {account, seedWith, slip} from '~/support/books/seeds';
import {
  ANSWERS,
  answeredLine,
  asking,
  meeting,
} from '~/support/books/guidedSamples';

const template = meeting();
const met = (date, place, guest, using = template) =>
  slip('payment', date, [
    answeredLine(using, [place, guest, ...ANSWERS.slice(2)]),
  ]);
const times = (count, make) => Array.from({length: count}, make);

test('frequent answers come first, and of equals the more recent', () => {
  const books = seedWith([
    ...times(3, () => met('2026-10-01', '喫茶みどり', '田中様')),
    met('2026-11-01', '和食さくら', '鈴木様'),
    met('2026-12-01', 'ホテル港南', '佐藤様'),
  ]);
  expect(earlierAnswers(books, template, 0, [])).toEqual([
    '喫茶みどり',
    'ホテル港南',
    '和食さくら',
  ]);
});

test('the answers already given outweigh habit', () => {
  const books = seedWith([
    met('2026-05-01', '和食さくら', '鈴木様'),
    ...times(50, () => met('2026-12-01', '喫茶みどり', '田中様')),
  ]);
  const guests = place => earlierAnswers(books, template, 1, [place]);
  expect(guests('和食さくら')).toEqual(['鈴木様', '田中様']);
  expect(guests('初めての店')).toEqual(['田中様', '鈴木様']);
});

test('answers follow their question through a reordering', () => {
  const books = seedWith([met('2026-12-01', '喫茶みどり', '田中様')]);
  const [where, whom] = template.questions;
  const newer = meeting({version: 2, questions: [whom, asking('部門'), where]});
  expect([0, 1, 2].map(at => earlierAnswers(books, newer, at, []))).toEqual([
    ['田中様'],
    [],
    ['喫茶みどり'],
  ]);
});

test('a busier template that asks the same adds its answers, after this one’s', () => {
  const dining = meeting({id: account(9002)});
  const books = seedWith([
    met('2026-05-01', '喫茶みどり', '田中様'),
    ...times(700, () => met('2026-12-01', '和食さくら', '鈴木様', dining)),
  ]);
  expect(earlierAnswers(books, template, 1, [])).toEqual(['田中様', '鈴木様']);
});

test('typing narrows the offers, to those that the question accepts', () => {
  const earlier = ['和食さくら', '12', '喫茶みどり'];
  expect(offersFor(asking('店'), earlier, 'ミドリ')).toEqual(['喫茶みどり']);
  expect(offersFor(asking('店'), earlier, 'saku')).toEqual(['和食さくら']);
  expect(offersFor(asking('人数', 'number'), earlier, '')).toEqual(['12']);
});
