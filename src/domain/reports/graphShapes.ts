import {barShapes} from './barGeometry';
import type {Frame, Palette, Shape} from './drawing';
import {pieShapes} from './pieGeometry';
import type {Graph} from './report';

/** The one geometry of a graph, for the screen and the PDF. `size` is that of its text. */
export const graphShapes = (
  graph: Graph,
  frame: Frame,
  size: number,
  palette: Palette,
): Shape[] =>
  graph.kind === 'bars'
    ? barShapes(graph, frame, size, palette)
    : pieShapes(graph, frame, size, palette);
