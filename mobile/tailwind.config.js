const path = require('node:path');
const { FONT_FAMILIES, FONT_SIZES, RADII, THEME_COLORS, convertToKebabCase } = require('./src/theme/tokens.ts');

const appDirectory = path.dirname(require.resolve('./package.json'));
const colorNames = Object.keys(THEME_COLORS.light).map(convertToKebabCase);

function mapTokens(tokens, formatValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [convertToKebabCase(name), formatValue(value)]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(appDirectory, '{app,components,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each bundled weight is a font family of its own, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])),
    },
    fontSize: mapTokens(FONT_SIZES, ({ fontSize, lineHeight }) => [`${fontSize}px`, `${lineHeight}px`]),
    extend: {
      fontFamily: mapTokens(FONT_FAMILIES, (family) => [family]),
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
    },
  },
};
