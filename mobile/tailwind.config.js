const path = require('node:path');
const defaultTheme = require('tailwindcss/defaultTheme');
const createPlugin = require('tailwindcss/plugin');
const { FONT_FAMILIES, FONT_SIZES, RADII, THEME_COLORS, convertToKebabCase } = require('./src/theme/tokens.ts');

const appDirectory = path.dirname(require.resolve('./package.json'));
const colorNames = Object.keys(THEME_COLORS.light).map(convertToKebabCase);
const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

function mapTokens(tokens, formatValue) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [convertToKebabCase(name), formatValue(value)]),
  );
}

/** A browser's font size sets the rem, and should resize only text. */
function convertRemToPixels(lengths) {
  return Object.fromEntries(
    Object.entries(lengths).map(([name, length]) => [name, length.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`)]),
  );
}

/** Phones apply their font scale themselves. On web, `ThemeScope` and `Text` set the variable. */
function applyFontScale(length) {
  return isWeb && length.endsWith('px') ? `calc(${length} * var(--font-scale, 1))` : length;
}

const scaledTextPlugin = createPlugin(({ matchUtilities, theme }) => {
  const createTextStyle = (value) => {
    const [fontSize, lineHeight] = [value].flat().map(applyFontScale);
    return lineHeight ? { fontSize, lineHeight } : { fontSize };
  };
  matchUtilities({ text: createTextStyle }, { values: theme('fontSize'), type: 'length' });
  matchUtilities({ leading: (length) => ({ lineHeight: applyFontScale(length) }) }, { values: theme('lineHeight') });
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(appDirectory, '{app,components,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Without this, and with preflight, a browser resolves 50 variables and two pseudo-elements for every element.
  // It changes no computed style, and Tailwind warns about it at each start, so only exports use it.
  experimental: { optimizeUniversalDefaults: isWeb && process.env.NODE_ENV === 'production' },
  corePlugins: {
    preflight: false,
    // Each bundled weight is a font family of its own, so `font-bold` selects a family.
    fontWeight: false,
    fontSize: false,
    lineHeight: false,
    // With these, every colour class declares a variable, and its element gets a copy of all inherited variables.
    backgroundOpacity: false,
    borderOpacity: false,
    textOpacity: false,
  },
  plugins: [scaledTextPlugin],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])),
    },
    fontSize: mapTokens(FONT_SIZES, ({ fontSize, lineHeight }) => [`${fontSize}px`, `${lineHeight}px`]),
    lineHeight: convertRemToPixels(defaultTheme.lineHeight),
    spacing: convertRemToPixels(defaultTheme.spacing),
    borderRadius: { ...convertRemToPixels(defaultTheme.borderRadius), ...mapTokens(RADII, (radius) => `${radius}px`) },
    extend: { fontFamily: mapTokens(FONT_FAMILIES, (family) => [family]) },
  },
};
