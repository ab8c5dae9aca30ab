// The frame of a screen, and its header.
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { COLUMN_CLASSES } from './FormScrollView';
import { Text } from './Text';
import { useIsWideLayout } from './Theme';

export const IsScreenFocusedContext = createContext(true);

interface ScreenHeaderProps {
  title: ReactNode;
  onBack?(): void;
  action?: ReactNode;
}

export function Screen({ children }: { children: ReactNode }) {
  return (
    // Containment stops a keystroke from laying out the navigators around the screen.
    <View role="main" className="absolute inset-0 bg-page web:contain-strict">
      {children}
    </View>
  );
}

export function ScreenHeader({ title, onBack, action }: ScreenHeaderProps) {
  const isWide = useIsWideLayout();
  const isCentred = onBack !== undefined && !isWide;
  return (
    <View className={isWide ? 'pt-3' : 'border-b border-line bg-panel'}>
      <View
        className={`${COLUMN_CLASSES} min-h-bar flex-row items-center gap-3 py-2 ${onBack ? '' : 'flex-wrap content-center'}`}
      >
        {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
        <View className={`shrink grow flex-row ${isCentred ? 'justify-center' : ''}`}>
          {typeof title === 'string' ? (
            <Text
              variant={isCentred ? 'heading' : 'title'}
              headingLevel={1}
              className={`min-w-0 shrink ${isCentred ? 'text-center' : ''}`}
            >
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {action ?? (isCentred && <View className="w-touch" />)}
      </View>
    </View>
  );
}
