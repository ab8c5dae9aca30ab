// A table of figures: labels on the left, right-aligned mono values in the other columns.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';

type TableCell = string | { text: string; tone?: TextColor; isTinted?: boolean };

const TINT_CLASSES: Partial<Record<TextColor, string>> = { gain: 'bg-gain/10', loss: 'bg-loss/10' };

interface TableRowProps {
  cells: readonly TableCell[];
  isHeader?: boolean;
  /** Uses smaller type, for many columns or long values. */
  isDense?: boolean;
  /** The width of the first column relative to each of the others. */
  labelFlex?: number;
}

export function Table({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="table" aria-label={label}>
      {children}
    </View>
  );
}

export function TableRow({ cells, isHeader, isDense, labelFlex = 0.7 }: TableRowProps) {
  const [labelVariant, valueVariant] = isDense
    ? (['caption', 'mono-2xs'] as const)
    : (['body', 'mono-sm'] as const);
  return (
    <View role="row" className="flex-row">
      {cells.map((cell, index) => {
        const { text, tone, isTinted } = typeof cell === 'string' ? { text: cell } : cell;
        const isLabel = index === 0;
        const bodyProps = isLabel
          ? ({ variant: labelVariant, color: 'soft' } as const)
          : { variant: valueVariant, color: tone };
        return (
          <View
            key={index}
            role={isHeader ? 'columnheader' : 'cell'}
            className={`justify-center py-1.5 ${isLabel ? '' : 'px-0.5'} ${(isTinted && tone && TINT_CLASSES[tone]) || ''}`}
            style={{ flex: isLabel ? labelFlex : 1 }}
          >
            <Text
              className={isLabel ? '' : 'text-right'}
              {...(isHeader
                ? { variant: isDense ? 'label' : 'eyebrow', color: 'faint' }
                : bodyProps)}
            >
              {text}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
