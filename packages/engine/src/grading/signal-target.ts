import {
  getPartDefinition,
  IO_PIN_NAMES,
  type LedElement,
  type OutputDefinition,
  type PartDefinition,
  type PartType,
  type Unit,
} from '../parts';
import { getSceneModel, isSceneType, type SceneType } from '../scenes';
import type { Level, SignalExpectation, SignalSelection } from './goal';
import { parsePartSelector, splitPinSelector } from './selectors';

const IMAGE_KINDS = ['text', 'digits', 'colors', 'pixels'] as const;

/** The kinds for which 0 is a value like any other, and not "off". */
const SCALE_KINDS = ['angle', 'number', 'length', 'temperature', 'percent'] as const;

/** Each boolean output of a scene is a kind of its own, since each has its own words for on and off. */
export type SignalKind =
  | 'brightness'
  | 'current'
  | 'pin'
  | 'tone'
  | 'speed'
  | 'state'
  | `scene.${string}`
  | (typeof SCALE_KINDS)[number]
  | (typeof IMAGE_KINDS)[number];

/** The output that a selection represents. */
export interface SignalTarget {
  kind: SignalKind;
  /** For a board pin, its name. */
  outputName: string;
  /** Selects one LED of a part that has several. */
  ledIndex?: number;
}

const KINDS_BY_UNIT: Partial<Record<Unit, SignalKind>> = {
  mA: 'current',
  '°': 'angle',
  Hz: 'tone',
  rpm: 'speed',
  cm: 'length',
  '°C': 'temperature',
  '%': 'percent',
};

const KINDS_BY_OUTPUT_KIND: Record<OutputDefinition['kind'], SignalKind> = {
  number: 'number',
  boolean: 'state',
  numbers: 'pixels',
  text: 'text',
  segments: 'digits',
  bitmap: 'pixels',
  picture: 'pixels',
  matrix: 'pixels',
  colors: 'colors',
};

const KINDS_BY_LEVEL_FIELD: Record<string, SignalKind[]> = {
  text: ['text', 'digits'],
  number: ['text', 'digits'],
  color: ['colors'],
  pixels: ['pixels'],
};

export function isImageKind(kind: SignalKind): boolean {
  return IMAGE_KINDS.some((imageKind) => imageKind === kind);
}

export function isScaleKind(kind: SignalKind): boolean {
  return SCALE_KINDS.some((scaleKind) => scaleKind === kind);
}

/** Lists the outputs that a goal can test. The first is the default. */
export function listOutputNames(type: PartType): string[] {
  return Object.entries(getPartDefinition(type).outputs).flatMap(([name, { isDetail }]) => (isDetail ? [] : name));
}

export function listLedElements({ elements }: PartDefinition): LedElement[] {
  return elements.filter((element) => element.kind === 'led');
}

/** An LED is read from its current, as brightness unless `measure` asks for the current itself. */
function findLedTarget(
  definition: PartDefinition,
  outputName: string,
  { of, measure }: Pick<SignalSelection, 'of' | 'measure'>,
): SignalTarget | undefined {
  const { pinName } = splitPinSelector(of);
  const leds = listLedElements(definition);
  const kind = measure === outputName ? 'current' : 'brightness';
  if (leds.length === 1) return pinName ? undefined : { kind, outputName };
  if (!pinName) {
    return { kind: String(leds.map(({ color }) => color)) === 'red,green,blue' ? 'colors' : 'pixels', outputName };
  }
  const selectedLeds = leds.filter(({ fromPin, toPin }) => fromPin === pinName || toPin === pinName);
  return selectedLeds.length === 1 ? { kind, outputName, ledIndex: leds.indexOf(selectedLeds[0]) } : undefined;
}

function findSceneTarget(type: SceneType, measure: string | undefined): SignalTarget | undefined {
  const { outputs } = getSceneModel(type);
  const outputName = Object.keys(outputs).find((name) => name === (measure ?? name));
  if (!outputName) return undefined;
  const { kind, unit } = outputs[outputName];
  return { kind: kind === 'boolean' ? `scene.${outputName}` : ((unit && KINDS_BY_UNIT[unit]) ?? 'number'), outputName };
}

export function findSignalTarget(selection: Pick<SignalSelection, 'of' | 'measure'>): SignalTarget | undefined {
  if (isSceneType(selection.of)) return findSceneTarget(selection.of, selection.measure);
  const { part, pinName } = splitPinSelector(selection.of);
  const { type } = parsePartSelector(part);
  if (type === 'uno') {
    return pinName && IO_PIN_NAMES.includes(pinName) ? { kind: 'pin', outputName: pinName } : undefined;
  }

  const definition = getPartDefinition(type);
  const outputNames = listOutputNames(type);
  const outputName = selection.measure ?? outputNames[0];
  if (!outputNames.includes(outputName)) return undefined;
  const currentName = outputNames.find((name) => definition.outputs[name].unit === 'mA');
  if (currentName && listLedElements(definition).length > 0) return findLedTarget(definition, currentName, selection);
  const { kind, unit } = definition.outputs[outputName];
  return pinName ? undefined : { kind: (unit && KINDS_BY_UNIT[unit]) ?? KINDS_BY_OUTPUT_KIND[kind], outputName };
}

function listLevels(expectation: SignalExpectation): Level[] {
  if ('sequence' in expectation) return expectation.sequence.map((item) => item.is);
  return 'becomes' in expectation ? [expectation.becomes] : 'stays' in expectation ? [expectation.stays] : [];
}

/** Returns why `expectation` does not fit the output that it selects, for the author. */
export function findSignalError(expectation: SignalExpectation): string | undefined {
  const { of, row, pixel, area } = expectation;
  const kind = findSignalTarget(expectation)?.kind;
  if (!kind) {
    const outputNames = isSceneType(of)
      ? Object.keys(getSceneModel(of).outputs)
      : listOutputNames(parsePartSelector(splitPinSelector(of).part).type);
    return `Expected uno:PIN or a part's output, received ${of}, which has the outputs [${outputNames.join(', ')}]`;
  }
  if ((row ?? pixel ?? area) !== undefined && !isImageKind(kind)) {
    return `row, pixel and area need a display, received ${of}`;
  }
  if (kind.startsWith('scene.') && listLevels(expectation).some((level) => typeof level !== 'string')) {
    return `Expected the level on or off for ${of} ${expectation.measure ?? ''}`;
  }
  const unsupportedField = listLevels(expectation)
    .flatMap((level) => (typeof level === 'object' && !Array.isArray(level) ? Object.keys(level) : []))
    .find((fieldName) => !KINDS_BY_LEVEL_FIELD[fieldName].includes(kind));
  return unsupportedField && `${of} has no level with "${unsupportedField}"`;
}
