import { decodeGlyph, getAsciiGlyph } from '@blinkbench/engine/circuit';

const FIRST_EXTENDED_CODE = 0xa1;

/** The HD44780's symbols, and the katakana that the bytes of a Spanish letter in UTF-8 show as. */
const EXTENDED_GLYPHS: Partial<Record<number, string>> = {
  0x5c: 'hav4v44',
  0x7e: '042v24',
  0x7f: '048v84',
  0xa1: '0000sks',
  0xa5: '000cc',
  0xa9: '004vh16',
  0xad: '000e22v',
  0xb0: '000v',
  0xb1: 'v156448',
  0xb3: '4vhh124',
  0xba: '0v1111v',
  0xbf: '0hh912c',
  0xc2: '0lll124',
  0xc3: 'e0v4448',
  0xdb: '0vhhhhv',
  0xdf: 'sks',
  0xe0: '009liid',
  0xe1: 'a0e1fhf',
  0xe2: '0ehuhugg',
  0xe4: '00hhjtgg',
  0xee: 'e0uhhhh',
  0xef: 'a0ehhhe',
  0xf4: '0ehhhar',
  0xf5: 'a0hhhhf',
  0xf7: '00vaaaj',
  0xfd: '040v04',
  0xfe: '0',
  0xff: 'vvvvvvvv',
};
const PLACEHOLDER_GLYPH = 'lalalal';

/** Returns the row masks of the built-in character `code`. */
export function getGlyphRows(code: number): number[] {
  return decodeGlyph(
    EXTENDED_GLYPHS[code] ?? getAsciiGlyph(code) ?? (code >= FIRST_EXTENDED_CODE ? PLACEHOLDER_GLYPH : ''),
  );
}
