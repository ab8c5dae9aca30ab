// A table of figures, which scrolls sideways when its columns do not fit.
import { ScrollView, View } from 'react-native';

import tokens from '../../primitives/tokens.json';
import { useLabelRowSize } from '../labelLayout';
import { LabelRuler } from '../LabelRuler';
import { VirtualList } from '../VirtualList';
import { layOutTable, type TableCell } from './tableLayout';
import { TableRow } from './TableRow';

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
  const isTooWide = layout.minWidth > width;
  const rowHeight = tokens.type[layout.isDense ? 'xs' : 'sm'].lineHeight * textScale + ROW_PADDING;
  const renderRow = (cells: TableCell[], index: number) => (
    <TableRow
      key={isVirtualized ? undefined : index}
      cells={cells}
      layout={layout}
      onPress={onRowPress && (() => onRowPress(index))}
    />
  );

  return (
    <View>
      <LabelRuler onLayout={handleRowLayout} />
      <ScrollView horizontal tabIndex={isTooWide ? 0 : undefined}>
        <View role="table" aria-label={label} style={{ width: Math.max(width, layout.minWidth) }}>
          <TableRow isHeader cells={header} layout={layout} />
          {isVirtualized ? (
            <View style={{ height: Math.min(rows.length, MAX_VISIBLE_ROWS) * rowHeight }}>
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
      </ScrollView>
    </View>
  );
}
