import {
  box,
  label,
  SERIES,
  TO_BASELINE,
  type Palette,
  type Shape,
} from '@/domain/reports/drawing';
import type {Column, Row} from '@/domain/reports/report';
import {wrapText, type Measure} from './wrapText';

/** A4, in points. */
export const SHEET = {width: 595.28, height: 841.89, margin: 36};
export const TEXT_WIDTH = SHEET.width - 2 * SHEET.margin;

export const INKS: Palette = {
  text: '#111111',
  muted: '#555555',
  border: '#c4c4c4',
  card: '#ffffff',
  input: '#eeeeee',
};

const PAD = 3;
const RULE = 0.4;

/** Something of known height that draws itself wherever it lands on a sheet. */
export interface Block {
  height: number;
  draw(top: number): Shape[];
}

/** The lines between a table's columns, and at its two sides. */
export function columnRules(
  columns: readonly Column[],
  y: number,
  height: number,
): Shape[] {
  let x = SHEET.margin - RULE / 2;
  return [{width: 0}, ...columns].map(({width}) => {
    x += (TEXT_WIDTH * width) / 100;
    return box({x, y, width: RULE, height}, INKS.border);
  });
}

/** Sets a table's rows. Text wraps, and figures too long for their column are set smaller. */
export function rowSetter(
  columns: readonly Column[],
  size: number,
  measure: Measure,
): (row: Row) => Block {
  const leading = size * 1.3;
  let edge = SHEET.margin;
  const places = columns.map(({width, figures}) => {
    const left = edge + PAD;
    edge += (TEXT_WIDTH * width) / 100;
    return {left, room: edge - PAD - left, figures};
  });

  return ({cells, strong, series}) => {
    const indent = series === undefined ? 0 : size * 1.5;
    const lines = cells.map((text, index) => {
      const {room, figures} = places[index];
      const width = (room - (index ? 0 : indent)) / size;
      return figures ? [text] : wrapText(text, width, measure);
    });
    const height = Math.max(...lines.map(each => each.length)) * leading + PAD;

    function draw(top: number): Shape[] {
      const band = {x: SHEET.margin, y: top, width: TEXT_WIDTH, height};
      const middle = top + (PAD + leading) / 2;
      const shapes: Shape[] = strong ? [box(band, INKS.input)] : [];
      shapes.push(
        box({...band, y: top + height - RULE, height: RULE}, INKS.border),
      );
      if (series !== undefined) {
        const key = {x: places[0].left, y: middle - size / 2};
        shapes.push(box({...key, width: size, height: size}, SERIES[series]));
      }
      places.forEach(({left, room, figures}, index) =>
        lines[index].forEach((text, number) => {
          if (text) {
            const x = left + (figures ? room : index ? 0 : indent);
            const y = middle + size * TO_BASELINE + number * leading;
            shapes.push(
              label(text, x, y, {
                size: figures ? Math.min(size, room / measure(text)) : size,
                fill: INKS.text,
                anchor: figures ? 'end' : 'start',
                bold: strong,
              }),
            );
          }
        }),
      );
      return shapes;
    }
    return {height, draw};
  };
}
