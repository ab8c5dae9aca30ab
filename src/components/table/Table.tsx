// A table of figures, with labels in its first column.
import { View } from 'react-native';

import tokens from '../../primitives/tokens.json';
import { useLabelRowSize } from '../labelLayout';
import { LabelMeasurer } from '../LabelMeasurer';
import { VirtualList } from '../VirtualList';
import { layOutTable, type TableCell } from './tableLayout';
import { HeaderRow, TableRow } from './TableRow';

const ROW_PADDING = 2 * tokens.spacing['1.5'];
// The half row shows that the rows scroll.
const MAX_VISIBLE_ROWS = 10.5;

interface TableProps {
  label: string;
  header: string[];
  rows: TableCell[][];
  /** Scrolls the rows in a list of limited height. */
  isVirtualized?: boolean;
  onRowPress?(rowIndex: number): void;
}

export function Table({ label, header, rows, isVirtualized, onRowPress }: TableProps) {
  const [{ width, textScale }, handleRowLayout] = useLabelRowSize();
  const layout = layOutTable(header, rows, width, textScale);
  const lineCount = rows.length * (layout.mode === 'stacked' ? header.length : 1);
  const lineHeight =
    tokens.type[layout.mode === 'dense' ? 'xs' : 'sm'].lineHeight * textScale + ROW_PADDING;
  const renderRow = (cells: TableCell[], index: number) => (
    <TableRow
      key={isVirtualized ? undefined : index}
      header={header}
      cells={cells}
      layout={layout}
      onPress={onRowPress && (() => onRowPress(index))}
    />
  );

  return (
    <View>
      <LabelMeasurer onLayout={handleRowLayout} />
      <View role="table" aria-label={label}>
        {layout.mode !== 'stacked' && <HeaderRow header={header} layout={layout} />}
        {isVirtualized ? (
          <View style={{ height: Math.min(lineCount, MAX_VISIBLE_ROWS) * lineHeight }}>
            <VirtualList
              role="rowgroup"
              tabIndex={0}
              nestedScrollEnabled
              data={rows}
              renderItem={({ item, index }) => renderRow(item, index)}
            />
          </View>
        ) : (
          rows.map(renderRow)
        )}
      </View>
    </View>
  );
}
