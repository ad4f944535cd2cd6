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

function areaOperators({points, outline}: Area): string {
  let path = '';
  for (let at = 0; at < points.length; at += 2) {
    path += `${units(points[at])} ${units(SHEET.height - points[at + 1])} ${at ? 'l' : 'm'} `;
  }
  return outline
    ? `${rgb(outline)} RG ${units(OUTLINE_WIDTH)} w ${path}b`
    : `${path}f`;
}

function labelOperators(label: Label, typeface: Typeface): string {
  const {text, size, upright, anchor = 'start'} = label;
  const back =
    anchor === 'start' ? 0 : typeface.measure(text) * size * BACK_BY[anchor];
  const x = units(label.x - (upright ? 0 : back));
  const y = units(SHEET.height - label.y - (upright ? back : 0));
  const place = upright ? `0 1 -1 0 ${x} ${y} Tm` : `${x} ${y} Td`;
  const shown = `BT ${place}<${typeface.encode(text)}>Tj ET`;
  return label.bold
    ? `q 2 Tr ${rgb(label.fill)} RG ${units(size * BOLD_STROKE)} w ${shown} Q`
    : shown;
}

/** A sheet as one content stream. Text goes in as glyph numbers, so it can never be read as an operator. */
export function operatorsOf(shapes: Shape[], typeface: Typeface): string {
  const operators = [SCALE, '1 j'];
  let fill = '';
  let size = 0;
  for (const shape of shapes) {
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
    operators.push(labelOperators(shape, typeface));
  }
  return operators.join('\n');
}
