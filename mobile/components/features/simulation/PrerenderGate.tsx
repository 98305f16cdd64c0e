import { MountGate } from '@blinkbench/mobile/components/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SimulationController } from './run/simulation-controller';

interface PrerenderGateProps extends PropsWithChildren {
  controller: SimulationController;
  isVisible: boolean;
}

/** Mounts no hidden children while the circuit runs. It subscribes itself, since a hidden `RetainedView` takes no props. */
export function PrerenderGate({ controller, isVisible, children }: PrerenderGateProps): ReactElement {
  const isStopped = useStore(controller.store, ({ status }) => status === 'stopped');
  return <MountGate isOpen={isVisible || isStopped}>{children}</MountGate>;
}
