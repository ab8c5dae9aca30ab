// A modal: a sheet within reach of the thumb on a phone, and a centred card on a wide screen.
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow, IconButton, type ButtonProps } from './Button';
import { FormScrollView } from './FormScrollView';
import { IsScreenFocusedContext } from './Screen';
import { Text } from './Text';
import { ThemeScope, useIsWideLayout } from './Theme';
import tokens from './tokens.json';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const styles = StyleSheet.create({ container: { flex: 1, pointerEvents: 'box-none' } });

interface DialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Follow a Cancel button. A dialog without actions has a Close button instead. */
  actions?: ButtonProps[];
  /** Gives the dialog a fixed height and leaves scrolling to `children`. */
  hasOwnScrolling?: boolean;
}

export function Dialog({ title, onClose, children, actions, hasOwnScrolling }: DialogProps) {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const shapeClasses = isWide ? 'rounded-card mb-6' : 'rounded-t-card';
  // A modal covers the whole window, so it hides while another screen is in front of its own.
  if (!use(IsScreenFocusedContext)) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <View
          className="absolute inset-0 bg-scrim/60"
          onStartShouldSetResponder={() => !actions}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.container,
            {
              justifyContent: isWide ? 'center' : 'flex-end',
              paddingTop: insets.top + tokens.spacing[6],
            },
          ]}
        >
          <View
            onAccessibilityEscape={onClose}
            className={`w-full max-w-[520px] shrink self-center overflow-hidden border border-line bg-panel ${shapeClasses} ${hasOwnScrolling ? 'h-[640px]' : ''}`}
            style={{ paddingBottom: isWide || isKeyboardVisible ? 0 : insets.bottom }}
          >
            <View className="flex-row items-center gap-2 px-4 pt-4">
              <Text variant="title" headingLevel={2} className="flex-1">
                {title}
              </Text>
              {!actions && <IconButton icon="x" label="Close" onPress={onClose} />}
            </View>
            {hasOwnScrolling ? (
              children
            ) : (
              <FormScrollView>
                {children}
                {actions && (
                  <ButtonRow>
                    <Button label="Cancel" onPress={onClose} className="grow" />
                    {actions.map((action) => (
                      <Button key={action.label} variant="primary" className="grow" {...action} />
                    ))}
                  </ButtonRow>
                )}
              </FormScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

interface DeleteDialogProps {
  title: string;
  message: string;
  onDelete(): void;
  onClose(): void;
}

export function DeleteDialog({ title, message, onDelete, onClose }: DeleteDialogProps) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[{ label: 'Delete', variant: 'danger', onPress: onDelete }]}
    >
      <Text color="soft">{message}</Text>
    </Dialog>
  );
}
