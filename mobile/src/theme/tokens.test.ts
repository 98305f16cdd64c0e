import { describe, expect, it } from 'vitest';

import { THEME_COLORS } from './tokens';

const WCAG_AA_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
  ink: ['page', 'card', 'inset', 'raised'],
  muted: ['page', 'card', 'inset', 'accentTint', 'dangerTint', 'warningTint', 'infoTint'],
  accentInk: ['page', 'card', 'inset', 'accentTint', 'accentWash'],
  dangerInk: ['page', 'card', 'dangerTint'],
  warningInk: ['page', 'card', 'warningTint'],
  infoInk: ['page', 'card', 'infoTint'],
  white: [
    'primary',
    'dangerFill',
    'blockPins',
    'blockMath',
    'blockVariables',
    'blockSerial',
    'blockServo',
    'blockDisplays',
    'blockLights',
    'blockMotors',
    'blockSensors',
  ],
  blockControlInk: ['blockControl', 'blockRoot'],
  codeMuted: ['code', 'codeRaised', 'codeMark'],
};

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

describe.each(Object.entries(THEME_COLORS))('the %s theme', (_scheme, colors) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))('gives %s text AA contrast', (textColor, backgrounds) => {
    for (const background of backgrounds) {
      const luminances = [textColor, background].map((name) => getLuminance(colors[name]) + 0.05);
      expect(Math.max(...luminances) / Math.min(...luminances), background).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
    }
  });
});
