import { getTextSlot, isBlock, type SlotValue } from '../../blocks';
import type { Message, MessageParams } from '../../diagnostics';
import type { Board } from '../board/board';
import type { UartReceiver } from '../board/uart-receiver';
import type { SourceLocation } from '../core/diagnostic-log';
import type { PartState, PinState, ProgramValues } from '../frame';

/** The run at the start of the statement at this location. An idle run has no location. */
export interface Observation extends ProgramValues, SourceLocation {
  timeUs: number;
  /** By component id. */
  parts: Record<string, PartState>;
  receiverActivities: UartReceiver['activity'][];
}

/** One step. `board` is in the state after it. */
export interface StepTransition {
  board: Board;
  before: Observation;
  after: Observation;
}

export function findVariableText({ variables }: Observation, variableName: string): string {
  return variables.find(({ name }) => name === variableName)?.text ?? '';
}

/** Returns the text of a literal or of a variable. Other value blocks leave no state to read. */
export function findSlotText(observation: Observation, slot: SlotValue): string | undefined {
  if (!isBlock(slot)) return JSON.stringify(slot);
  return slot.type === 'variable' ? findVariableText(observation, getTextSlot(slot, 'variable')) : undefined;
}

export function findPinState({ pins }: Observation, pinName: unknown): PinState | undefined {
  return pins.find(({ name }) => name === pinName);
}

/** Includes the pins that the step used for the first time. */
export function listChangedPins({ before, after }: StepTransition): PinState[] {
  return after.pins.filter((pin) => JSON.stringify(pin) !== JSON.stringify(findPinState(before, pin.name)));
}

export function createStepMessage(messageName: string, params?: MessageParams): Message {
  return { messageKey: `simulation:steps.${messageName}`, params };
}
