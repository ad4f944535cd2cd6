import fc from 'fast-check';
import {ticksFor} from '@/domain/reports/barGeometry';
import {graphShapes} from '@/domain/reports/graphShapes';
import {roughWidth, SERIES} from '@/domain/reports/drawing';
import {wrapText} from '@/services/reports/wrapText';
import {lightTheme} from '@/theme/theme';

const RUNS = {seed: 6, numRuns: 100};
const amount = fc.oneof(
  fc.integer({min: 1, max: 99}),
  fc.integer({min: 1, max: 999_999_999_999}),
);
const shapesOf = (graph, width = 800) =>
  graphShapes(graph, {x: 0, y: 0, width, height: 300}, 12, lightTheme.colors);

/** The shoelace formula. */
function areaOf({points}) {
  let twice = 0;
  for (let at = 0; at < points.length; at += 2) {
    const next = (at + 2) % points.length;
    twice += points[at] * points[next + 1] - points[next] * points[at + 1];
  }
  return Math.abs(twice) / 2;
}

test('the axis runs in a few whole steps from zero past the tallest bar', () => {
  expect(ticksFor(50_000)).toEqual([0, 10_000, 20_000, 30_000, 40_000, 50_000]);
  fc.assert(
    fc.property(amount, most => {
      const ticks = ticksFor(most);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(most);
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(ticks.every(Number.isInteger)).toBe(true);
    }),
    RUNS,
  );
});

test.each([350, 1100])(
  'bars are in proportion and carry their values, %i wide',
  width => {
    const values = [0, 0, 50_000, 20_000, 0, 0, 0, 0, 0, 0, 0, 0];
    const shapes = shapesOf(
      {
        kind: 'bars',
        labels: values.map(() => 'May'),
        series: [{name: 'Sales', values}],
      },
      width,
    );
    const [march, april] = shapes.filter(shape => shape.fill === SERIES[0]);
    expect(areaOf(april) / areaOf(march)).toBeCloseTo(0.4);
    expect(
      shapes
        .filter(shape => shape.fill === lightTheme.colors.text)
        .map(shape => shape.text),
    ).toEqual(['50,000', '20,000', 'Sales']);
  },
);

test('nothing of a bar graph leaves its frame', () =>
  fc.assert(
    fc.property(
      fc.array(amount, {minLength: 12, maxLength: 31}),
      fc.integer({min: 300, max: 1300}),
      (values, width) => {
        const series = ['売上', '現金支出'].map(name => ({name, values}));
        for (const shape of shapesOf(
          {kind: 'bars', labels: values.map((_, n) => `${n + 1}`), series},
          width,
        )) {
          const points = shape.points ?? [
            shape.x,
            shape.y - (shape.upright ? roughWidth(shape.text, 12) : 12),
          ];
          expect(
            points.filter(
              (value, at) =>
                !(value >= 0 && value <= (at % 2 ? 300 : width + 0.01)),
            ),
          ).toEqual([]);
        }
      },
    ),
    {...RUNS, numRuns: 30},
  ));

test("each slice's area is its share of the total", () =>
  fc.assert(
    fc.property(fc.array(amount, {minLength: 1, maxLength: 8}), values => {
      const areas = shapesOf({kind: 'pie', values, centre: ['Total', '¥1']})
        .filter(shape => shape.kind === 'area')
        .map(areaOf);
      const share = (list, at) => list[at] / list.reduce((a, b) => a + b);
      values.forEach((_, at) =>
        expect(share(areas, at)).toBeCloseTo(share(values, at), 3),
      );
    }),
    RUNS,
  ));

describe('wrapping', () => {
  const measure = text => [...text.replace(/\p{M}/gu, '')].length;

  test('breaks between words, and keeps punctuation and marks off the start of a line', () => {
    expect(wrapText('Coffee with Mr Sato', 11, measure)).toEqual([
      'Coffee with',
      'Mr Sato',
    ]);
    expect(wrapText('会議費、弁当', 3, measure)).toEqual([
      '会議',
      '費、弁',
      '当',
    ]);
    expect(wrapText('𠮷葛\u{E0100}ｶﾞｽ', 3, measure)).toEqual([
      '𠮷葛\u{E0100}',
      'ｶﾞｽ',
    ]);
  });

  test('loses nothing and overruns no line', () =>
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.constantFrom(...'aB1-。ー 髙𠮷\u3000\n'),
          maxLength: 60,
          size: 'max',
        }),
        fc.integer({min: 2, max: 20}),
        (text, width) => {
          const lines = wrapText(text, width, measure);
          expect(lines.join('').replace(/\s/g, '')).toBe(
            text.replace(/\s/g, ''),
          );
          expect(lines.filter(each => measure(each) > width)).toEqual([]);
        },
      ),
      RUNS,
    ));
});
