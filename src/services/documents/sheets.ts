import {chartShapes} from '../../domain/reports/chartShapes';
import {label, type Label, type Shape} from '../../domain/reports/drawing';
import type {Chart, Report} from '../../domain/reports/report';
import {INKS, rowSetter, SHEET, TEXT_WIDTH, type Block} from './paperTable';
import {wrapText, type Measure} from './wrapText';

/** Told the share of the work that is done; its promise lets the screen have a turn. */
export type Pause = (done: number) => Promise<void>;

/** A report on A4, the same for the printer and the PDF. */
export interface Sheets {
  count: number;
  shapesOf(index: number): Shape[];
}

const LEFT = SHEET.margin;
const RIGHT = SHEET.width - SHEET.margin;
const FOOT = SHEET.height - SHEET.margin;
const SMALL = {size: 8, fill: INKS.muted};

const gap = (height: number): Block => ({height, draw: () => []});

function paragraph(
  text: string,
  style: Pick<Label, 'size' | 'fill' | 'bold'>,
  measure: Measure,
): Block {
  const lines = wrapText(text, TEXT_WIDTH / style.size, measure);
  const leading = style.size * 1.4;
  return {
    height: lines.length * leading,
    draw: top =>
      lines.map((line, index) =>
        label(line, LEFT, top + style.size + index * leading, style),
      ),
  };
}

function chartBlock(chart: Chart, rows: number): Block {
  // A month's 31 rows share the sheet with it.
  const height = rows > 20 ? 200 : 300;
  return {
    height: height + 10,
    draw: y =>
      chartShapes(
        chart,
        {x: LEFT, y, width: TEXT_WIDTH, height},
        chart.kind === 'pie' ? 10 : 7,
        INKS,
      ),
  };
}

const heightOf = (blocks: readonly Block[]): number =>
  blocks.reduce((total, block) => total + block.height, 0);

function stack(blocks: readonly Block[], top: number): Shape[] {
  let y = top;
  return blocks.flatMap(block =>
    block.draw((y += block.height) - block.height),
  );
}

/** Every sheet has the business, title, period, column heads, notes and its number. */
export async function layOut(
  report: Report,
  measure: Measure,
  pause: Pause,
): Promise<Sheets> {
  const {table, chart} = report;
  const size =
    table.columns.length > 3 ? 8 : table.length > 20 && chart ? 8.5 : 10;
  const setRow = rowSetter(table.columns, size, measure);
  const plain = {size: 10, fill: INKS.text};
  const heading = [
    paragraph(report.title, {...plain, size: 15, bold: true}, measure),
    paragraph(report.business, plain, measure),
    paragraph(report.period, plain, measure),
    gap(6),
  ];
  const heads = setRow({
    cells: table.columns.map(column => column.label),
    strong: true,
  });
  const notes = report.notes.map(note => paragraph(note, SMALL, measure));
  const notesTop = FOOT - 10 - heightOf(notes);
  const top = SHEET.margin + heightOf(heading);

  const bodies = [
    chart && !report.empty ? [chartBlock(chart, table.length), heads] : [heads],
  ];
  let y = top + heightOf(bodies[0]);
  for (let index = 0; index < table.length; index++) {
    const row = setRow(table.row(index));
    if (y + row.height > notesTop - 4) {
      bodies.push([heads]);
      y = top + heads.height;
      await pause(index / table.length);
    }
    bodies[bodies.length - 1].push(row);
    y += row.height;
  }

  return {
    count: bodies.length,
    shapesOf: index => [
      ...stack(heading, SHEET.margin),
      label(report.unit, RIGHT, top - 10, {...SMALL, anchor: 'end'}),
      ...stack(bodies[index], top),
      ...stack(notes, notesTop),
      label(`${index + 1} / ${bodies.length}`, SHEET.width / 2, FOOT, {
        ...SMALL,
        anchor: 'middle',
      }),
    ],
  };
}
