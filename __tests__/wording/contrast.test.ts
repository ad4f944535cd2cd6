import {ON_SERIES, SERIES} from '@/domain/reports/drawing';
import {darkTheme, lightTheme} from '@/theme/theme';

/** WCAG 2's relative luminance. */
function luminance(colour) {
  const [red, green, blue] = /^#(\w\w)(\w\w)(\w\w)$/
    .exec(colour)
    .slice(1)
    .map(hex => parseInt(hex, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const tooFaint = (inks, grounds, least = 4.5) =>
  Object.entries(inks).flatMap(([inkName, ink]) =>
    Object.entries(grounds)
      .filter(([, ground]) => contrast(ink, ground) < least)
      .map(
        ([name, ground]) =>
          `${inkName} on ${name}: ${contrast(ink, ground).toFixed(2)}`,
      ),
  );

test('the measure agrees with WCAG’s own figures', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in %s mode', (_mode, {colors, bands, inks}) => {
  const some = (...names) =>
    Object.fromEntries(names.map(name => [name, colors[name]]));
  const surfaces = some(
    'background',
    'card',
    'dialog',
    'input',
    'paper',
    'highlight',
  );
  const TONES = ['accent', 'success', 'danger', 'warning'];

  test('every tone and slip ink reads on every surface', () => {
    expect(
      tooFaint({...some('text', 'muted', ...TONES), ...inks}, surfaces),
    ).toEqual([]);
  });

  test.each(TONES)(
    'the %s tint carries its own tone, plain text and links',
    tone => {
      expect(
        tooFaint(some(tone, 'text', 'muted', 'accent'), some(`${tone}Tint`)),
      ).toEqual([]);
    },
  );

  test('white reads on the primary colour and on every band', () => {
    expect(tooFaint(some('onPrimary'), {...some('primary'), ...bands})).toEqual(
      [],
    );
  });

  test('the edge of a control shows', () => {
    expect(
      tooFaint(some('outline'), some('background', 'card', 'dialog'), 3),
    ).toEqual([]);
  });
});

test('a label reads on every slice of the pie', () => {
  expect(tooFaint({label: ON_SERIES}, SERIES)).toEqual([]);
});
