// A labelled text input with its unit, and the keyboard that its content needs.
import { use, useEffect, useId, useRef, useState } from 'react';
import { Platform, TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { FieldFrame, getFieldBorderClass, type FieldFrameProps } from './FieldFrame';
import { FormContext } from './formController';
import { Text } from './Text';
import { fitNumberInField } from './textMetrics';
import { ColorSchemeContext, useColors } from './Theme';
import { useDebouncedValue } from './useDebouncedValue';

// A number is often invalid halfway through typing it, so its error waits for a pause.
const ERROR_DELAY_MS = 500;

// react-native-web reads `blurOnSubmit`, and React Native its successor.
const SINGLE_LINE = {
  enterKeyHint: 'next',
  blurOnSubmit: false,
  submitBehavior: 'submit',
} as const;
const VERBATIM = {
  ...SINGLE_LINE,
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;
const KEYPAD = {
  ...VERBATIM,
  // react-native-web selects on a timer, which can swallow the first digit of a fast typist.
  selectTextOnFocus: Platform.OS !== 'web',
  // With a return key type, iOS adds a toolbar to its keypad that would repeat the form's own.
  enterKeyHint: Platform.OS === 'ios' ? undefined : 'next',
} as const;

const CONTENT_PROPS = {
  decimal: { ...KEYPAD, inputMode: 'decimal' },
  ticker: { ...VERBATIM, autoCapitalize: 'characters' },
  symbol: { ...VERBATIM, autoCapitalize: 'none' },
  secret: { ...VERBATIM, autoCapitalize: 'none', secureTextEntry: true },
  words: SINGLE_LINE,
  paragraphs: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

const TYPE_CLASSES = { base: 'text-base', sm: 'text-sm', xs: 'text-xs', '2xs': 'text-2xs' };

type InheritedProps = 'placeholder' | 'autoFocus' | 'selectTextOnFocus';

export interface TextFieldProps extends FieldFrameProps, Pick<TextInputProps, InheritedProps> {
  content: keyof typeof CONTENT_PROPS;
  value: string;
  suffix?: string;
  onChangeText(text: string): void;
  onBlur?(): void;
  /** Replaces the return key's default, which is to focus the next field. */
  onSubmit?(): void;
}

export function TextField({
  label,
  isOptional,
  error,
  hint,
  content,
  suffix = '',
  onBlur,
  onSubmit,
  ...inputProps
}: TextFieldProps) {
  const form = use(FormContext);
  const colors = useColors();
  const messageId = useId();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasErrorPersisted = useDebouncedValue(error !== undefined, ERROR_DELAY_MS);
  const visibleError = hasErrorPersisted || !isFocused ? error : undefined;

  useEffect(() => (inputRef.current ? form?.registerInput(inputRef.current) : undefined), [form]);

  const hasError = visibleError !== undefined;
  const { step, hasRoomForSuffix } = fitNumberInField(
    content === 'decimal' ? inputProps.value : '',
    suffix,
    useWindowDimensions(),
  );
  const isProse = content === 'words' || content === 'paragraphs';
  const sizeClass = content === 'paragraphs' ? 'min-h-[6rem] max-h-[12rem]' : 'min-h-touch';
  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      error={visibleError}
      hint={hint}
      messageId={messageId}
    >
      <View
        className={`flex-row items-center rounded-control border bg-page ${getFieldBorderClass(hasError, isFocused)}`}
      >
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={hasError}
          aria-describedby={(visibleError ?? hint) ? messageId : undefined}
          accessibilityHint={visibleError ?? hint}
          className={`w-0 grow py-2 pl-3 pr-1 text-ink web:outline-none ${TYPE_CLASSES[step]} ${sizeClass} ${isProse ? '' : 'font-mono'} ${content === 'ticker' ? 'web:uppercase' : ''}`}
          keyboardAppearance={use(ColorSchemeContext)}
          placeholderTextColor={colors.faint}
          onFocus={() => {
            setIsFocused(true);
            form?.revealInput(inputRef.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          onSubmitEditing={
            content === 'paragraphs' ? undefined : (onSubmit ?? form?.focusNextInput)
          }
          {...CONTENT_PROPS[content]}
          {...inputProps}
        />
        {suffix !== '' && hasRoomForSuffix && (
          <Text variant="caption" color="faint" className="pr-3">
            {suffix}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
}
