// A search box, whose placeholder is its label.
import { use } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './Icon';
import { ColorSchemeContext, useColors } from './Theme';

export function SearchInput({ label, ...inputProps }: TextInputProps & { label: string }) {
  const colors = useColors();
  return (
    <View className="flex-row items-center gap-2 rounded-control border border-edge bg-page px-3 web:focus-within:border-focus">
      <Icon name="search" color="faint" size={16} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.faint}
        keyboardAppearance={use(ColorSchemeContext)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-touch w-0 grow text-base text-ink web:outline-none"
        {...inputProps}
      />
    </View>
  );
}
