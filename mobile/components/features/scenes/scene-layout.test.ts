import { expect, it } from 'vitest';

import { getSceneLayout, READOUT_ROW_HEIGHT } from './scene-layout';
import { STAGE_HEIGHT, STAGE_WIDTH } from './stage/stage-context';

const LCD_SIZE = { width: 256, height: 64 };
const CONTENTS = { displays: [LCD_SIZE], hasButton: false, hasBanner: false };

it('puts a display above the stage of a tall view, which keeps its full width', () => {
  expect(getSceneLayout({ width: 376, height: 420 }, CONTENTS)).toMatchObject({
    isStacked: true,
    stageScale: 1,
    displaySizes: [{ width: 168, height: 42 }],
    chipCount: 3,
  });
});

it('shrinks the stage to fit the rows above and below it', () => {
  const { stageScale, displaySizes } = getSceneLayout({ width: 376, height: 320 }, CONTENTS);
  expect(stageScale * STAGE_HEIGHT + displaySizes[0].height + READOUT_ROW_HEIGHT).toBeCloseTo(320 - 2 * 8);
});

it('puts a display beside the stage of a short view, above the readouts that still fit', () => {
  const layout = getSceneLayout({ width: 376, height: 140 }, CONTENTS);
  expect(layout).toMatchObject({ isStacked: false, displaySizes: [{ width: 168, height: 42 }], chipCount: 2 });
  expect(layout.stageScale * STAGE_WIDTH + layout.columnWidth).toBeLessThanOrEqual(376);
});

it('shares a row between two displays', () => {
  const { displaySizes } = getSceneLayout({ width: 304, height: 420 }, { ...CONTENTS, displays: [LCD_SIZE, LCD_SIZE] });
  expect(displaySizes.map(({ width }) => width)).toEqual([140, 140]);
});
