import { decodeGlyph, getAsciiGlyph, GLYPH_HEIGHT, GLYPH_WIDTH } from '../../parts/common/dot-font';

/** The symbols and letters of code page 437 that sketches print, in the notation of `decodeGlyph`. */
const SYMBOL_GLYPHS: Partial<Record<number, string>> = {
  ...{ 0: '', 1: '0aa0he', 2: 'evlvhve', 3: '0avve4', 4: '04eve4', 5: 'eelvl4e', 6: '4evv4e', 7: '004e4', 9: '04aha4' },
  ...{ 13: '46544ss', 14: 'f9f99rr', 15: '4lerel4', 16: 'gosusog', 17: '137f731', 18: '4el4le4' },
  ...{ 24: '4el4444', 25: '4444le4', 26: '042v24', 27: '048v84', 30: '044eev', 31: '0vee44' },
  ...{ 129: 'a0hhhhf', 130: '24ehvge', 160: '24e1fhf', 161: '240c44e', 162: '24ehhhe', 163: '24hhhhf' },
  ...{
    164: 'e0uhhhh',
    165: 'e0hpljh',
    167: 'ciic0u',
    168: '4048ghe',
    173: '4044444',
    176: 'h4h4h4h4',
    177: 'lalalala',
    178: 'erererer',
  },
  ...{ 179: '44444444', 194: '000v4444', 195: '44474444', 196: '000v', 219: 'vvvvvvvv', 220: '0000vvvv', 223: 'vvvv' },
  ...{ 224: '009liid', 227: '00vaaaj', 230: '00hhjtgg', 234: '0ehhhar', 241: '44v440v', 246: '040v04' },
  ...{ 248: 'ciic', 249: '000cc', 250: '0004', 253: 'c248e', 254: '00eee', 255: '' },
};
const PLACEHOLDER_GLYPH = 'vhhhhhv';

const glyphCache: Uint8Array[] = [];

/** Returns the eight rows of the character `code`, each with its left dot in bit 7. */
export function getScreenGlyph(code: number): Uint8Array {
  if (!glyphCache[code]) {
    const rows = decodeGlyph(getAsciiGlyph(code) ?? SYMBOL_GLYPHS[code] ?? PLACEHOLDER_GLYPH);
    glyphCache[code] = Uint8Array.from({ length: GLYPH_HEIGHT }, (_, row) => rows[row] << (8 - GLYPH_WIDTH));
  }
  return glyphCache[code];
}
