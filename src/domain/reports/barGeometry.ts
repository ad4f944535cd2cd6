import {grouped} from '../money';
import {
  box,
  label,
  roughWidth,
  SERIES,
  TO_BASELINE,
  type Area,
  type Frame,
  type Palette,
  type Shape,
} from './drawing';
import type {BarGraph} from './report';

/** Round amounts from zero to the first that is not under `most`. */
export function ticksFor(most: number): number[] {
  const rough = Math.max(1, most / 5);
  const unit = 10 ** (String(Math.floor(rough)).length - 1);
  const step = unit * [1, 2, 5, 10].find(times => times * unit >= rough)!;
  const steps = Math.max(1, Math.ceil(most / step));
  return Array.from({length: steps + 1}, (_, index) => index * step);
}

/** The second series is hollow, so that the two differ without colour. */
const bar = (frame: Frame, series: number, palette: Palette): Area =>
  series === 0
    ? box(frame, SERIES[0])
    : box(frame, palette.card, SERIES[series]);

function legend(
  names: string[],
  centre: number,
  y: number,
  size: number,
  palette: Palette,
): Shape[] {
  const widths = names.map(name => roughWidth(name, size) + size * 3);
  let x = centre - widths.reduce((a, b) => a + b, -size * 1.5) / 2;
  return names.flatMap((name, series) => {
    const key = {x, y: y - size * 0.9, width: size, height: size};
    x += widths[series];
    return [
      bar(key, series, palette),
      label(name, key.x + size * 1.5, y, {size, fill: palette.text}),
    ];
  });
}

/** Values stand level above their bars, upright where that is too wide, and only in the table where neither fits. */
export function barShapes(
  {labels, series}: BarGraph,
  frame: Frame,
  size: number,
  palette: Palette,
): Shape[] {
  const most = Math.max(...series.flatMap(each => each.values));
  const ticks = ticksFor(most);
  const full = ticks[ticks.length - 1];
  const left = frame.x + roughWidth(grouped(full), size) + size;
  const width = frame.x + frame.width - left;
  const slot = width / labels.length;
  const pitch = (slot * (series.length > 1 ? 0.86 : 0.7)) / series.length;
  const room = series.length > 1 ? pitch : slot - 2;
  const longest = roughWidth(grouped(most), size);
  const level = longest <= room;
  const upright = !level && size * 0.9 <= room;
  const top = frame.y + (upright ? longest + size * 0.5 : size * 1.5);
  const bottom = frame.y + frame.height - size * 4.2;
  const heightOf = (value: number) => ((bottom - top) * value) / full;
  const widest = Math.max(...labels.map(text => roughWidth(text, size)));
  const every = Math.ceil((widest + size * 0.3) / slot);
  const muted = {size, fill: palette.muted};

  const shapes: Shape[] = ticks.flatMap(tick => {
    const y = bottom - heightOf(tick);
    return [
      box(
        {x: left, y, width, height: size / 12},
        tick ? palette.border : palette.muted,
      ),
      label(grouped(tick), left - size * 0.5, y + size * TO_BASELINE, {
        ...muted,
        anchor: 'end',
      }),
    ];
  });
  labels.forEach((text, index) => {
    const centre = left + slot * (index + 0.5);
    if (index % every === 0) {
      shapes.push(
        label(text, centre, bottom + size * 1.5, {...muted, anchor: 'middle'}),
      );
    }
    series.forEach(({values}, number) => {
      if (values[index] === 0) {
        return;
      }
      const middle = centre + pitch * (number + 0.5 - series.length / 2);
      const height = Math.max(1, heightOf(values[index]));
      const y = bottom - height;
      const place = {x: middle - pitch * 0.42, y, width: pitch * 0.84, height};
      shapes.push(bar(place, number, palette));
      if (level || upright) {
        const x = middle + (upright ? size * TO_BASELINE : 0);
        shapes.push(
          label(grouped(values[index]), x, y - size * 0.4, {
            size,
            fill: palette.text,
            anchor: upright ? 'start' : 'middle',
            upright,
          }),
        );
      }
    });
  });
  const names = series.map(each => each.name);
  const centre = frame.x + frame.width / 2;
  return [
    ...shapes,
    ...legend(names, centre, bottom + size * 3.7, size, palette),
  ];
}
