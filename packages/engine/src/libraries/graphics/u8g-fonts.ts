import type { ArduinoLibrary } from '../../simulation/library/arduino-library';

const CELL_FONTS = '4x6 5x7 5x8 6x10 6x12 6x13 6x13B 7x13 7x13B 7x14 7x14B 8x13 8x13B 9x15 9x15B 9x18 9x18B 10x20';
const POINT_SIZES = '08 10 12 14 18 24';

/** `advance` and `height` are those of a capital, in pixels for each unit of the size in the font's name. */
const FAMILIES = [
  { names: 'courR courB helvR helvB ncenR ncenB timR timB', sizes: POINT_SIZES, advance: 0.75, height: 1 },
  { names: 'fur fub', sizes: '11 14 17 20 25 30', advance: 0.78, height: 1 },
  { names: 'logisoso', sizes: '16 18 20 22 24 26 28 30 32 34 38 42 46 50 54 58', advance: 0.63, height: 1 },
  { names: 'profont', sizes: '10 11 12 15 17 22 29', advance: 0.52, height: 0.64 },
  { names: 'unifont', sizes: '', advance: 8, height: 10 },
];

function defineFont(name: string, advance: number, height: number): string[] {
  const metrics = [advance, height, Number(/B|fub|logisoso/.test(name))].map(Math.round).join();
  const names = [
    ...['tf', 'tr', 'tn', 'te', 'mf', 'mr', 'mn'].map((subset) => `u8g2_font_${name}_${subset}`),
    ...['', 'r', 'n'].map((subset) => `u8g_font_${name}${subset}`),
  ];
  return [
    `const uint8_t __font${name}[] PROGMEM = {${metrics}};`,
    ...names.map((alias) => `#define ${alias} __font${name}`),
  ];
}

function createFontSource(): string {
  const cellFonts = CELL_FONTS.split(' ').flatMap((name) => {
    const [width, height] = name.split('x').map((size) => Number.parseInt(size));
    return defineFont(name, width, Math.min(0.8 * height, 1.25 * width));
  });
  const sizedFonts = FAMILIES.flatMap(({ names, sizes, advance, height }) =>
    names
      .split(' ')
      .flatMap((name) =>
        sizes
          .split(' ')
          .flatMap((size) => defineFont(name + size, advance * Number(size || 1), height * Number(size || 1))),
      ),
  );
  return [...cellFonts, ...sizedFonts].join('\n');
}

/** The common fonts of U8g2 and U8glib. Each is the advance, height and weight to which the built-in glyphs are stretched. */
export const U8G_FONT_LIBRARY: ArduinoLibrary = { headers: ['__U8gFonts.h'], source: createFontSource };
