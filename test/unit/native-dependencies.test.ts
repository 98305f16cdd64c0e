import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';

import { FONT_FAMILIES } from '../../mobile/src/theme/tokens';

const requireFromApp = createRequire(new URL('../../mobile/package.json', import.meta.url));

/** Lists the feature tags in the GSUB table of a font such as `SourceCodePro_700Bold`. */
function listFontFeatures(fontName: string) {
  const [family, weight] = fontName.split('_');
  const packageName = family.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase();
  const font = readFileSync(requireFromApp.resolve(`@expo-google-fonts/${packageName}/${weight}/${fontName}.ttf`));
  const table = font.subarray(font.readUInt32BE(font.indexOf('GSUB') + 8));
  const features = table.subarray(table.readUInt16BE(6));
  return Array.from({ length: features.readUInt16BE(0) }, (_, index) =>
    features.toString('ascii', 2 + 6 * index, 6 + 6 * index),
  );
}

it.each([FONT_FAMILIES.mono, FONT_FAMILIES.monoBold])(
  '%s has no ligatures, which Fabric cannot turn off',
  (fontName) => {
    const features = listFontFeatures(fontName);
    expect(features).toContain('ccmp');
    expect(features.filter((tag) => ['calt', 'clig', 'liga', 'rlig'].includes(tag))).toEqual([]);
  },
);

// Expo's SDK names 4.5.1, so `expo install --fix` would bring the fault back.
it('uses Reanimated 4.5.5 or later, which keeps the drawn viewport until React has it', () => {
  const { version } = requireFromApp('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
