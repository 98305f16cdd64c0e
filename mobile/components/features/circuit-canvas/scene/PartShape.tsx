import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import { G } from '@blinkbench/mobile/components/ui/graphics/svg-elements';
import type { ReactElement } from 'react';

import { PART_DRAWINGS } from '../drawings/part-drawings';
import type { DrawingProps } from '../drawings/primitives';
import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';

function formatPartTransform(component: Component): string {
  const origin = transformPoint(component, { x: 0, y: 0 });
  return `translate(${origin.x} ${origin.y}) rotate(${component.props.rotation ?? 0})`;
}

export function hasOverlay({ type }: Component): boolean {
  return PART_DRAWINGS[type]?.Overlay !== undefined;
}

// A drawing does not depend on its position, so a drag renders only the transform again.
function PartBody({ component }: DrawingProps): ReactElement {
  const { Body } = PART_DRAWINGS[component.type] ?? {};
  return <>{Body && <Body component={component} />}</>;
}

interface PartShapeProps extends DrawingProps {
  /** Leaves out what `LivePartOverlay` draws during a run. */
  isLive?: boolean;
}

export function PartShape({ component, isLive = false }: PartShapeProps): ReactElement {
  const { Overlay } = PART_DRAWINGS[component.type] ?? {};
  return (
    <G transform={formatPartTransform(component)}>
      <PartBody component={component} />
      {Overlay && !isLive && <Overlay component={component} />}
    </G>
  );
}

export function LivePartOverlay({ component, live }: { component: Component; live: LiveCircuit }): ReactElement | null {
  const { Overlay } = PART_DRAWINGS[component.type] ?? {};
  const state = usePartState(live, component.id, (partState) => partState);
  if (!Overlay) return null;
  return (
    <G transform={formatPartTransform(component)}>
      <Overlay component={component} state={state} />
    </G>
  );
}
