const tokens = require('./src/primitives/tokens.json');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, transform(value, name)]),
  );
}

const toPixels = (size) => `${size}px`;
// Type is in rem, so that it follows the browser's text size.
const toRem = (size) => `${size / 16}rem`;

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // react-native-web has its own reset.
  corePlugins: { preflight: false },
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(tokens.colors.dark, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    spacing: mapValues(tokens.spacing, toPixels),
    borderRadius: mapValues(tokens.radii, toPixels),
    fontSize: mapValues(tokens.type, ({ size, lineHeight }) => [toRem(size), toRem(lineHeight)]),
    extend: {
      // Outside `extend`, NativeWind's phone preset would replace `mono` with a system font.
      fontFamily: mapValues(tokens.monoFonts, (fontName) => [fontName, 'monospace']),
      maxWidth: { column: toPixels(tokens.columnWidth) },
    },
  },
};
