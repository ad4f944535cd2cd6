import {graphShapes} from '@/domain/reports/graphShapes';
import {label, type Label, type Shape} from '@/domain/reports/drawing';
import type {Graph, Report} from '@/domain/reports/report';
import {
  columnRules,
  INKS,
  rowSetter,
  SHEET,
  TEXT_WIDTH,
  type Block,
} from './paperTable';
import {wrapText, type Measure} from './wrapText';

/** Told the share of the work that is done; its promise lets the screen have a turn. */
export type Pause = (done: number) => Promise<void>;

/** A report on A4. */
export interface Sheets {
  count: number;
  shapesOf(index: number): Shape[];
}

const LEFT = SHEET.margin;
const RIGHT = SHEET.width - SHEET.margin;
const FOOT = SHEET.height - SHEET.margin;
const SMALL = {size: 8, fill: INKS.muted};

/** A row of characters that are all new takes a few milliseconds on Hermes. */
const ROWS_IN_A_STEP = 2;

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

function graphBlock(graph: Graph, height: number): Block {
  return {
    height: height + 10,
    draw: y =>
      graphShapes(
        graph,
        {x: LEFT, y, width: TEXT_WIDTH, height},
        graph.kind === 'pie' ? 10 : 7,
        INKS,
      ),
  };
}

const heightOf = (blocks: readonly Block[]): number =>
  blocks.reduce((total, block) => total + block.height, 0);

function stack(blocks: readonly Block[], top: number): Shape[] {
  let y = top;
  return blocks.flatMap(block => {
    const shapes = block.draw(y);
    y += block.height;
    return shapes;
  });
}

/** Every sheet has the business, title, period, column heads, notes and its number. */
export async function layOut(
  report: Report,
  measure: Measure,
  pause: Pause,
): Promise<Sheets> {
  const {table, graph} = report;
  // A wide book needs small type, and so do a month's 31 rows under their graph.
  const dense = graph ? table.length > 20 : table.columns.length > 3;
  const setRow = rowSetter(table.columns, dense ? 8 : 10, measure);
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
  const picture =
    graph && !report.empty ? [graphBlock(graph, dense ? 200 : 300)] : [];

  const parts = [{y: top + heightOf(picture), rows: [heads]}];
  let bottom = parts[0].y + heads.height;
  for (let index = 0; index < table.length; index++) {
    const row = setRow(table.row(index));
    if (bottom + row.height > notesTop - 4) {
      parts.push({y: top, rows: [heads]});
      bottom = top + heads.height;
    }
    if (index % ROWS_IN_A_STEP === 0) {
      await pause(index / table.length);
    }
    parts[parts.length - 1].rows.push(row);
    bottom += row.height;
  }

  function shapesOf(index: number): Shape[] {
    const {y, rows} = parts[index];
    return [
      ...stack(index === 0 ? [...heading, ...picture] : heading, SHEET.margin),
      label(report.unit, RIGHT, top - 10, {...SMALL, anchor: 'end'}),
      ...stack(rows, y),
      ...columnRules(table.columns, y, heightOf(rows)),
      ...stack(notes, notesTop),
      label(`${index + 1} / ${parts.length}`, SHEET.width / 2, FOOT, {
        ...SMALL,
        anchor: 'middle',
      }),
    ];
  }
  return {count: parts.length, shapesOf};
}
