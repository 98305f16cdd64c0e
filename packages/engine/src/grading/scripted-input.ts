import { findPartInput, getPartDefinition, normalizeInputValue, type InputDefinition, type InputValue } from '../parts';
import type { Message, MessageParams } from '../diagnostics';
import { getSceneModel } from '../scenes';
import { createGradingMessage } from './check';
import type { PartInput, ScriptedInput } from './goal';
import { getSelectorParams, parsePartSelector } from './selectors';

/** Returns why the selected part cannot take this input, for the author. */
export function findInputError({ part, input: inputName, value }: PartInput): string | undefined {
  const { type } = parsePartSelector(part);
  const input = findPartInput(type, inputName);
  if (!input) {
    return `Expected an input of ${type}, which has [${Object.keys(getPartDefinition(type).inputs).join(', ')}]`;
  }
  return normalizeInputValue(input, value) === value ? undefined : `${input.name} cannot be ${JSON.stringify(value)}`;
}

function getInputMessage(input: InputDefinition, value: InputValue): [key: string, params?: MessageParams] {
  switch (input.kind) {
    case 'range':
      return input.unit === 'ratio' || input.unit === '%'
        ? ['percent', { value: Math.round(Number(value) * (input.unit === '%' ? 1 : 100)) }]
        : ['range', { unit: input.unit }];
    case 'button':
      return [value ? 'pressed' : 'released'];
    case 'toggle':
      return [value ? 'switchedOn' : 'switchedOff'];
    case 'key':
      return [value ? 'keyPressed' : 'keyReleased'];
    case 'steps':
      return [Number(value) < 0 ? 'turnedLeft' : 'turnedRight', { count: Math.abs(Number(value)) }];
    case 'command': {
      const keyName = Object.keys(input.commands).find((name) => input.commands[name] === value) ?? '';
      const digit = /\d$/.exec(keyName)?.[0];
      return digit ? ['remoteKey', { value: digit }] : ['command'];
    }
    case 'text':
      return ['text'];
  }
}

/** Its key is under `grading:cause`. The same key under `grading:inputLabel` is a label of a word or two. */
export function describeInput(scriptedInput: ScriptedInput): Message {
  if ('serial' in scriptedInput) return createGradingMessage('cause.serial', { value: scriptedInput.serial });
  if ('scene' in scriptedInput) {
    const { scene, input, value } = scriptedInput;
    const isReleased = getSceneModel(scene).inputs[input].kind === 'button' && value === 0;
    const context = isReleased ? 'released' : value < 0 && input === 'carCm' ? 'carEnters' : input;
    return createGradingMessage('cause.scene', { value, context });
  }
  const { part, value } = scriptedInput;
  const { type } = parsePartSelector(part);
  const input = findPartInput(type, scriptedInput.input);
  if (!input) throw new RangeError(`input must be an input of ${type}, received ${scriptedInput.input}`);
  const [key, params] = getInputMessage(input, value);
  // The translation for this context is optional, so a new part's message is selected by the kind of its input.
  const context = Object.keys(getPartDefinition(type).inputs).length > 1 || key === 'range' ? input.name : type;
  return createGradingMessage(`cause.${key}`, { ...getSelectorParams(part), value, context, ...params });
}
