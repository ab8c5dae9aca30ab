// A field for a stored value. Only a finished, valid edit replaces that value.
import { View } from 'react-native';

import { Button, ButtonRow } from './Button';
import { commitPendingEdits } from './pendingEdits';
import { TextField, type TextFieldProps } from './TextField';
import { usePendingEdit } from './usePendingEdit';

export interface CommittedFieldProps extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  storedText: string;
  /** Returns the error message for `text`, or undefined if it can be stored. */
  checkText(text: string): string | undefined;
  onCommit(text: string): void;
  listSuggestions?(text: string): string[];
}

export function CommittedField({
  storedText,
  checkText,
  onCommit,
  listSuggestions,
  ...fieldProps
}: CommittedFieldProps) {
  const [editedText, setEditedText] = usePendingEdit((text) => {
    if (text === storedText) return true;
    const isValid = checkText(text) === undefined;
    if (isValid) onCommit(text);
    return isValid;
  });
  const text = editedText ?? storedText;
  const suggestions = listSuggestions?.(text) ?? [];

  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        value={text}
        error={text === storedText ? undefined : checkText(text)}
        onChangeText={setEditedText}
        onBlur={commitPendingEdits}
      />
      {suggestions.length > 0 && (
        <ButtonRow>
          {suggestions.map((suggestion) => (
            <Button
              key={suggestion}
              variant="tinted"
              label={suggestion}
              onPress={() => onCommit(suggestion)}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}
