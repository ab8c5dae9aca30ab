// A scrolling form with a bar below it: Next and Done above a keyboard, and otherwise the footer.
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { createFormController, FormContext } from './formController';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export const COLUMN_CLASSES = 'w-full max-w-column self-center px-4';

export interface FormScrollViewProps {
  children: ReactNode;
  /** The screen's actions, above the home indicator. */
  footer?: ReactNode;
  /** Stays in view with or without the keyboard. */
  pinnedContent?: ReactNode;
}

export function FormScrollView({ children, footer, pinnedContent }: FormScrollViewProps) {
  const [form] = useState(createFormController);
  const { attachViewport, attachScrollView, attachContent } = form;
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();

  return (
    <FormContext value={form}>
      <View
        ref={attachViewport}
        collapsable={false}
        className="shrink grow"
        onLayout={(event) => form.handleViewportResize(event.nativeEvent.layout.height)}
      >
        <ScrollView
          ref={attachScrollView}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={form.notifyViewportListeners}
          onContentSizeChange={form.notifyViewportListeners}
          contentContainerClassName="grow"
        >
          <View
            ref={attachContent}
            collapsable={false}
            className={`${COLUMN_CLASSES} grow gap-3 py-4`}
          >
            {children}
          </View>
        </ScrollView>
      </View>

      {(isKeyboardVisible || Boolean(pinnedContent)) && (
        <View className="border-t border-line bg-raised">
          <View className={`${COLUMN_CLASSES} min-h-touch flex-row items-center`}>
            <View className="flex-1">{pinnedContent}</View>
            {/* The decimal keypad of iOS has no return key. */}
            {isKeyboardVisible && (
              <Button variant="plain" label="Next" onPress={form.focusNextInput} />
            )}
            {isKeyboardVisible && (
              <Button variant="plain" label="Done" onPress={Keyboard.dismiss} />
            )}
          </View>
        </View>
      )}

      {!isKeyboardVisible && Boolean(footer) && (
        <View className="border-t border-line bg-panel" style={{ paddingBottom: insets.bottom }}>
          <View className={`${COLUMN_CLASSES} py-2`}>{footer}</View>
        </View>
      )}
    </FormContext>
  );
}
