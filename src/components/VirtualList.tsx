// FlashList, loaded on first use.
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LoadingIndicator } from '../primitives/EmptyMessage';
import { COLUMN_CLASSES } from '../primitives/FormScrollView';
import { useLazyModule } from '../primitives/lazyModule';
import tokens from '../primitives/tokens.json';
import { listModule } from './lazy/lazyModules';

// The default keeps the first visible row in place, which hides a row added above it.
const UNANCHORED = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item>) {
  const listExports = useLazyModule(listModule);
  if (!listExports) return <LoadingIndicator />;
  return (
    <listExports.FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      {...props}
    />
  );
}

/** Centres a row of a full-width list in the screen's column. */
export function ListColumn({ children }: { children: ReactNode }) {
  return <View className={`${COLUMN_CLASSES} gap-3 pb-3`}>{children}</View>;
}

export const LIST_CONTENT_STYLE = { paddingTop: tokens.spacing[4] };
