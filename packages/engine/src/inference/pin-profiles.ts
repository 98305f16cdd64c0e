import { IO_PIN_NAMES } from '../circuit';
import type { LocatedPinUse } from '../simulation';
import { FIRST_ANALOG_PIN } from '../simulation/core/pins';
import { isTestedForLow, listPinAccesses, type AccessRole, type PinAccess } from './pin-accesses';
import type { SketchText } from './sketch-text';

export type SignalKind = 'output' | 'input' | 'analog';

/** What is inferred from a sketch about one board pin. */
export interface PinProfile {
  pinName: string;
  /** The main one is first. */
  kinds: SignalKind[];
  roles: AccessRole[];
  /** The identifier that represents this pin alone. */
  identifier?: string;
  /** All of its identifiers, as lower case words with spaces between them. */
  nameWords: string;
  /** The words of its comments, and of the variables that receive its readings. */
  hintWords: string;
  /** The resistor that a switch on this pin needs. */
  pullResistor: 'internal' | 'up' | 'down';
  /** Where the sketch writes its number, or else first uses it. */
  offset?: number;
}

const INPUT_ROLES: readonly AccessRole[] = ['read', 'pulse', 'interrupt', 'receive'];
const SPI_ROLES: Partial<Record<string, AccessRole>> = { 11: 'shiftData', 13: 'shiftClock' };

function getRoleKind(role: AccessRole): SignalKind | undefined {
  if (role === 'mode' || role === 'seed') return undefined;
  return role === 'analog' ? role : INPUT_ROLES.includes(role) ? 'input' : 'output';
}

function splitWords(texts: string[]): string {
  return ([...new Set(texts)].join(' ').match(/[A-Z]{2,}s\b|[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+/g) ?? [])
    .join(' ')
    .toLowerCase()
    .replace(/\Bpin\b/g, ' pin');
}

/** Adds `pinNumber` to the unresolved accesses on the line at which the run used it. */
function resolveByRun(sketch: SketchText, accesses: PinAccess[], use: LocatedPinUse, pinNumber: number): PinAccess[] {
  if (use.line === undefined) return [];
  const [start, end] = sketch.getLineRange({ file: use.file, line: use.line });
  return accesses
    .filter(({ pins, offset }) => pins.length === 0 && offset >= start && offset < end)
    .filter(({ role }) => (getRoleKind(role) === 'output' ? use.isWritten : use.isRead))
    .map((access) => ({
      ...access,
      pins: [{ value: pinNumber, names: [access.argumentText], offset: access.offset }],
    }));
}

function listKinds(roles: AccessRole[], use: LocatedPinUse, pinNumber: number, mayBeWritten: boolean): SignalKind[] {
  const roleKinds = roles.map(getRoleKind);
  const readKind = (['analog', 'input'] as const).find((kind) => roleKinds.includes(kind));
  const kinds: SignalKind[] =
    readKind || (use.isRead && !roles.includes('seed'))
      ? [readKind ?? (pinNumber < FIRST_ANALOG_PIN ? 'input' : 'analog')]
      : [];
  // A write to an input only switches its pull-up.
  if (kinds.length > 0) return use.isOutput ? ['output', ...kinds] : kinds;
  return roleKinds.includes('output') || use.isWritten || (use.isOutput && mayBeWritten) ? ['output'] : [];
}

/** Combines the text of a sketch with the `uses` of a run. Returns the pins in use, in the order of the text. */
export function listPinProfiles(sketch: SketchText, uses: readonly LocatedPinUse[]): PinProfile[] {
  const allAccesses = listPinAccesses(sketch);
  const allConstants = allAccesses.flatMap(({ pins }) => pins);
  const hasUnresolvedWrite = allAccesses.some(({ role, pins }) => getRoleKind(role) === 'output' && pins.length === 0);
  const usesSpi = /\bSPI\s*\.\s*transfer/.test(sketch.code);
  const profiles = uses.flatMap((use, pinNumber): PinProfile | [] => {
    const pinName = IO_PIN_NAMES[pinNumber];
    const accesses = allAccesses
      .filter(({ pins }) => pins.some(({ value }) => value === pinNumber))
      .concat(resolveByRun(sketch, allAccesses, use, pinNumber));
    const constants = accesses.flatMap(({ pins }) => pins).filter(({ value }) => value === pinNumber);
    const names = constants.flatMap((constant) => constant.names);
    const roles = accesses.map(({ role }) => role).concat((usesSpi && SPI_ROLES[pinName]) || []);
    const kinds = listKinds(roles, use, pinNumber, hasUnresolvedWrite);
    if (kinds.length === 0 || names.includes('LED_BUILTIN')) return [];

    const identifier = allConstants.find(({ value, names }) => value === pinNumber && names.length > 0)?.names.at(-1);
    const isArray =
      new Set(allConstants.filter(({ names }) => names.at(-1) === identifier).map(({ offset }) => offset)).size > 1;
    const firstRead = accesses.find(({ role }) => role === 'read');
    const offsets = [...new Set(constants.map(({ offset }) => offset))];
    return {
      pinName,
      kinds,
      roles,
      identifier: isArray ? undefined : identifier,
      nameWords: splitWords(names),
      hintWords: splitWords([
        ...offsets.map((offset) => sketch.getComment(offset)),
        ...accesses.flatMap(({ offset }) => sketch.findAssignedName(offset) ?? []),
      ]),
      pullResistor: use.hasPullUp ? 'internal' : firstRead && isTestedForLow(sketch, firstRead) ? 'up' : 'down',
      offset:
        offsets.at(0) ?? (use.line === undefined ? undefined : sketch.getLineRange({ ...use, line: use.line })[0]),
    };
  });
  return profiles.sort((first, second) => (first.offset ?? 0) - (second.offset ?? 0));
}
