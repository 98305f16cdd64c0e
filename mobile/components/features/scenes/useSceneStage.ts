import { createSceneState, type RoleBinding, type SceneSetup, type SceneState } from '@blinkbench/engine/scenes';
import { selectIsStepping, type SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { useLayoutEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { createStageStore, type StageActions, type StageStore } from './stage/stage-context';

/** In virtual time. */
const DESCRIPTION_INTERVAL_MS = 500;

export interface SceneSource {
  setup: SceneSetup;
  controller: SimulationController;
  /** Receives the start values that a drag sets while no run is active. */
  onStartInputsChange?: (inputs: Record<string, number>) => void;
}

/** Copies each frame's scene to `store`, or `restState` outside a run, until the returned function is called. */
function followRun(
  store: StageStore,
  controller: SimulationController,
  restState: SceneState,
  isMotionReduced: boolean,
): () => void {
  let describedAtMs = -Infinity;
  function publishFrame(): void {
    const runState = controller.store.getState();
    const { frame, sceneReadout: readout = restState } = runState;
    if (frame?.scene?.type !== restState.type) {
      return store.setState({
        state: restState,
        readout: restState,
        described: restState,
        isLive: false,
        animationMs: 0,
      });
    }
    const isDescriptionDue =
      selectIsStepping(runState) || Math.abs(frame.timeMs - describedAtMs) >= DESCRIPTION_INTERVAL_MS;
    if (isDescriptionDue) describedAtMs = frame.timeMs;
    const described = isDescriptionDue ? frame.scene : store.getState().described;
    const animationMs = isMotionReduced ? 0 : frame.timeMs;
    store.setState({ state: frame.scene, readout, described, isLive: true, animationMs });
  }
  publishFrame();
  return controller.subscribe(publishFrame);
}

/** Connects a stage to a run. `setup.type` must not change. */
export function useSceneStage(
  { setup, controller, onStartInputsChange }: SceneSource,
  binding: RoleBinding,
): { store: StageStore; actions: StageActions } {
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createStageStore(createSceneState(setup, binding)));
  useLayoutEffect(
    () => followRun(store, controller, createSceneState(setup, binding), isMotionReduced),
    [store, controller, setup, binding, isMotionReduced],
  );

  const actions: StageActions = {
    setInputs: (inputs) => {
      if (store.getState().isLive) {
        for (const [sceneInput, value] of Object.entries(inputs)) controller.applyInput({ sceneInput, value });
      } else {
        const state = createSceneState({ ...setup, inputs: { ...setup.inputs, ...inputs } }, binding);
        store.setState({ state, readout: state, described: state });
      }
    },
    commitInputs: (inputs) => {
      if (!store.getState().isLive) onStartInputsChange?.({ ...setup.inputs, ...inputs });
    },
    setButtonHeld: (role, isHeld) => {
      const component = binding.get(role);
      if (component) controller.setInput(component.id, Number(isHeld), 'pressed');
    },
  };
  return { store, actions };
}
