// Sizes a table's columns to their content, so that no figure breaks across lines.
import type { TextColor } from '../../primitives/Text';
import { measureMonoText } from '../../primitives/textMetrics';

export type TableCell = string | { text: string; tone?: TextColor; isTinted?: boolean };

const CELL_PADDING = 6;

function getCellText(cell: TableCell): string {
  return typeof cell === 'string' ? cell : cell.text;
}

function measureColumns(header: string[], rows: TableCell[][], isDense: boolean): number[] {
  return header.map((title, columnIndex) => {
    // Text wraps at spaces, and sans type is no wider than mono.
    const words = rows.flatMap((row) => getCellText(row[columnIndex] ?? '').split(' '));
    const wordWidths = words.map((word) => measureMonoText(word, isDense ? '2xs' : 'sm'));
    const titleWidths = title.split(' ').map((word) => measureMonoText(word, '2xs'));
    return Math.ceil(Math.max(...wordWidths, ...titleWidths)) + CELL_PADDING;
  });
}

/** Uses smaller type if the normal type does not fit. */
export function layOutTable(
  header: string[],
  rows: TableCell[][],
  availableWidth: number,
  textScale: number,
) {
  const createLayout = (isDense: boolean) => {
    const columnWidths = measureColumns(header, rows, isDense).map((width) => width * textScale);
    return {
      isDense,
      columnWidths,
      minWidth: columnWidths.reduce((total, width) => total + width),
    };
  };
  const normalLayout = createLayout(false);
  return normalLayout.minWidth <= availableWidth ? normalLayout : createLayout(true);
}
