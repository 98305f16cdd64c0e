import { addMissingWait, enablePullup, replacePin, type BlockProgram } from '../../blocks';
import { CircuitSolver, findCircuitFixes, IO_PIN_NAMES, PinDrive, type Schematic } from '../../circuit';
import type { Diagnostic, Message } from '../../diagnostics';
import { isHighVoltage } from '../core/pins';
import { createProgram, type Program } from '../program';
import {
  addDelayAfterWrite,
  appendDelayToLoop,
  prependToSetup,
  replacePinInSource,
  setPinModeInSource,
} from './source-edits';

const VISIBLE_DELAY_MS = 500;

export interface ProblemFix {
  label: Message;
  circuit: Schematic & { program: Program };
}

/** A pull-up helps only where a pressed button pulls the pin low. With a button to 5V it would always read HIGH. */
function isPulledLowByButton(schematic: Schematic, pinName: string): boolean {
  const pin = IO_PIN_NAMES.indexOf(pinName);
  if (pin < 0) return false;
  return schematic.components.some(({ id, type }) => {
    if (type !== 'pushButton') return false;
    const solver = new CircuitSolver(schematic, { inputs: { [id]: { pressed: 1 } } });
    solver.setPinDrive(pin, PinDrive.PullUp);
    return !isHighVoltage(solver.readPinVoltage(pin));
  });
}

function fixBlocks(blocks: BlockProgram, { code, blockId, params }: Diagnostic): BlockProgram | null {
  switch (code) {
    case 'loop-timeout':
    case 'wait-missing':
      return addMissingWait(blocks, blockId);
    case 'floating-input':
      return enablePullup(blocks, String(params?.pin));
    case 'pin-not-connected':
      return replacePin(blocks, String(params?.pin), String(params?.wiredPin));
    default:
      return null;
  }
}

function fixSource(source: string, { code, line = 0, params }: Diagnostic): string | null {
  switch (code) {
    case 'loop-timeout':
      return appendDelayToLoop(source, line, VISIBLE_DELAY_MS);
    case 'wait-missing':
      return addDelayAfterWrite(source, line, VISIBLE_DELAY_MS);
    case 'floating-input':
      return setPinModeInSource(source, String(params?.pin), 'INPUT_PULLUP');
    case 'pin-not-output':
      return setPinModeInSource(source, String(params?.pin), 'OUTPUT');
    case 'pin-not-connected':
      return replacePinInSource(source, String(params?.pin), String(params?.wiredPin));
    case 'serial-not-started':
      return prependToSetup(source, 'Serial.begin(9600);');
    default:
      return null;
  }
}

function fixProgram(circuit: ProblemFix['circuit'], diagnostic: Diagnostic): Program | null {
  const { program } = circuit;
  if (diagnostic.code === 'floating-input' && !isPulledLowByButton(circuit, String(diagnostic.params?.pin))) {
    return null;
  }
  if (typeof program.source === 'string') {
    const source = diagnostic.file === undefined ? fixSource(program.source, diagnostic) : null;
    return source === null ? null : { ...program, source };
  }
  const blocks = program.blocks && fixBlocks(program.blocks, diagnostic);
  return blocks && createProgram(blocks);
}

/** Returns the one-tap fixes of the program and of the wiring for `diagnostic`, the most likely first. */
export function findProblemFixes(circuit: ProblemFix['circuit'], diagnostic: Diagnostic): ProblemFix[] {
  const circuitFixes = findCircuitFixes(circuit, diagnostic).map(({ label, schematic }) => ({
    label,
    circuit: { ...circuit, ...schematic },
  }));
  const program = fixProgram(circuit, diagnostic);
  if (!program) return circuitFixes;
  const label = { messageKey: `simulation:fixes.${diagnostic.code}`, params: diagnostic.params };
  return [{ label, circuit: { ...circuit, program } }, ...circuitFixes];
}
