import type { Component } from '@blinkbench/engine/circuit';
import { PartCloseUp, usePartName, type LiveCircuit } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Panel } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';

interface CloseUpPanelProps {
  component: Component;
  live: LiveCircuit;
  onClose: () => void;
}

/** Enlarges a part during a run, while the rest of the circuit stays in view above it. */
export function CloseUpPanel({ component, live, onClose }: CloseUpPanelProps): ReactElement {
  const formatPartName = usePartName();
  return (
    <Panel title={formatPartName(component)} onClose={onClose}>
      <PartCloseUp key={component.id} component={component} live={live} />
    </Panel>
  );
}
