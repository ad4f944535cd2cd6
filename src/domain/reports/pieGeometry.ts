import {sum} from '../money';
import {
  label,
  ON_SERIES,
  roughWidth,
  SERIES,
  TO_BASELINE,
  type Frame,
  type Palette,
  type Shape,
} from './drawing';
import type {PieGraph} from './report';

const HOLE = 0.52;
/** Sides to a whole circle: enough to look round on paper. */
const SIDES = 240;

/** Clockwise from the top. Each slice with room for it carries the number of its row in the table. */
export function pieShapes(
  {values, centre}: PieGraph,
  frame: Frame,
  size: number,
  palette: Palette,
): Shape[] {
  const x = frame.x + frame.width / 2;
  const y = frame.y + frame.height / 2;
  const outer = Math.min(frame.width, frame.height) / 2 - 2;
  const inner = outer * HOLE;
  const ring = (outer + inner) / 2;
  const at = (turn: number, radius: number) => [
    x + radius * Math.sin(turn * 2 * Math.PI),
    y - radius * Math.cos(turn * 2 * Math.PI),
  ];
  function arc(from: number, to: number, radius: number): number[] {
    const sides = Math.max(1, Math.ceil(Math.abs(to - from) * SIDES));
    return Array.from({length: sides + 1}, (_, side) =>
      at(from + ((to - from) * side) / sides, radius),
    ).flat();
  }

  const total = sum(values);
  const slices: Shape[] = [];
  const numbers: Shape[] = [];
  let to = 0;
  values.forEach((value, index) => {
    const from = to;
    to += value / total;
    slices.push({
      kind: 'area',
      points: [...arc(from, to, outer), ...arc(to, from, inner)],
      fill: SERIES[index],
      outline: values.length > 1 ? palette.card : undefined,
    });
    if ((to - from) * 2 * Math.PI * ring > size * 1.3) {
      const [across, down] = at((from + to) / 2, ring);
      numbers.push(
        label(String(index + 1), across, down + size * 1.2 * TO_BASELINE, {
          size: size * 1.2,
          fill: ON_SERIES,
          anchor: 'middle',
          bold: true,
        }),
      );
    }
  });
  const [caption, amount] = centre;
  const large = Math.min(size * 1.5, (inner * 1.6) / roughWidth(amount, 1));
  return [
    ...slices,
    ...numbers,
    label(caption, x, y - size * 0.6, {
      size,
      fill: palette.muted,
      anchor: 'middle',
    }),
    label(amount, x, y + large, {
      size: large,
      fill: palette.text,
      anchor: 'middle',
      bold: true,
    }),
  ];
}
