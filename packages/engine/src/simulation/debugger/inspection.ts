import { IO_PIN_NAMES } from '../../circuit';
import type { Board } from '../board/board';
import { hasPin, isHighVoltage } from '../core/pins';
import type { PinState, ProgramValues, VariableState } from '../frame';
import { convertFloatingToNull } from './probe';

function listPinStates({ context, gpio, pinUsage }: Board): PinState[] {
  return context.plan.pinWirings
    .filter(({ pinNumber, isWired }) => isWired || hasPin(pinUsage.usedPins, pinNumber))
    .map(({ pinNumber }) => {
      const voltage = context.electrical.solver.readPinVoltage(pinNumber);
      return {
        name: IO_PIN_NAMES[pinNumber],
        mode: gpio.getMode(pinNumber),
        level: isHighVoltage(voltage) ? 1 : 0,
        voltage: convertFloatingToNull(voltage),
        waveform: gpio.getWaveform(pinNumber),
      };
    });
}

/** A block program shows only the learner's variables, under the names that the learner gave them. */
function listVariableStates({ machine, context }: Board): VariableState[] {
  const variables = machine
    .listVariables()
    .map(({ name, typeName, value, scope }) => ({ name, typeName, text: value, scope }));
  const { generatedSketch } = context.plan;
  if (!generatedSketch) return variables;
  // A parameter hides the global of its name.
  const findVariable = (identifier?: string): VariableState | undefined =>
    variables
      .filter(({ name }) => name === identifier)
      .sort((first, second) => Number(first.scope === 'global') - Number(second.scope === 'global'))[0];
  return generatedSketch.variables.flatMap(({ name, identifier, lengthIdentifier }) => {
    const variable = findVariable(identifier);
    if (!variable || !lengthIdentifier) return variable ? { ...variable, name } : [];
    const items = variable.text.match(/"(?:[^"\\]|\\.)*"|[^\s,{}]+/g) ?? [];
    return {
      ...variable,
      name,
      text: `{${items.slice(0, Number(findVariable(lengthIdentifier)?.text ?? 0)).join(', ')}}`,
    };
  });
}

export function readProgramValues(board: Board): ProgramValues {
  return { variables: listVariableStates(board), pins: listPinStates(board) };
}
