import type { BinaryInput, OutputDefinition, RangeInput, Unit } from '../parts';
import type { Rgb, SceneRole } from './role-kinds';
import type { Arena } from './rover/arenas';

/** The outputs of the parts that are bound to a scene's roles. An unbound role reads as 0. */
export interface SceneParts<Role extends string = string> {
  /** In the unit of the role's kind. */
  readValue(role: Role): number;
  readColor(role: Role): Rgb;
}

interface SceneStart<Role extends string> {
  arena: Arena;
  /** The initial values that replace the scene's own. */
  inputs: Partial<Record<string, number>>;
  hasRole(role: Role): boolean;
}

interface SceneSensor<State> {
  /** Returns what the part senses, in the unit of the role's kind. */
  readValue(state: State): number;
  /** Returns the state change that makes the part sense `value`. Without it, a value set on the part passes through. */
  applyValue?(value: number, state: State): Partial<State>;
  /** Set if a value that is set on the part has no effect. */
  isReadOnly?: boolean;
}

export type SceneInput = Pick<RangeInput | BinaryInput, 'kind' | 'min' | 'max'>;

/** A world as pure functions of an immutable state, which is all that a snapshot has to keep. */
export interface SceneModel<State = object, Role extends string = string> {
  roles: Record<Role, SceneRole>;
  /** The state fields that a learner or a goal sets. */
  inputs: Record<string, SceneInput>;
  /** The state fields that a goal can test. The first is the main one. */
  outputs: Record<string, OutputDefinition>;
  sensors: Partial<Record<Role, SceneSensor<State>>>;
  createState(start: SceneStart<Role>): State;
  advanceState(state: State, parts: SceneParts<Role>, elapsedSeconds: number): State;
}

export const BOOLEAN_OUTPUT: OutputDefinition = { kind: 'boolean' };
export const PERCENT_INPUT: SceneInput = { kind: 'range', min: 0, max: 100 };

export function defineNumberOutput(unit?: Unit): OutputDefinition {
  return { kind: 'number', unit };
}

export function moveTowards(value: number, target: number, maxStep: number): number {
  return Math.abs(target - value) <= maxStep ? target : value + Math.sign(target - value) * maxStep;
}
