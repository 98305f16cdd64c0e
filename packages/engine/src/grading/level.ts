import type { Message, MessageParams } from '../diagnostics';
import { createGradingMessage } from './check';
import { containsPixels, listImageLines, type DisplayImage } from './display-image';
import type { DisplayLevel, Level } from './goal';
import { getQuantityParams, matchesQuantity, NO_TOLERANCE, type Tolerance } from './quantity';
import type { Sample } from './signal';
import { isImageKind, isScaleKind, type SignalKind } from './signal-target';
import { containsWholeText, listAllNumbers } from './text-comparison';

const TOLERANCES: Partial<Record<SignalKind, Tolerance>> = {
  brightness: { absolute: 5, relative: 0 },
  current: { absolute: 0.1, relative: 0.05 },
  angle: { absolute: 3, relative: 0 },
  // Less than half a semitone.
  tone: { absolute: 2, relative: 0.025 },
  length: { absolute: 2, relative: 0 },
  temperature: { absolute: 1, relative: 0 },
  percent: { absolute: 5, relative: 0 },
  speed: { absolute: 100, relative: 0.1 },
};

function isDisplayLevel(level: Level): level is DisplayLevel {
  return typeof level === 'object' && !Array.isArray(level);
}

function matchesImage(image: DisplayImage, level: DisplayLevel): boolean {
  if ('pixels' in level) return containsPixels(image, level.pixels);
  if ('color' in level) return String([...new Set(image.flat())]) === level.color;
  const lines = listImageLines(image);
  if ('text' in level) return lines.some((line) => containsWholeText(line, level.text));
  return lines.flatMap(listAllNumbers).some((value) => matchesQuantity(value, level.number, NO_TOLERANCE));
}

export function matchesLevel(kind: SignalKind, { value, image = [] }: Sample, level: Level): boolean {
  if (typeof level === 'string') return (value === 0) === (level === 'off');
  if (isDisplayLevel(level)) return matchesImage(image, level);
  return matchesQuantity(value, level, TOLERANCES[kind] ?? NO_TOLERANCE);
}

/** `context` selects the translation for a display's content. */
function createLevelParams(kind: SignalKind, formName: string, params?: MessageParams): MessageParams {
  const isShown = isImageKind(kind) && formName !== 'off';
  return { levelForm: `${kind}.${formName}`, ...(isShown && { context: 'shown' }), ...params };
}

/** Returns the params of `$t(grading:level.{{levelForm}})`. */
export function getLevelParams(kind: SignalKind, level: Level): MessageParams {
  const formKind = kind === 'digits' ? 'text' : kind;
  if (typeof level === 'string') return createLevelParams(kind === 'current' ? 'brightness' : formKind, level);
  if (!isDisplayLevel(level)) {
    const [min, max = min] = [level].flat();
    if (kind !== 'speed' || max >= 0) return createLevelParams(formKind, 'value', getQuantityParams(level));
    return createLevelParams(kind, 'reverse', getQuantityParams(min === max ? -min : [-max, -min]));
  }
  if ('pixels' in level) return createLevelParams(formKind, 'picture');
  if ('number' in level) return createLevelParams(formKind, 'number', getQuantityParams(level.number));
  return 'text' in level
    ? createLevelParams(formKind, 'text', level)
    : createLevelParams(formKind, 'color', { colorName: level.color });
}

/** Describes `sample` in the terms of `expectedLevel`: as on or off if that is one of those, and otherwise in full. */
export function getObservedLevelParams(
  kind: SignalKind,
  { value, image = [] }: Sample,
  expectedLevel: Level,
): MessageParams {
  if (isScaleKind(kind)) return getLevelParams(kind, Math.round(value));
  if (value === 0) return getLevelParams(kind, 'off');
  if (kind === 'text' || kind === 'digits') return getLevelParams(kind, { text: listImageLines(image).join(' / ') });
  if (typeof expectedLevel === 'string') return getLevelParams(kind, 'on');
  if (!isDisplayLevel(expectedLevel)) return getLevelParams(kind, kind === 'current' ? value : Math.round(value));
  if (kind === 'pixels') return createLevelParams(kind, 'otherPicture');
  const cells = image.flat();
  const [colorName, otherColorName] = new Set(cells.filter(Boolean));
  return createLevelParams(kind, otherColorName ? 'mixed' : value < cells.length ? 'partial' : 'color', { colorName });
}

export function describeLevel(params: MessageParams): Message {
  return createGradingMessage(`level.${params.levelForm}`, params);
}
