import { BEDROOM } from './bedroom';
import { CROSSING } from './crossing';
import { GATE } from './gate';
import { GREENHOUSE } from './greenhouse';
import type { Arena, ArenaName } from './rover/arenas';
import { ROVER } from './rover/rover';
import type { SceneModel } from './scene-model';

const SCENES = { rover: ROVER, gate: GATE, crossing: CROSSING, bedroom: BEDROOM, greenhouse: GREENHOUSE };

export type SceneType = keyof typeof SCENES;

export const SCENE_TYPES = Object.keys(SCENES) as [SceneType, ...SceneType[]];

export type SceneState<Type extends SceneType = SceneType> = ReturnType<(typeof SCENES)[Type]['createState']>;

/** A circuit's choice of scene. */
export interface SceneSetup {
  type: SceneType;
  /** By role, a component id, or null for no part. Any other role binds by itself. */
  roles?: Record<string, string | null>;
  /** For the rover. */
  arena?: ArenaName | Arena;
  /** The values with which inputs start. */
  inputs?: Record<string, number>;
}

export function isSceneType(name: string): name is SceneType {
  return Object.hasOwn(SCENES, name);
}

/** The model's functions must only receive the states that it created. */
export function getSceneModel(type: SceneType): SceneModel<SceneState> {
  return SCENES[type];
}

/** Reads an input or output by name, for code that serves every scene. A boolean reads as 0 or 1. */
export function readSceneValue(state: SceneState, name: string): number {
  return Number(Reflect.get(state, name));
}

/** Returns why the scene cannot take this input, for the author. */
export function findSceneInputError(type: SceneType, name: string, value: number): string | undefined {
  const { inputs } = getSceneModel(type);
  if (!Object.hasOwn(inputs, name)) {
    return `Expected an input of ${type}, which has [${Object.keys(inputs).join(', ')}]`;
  }
  const { min, max } = inputs[name];
  return value >= min && value <= max ? undefined : `${name} must be ${min} to ${max}, received ${value}`;
}
