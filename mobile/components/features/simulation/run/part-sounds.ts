import { getPartDefinition, PART_TYPES, readStateValue, type Schematic } from '@blinkbench/engine/circuit';
import type { SoundPlayer } from '@blinkbench/mobile/src/adapters/sound-player';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { SimulationState } from './simulation-state';

const SOUND_OUTPUTS = new Map(
  PART_TYPES.flatMap((type) =>
    Object.entries(getPartDefinition(type).outputs).flatMap(([name, { sound }]) =>
      sound ? [[type, { name, sound }] as const] : [],
    ),
  ),
);

export function hasSound({ components }: Schematic): boolean {
  return components.some(({ type }) => SOUND_OUTPUTS.has(type));
}

function listSoundValues({ frame }: SimulationState, sound: 'tone' | 'click'): number[] {
  return Object.values(frame?.parts ?? {}).flatMap((state) => {
    const output = SOUND_OUTPUTS.get(state.type);
    return output?.sound === sound ? Number(readStateValue(state, output.name)) : [];
  });
}

/** Plays the tones and clicks of the run in `store`, until the returned function is called. */
export function playPartSounds(store: StoreApi<SimulationState>, player: SoundPlayer): () => void {
  let playingFrequenciesHz: number[] = [];
  function updateSounds(state: SimulationState, previousState: SimulationState): void {
    const frequenciesHz = state.status === 'running' ? listSoundValues(state, 'tone').filter(Boolean) : [];
    if (!shallow(frequenciesHz, playingFrequenciesHz)) player.setTones(frequenciesHz);
    playingFrequenciesHz = frequenciesHz;
    const previousValues = listSoundValues(previousState, 'click');
    if (listSoundValues(state, 'click').some((value, index) => value !== (previousValues[index] ?? 0))) {
      player.playClick();
    }
  }
  updateSounds(store.getState(), store.getState());
  const unsubscribe = store.subscribe((state, previousState) => {
    const hasChanged = state.frame?.parts !== previousState.frame?.parts || state.status !== previousState.status;
    if (hasChanged) updateSounds(state, previousState);
  });
  return () => {
    unsubscribe();
    player.setTones([]);
  };
}
