import type { SceneState, SceneType } from '@blinkbench/engine/scenes';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

/** In the units of the artwork. */
export const STAGE_WIDTH = 360;
export const STAGE_HEIGHT = 300;

interface StageState<Type extends SceneType> {
  state: SceneState<Type>;
  /** A throttled copy of `state`. */
  readout: SceneState<Type>;
  /** A copy for screen readers, which changes more slowly still. */
  described: SceneState<Type>;
  isLive: boolean;
  /** The virtual time that drives decorative motion. It stays 0 outside a run and with reduced motion. */
  animationMs: number;
}

export type StageStore<Type extends SceneType = SceneType> = StoreApi<StageState<Type>>;

export interface StageActions {
  setInputs(inputs: Record<string, number>): void;
  /** Ends a change by `setInputs`. */
  commitInputs(inputs: Record<string, number>): void;
  setButtonHeld(role: string, isHeld: boolean): void;
}

export interface Stage<Type extends SceneType = SceneType> {
  store: StageStore<Type>;
  /** Pixels per unit of the artwork. */
  scale: number;
  /** A thumbnail has no text. */
  isThumbnail?: boolean;
  /** Absent where nothing can be dragged. */
  actions?: StageActions;
}

export const StageContext = createContext<Stage | null>(null);

export function createStageStore(state: SceneState): StageStore {
  return createStore<StageState<SceneType>>(() => ({
    state,
    readout: state,
    described: state,
    isLive: false,
    animationMs: 0,
  }));
}

/** `Type` must be that of the enclosing stage. */
export function useStage<Type extends SceneType>(): Stage<Type> {
  const stage: object | null = use(StageContext);
  if (!stage) throw new Error('useStage requires a StageContext provider');
  return stage as Stage<Type>;
}

export function useSceneReadout<Type extends SceneType, Value>(select: (state: SceneState<Type>) => Value): Value {
  return useStore(useStage<Type>().store, ({ readout }) => select(readout));
}
