// Provides the colour scheme to NativeWind classes, and to icons and charts that need plain values.
import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';

import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type ColorName = keyof typeof tokens.colors.dark;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16)).join(' ');
}

function createVariables(scheme: ColorScheme) {
  const colors = Object.entries(tokens.colors[scheme]);
  return vars(
    Object.fromEntries(colors.map(([name, color]) => [`--${name}`, toRgbChannels(color)])),
  );
}

const VARIABLES = { dark: createVariables('dark'), light: createVariables('light') };

export function useColors(): Record<ColorName, string> {
  return tokens.colors[use(ColorSchemeContext)];
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= tokens.wideLayoutMinWidth;
}

/** Defines the colour variables. A browser renders a dialog outside the root, so it needs its own. */
export function ThemeScope({ children }: Pick<ViewProps, 'children'>) {
  return (
    <View className="flex-1" style={VARIABLES[use(ColorSchemeContext)]}>
      {children}
    </View>
  );
}
