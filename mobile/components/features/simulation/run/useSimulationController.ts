import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { useIsScreenVisible } from '@blinkbench/mobile/src/hooks/useIsScreenVisible';
import { useSettingsStore } from '@blinkbench/mobile/src/stores/settings.store';
import { useEffect, useState } from 'react';

import { playPartSounds } from './part-sounds';
import { SimulationController } from './simulation-controller';

/** Returns a controller that plays its parts' sounds, and that is suspended and silent while its screen is not visible. */
export function useSimulationController(isMutedOverride?: boolean): SimulationController {
  const [controller] = useState(() => new SimulationController());
  const { soundPlayer } = useAdapters();
  const isMuted = useSettingsStore((settings) => isMutedOverride ?? settings.isMuted);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    controller.setSuspended(!isVisible);
    return () => controller.setSuspended(true);
  }, [controller, isVisible]);

  useEffect(
    () => (isVisible && !isMuted ? playPartSounds(controller.store, soundPlayer) : undefined),
    [controller, isMuted, isVisible, soundPlayer],
  );

  return controller;
}
