import {
  describeBoardPins,
  findPartInput,
  getComponentDefinition,
  parsePinId,
  type Component,
  type Schematic,
} from '../circuit';
import { isErrorDiagnostic, type Diagnostic } from '../diagnostics';
import { listOutputNames } from './signal-target';

/** What a failed test drives or observes. */
export interface TestScope {
  components: Component[];
  hasSerial: boolean;
}

/** An uninitialized variable holds anything on real hardware, so an answer that reads one is right only by chance. */
export function isDisqualifying(diagnostic: Diagnostic): boolean {
  return isErrorDiagnostic(diagnostic) || diagnostic.code === 'uninitialized-variable';
}

/** Lists the parts that `diagnostic` marks, or that are wired to a board pin which it marks. */
function listAffectedParts({ componentIds = [], pinIds = [] }: Diagnostic, schematic: Schematic): Component[] {
  const connections = describeBoardPins(schematic).flatMap((pin) =>
    pinIds.includes(pin.pinId) ? pin.connections : [],
  );
  const ids = [...componentIds, ...[...pinIds.map(parsePinId), ...connections].map(({ componentId }) => componentId)];
  return schematic.components.filter(({ id, type }) => type !== 'uno' && ids.includes(id));
}

function canAffectOtherParts(part: Component): boolean {
  const isDriver = getComponentDefinition(part).elements.some(({ kind }) => kind === 'output' || kind === 'switch');
  return isDriver || findPartInput(part.type) !== undefined;
}

function rateRelevance(warning: Diagnostic, scope: TestScope, schematic: Schematic): 'direct' | 'possible' | 'none' {
  const parts = listAffectedParts(warning, schematic);
  if (parts.some((part) => scope.components.includes(part))) return 'direct';
  if (warning.code.startsWith('serial-')) return scope.hasSerial ? 'direct' : 'none';
  // A fault of an input or a driver can affect any output, but a fault of one output affects no other.
  const isOtherOutput = parts.some(({ type }) => listOutputNames(type).length > 0) && !parts.some(canAffectOtherParts);
  return isOtherOutput ? 'none' : 'possible';
}

/** Returns the warning that can explain a failure within `scope`. */
export function findFailureCause(
  diagnostics: readonly Diagnostic[],
  scope: TestScope,
  schematic: Schematic,
): Diagnostic | undefined {
  const warnings = diagnostics.filter(({ severity }) => severity === 'warning');
  const ratings = warnings.map((warning) => rateRelevance(warning, scope, schematic));
  return warnings[ratings.indexOf('direct')] ?? warnings[ratings.indexOf('possible')];
}
