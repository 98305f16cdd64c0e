import type { Size } from '@blinkbench/engine/circuit';

import { STAGE_HEIGHT, STAGE_WIDTH } from './stage/stage-context';

const SCENE_PADDING = 8;
export const READOUT_ROW_HEIGHT = 44;
const READOUT_COLUMN_WIDTH = 120;
/** With its gap. A narrower chip truncates its label. */
const CHIP_SIZE = { width: 112, height: 38 };
const MIN_STAGE_SCALE = 0.1;
/** A 20 × 4 LCD and a 128 × 64 OLED are still readable within this size. */
const MAX_DISPLAY_SIZE = { width: 168, height: 72 };

interface SceneLayout {
  /** Whether the displays are above the stage and the readouts below it. Otherwise both are in a column beside it. */
  isStacked: boolean;
  stageScale: number;
  columnWidth: number;
  displaySizes: Size[];
  /** How many readouts fit. */
  chipCount: number;
}

interface SceneContents {
  displays: readonly Size[];
  /** Whether a button follows the readouts. */
  hasButton: boolean;
  /** Whether a banner replaces the readouts, which needs the width of a row. */
  hasBanner: boolean;
}

function getFitScale(content: Size, area: Size): number {
  return Math.min(area.width / content.width, area.height / content.height);
}

function fitDisplays(displays: readonly Size[], maxWidth: number): Size[] {
  return displays.map((display) => {
    const scale = Math.min(getFitScale(display, MAX_DISPLAY_SIZE), maxWidth / display.width);
    return { width: display.width * scale, height: display.height * scale };
  });
}

/** Returns the arrangement within `view` that leaves the stage largest. */
export function getSceneLayout(view: Size, { displays, hasButton, hasBanner }: SceneContents): SceneLayout {
  const [width, height] = [view.width - SCENE_PADDING, view.height - SCENE_PADDING];
  const getStageScale = (area: Size): number =>
    Math.max(MIN_STAGE_SCALE, getFitScale({ width: STAGE_WIDTH, height: STAGE_HEIGHT }, area));

  const rowSizes = fitDisplays(displays, width / displays.length - SCENE_PADDING);
  const rowsHeight = READOUT_ROW_HEIGHT + Math.max(0, ...rowSizes.map((size) => size.height + SCENE_PADDING));
  const stackedScale = getStageScale({ width: width - SCENE_PADDING, height: height - rowsHeight });

  const columnSizes = fitDisplays(displays, width / 2 - SCENE_PADDING);
  const columnWidth = Math.max(READOUT_COLUMN_WIDTH, ...columnSizes.map((size) => size.width + SCENE_PADDING));
  const sideScale = getStageScale({ width: width - columnWidth, height: height - SCENE_PADDING });

  const buttonSize = hasButton ? READOUT_ROW_HEIGHT : 0;
  if (hasBanner || stackedScale >= sideScale) {
    const chipCount = Math.floor((width - SCENE_PADDING - buttonSize) / CHIP_SIZE.width);
    return { isStacked: true, stageScale: stackedScale, columnWidth, displaySizes: rowSizes, chipCount };
  }
  const freeHeight = columnSizes.reduce((rest, size) => rest - size.height - SCENE_PADDING, view.height - buttonSize);
  const chipCount = Math.max(0, Math.floor(freeHeight / CHIP_SIZE.height));
  return { isStacked: false, stageScale: sideScale, columnWidth, displaySizes: columnSizes, chipCount };
}
