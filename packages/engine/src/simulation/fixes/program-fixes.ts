import { addMissingWait, enablePullup, replacePin, type BlockProgram } from '../../blocks';
import { isReturnThroughInput, PWM_PIN_NUMBERS } from '../../circuit';
import { getDiagnosticCause, type Diagnostic } from '../../diagnostics';
import { createProgram, getFileText, type Program, setFileText } from '../program';
import {
  addAfterDrawing,
  addAfterStart,
  addDelayAfterWrite,
  appendDelayToLoop,
  prependToFunction,
  replaceConstant,
  replacePinInSource,
  setPinModeInSource,
} from './source-edits';

const VISIBLE_DELAY_MS = 500;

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

function addMissingCall(source: string, diagnostic: Diagnostic): string | null {
  const objectName = String(diagnostic.params?.objectName);
  const statement = String(diagnostic.params?.statement);
  const position = getDiagnosticCause(diagnostic);
  if (objectName === '' || statement.includes('…')) return null;
  if (position === 'setup' || position === 'loop') return prependToFunction(source, position, statement);
  if (position === 'afterStart') return addAfterStart(source, objectName, statement);
  return position === 'afterDrawing' ? addAfterDrawing(source, objectName, statement) : null;
}

function fixSource(source: string, diagnostic: Diagnostic): string | null {
  const { code, line = 0, params } = diagnostic;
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
    case 'library-mismatch':
      return params?.codeText ? replaceConstant(source, String(params.codeText), String(params.partText)) : null;
    case 'call-missing':
      return addMissingCall(source, diagnostic);
    case 'serial-not-started':
      return prependToFunction(source, 'setup', 'Serial.begin(9600);');
    default:
      return null;
  }
}

/** A trial run may not reach the `analogWrite` that needs the PWM of the program's pin. */
function canUseWiredPin({ source, generatedC }: Program, { params }: Diagnostic): boolean {
  if (params?.wiredPin === undefined) return false;
  const [hasPwm, keepsPwm] = [params.pin, params.wiredPin].map((pin) => PWM_PIN_NUMBERS.includes(Number(pin)));
  return !hasPwm || keepsPwm || !(source ?? generatedC).includes('analogWrite');
}

/** Returns `program` with the edit that `diagnostic` asks for, or null if there is none. */
export function fixProgram(program: Program, diagnostic: Diagnostic): Program | null {
  if (isReturnThroughInput(diagnostic)) return null;
  if (diagnostic.code === 'pin-not-connected' && !canUseWiredPin(program, diagnostic)) return null;
  if (typeof program.source === 'string') {
    const source = fixSource(getFileText(program, diagnostic.file) ?? '', diagnostic);
    return source === null ? null : setFileText(program, diagnostic.file, source);
  }
  const blocks = program.blocks && fixBlocks(program.blocks, diagnostic);
  return blocks && createProgram(blocks);
}
