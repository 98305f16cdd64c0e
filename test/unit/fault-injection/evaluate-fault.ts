import { translateMessage } from '@blinkbench/cli/messages';
import {
  buildNetlist,
  findLegContacts,
  getConnectivityKey,
  isBoardType,
  parsePinId,
  type WiringFault,
} from '@blinkbench/engine/circuit';
import { isSameFault, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { runTask } from '@blinkbench/engine/grading';
import {
  compileCircuitProgram,
  createTraceRecorder,
  findProblemFixes,
  prepareSimulation,
} from '@blinkbench/engine/simulation';
import { getJunctionId } from '../../../packages/engine/src/circuit/netlist';
import { listScripts, type Circuit, type Script, type Subject } from './subjects';

export const MIN_LOCATED_RATIO = 0.97;

interface Verdict {
  description: string;
  changesBehavior: boolean;
  isLocated: boolean;
  hasFalsePositive: boolean;
  hasCompleteFix: boolean;
  hasWrongCompleteFix: boolean;
}

/**
 * Whether `diagnostic` marks the faulty wire or part, the pin, strip or rail at an end of that wire, or a part with a
 * leg there. Marking a board as a whole does not count.
 */
function isFaultMarked({ schematic, location }: WiringFault, diagnostic: Diagnostic): boolean {
  const netlist = buildNetlist(schematic);
  const junctionIds = location.pinIds.map((pinId) => getJunctionId(netlist, pinId));
  const isAtFault = (pinId: string): boolean => junctionIds.includes(getJunctionId(netlist, pinId));
  const legPinIds = findLegContacts(schematic).flatMap(({ legPinId, holePinId }) =>
    isAtFault(holePinId) ? legPinId : [],
  );
  const partIds = [
    ...location.componentIds,
    ...[...location.pinIds, ...legPinIds].map((pinId) => parsePinId(pinId).componentId),
  ];
  const { componentIds = [], pinIds = [], wireIds = [] } = diagnostic;
  const markedWires = schematic.wires.filter(({ id }) => wireIds.includes(id));
  return (
    [...pinIds, ...markedWires.flatMap(({ fromPin, toPin }) => [fromPin, toPin])].some(isAtFault) ||
    schematic.components.some(({ id, type }) => !isBoardType(type) && componentIds.includes(id) && partIds.includes(id))
  );
}

/**
 * Returns a function that runs the subject with one fault, and evaluates the diagnostics and every fix that they offer.
 */
export function createFaultEvaluator(subject: Subject): (fault: WiringFault) => Verdict {
  const { name, circuit } = subject;
  const scripts = listScripts(subject);
  const compilation = runTask(compileCircuitProgram(circuit.program, circuit));
  const partIds = circuit.components.filter(({ type }) => !isBoardType(type)).map(({ id }) => id);

  /** The behaviour is the sequence of each part's states, and the text that the board sends. */
  function runScript(
    variant: Circuit,
    { events, durationMs }: Script,
  ): { behavior: string; diagnostics: readonly Diagnostic[] } {
    const prepared = prepareSimulation(variant, variant.program === circuit.program ? compilation : undefined);
    if (prepared.status === 'blocked') return { behavior: 'blocked', diagnostics: prepared.diagnostics };
    const { trace, observer } = createTraceRecorder();
    const simulation = prepared.start({ events, observer: { ...observer, onPinLevel: undefined } });
    const status = simulation.advanceTo(durationMs);
    const states = partIds.map((id) => trace.partStates.get(id)?.map(([atMs, state]) => [Math.round(atMs), state]));
    const texts = [trace.serial, trace.bluetooth].map((timeline) => timeline.map(([, text]) => text).join(''));
    const behavior = JSON.stringify([status, states, texts], (_key, value) =>
      typeof value === 'number' ? value.toFixed(2) : value,
    );
    return { behavior, diagnostics: simulation.getFrame().diagnostics };
  }

  const expectedRuns = scripts.map((script) => runScript(circuit, script));
  const connectivityKey = getConnectivityKey(buildNetlist(circuit));

  /** Returns the new diagnostics of the first script under which `variant` behaves differently, or null if none. */
  function findDeviation(variant: Circuit): Diagnostic[] | null {
    if (variant.program === circuit.program && getConnectivityKey(buildNetlist(variant)) === connectivityKey) {
      return null;
    }
    for (const [index, script] of scripts.entries()) {
      const { behavior, diagnostics } = runScript(variant, script);
      const expected = expectedRuns[index];
      if (behavior === expected.behavior) continue;
      return diagnostics.filter((diagnostic) => !expected.diagnostics.some((known) => isSameFault(known, diagnostic)));
    }
    return null;
  }

  return (fault) => {
    const faultyCircuit = { ...circuit, ...fault.schematic };
    const deviation = findDeviation(faultyCircuit);
    const diagnostics = deviation ?? prepareSimulation(faultyCircuit, compilation).diagnostics;
    const fixes = diagnostics.flatMap((diagnostic) => runTask(findProblemFixes(faultyCircuit, diagnostic)));
    const completeFixes = fixes.filter(({ isComplete }) => isComplete);
    const { componentIds, pinIds } = fault.location;
    const findings = diagnostics.map(({ messageKey, componentIds: ids = [] }) => `${messageKey}(${ids.join()})`);
    const labels = fixes.map(({ label, isComplete }) => `${translateMessage(label)}${isComplete ? ' (complete)' : ''}`);
    return {
      description: `${name}: ${fault.kind} ${[...componentIds, ...pinIds].join(' ')} gives [${findings.join(' ')}], fixes [${labels.join('; ')}]`,
      changesBehavior: deviation !== null,
      isLocated: diagnostics.some((diagnostic) => isFaultMarked(fault, diagnostic)),
      hasFalsePositive: diagnostics.some(
        ({ code, messageKey, componentIds: ids = [] }) =>
          `${code} ${messageKey}`.includes('reversed') && !ids.some((id) => componentIds.includes(id)),
      ),
      hasCompleteFix: completeFixes.length > 0,
      hasWrongCompleteFix: completeFixes.some((fix) => findDeviation(fix.circuit) !== null),
    };
  };
}

/** An effective fault is one that changes the behaviour. */
export function summarizeVerdicts(verdicts: Verdict[]) {
  const listDescriptions = (predicate: (verdict: Verdict) => boolean): string[] =>
    verdicts.filter(predicate).map(({ description }) => description);
  const effectiveVerdicts = verdicts.filter(({ changesBehavior }) => changesBehavior);
  const misses = listDescriptions(({ changesBehavior, isLocated }) => changesBehavior && !isLocated);
  return {
    effectiveCount: effectiveVerdicts.length,
    completeFixCount: effectiveVerdicts.filter(({ hasCompleteFix }) => hasCompleteFix).length,
    locatedRatio: 1 - misses.length / effectiveVerdicts.length,
    misses,
    falseReversals: listDescriptions(({ hasFalsePositive }) => hasFalsePositive),
    wrongFixes: listDescriptions(({ hasWrongCompleteFix }) => hasWrongCompleteFix),
  };
}
