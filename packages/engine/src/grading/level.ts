import type { Message, MessageParams } from '../diagnostics';
import { createGradingMessage } from './check';
import type { Level } from './goal';
import { getQuantityParams, matchesQuantity, NO_TOLERANCE, type Tolerance } from './quantity';
import type { SignalKind } from './signal';

const TOLERANCES: Record<SignalKind, Tolerance> = {
  brightness: { absolute: 5, relative: 0 },
  current: { absolute: 0.1, relative: 0.05 },
  pin: NO_TOLERANCE,
  angle: { absolute: 3, relative: 0 },
  // Less than half a semitone.
  tone: { absolute: 2, relative: 0.025 },
};

export function matchesLevel(kind: SignalKind, value: number, level: Level): boolean {
  if (level === 'on') return value > 0;
  if (level === 'off') return value === 0;
  return matchesQuantity(value, level, TOLERANCES[kind]);
}

/** Returns the params of `$t(grading:level.{{levelForm}})`. */
export function getLevelParams(kind: SignalKind, level: Level): MessageParams {
  if (typeof level === 'string') return { levelForm: `${kind === 'current' ? 'brightness' : kind}.${level}` };
  return { levelForm: `${kind}.value`, ...getQuantityParams(level) };
}

export function describeLevel(kind: SignalKind, level: Level): Message {
  const params = getLevelParams(kind, level);
  return createGradingMessage(`level.${params.levelForm}`, params);
}

/** Converts an observed `value` to on or off when `expectedLevel` is one of those, and otherwise to a number. */
export function getObservedLevel(kind: SignalKind, value: number, expectedLevel: Level): Level {
  if (kind === 'angle') return Math.round(value);
  if (value === 0) return 'off';
  if (typeof expectedLevel === 'string') return 'on';
  return kind === 'current' ? value : Math.round(value);
}
