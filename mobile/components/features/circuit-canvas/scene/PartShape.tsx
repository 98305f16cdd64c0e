import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { G } from 'react-native-svg';

import { PART_DRAWINGS } from '../drawings/part-drawings';
import type { DrawingProps } from '../drawings/primitives';
import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';

function PartTransform({ component, children }: PropsWithChildren<DrawingProps>): ReactElement {
  const origin = transformPoint(component, { x: 0, y: 0 });
  return <G transform={`translate(${origin.x} ${origin.y}) rotate(${component.props.rotation ?? 0})`}>{children}</G>;
}

// A drawing does not depend on its position, so a drag renders only the transform again.
const PartBody = memo(
  function PartBody({ component }: DrawingProps): ReactElement {
    const { Body } = PART_DRAWINGS[component.type];
    return <Body component={component} />;
  },
  ({ component: previous }, { component: next }) => previous.type === next.type && previous.props === next.props,
);

interface PartShapeProps extends DrawingProps {
  /** Leaves out what `LivePartOverlay` draws during a run. */
  isLive?: boolean;
}

export const PartShape = memo(function PartShape({ component, isLive = false }: PartShapeProps): ReactElement {
  const { Overlay } = PART_DRAWINGS[component.type];
  return (
    <PartTransform component={component}>
      <PartBody component={component} />
      {Overlay && !isLive && <Overlay component={component} />}
    </PartTransform>
  );
});

export const LivePartOverlay = memo(function LivePartOverlay({
  component,
  live,
}: {
  component: Component;
  live: LiveCircuit;
}): ReactElement | null {
  const { Overlay } = PART_DRAWINGS[component.type];
  const state = usePartState(Overlay && live, component.id, (partState) => partState);
  if (!Overlay) return null;
  return (
    <PartTransform component={component}>
      <Overlay component={component} state={state} />
    </PartTransform>
  );
});
