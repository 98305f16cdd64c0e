import { IO_PIN_NAMES, PWM_PIN_NUMBERS } from '../parts';
import type { CallHint } from './call-hint';
import type { Outline } from './outline';

const LED_PIN_NUMBER = 13;

/** A way to write a pin: its number, `A0`, or a name that the program gives it. */
export interface PinChoice {
  label: string;
  pinNumber: number;
}

function supportsFunction(pinNumber: number, functionName: string | undefined): boolean {
  if (functionName === 'analogRead') return IO_PIN_NAMES[pinNumber].startsWith('A');
  return functionName !== 'analogWrite' || PWM_PIN_NUMBERS.includes(pinNumber);
}

/** Returns the wired pins that fit after the code `before`, or none if no pin is expected there. */
export function listPinChoices(
  { symbols, profile }: Outline,
  wiredPinNumbers: readonly number[],
  before: string,
  call: CallHint | undefined,
): PinChoice[] {
  const isPinArgument = /pin|^(rs|rw|e|d\d)$/i.test(call?.signature.parameters.at(call.argumentIndex)?.name ?? '');
  const isPinDefinition = /pin\w* *= *$|define +\w*pin\w* +$/i.test(before);
  if (profile !== 'sketch' || (!isPinArgument && !isPinDefinition)) return [];
  const canUseBoardLed = isPinDefinition || call?.name === 'pinMode' || call?.name === 'digitalWrite';
  const choices = [...new Set([...wiredPinNumbers, ...(canUseBoardLed ? [LED_PIN_NUMBER] : [])])]
    .filter((pinNumber) => supportsFunction(pinNumber, call?.name))
    .map((pinNumber) => {
      const label = IO_PIN_NAMES[pinNumber];
      const aliases = symbols.filter(({ valueText }) => valueText === label);
      // Any other name with the same value may be a count or a duration.
      const alias = aliases.find(({ name }) => /pin|led|but|btn|bot[oó]n|buzz|sensor|servo|trig|echo|pot/i.test(name));
      return { label, pinNumber, name: alias?.name };
    });
  if (isPinDefinition) return choices.sort((left, right) => Number(Boolean(left.name)) - Number(Boolean(right.name)));
  return choices.map(({ label, pinNumber, name }) => ({ label: name ?? label, pinNumber }));
}
