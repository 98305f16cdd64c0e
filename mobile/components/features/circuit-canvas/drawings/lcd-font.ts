export const GLYPH_WIDTH = 5;
export const GLYPH_HEIGHT = 8;

const FIRST_PRINTABLE_CODE = 0x20;
const FIRST_EXTENDED_CODE = 0xa1;

// A glyph is one base 32 digit for each row from the top, whose highest bit is the left dot. Missing rows are blank.
/** Codes 0x20 to 0x7F. As on an HD44780, 0x5C is a yen sign, and the last two are arrows. */
const PRINTABLE_GLYPHS = `
  0 4444404 aaa aavavaa 4fke5u4 pp248jj 8kk8lid 448 2488842 8422248 04lel4 044v44 0000c48 000v 00000cc 11248gg
  ehjlphe 4c4444e eh1248v u11e11u 26aiv22 vgu11he 68guhhe v124888 ehhehhe ehhf12c 0cc0cc 0cc0c48 248g842 00v0v 8421248 eh12404
  ehnlnge 4ahhvhh uhhuhhu ehggghe uhhhhhu vgguggv vgguggg ehgnhhf hhhvhhh e44444e 72222ic hikokih ggggggv hrllhhh hhpljhh ehhhhhe
  uhhuggg ehhhlid uhhukih ehge1he v444444 hhhhhhe hhhhha4 hhhllla hha4ahh hha4444 v1248gv e88888e hav4v44 e22222e 4ah 000000v
  842 00e1fhf gguhhhu 00fgggf 11fhhhf 00ehvge 698s888 00fhhf1e gguhhhh 40c444e 206222ic ggikoki c44444e 00qllll 00uhhhh 00ehhhe
  00uhhugg 00fhhf11 00mpggg 00fge1u 88s8896 00hhhhf 00hhha4 00hhlla 00ha4ah 00hhhf1e 00v248v 3448443 4444444 o44244o 042v24 048v84
`
  .trim()
  .split(/\s+/);

/** Symbols, and the katakana that the bytes of a Spanish letter in UTF-8 show as. */
const EXTENDED_GLYPHS: Partial<Record<number, string>> = {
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
  const glyph =
    code >= FIRST_EXTENDED_CODE
      ? (EXTENDED_GLYPHS[code] ?? PLACEHOLDER_GLYPH)
      : (PRINTABLE_GLYPHS[code - FIRST_PRINTABLE_CODE] ?? '');
  return Array.from(glyph, (digit) => Number.parseInt(digit, 32));
}
