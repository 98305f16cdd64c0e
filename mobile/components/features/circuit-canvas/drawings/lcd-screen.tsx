import { GLYPH_HEIGHT, GLYPH_WIDTH, type PartDefinition, type PartState, type Rect } from '@blinkbench/engine/circuit';
import { expandRect, getRectCenter } from '@blinkbench/engine/layout';
import { Path } from 'react-native-svg';
import type { ReactElement } from 'react';

import { listLitDots } from './bitmap';
import { getGlyphRows } from './lcd-font';
import { MATERIALS } from './materials';
import { getAnchorRect, listGridCells, type PartDrawing } from './part-drawing';
import { formatRectsPath, ShadedRect } from './primitives';

type LcdState = PartState<'characterLcd' | 'i2cLcd'>;
type LcdContent = Pick<LcdState, 'lines' | 'isDisplayOn' | 'isBacklightOn' | 'contrast'> & Partial<LcdState>;

const CUSTOM_GLYPH_COUNT = 8;
const DOT_FILL_RATIO = 0.88;
const BLINK_INTERVAL_MS = 410;
const FULL_ROW = 0x1f;
const DEGREE_SIGN = '\xdf';
const SAMPLE_CONTENT: LcdContent = {
  lines: ['Blinkbench', '1234567890'],
  isDisplayOn: true,
  isBacklightOn: true,
  contrast: 1,
};

function formatCellPath(cell: Rect, rowMasks: readonly number[]): string {
  const pitch = { x: cell.width / GLYPH_WIDTH, y: cell.height / GLYPH_HEIGHT };
  const dots = listLitDots(rowMasks, GLYPH_WIDTH, { x: cell.x + pitch.x / 2, y: cell.y + pitch.y / 2 }, pitch);
  return formatRectsPath(dots, pitch.x * DOT_FILL_RATIO, pitch.y * DOT_FILL_RATIO);
}

function formatTextPath(
  cells: readonly Rect[],
  { lines, glyphRows = [], cursorIndex, isUnderlineOn }: LcdContent,
): string {
  return Array.from(lines.join(''), (character, index) => {
    const code = character.charCodeAt(0);
    // Codes 8 to 15 repeat the custom characters.
    const start = (code % CUSTOM_GLYPH_COUNT) * GLYPH_HEIGHT;
    const rowMasks = code < 2 * CUSTOM_GLYPH_COUNT ? glyphRows.slice(start, start + GLYPH_HEIGHT) : getGlyphRows(code);
    if (isUnderlineOn && index === cursorIndex) rowMasks[GLYPH_HEIGHT - 1] = FULL_ROW;
    return formatCellPath(cells[index], rowMasks);
  }).join('');
}

function LcdScreen({
  screen,
  cells,
  content,
}: {
  screen: Rect;
  cells: readonly Rect[];
  content: LcdContent;
}): ReactElement {
  const { isBacklightOn, isDisplayOn, contrast } = content;
  return (
    <>
      {isBacklightOn && (
        <>
          <ShadedRect shading="backlight" {...screen} rx={4} />
          <Path
            d={formatRectsPath(cells.map(getRectCenter), cells[0].width, cells[0].height)}
            fill={MATERIALS.shadow}
            fillOpacity={0.12}
          />
        </>
      )}
      {isDisplayOn && (
        <Path
          d={formatTextPath(cells, content)}
          fill={MATERIALS.white}
          fillOpacity={contrast * (isBacklightOn ? 1 : 0.3)}
        />
      )}
    </>
  );
}

export function createLcdDrawing(body: ReactElement, { anchors }: PartDefinition): PartDrawing<LcdState> {
  const screen = getAnchorRect(anchors.screen);
  const cells = listGridCells(anchors.cells);
  const sampleLines = SAMPLE_CONTENT.lines.map((line) => line.padEnd(anchors.cells.columnCount ?? 0));
  return {
    body,
    sprites: [
      { rect: screen, renderContent: (state) => <LcdScreen screen={screen} cells={cells} content={state} /> },
      {
        rect: screen,
        renderContent: ({ isDisplayOn, isBlinkOn, cursorIndex }) =>
          isDisplayOn &&
          isBlinkOn &&
          cursorIndex >= 0 && (
            <Path
              d={formatCellPath(cells[cursorIndex], Array<number>(GLYPH_HEIGHT).fill(FULL_ROW))}
              fill={MATERIALS.white}
            />
          ),
        getPose: ({ contrast, isBlinkOn }, timeMs) => ({
          opacity: isBlinkOn ? contrast * (Math.floor(timeMs / BLINK_INTERVAL_MS) % 2) : 0,
        }),
      },
    ],
    sample: <LcdScreen screen={screen} cells={cells} content={{ ...SAMPLE_CONTENT, lines: sampleLines }} />,
    closeUp: { rect: expandRect(screen, 4) },
    describeState: ({ lines, isDisplayOn, contrast }, words) =>
      (isDisplayOn &&
        contrast > 0 &&
        lines
          .join(' ')
          .replaceAll(DEGREE_SIGN, '°')
          .replace(/[^!-~°]+/g, ' ')
          .trim()) ||
      words.blank,
  };
}
