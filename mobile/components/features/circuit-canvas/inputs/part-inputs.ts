import {
  getPartDefinition,
  readStateValue,
  type Component,
  type InputDefinition,
  type InputValue,
  type PartState,
} from '@blinkbench/engine/circuit';

import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';

export type NamedInput<Kind = Exclude<InputDefinition['kind'], 'text'>> = InputDefinition & {
  name: string;
  kind: Kind;
};

/** Text is omitted, because the controller pad sends it. */
export function listOperableInputs({ type }: Component): NamedInput[] {
  return Object.entries(getPartDefinition(type).inputs).flatMap(([name, input]) =>
    input.kind === 'text' ? [] : { ...input, name },
  );
}

/** Whether a tap on the running part presses a button or flips a switch. */
export function isOperatedByTap(component: Component): boolean {
  return listOperableInputs(component).some(({ kind }) => kind === 'button' || kind === 'toggle');
}

/** Returns the input's default outside a run, and undefined for an input that is an event. */
export function readInputValue(state: PartState | undefined, input: NamedInput): InputValue | undefined {
  if (!('defaultValue' in input)) return undefined;
  const value = state && readStateValue(state, input.name);
  return typeof value === 'number' || typeof value === 'string' ? value : input.defaultValue;
}

export function useInputValue(live: LiveCircuit, componentId: string, input: NamedInput): InputValue | undefined {
  return usePartState(live, componentId, (state) => readInputValue(state, input)) ?? readInputValue(undefined, input);
}

/** Presses and releases a button. The run holds it down for as long as a real tap lasts. */
export function pulseInput(live: LiveCircuit, componentId: string, inputName: string): void {
  for (const value of [1, 0]) live.setInput(componentId, value, inputName);
}

export type KeysInput = NamedInput<'key' | 'command'>;

export function isKeysInput(input: NamedInput): input is KeysInput {
  return input.kind === 'key' || input.kind === 'command';
}

export function listKeyNames(input: KeysInput): readonly string[] {
  return input.kind === 'key' ? input.keys : Object.keys(input.commands);
}

/** A keypad's key is closed while it is held, and a remote's key sends its command once. */
export function setKeyHeld(
  live: LiveCircuit,
  componentId: string,
  input: KeysInput,
  keyName: string,
  isHeld: boolean,
): void {
  if (input.kind === 'key') live.setInput(componentId, isHeld ? keyName : '', input.name);
  else if (isHeld) live.setInput(componentId, input.commands[keyName], input.name);
}
