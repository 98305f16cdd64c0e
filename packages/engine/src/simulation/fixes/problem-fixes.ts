import { findCircuitFixes, IO_PIN_NAMES, type FaultLocation, type Schematic } from '../../circuit';
import { isErrorDiagnostic, isSameFault, type Diagnostic, type Message } from '../../diagnostics';
import type { Task } from '../../task';
import { getRepairKind, repairSchematic } from '../../wokwi/repair-schematic';
import { compileCircuitProgram, type ProgramCompilation } from '../prepare-simulation';
import type { Program } from '../program';
import { addDriver } from './add-driver';
import { fixProgram } from './program-fixes';
import { rewireForCode } from './rewire-for-code';
import { runTrial, type TrialResult } from './trial-run';

type Circuit = Schematic & { program: Program };

export interface ProblemFix {
  label: Message;
  /** The parts, pins and wires that the fix will change. A fix of the program has none. */
  location?: FaultLocation;
  circuit: Circuit;
  /** Whether no other edit is as likely, and a trial run of `circuit` shows no problem. */
  isComplete: boolean;
}

/** A note about a pin's wiring is not a warning, but it makes a fix incomplete. */
function isFaultFree(diagnostics: readonly Diagnostic[]): boolean {
  return diagnostics.every(
    ({ severity, code }) => severity === 'info' && !['pin-not-connected', 'input-stuck'].includes(code),
  );
}

/** Whether the program has set up both its unwired pin and the wired one, so that each can be a signal of its own. */
function mergesSignals({ params }: Diagnostic, { pinUses = [] }: TrialResult): boolean {
  const configuredNames = IO_PIN_NAMES.filter((_name, pin) => pinUses.at(pin)?.isOutput || pinUses.at(pin)?.hasPullUp);
  return [params?.pin, params?.wiredPin].every((pinName) => configuredNames.includes(String(pinName)));
}

function* findProgramFixes(circuit: Circuit, target: Diagnostic, trial: TrialResult): Task<ProblemFix[]> {
  const program = fixProgram(circuit.program, target);
  if (!program) return [];
  const fixedCircuit = { ...circuit, program };
  const { diagnostics } = yield* runTrial(fixedCircuit, yield* compileCircuitProgram(program));
  // Such as a pull-up against a button to 5V, or PWM on a pin that has none.
  const editedPinIds: (string | undefined)[] = target.code === 'pin-not-output' ? [] : (target.pinIds ?? []);
  const hasNewPinFault = diagnostics.some(
    (finding) =>
      editedPinIds.includes(finding.pinIds?.[0]) &&
      finding.code !== 'wait-missing' &&
      !trial.diagnostics.some((known) => isSameFault(known, finding)),
  );
  const label = { messageKey: `simulation:fixes.${target.code}`, params: target.params };
  const isComplete = isFaultFree(diagnostics) && !mergesSignals(target, trial);
  return hasNewPinFault ? [] : [{ label, circuit: fixedCircuit, isComplete }];
}

/** Adds every missing resistor and power wire at once, if `target` is one of several parts that lack them. */
function* findBulkFixes(circuit: Circuit, target: Diagnostic, compilation: ProgramCompilation): Task<ProblemFix[]> {
  const repair = getRepairKind(target) && (yield* repairSchematic(circuit, []));
  if (!repair || repair.componentIds.length < 2) return [];
  const { schematic, componentIds } = repair;
  const fixedCircuit = { ...circuit, ...schematic };
  const { diagnostics } = yield* runTrial(fixedCircuit, compilation);
  return [
    {
      label: { messageKey: 'simulation:fixes.repairAll', params: { partCount: componentIds.length } },
      location: { componentIds, pinIds: [], wireIds: [] },
      circuit: fixedCircuit,
      isComplete: isFaultFree(diagnostics),
    },
  ];
}

/** A quick test that rules out the problems for which `findProblemFixes` has no edit to try. */
export function canHaveFix({ program }: Circuit, target: Diagnostic): boolean {
  return target.code === 'board-missing' || target.pinIds !== undefined || fixProgram(program, target) !== null;
}

/** Finds the one-tap fixes of the program and of the wiring for `target`, the most likely first. */
export function* findProblemFixes(circuit: Circuit, target: Diagnostic): Task<ProblemFix[]> {
  if (!canHaveFix(circuit, target)) return [];
  const compilation = yield* compileCircuitProgram(circuit.program, circuit);
  const trial = yield* runTrial(circuit, compilation);
  // Where an error stops the circuit, the board alone shows which pins the program uses.
  const bareBoard = { ...circuit, components: circuit.components.filter(({ type }) => type === 'uno'), wires: [] };
  const { pinUses } = trial.diagnostics.some(isErrorDiagnostic) ? yield* runTrial(bareBoard, compilation) : trial;

  const circuitFixes =
    target.code === 'library-mismatch'
      ? rewireForCode(circuit, target)
      : yield* findCircuitFixes(circuit, target, pinUses);
  if (circuitFixes.length === 0) circuitFixes.push(...addDriver(circuit, target));
  const wiringFixes: ProblemFix[] = [];
  for (const { schematic, isCertain, ...fix } of circuitFixes) {
    const fixedCircuit = { ...circuit, ...schematic };
    const { diagnostics } = yield* runTrial(fixedCircuit, compilation);
    const isUnchanged = (finding: Diagnostic): boolean =>
      isSameFault(finding, target) && finding.pinIds?.join() === target.pinIds?.join();
    if (!diagnostics.some(isUnchanged)) {
      wiringFixes.push({ ...fix, circuit: fixedCircuit, isComplete: isCertain && isFaultFree(diagnostics) });
    }
  }
  const fixes = [...(yield* findProgramFixes(circuit, target, trial)), ...wiringFixes];
  const completeFixes = fixes.filter(({ isComplete }) => isComplete);
  return completeFixes.length > 0 ? completeFixes : [...fixes, ...(yield* findBulkFixes(circuit, target, compilation))];
}
