/** What a graph or a sheet of paper is made of. The origin is the top left. */
export type Shape = Area | Label;

export interface Area {
  kind: 'area';
  /** x, y, x, y and so on, closed. */
  points: number[];
  /** The same area, where it is an upright rectangle. */
  frame?: Frame;
  fill: string;
  outline?: string;
}

export interface Label {
  kind: 'label';
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  fill: string;
  anchor?: 'start' | 'middle' | 'end';
  bold?: boolean;
  /** Turned about (x, y) to read upwards. */
  upright?: boolean;
}

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Colours as `#rrggbb`. */
export interface Palette {
  text: string;
  muted: string;
  border: string;
  card: string;
  input: string;
}

export const OUTLINE_WIDTH = 1.2;

/** Each reaches 3:1 on white and on a dark card, and carries white text at 4.5:1. */
export const SERIES = [
  '#1976d2',
  '#c25100',
  '#2e7d32',
  '#8e5bc4',
  '#d32f2f',
  '#00838f',
  '#8d6e63',
  '#757575',
];
export const ON_SERIES = '#ffffff';

export const box = (
  {x, y, width, height}: Frame,
  fill: string,
  outline?: string,
): Area => ({
  kind: 'area',
  points: [x, y, x + width, y, x + width, y + height, x, y + height],
  frame: {x, y, width, height},
  fill,
  outline,
});

export const label = (
  text: string,
  x: number,
  y: number,
  style: Omit<Label, 'kind' | 'text' | 'x' | 'y'>,
): Label => ({kind: 'label', text, x, y, ...style});

/** From the middle of a line of text down to its baseline, for each unit of size. */
export const TO_BASELINE = 0.37;

/** Close to Noto Sans JP for figures and short names, and never much under. */
export function roughWidth(text: string, size: number): number {
  let ems = 0;
  for (const character of text) {
    ems += character > '\u2e7f' ? 1 : ',. '.includes(character) ? 0.28 : 0.56;
  }
  return ems * size;
}

/** A coordinate as SVG and PDF write it. */
export const rounded = (value: number): number => Math.round(value * 100) / 100;
