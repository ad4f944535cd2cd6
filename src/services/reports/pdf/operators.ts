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

const rgb = (color: string): string =>
  [1, 3, 5]
    .map(at => rounded(parseInt(color.slice(at, at + 2), 16) / 255))
    .join(' ');

function areaOperators({points, outline}: Area): string {
  let path = '';
  for (let at = 0; at < points.length; at += 2) {
    path += `${rounded(points[at])} ${rounded(SHEET.height - points[at + 1])} ${at ? 'l' : 'm'} `;
  }
  return outline
    ? `${rgb(outline)} RG ${OUTLINE_WIDTH} w ${path}b`
    : `${path}f`;
}

function labelOperators(label: Label, typeface: Typeface): string {
  const {text, size, upright, anchor = 'start'} = label;
  const back =
    anchor === 'start' ? 0 : typeface.measure(text) * size * BACK_BY[anchor];
  const x = rounded(label.x - (upright ? 0 : back));
  const y = rounded(SHEET.height - label.y - (upright ? back : 0));
  const place = upright ? `0 1 -1 0 ${x} ${y} Tm` : `${x} ${y} Td`;
  const shown = `BT /${FONT_KEY} ${rounded(size)} Tf ${place} <${typeface.encode(text)}> Tj ET`;
  return label.bold
    ? `q 2 Tr ${rgb(label.fill)} RG ${rounded(size * BOLD_STROKE)} w ${shown} Q`
    : shown;
}

/** A sheet as one content stream. Text goes in as glyph numbers, so it can never be read as an operator. */
export function operatorsOf(shapes: Shape[], typeface: Typeface): string {
  const operators = ['1 j'];
  let fill = '';
  for (const shape of shapes) {
    if (shape.fill !== fill) {
      fill = shape.fill;
      operators.push(`${rgb(fill)} rg`);
    }
    operators.push(
      shape.kind === 'area'
        ? areaOperators(shape)
        : labelOperators(shape, typeface),
    );
  }
  return operators.join('\n');
}
