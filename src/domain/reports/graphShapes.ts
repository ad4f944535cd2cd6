import {barShapes} from './barGeometry';
import type {Frame, Palette, Shape} from './drawing';
import {pieShapes} from './pieGeometry';
import type {Graph} from './report';

/** The one geometry of a graph, for the screen, the printer and the PDF. `size` is that of its text. */
export const graphShapes = (
  chart: Graph,
  frame: Frame,
  size: number,
  palette: Palette,
): Shape[] =>
  chart.kind === 'bars'
    ? barShapes(chart, frame, size, palette)
    : pieShapes(chart, frame, size, palette);
