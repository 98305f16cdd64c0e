import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useIsScreenVisible } from '@blinkbench/mobile/src/hooks/useIsScreenVisible';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { SimulationController } from './simulation-controller';
import type { SimulationState } from './simulation-state';

function listToneFrequencies({ status, frame }: SimulationState): number[] {
  if (status !== 'running' || !frame) return [];
  return Object.values(frame.parts)
    .filter((part) => part.type === 'buzzer')
    .map((buzzer) => buzzer.frequencyHz)
    .filter((frequencyHz) => frequencyHz > 0);
}

/** Returns a controller that sounds its buzzers, and that is suspended and silent while its screen is not visible. */
export function useSimulationController(): SimulationController {
  const [controller] = useState(() => new SimulationController());
  const { soundPlayer } = useAdapters();
  const isMuted = useSettingsStore((settings) => settings.isMuted);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    controller.setSuspended(!isVisible);
    return () => controller.setSuspended(true);
  }, [controller, isVisible]);

  useEffect(() => {
    if (isMuted || !isVisible) return;
    let playingFrequenciesHz: number[] = [];
    function updateTones(): void {
      const frequenciesHz = listToneFrequencies(controller.store.getState());
      if (!shallow(frequenciesHz, playingFrequenciesHz)) soundPlayer.setTones(frequenciesHz);
      playingFrequenciesHz = frequenciesHz;
    }
    updateTones();
    const unsubscribe = controller.subscribe(updateTones);
    return () => {
      unsubscribe();
      soundPlayer.setTones([]);
    };
  }, [controller, isMuted, isVisible, soundPlayer]);

  return controller;
}
