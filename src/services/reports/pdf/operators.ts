import {
  OUTLINE_WIDTH,
  rounded,
  type Area,
  type Label,
  type Shape,
} from '@/domain/reports/drawing';
import {SHEET} from '../paperTable';
import type {Typeface} from './typeface';

export const FONT_KEY = 'F';

const BACK_BY = {start: 0, middle: 0.5, end: 1};
/** Bold is the regular face with its outline stroked, which spares reading a second 5 MB font. */
const BOLD_STROKE = 0.03;

/** Lengths are whole hundredths of a point, since Hermes is slow to write out a fraction. */
const SCALE = '.01 0 0 .01 0 0 cm';
const units = (points: number): number => Math.round(points * 100);

const RGB: Record<string, string> = {};
const rgb = (color: string): string =>
  (RGB[color] ??= [1, 3, 5]
    .map(at => rounded(parseInt(color.slice(at, at + 2), 16) / 255))
    .join(' '));

function pathOf({points, frame}: Area): string {
  if (frame) {
    const {x, y, width, height} = frame;
    return `${units(x)} ${units(SHEET.height - y - height)} ${units(width)} ${units(height)} re `;
  }
  let path = '';
  for (let at = 0; at < points.length; at += 2) {
    path += `${units(points[at])} ${units(SHEET.height - points[at + 1])} ${at ? 'l' : 'm'} `;
  }
  return path;
}

const areaOperators = (area: Area): string =>
  area.outline
    ? `${rgb(area.outline)} RG ${units(OUTLINE_WIDTH)} w ${pathOf(area)}b`
    : `${pathOf(area)}f`;

interface Point {
  x: number;
  y: number;
}

function startOf(label: Label, typeface: Typeface): Point {
  const {text, size, upright, anchor = 'start'} = label;
  const back = typeface.measure(text) * size * BACK_BY[anchor];
  return {
    x: units(label.x - (upright ? 0 : back)),
    y: units(SHEET.height - label.y - (upright ? back : 0)),
  };
}

/** A bold or upright label, which has a text object to itself. */
function styledOperators(label: Label, {x, y}: Point, glyphs: string): string {
  const turn = label.upright ? '0 1 -1 0' : '1 0 0 1';
  const shown = `BT ${turn} ${x} ${y} Tm${glyphs} ET`;
  return label.bold
    ? `q 2 Tr ${rgb(label.fill)} RG ${units(label.size * BOLD_STROKE)} w ${shown} Q`
    : shown;
}

/**
 * A sheet as one content stream, kept short because packing it is most of the
 * work. Text goes in as glyph numbers, so it can never be read as an operator.
 */
export function operatorsOf(shapes: Shape[], typeface: Typeface): string {
  const operators = [SCALE, '1 j'];
  let fill = '';
  let size = 0;
  // Plain labels that follow each other share a text object, each placed from the one before.
  let previous: Point | null = null;
  for (const shape of shapes) {
    const plain = shape.kind === 'label' && !shape.bold && !shape.upright;
    if (previous && !plain) {
      operators.push('ET');
      previous = null;
    }
    if (shape.fill !== fill) {
      fill = shape.fill;
      operators.push(`${rgb(fill)} rg`);
    }
    if (shape.kind === 'area') {
      operators.push(areaOperators(shape));
      continue;
    }
    if (shape.size !== size) {
      size = shape.size;
      operators.push(`/${FONT_KEY} ${units(size)} Tf`);
    }
    const start = startOf(shape, typeface);
    const glyphs = `<${typeface.encode(shape.text)}>Tj`;
    if (plain) {
      operators.push(
        previous
          ? `${start.x - previous.x} ${start.y - previous.y} Td${glyphs}`
          : `BT ${start.x} ${start.y} Td${glyphs}`,
      );
      previous = start;
    } else {
      operators.push(styledOperators(shape, start, glyphs));
    }
  }
  return operators.join('\n') + (previous ? '\nET' : '');
}
