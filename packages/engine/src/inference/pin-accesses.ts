import { FIRST_ANALOG_PIN, PIN_COUNT } from '../simulation/core/pins';
import type { PinConstant, SketchText } from './sketch-text';

/** By function, what it does with the pin in each of its first arguments. */
const ARGUMENT_ROLES = {
  pinMode: ['mode'],
  digitalWrite: ['write'],
  analogWrite: ['pwm'],
  tone: ['tone'],
  attach: ['servo'],
  shiftOut: ['shiftData', 'shiftClock'],
  digitalRead: ['read'],
  analogRead: ['analog'],
  pulseIn: ['pulse'],
  pulseInLong: ['pulse'],
  attachInterrupt: ['interrupt'],
  digitalPinToInterrupt: ['read'],
  SoftwareSerial: ['receive', 'transmit'],
} as const;
type FunctionName = keyof typeof ARGUMENT_ROLES;

/** A `trigger` is the last write before a pulse is measured. A `seed` is a read of noise for `randomSeed`. */
export type AccessRole = (typeof ARGUMENT_ROLES)[FunctionName][number] | 'trigger' | 'seed';

/** A pin argument of a call. */
export interface PinAccess {
  role: AccessRole;
  argumentText: string;
  offset: number;
  /** Empty if the pin is known only at run time. */
  pins: PinConstant[];
}

const ARGUMENT_SOURCE = String.raw`((?:[^(),;]|\([^();]*\)){0,200})`;
const CALL_PATTERN = new RegExp(
  String.raw`(randomSeed\s*\(\s*)?\b(${Object.keys(ARGUMENT_ROLES).join('|')})(?:\s+\w+)?\s*\((?=${ARGUMENT_SOURCE},?${ARGUMENT_SOURCE})`,
  'g',
);
const FIRST_INTERRUPT_PIN = 2;

function getPinNumber(role: AccessRole, value: number): number {
  if (role === 'interrupt') return value < 2 ? FIRST_INTERRUPT_PIN + value : PIN_COUNT;
  return role === 'analog' && value < FIRST_ANALOG_PIN ? FIRST_ANALOG_PIN + value : value;
}

/** Lists the pin arguments in all of the code, including the branches that a short run does not reach. */
export function listPinAccesses(sketch: SketchText): PinAccess[] {
  const accesses: PinAccess[] = [];
  let lastWrite: PinAccess | undefined;
  for (const match of sketch.code.matchAll(CALL_PATTERN)) {
    const [, seedCall, functionName, ...argumentTexts] = match;
    for (const [index, role] of ARGUMENT_ROLES[functionName as FunctionName].entries()) {
      const pins = sketch
        .resolveConstants(argumentTexts[index], match.index)
        .map((constant) => ({ ...constant, value: getPinNumber(role, constant.value) }));
      const access: PinAccess = {
        role: seedCall ? 'seed' : role,
        argumentText: argumentTexts[index],
        offset: match.index,
        pins,
      };
      accesses.push(access);
      if (role === 'write') lastWrite = access;
      if (role === 'pulse' && lastWrite) accesses.push({ ...lastWrite, role: 'trigger' });
    }
  }
  return accesses;
}

/** Whether the code's first test of what `access` reads is for a low level. */
export function isTestedForLow(sketch: SketchText, access: PinAccess): boolean {
  const variableName = sketch.findAssignedName(access.offset);
  const operand = variableName ? String.raw`\b${variableName}\b` : String.raw`^\w+\s*\([^()]*\)`;
  const testPattern = new RegExp(
    String.raw`(!\s*)?${operand}\s*(?:([=!])=\s*(LOW|HIGH|0|1|false|true)\b|(?=[)&|]))`,
    'g',
  );
  const test = [...sketch.code.slice(access.offset).matchAll(testPattern)].find(
    ([, negation, operator]) => negation ?? operator,
  );
  if (!test) return sketch.code.slice(0, access.offset).trimEnd().endsWith('!');
  const [, negation, operator, level] = test;
  return negation !== undefined || ['LOW', '0', 'false'].includes(level) === (operator === '=');
}
