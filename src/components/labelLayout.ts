// Places mono labels along a line, moving a label to a further row when it would overlap another.
import { useCallback, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { getCardContentWidth } from '../primitives/textMetrics';
import tokens from '../primitives/tokens.json';

const { size: FONT_SIZE, lineHeight: LINE_HEIGHT } = tokens.type['2xs'];
// A platform may round a glyph's width up to a whole pixel.
const CHARACTER_WIDTH = Math.ceil(FONT_SIZE * tokens.monoGlyphWidthEm);
const MIN_LABEL_GAP = 4;

interface LabelBox {
  left: number;
  width: number;
  rowIndex: number;
}

interface RowSize {
  width: number;
  height: number;
  textScale: number;
}

/** Measures a row of labels. Its height gives the text scale on every platform. */
export function useLabelRowSize() {
  // The estimates are usually exact, which saves a second render.
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(getCardContentWidth(windowSize));
  const [height, setHeight] = useState(LINE_HEIGHT * windowSize.fontScale);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser measures a hidden screen as 0 wide.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return [{ width, height, textScale: height / LINE_HEIGHT }, handleLayout] as const;
}

/** Earlier labels get the nearer rows. */
export function layOutLabels<Label extends { center: number; characterCount: number }>(
  labels: Label[],
  rowSize: RowSize,
): (Label & LabelBox)[] {
  const placedLabels: (Label & LabelBox)[] = [];
  for (const label of labels) {
    const width = Math.min(
      rowSize.width,
      label.characterCount * CHARACTER_WIDTH * rowSize.textScale,
    );
    const left = Math.max(0, Math.min(rowSize.width - width, label.center - width / 2));
    const occupiedRows = placedLabels
      .filter(
        (other) =>
          left < other.left + other.width + MIN_LABEL_GAP &&
          other.left < left + width + MIN_LABEL_GAP,
      )
      .map((other) => other.rowIndex);
    let rowIndex = 0;
    while (occupiedRows.includes(rowIndex)) rowIndex++;
    placedLabels.push({ ...label, left, width, rowIndex });
  }
  return placedLabels;
}
