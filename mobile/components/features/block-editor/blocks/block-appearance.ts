import { BLOCK_DEFINITIONS, type BlockCategory, type BlockType } from '@blinkbench/engine/blocks';
import type { IconName } from '@blinkbench/mobile/components/ui';
import type { ColorName } from '@blinkbench/mobile/src/theme';

export interface BlockTone {
  fill: ColorName;
  edge: ColorName;
  ink: ColorName;
}

export type ToneName = BlockCategory | 'root';

export const BLOCK_TONES: Record<ToneName, BlockTone> = {
  root: { fill: 'blockRoot', edge: 'blockRootEdge', ink: 'blockControlInk' },
  control: { fill: 'blockControl', edge: 'blockControlEdge', ink: 'blockControlInk' },
  pins: { fill: 'blockPins', edge: 'blockPinsEdge', ink: 'white' },
  math: { fill: 'blockMath', edge: 'blockMathEdge', ink: 'white' },
  variables: { fill: 'blockVariables', edge: 'blockVariablesEdge', ink: 'white' },
  serial: { fill: 'blockSerial', edge: 'blockSerialEdge', ink: 'white' },
  servo: { fill: 'blockServo', edge: 'blockServoEdge', ink: 'white' },
  displays: { fill: 'blockDisplays', edge: 'blockDisplaysEdge', ink: 'white' },
  lights: { fill: 'blockLights', edge: 'blockLightsEdge', ink: 'white' },
  motors: { fill: 'blockMotors', edge: 'blockMotorsEdge', ink: 'white' },
  sensors: { fill: 'blockSensors', edge: 'blockSensorsEdge', ink: 'white' },
  robot: { fill: 'blockMath', edge: 'blockMathEdge', ink: 'white' },
};

/** A game has few blocks, so each kind of action gets a colour of its own. */
const ROBOT_ACTION_TONES: Partial<Record<BlockType, ToneName>> = {
  forward: 'pins',
  turnLeft: 'serial',
  turnRight: 'serial',
  collect: 'variables',
};

export const CATEGORY_ICONS: Record<BlockCategory, IconName> = {
  control: 'git-branch',
  pins: 'cpu',
  math: 'percent',
  variables: 'box',
  serial: 'terminal',
  servo: 'compass',
  displays: 'monitor',
  lights: 'sun',
  motors: 'settings',
  sensors: 'activity',
  robot: 'navigation',
};

const BLOCK_ICONS: Partial<Record<BlockType, IconName>> = {
  setup: 'flag',
  loop: 'repeat',
  function: 'package',
  call: 'play',
  return: 'corner-down-left',
  listAdd: 'list',
  listSet: 'list',
  listClear: 'list',
  relaySet: 'power',
  clockSet: 'clock',
  wait: 'clock',
  waitUntil: 'clock',
  repeat: 'repeat',
  while: 'refresh-cw',
  count: 'hash',
  tone: 'volume-2',
  noTone: 'volume-x',
  readCommand: 'bluetooth',
  forward: 'arrow-up',
  turnLeft: 'corner-up-left',
  turnRight: 'corner-up-right',
  collect: 'zap',
};

export function getToneName(type: BlockType): ToneName {
  const { shape, category } = BLOCK_DEFINITIONS[type];
  return shape === 'root' ? 'root' : (ROBOT_ACTION_TONES[type] ?? category);
}

export function getBlockIcon(type: BlockType): IconName | null {
  const { shape, category } = BLOCK_DEFINITIONS[type];
  return shape === 'value' || shape === 'branch' ? null : (BLOCK_ICONS[type] ?? CATEGORY_ICONS[category]);
}

/** `compact` is for reading only; `tray`, which draws no root blocks, is the smallest size that a finger can edit. */
export const BLOCK_METRICS = {
  regular: { rowHeight: 48, headerHeight: 44, slotHeight: 32, slotPadding: 10, textClass: 'text-sm' },
  tray: { rowHeight: 44, headerHeight: 44, slotHeight: 30, slotPadding: 8, textClass: 'text-caption' },
  compact: { rowHeight: 36, headerHeight: 30, slotHeight: 24, slotPadding: 8, textClass: 'text-caption' },
};

export type BlockSize = keyof typeof BLOCK_METRICS;
export type BlockMetrics = (typeof BLOCK_METRICS)[BlockSize];

export const FOOTER_HEIGHT = 14;

const INDENT_BAR_WIDTH = 14;
const NARROW_INDENT_BAR_WIDTH = 4;
const MAX_WIDE_INDENT_BAR_COUNT = 6;

/** Returns the left edge of a block at `depth`. Deep levels are narrower, so that nothing scrolls sideways. */
export function getIndent(depth: number): number {
  const wideCount = Math.min(depth, MAX_WIDE_INDENT_BAR_COUNT);
  return wideCount * INDENT_BAR_WIDTH + (depth - wideCount) * NARROW_INDENT_BAR_WIDTH;
}

export function getIndentBarWidth(depth: number): number {
  return getIndent(depth + 1) - getIndent(depth);
}

export function getMinBlockHeight(type: BlockType, size: BlockSize): number {
  const metrics = BLOCK_METRICS[size];
  return type === 'setup' || type === 'loop' || type === 'else' ? metrics.headerHeight : metrics.rowHeight;
}
