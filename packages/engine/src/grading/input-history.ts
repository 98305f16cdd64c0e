import { findPartInput } from '../circuit';
import { getSceneModel } from '../scenes';
import { createGradingMessage, type AppliedInput } from './check';
import type { ScriptedInput } from './goal';
import { describeInput } from './scripted-input';
import { parsePartSelector } from './selectors';

/** A longer press is listed apart from its release, since its duration may matter. */
const MAX_TAP_MS = 500;
/** Changes that are closer together are contact bounce. */
const MAX_BOUNCE_MS = 10;

/** Identifies the button or keypad that `input` presses or releases. Undefined for any other kind of input. */
function findButtonId(input: ScriptedInput): string | undefined {
  if ('serial' in input) return undefined;
  const [ownerId, definition] =
    'scene' in input
      ? [input.scene, getSceneModel(input.scene).inputs[input.input]]
      : [input.part, findPartInput(parsePartSelector(input.part).type, input.input)];
  return definition?.kind === 'button' || definition?.kind === 'key' ? ownerId : undefined;
}

function isRelease(input: ScriptedInput): boolean {
  return 'value' in input && !input.value;
}

function continuesGroup(group: ScriptedInput[], input: ScriptedInput): boolean {
  const buttonId = findButtonId(input);
  if (buttonId === undefined || buttonId !== findButtonId(group[0]) || isRelease(group[0])) return false;
  return input.atMs - group[group.length - 1].atMs <= (isRelease(input) ? MAX_TAP_MS : MAX_BOUNCE_MS);
}

function describeGroup(group: ScriptedInput[]): AppliedInput {
  const lastInput = group[group.length - 1];
  const firstCause = describeInput(group[0]);
  const isTap = group.length > 1 && isRelease(lastInput);
  const context = 'scene' in lastInput ? 'scene' : String(firstCause.params?.partType);
  return {
    atMs: group[0].atMs,
    endMs: lastInput.atMs,
    cause: isTap ? createGradingMessage('cause.tapped', { ...firstCause.params, context }) : firstCause,
    hasBounce: group.length > 2,
  };
}

/** Describes `inputs` with one entry for each action: a short press is joined with its release and its bounces. */
export function listAppliedInputs(inputs: ScriptedInput[]): AppliedInput[] {
  const groups: ScriptedInput[][] = [];
  for (const input of [...inputs].sort((first, second) => first.atMs - second.atMs)) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, input)) group.push(input);
    else groups.push([input]);
  }
  return groups.map(describeGroup);
}
