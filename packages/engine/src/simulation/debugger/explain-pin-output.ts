import { getSlot, isBlock, type Block } from '../../blocks';
import { IO_PIN_NAMES, LED_ON_CURRENT_MA } from '../../circuit';
import type { Message } from '../../diagnostics';
import type { Board } from '../board/board';
import { convertPulseToAngle } from '../board/servo-outputs';
import { MAX_PWM_DUTY } from '../board/waveform';
import type { PinLevel, PinState } from '../frame';
import { findLoad } from '../monitors/pin-loads';
import { createStepMessage, findPinState, listChangedPins, type StepTransition } from './step-transition';

/** The probe shows a smaller current as 0. */
const MIN_MEASURED_CURRENT_MA = 0.00005;

interface DrivenLed {
  color: string;
  currentMa: number;
  /** The pin level that is meant to light it. */
  activeLevel: PinLevel;
}

function findDrivenLed({ context: { plan, electrical } }: Board, pinName: string): DrivenLed | undefined {
  const load = findLoad(plan.pinWirings[IO_PIN_NAMES.indexOf(pinName)]);
  const led = load && electrical.findLed(load);
  if (!led) return undefined;
  const isReversed = plan.diagnostics.some(
    ({ code, componentIds }) => code === 'led-reversed' && componentIds?.[0] === load.componentId,
  );
  return {
    color: led.element.color,
    currentMa: led.currentMa,
    activeLevel: load.pinName === (isReversed ? led.element.toPin : led.element.fromPin) ? 1 : 0,
  };
}

/** A computed pin is known only by its effect. */
function findWrittenPin(block: Block, transition: StepTransition): PinState | undefined {
  const slot = getSlot(block, 'pin');
  if (!isBlock(slot)) return findPinState(transition.after, String(slot));
  return listChangedPins(transition).find(({ mode }) => mode === 'output');
}

function explainLevel({ name, level }: PinState, { board, before }: StepTransition): Message {
  const previousState = findPinState(before, name);
  const isUnchanged = previousState?.level === level && !previousState.waveform;
  const params = { pin: name, level: level ? 'HIGH' : 'LOW', change: isUnchanged ? 'kept' : 'changed' };
  const led = findDrivenLed(board, name);
  if (!led) return createStepMessage('level.plain', params);
  if (led.currentMa >= LED_ON_CURRENT_MA) return createStepMessage('level.ledOn', { ...params, ...led });
  if (led.currentMa >= MIN_MEASURED_CURRENT_MA) return createStepMessage('level.ledFaint', { ...params, ...led });
  return createStepMessage(level === led.activeLevel ? 'level.ledBlocked' : 'level.ledOff', { ...params, ...led });
}

export function explainPinOutput(block: Block, transition: StepTransition): Message {
  const pinState = findWrittenPin(block, transition);
  if (!pinState) return createStepMessage('noPinChanged');
  const { name: pin, waveform } = pinState;
  switch (waveform?.kind) {
    case 'tone':
      return createStepMessage('tone', { pin, frequencyHz: Math.round(waveform.frequencyHz) });
    case 'servo':
      return createStepMessage('servo', { pin, angle: convertPulseToAngle(waveform.pulseWidthUs) });
    case 'pwm': {
      const led = findDrivenLed(transition.board, pin);
      const isLit = led !== undefined && led.currentMa >= LED_ON_CURRENT_MA;
      return createStepMessage(isLit ? 'pwmLed' : 'pwm', {
        pin,
        percent: (100 * waveform.duty) / MAX_PWM_DUTY,
        ...led,
      });
    }
    default:
      return block.type === 'noTone' ? createStepMessage('noTone', { pin }) : explainLevel(pinState, transition);
  }
}
