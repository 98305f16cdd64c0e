import type { NativeCall } from '../../c';
import { PWM_PIN_NUMBERS } from '../../circuit';
import type { Board } from '../board/board';
import { getNoiseVoltage } from '../board/noise';
import { MAX_PWM_DUTY } from '../board/waveform';
import { FIRST_ANALOG_PIN, PIN_COUNT } from '../core/pins';
import { reportWarning } from '../core/run-context';
import { defineCoreLibrary, samplePinVoltage, validatePin } from './arduino-library';

const ANALOG_PIN_COUNT = PIN_COUNT - FIRST_ANALOG_PIN;
/** The multiplexer has two more channels than the Uno has pins. */
export const ADC_CHANNEL_COUNT = 8;

function readAnalogPin(call: NativeCall, board: Board): number {
  const value = call.getNumber(0);
  const channel = value >= FIRST_ANALOG_PIN ? value - FIRST_ANALOG_PIN : value;
  const pin = FIRST_ANALOG_PIN + (channel % ADC_CHANNEL_COUNT);
  const { adc, context } = board;
  // The fixed cost of a block includes its conversions.
  if (!context.plan.generatedSketch) call.chargeTime(adc.getConversionUs());
  if (channel < ANALOG_PIN_COUNT) return adc.readChannel(channel, samplePinVoltage(call, board, pin, 'analog'));
  reportWarning(context, 'value-out-of-range', 'outOfRange.analogPin', { params: { value } });
  board.recordPoll();
  call.markChanged();
  const voltage = pin < PIN_COUNT ? samplePinVoltage(call, board, pin) : getNoiseVoltage(pin, call.timeUs);
  return adc.readChannel(channel % ADC_CHANNEL_COUNT, voltage);
}

function writeAnalogPin(call: NativeCall, board: Board): void {
  const pin = call.getNumber(0);
  const value = call.getNumber(1);
  if (!validatePin(board, pin)) return;
  if (value < 0 || value > MAX_PWM_DUTY) {
    reportWarning(board.context, 'value-out-of-range', 'outOfRange.duty', { pins: [pin], params: { value } });
  }
  if (board.pwm.writeDuty(pin, value)) call.markChanged();
  board.pinUsage.recordModeChange();
  board.pinUsage.recordWrite(pin, value !== 0);
}

export const ANALOG_IO_LIBRARY = defineCoreLibrary({
  macros: {
    EXTERNAL: '0',
    DEFAULT: '1',
    INTERNAL: '3',
    NUM_ANALOG_INPUTS: String(ANALOG_PIN_COUNT),
    'digitalPinHasPWM(p)': `(${PWM_PIN_NUMBERS.map((pin) => `(p) == ${pin}`).join(' || ')})`,
    'analogInputToDigitalPin(p)': `((p) < ${ANALOG_PIN_COUNT} ? (p) + ${FIRST_ANALOG_PIN} : -1)`,
  },
  functions: [
    { signature: 'int analogRead(uint8_t pin)', costUs: 2, isIdempotent: true, run: readAnalogPin },
    { signature: 'void analogWrite(uint8_t pin, int value)', costUs: 6, isIdempotent: true, run: writeAnalogPin },
    {
      signature: 'void analogReference(uint8_t mode)',
      run: (call, board) => board.adc.selectReference(call.getNumber(0)),
    },
  ],
});
