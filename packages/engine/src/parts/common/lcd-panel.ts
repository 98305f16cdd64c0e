import type { Anchor } from '../definition';

export const LCD_SIZE_PROP = { kind: 'choice', choices: ['16x2', '20x4'] } as const;
export type LcdSize = (typeof LCD_SIZE_PROP.choices)[number];

export const LCD_OUTPUTS = {
  lines: { kind: 'text' },
  isDisplayOn: { kind: 'boolean' },
  isBacklightOn: { kind: 'boolean' },
  contrast: { kind: 'number', unit: 'ratio', isDetail: true },
  /** Eight rows for each of the eight custom characters. Bit 4 is the left dot. */
  glyphRows: { kind: 'numbers', isDetail: true },
  /** The cursor's cell in reading order, or -1 while it is outside the display. */
  cursorIndex: { kind: 'number', isDetail: true },
  isUnderlineOn: { kind: 'boolean', isDetail: true },
  isBlinkOn: { kind: 'boolean', isDetail: true },
} as const;

export const LCD_PANELS = {
  '16x2': {
    width: 300,
    height: 120,
    cells: { x: 31.25, y: 35, width: 12.5, height: 24, pitchX: 15, pitchY: 27, columnCount: 16, rowCount: 2 },
  },
  '20x4': {
    width: 330,
    height: 170,
    cells: { x: 31.25, y: 37.5, width: 11.25, height: 22, pitchX: 13.5, pitchY: 24.75, columnCount: 20, rowCount: 4 },
  },
};

/** Returns the anchors of a panel whose top left corner is at `x`, `y`. */
export function getLcdAnchors(size: LcdSize, x: number, y: number): Record<string, Anchor> {
  const { width, height, cells } = LCD_PANELS[size];
  return {
    screen: { x: x + 24, y: y + 30, width: width - 48, height: height - 59 },
    cells: { ...cells, x: x + cells.x, y: y + cells.y },
  };
}
