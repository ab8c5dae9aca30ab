// Sizes a table's columns to their content, so that no figure is cut or breaks across lines.
import type { TextColor } from '../../primitives/Text';
import { measureMonoText } from '../../primitives/textMetrics';
import tokens from '../../primitives/tokens.json';

export type TableCell = string | { text: string; tone?: TextColor; isTinted?: boolean };

export interface TableLayout {
  mode: 'normal' | 'dense' | 'stacked';
  columnWidths: number[];
}

const CELL_PADDING = 6;
// A label may be a button.
const MIN_LABEL_WIDTH = tokens.spacing.touch;

export function normalizeCell(cell: TableCell): Exclude<TableCell, string> {
  return typeof cell === 'string' ? { text: cell } : cell;
}

function measureColumns(header: string[], rows: TableCell[][], isDense: boolean): number[] {
  return header.map((title, columnIndex) => {
    // Text wraps at spaces, and sans type is no wider than mono.
    const words = rows.flatMap((row) => normalizeCell(row[columnIndex] ?? '').text.split(' '));
    const wordWidths = words.map((word) => measureMonoText(word, isDense ? '2xs' : 'sm'));
    const titleWidths = title.split(' ').map((word) => measureMonoText(word, '2xs'));
    const minWidth = columnIndex === 0 ? MIN_LABEL_WIDTH : 0;
    return Math.ceil(Math.max(minWidth, ...wordWidths, ...titleWidths)) + CELL_PADDING;
  });
}

/** Chooses the first that fits: normal type, smaller type, or one value on each line. */
export function layOutTable(
  header: string[],
  rows: TableCell[][],
  availableWidth: number,
  textScale: number,
): TableLayout {
  for (const mode of ['normal', 'dense'] as const) {
    const columnWidths = measureColumns(header, rows, mode === 'dense').map(
      (width) => width * textScale,
    );
    if (columnWidths.reduce((total, width) => total + width) <= availableWidth)
      return { mode, columnWidths };
  }
  return { mode: 'stacked', columnWidths: [] };
}
