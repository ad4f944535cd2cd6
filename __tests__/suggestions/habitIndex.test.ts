import fc from 'fast-check';
import {withSlips} from '@/domain/books';
import {merged} from '@/domain/sorted';
import {HabitIndex} from '@/domain/suggestions/habitIndex';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {paid} from './support';

const TEXTS = ['', '電車代', '電車代 1', '電池', 'コピー代', 'ｺﾋﾟｰ代'];

const lines = fc.array(
  fc
    .tuple(fc.constantFrom(726, 728), fc.nat(), fc.constantFrom(...TEXTS))
    .map(([code, amount, text]) => line(code, 111, amount, text)),
  {minLength: 1, maxLength: 3},
);
const steps = fc.array(
  fc.record({
    action: fc.constantFrom('add', 'add', 'change', 'remove', 'send'),
    which: fc.nat(),
    type: fc.constantFrom('payment', 'transfer'),
    date: fc.constantFrom(
      '2025-04-01',
      '2026-11-30',
      '2026-12-01',
      '2026-12-31',
    ),
    lines,
    learnAtMost: fc.constantFrom(0, 1, Infinity),
    look: fc.boolean(),
  }),
  {maxLength: 30, size: 'max'},
);

function changed(months, step, number) {
  const slips = Object.values(months).flat();
  const old = slips[step.which % slips.length];
  const fresh = slip(step.type, step.date, step.lines, {number});
  const change = {
    add: {put: [fresh]},
    change: old && {remove: [old], put: [{...fresh, id: old.id}]},
    remove: old && {remove: [old]},
    send: old && {put: [{...old, status: 'sent'}]},
  }[step.action];
  return {...months, ...withSlips({summaries: {}, months}, change ?? {})};
}

const habitsIn = (habitIndex, name) =>
  habitIndex.likeliest(name).flatMap(block => block.items);

const knowledgeOf = habitIndex => ({
  habits: ['payment', 'transfer', account(726)].map(name =>
    habitsIn(habitIndex, name).map(habit => [habit.line, habit.weight]),
  ),
  accounts: ['payment', 'transfer'].map(type =>
    habitIndex.likelyAccountIds('debit', type).sort(),
  ),
  guesses: TEXTS.map(text => habitIndex.guess(text, 'debit', () => true)),
});

test('following every change, at any pace, comes to the same as reading the books afresh', () => {
  fc.assert(
    fc.property(steps, all => {
      const [followed, afresh] = [new HabitIndex(), new HabitIndex()];
      let months = {};
      all.forEach((step, at) => {
        months = changed(months, step, at + 1);
        followed.follow({months}, step.learnAtMost);
        if (step.look) {
          followed.likeliest('payment');
        }
      });
      expect([followed.follow({months}), afresh.follow({months})]).toEqual([
        true,
        true,
      ]);
      expect(knowledgeOf(followed)).toEqual(knowledgeOf(afresh));
    }),
    {seed: 1, numRuns: 300},
  );
});

test('the latest slips are learned first, and it says when none is left', () => {
  const seed = seedWith(
    ['2026-11-01', '2026-12-01', '2026-12-02'].map(day => paid(day, 726, day)),
  );
  const habitIndex = new HabitIndex();
  expect(habitIndex.follow(seed, 2)).toBe(false);
  expect(
    habitsIn(habitIndex, 'payment').map(habit => habit.line.description),
  ).toEqual(['2026-12-02', '2026-12-01']);
  expect(habitIndex.follow(seed, 1)).toBe(true);
});

test('merging is a stable sort of both lists', () => {
  const items = fc.array(fc.nat(5).map(rank => ({rank})));
  const compare = (a, b) => a.rank - b.rank;
  fc.assert(
    fc.property(items, items, (first, more) => {
      const all = [...first.sort(compare), ...more];
      const places = list => list.map(item => all.indexOf(item));
      expect(places(merged(first, more, compare))).toEqual(
        places([...all].sort(compare)),
      );
    }),
    {seed: 1},
  );
});
