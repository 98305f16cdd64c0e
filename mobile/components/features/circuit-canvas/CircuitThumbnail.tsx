import type { Schematic, Size } from '@blinkbench/engine/circuit';
import { expandRect, fitViewport, type Viewport } from '@blinkbench/engine/layout';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MeasuredView } from './MeasuredView';
import { Scene } from './scene/Scene';
import { SvgLayer } from './scene/SvgLayer';
import { useSchematicLayout } from './useSchematicLayout';

const PADDING_PX = 10;
const MAX_SCALE = 0.8;

interface CircuitDrawingProps {
  schematic: Schematic;
  size: Size;
  /** By default, the whole circuit is fitted. */
  viewport?: Viewport;
}

export function CircuitDrawing({ schematic, size, viewport }: CircuitDrawingProps): ReactElement {
  const layout = useSchematicLayout(schematic);
  const area = expandRect({ x: 0, y: 0, ...size }, -PADDING_PX);
  return (
    <View className="absolute web:[content-visibility:auto]" style={size}>
      <SvgLayer size={size} viewport={viewport ?? fitViewport(layout.bounds ?? area, area, MAX_SCALE)} hasGrid>
        <Scene layout={layout} />
      </SvgLayer>
    </View>
  );
}

/**
 * A list of circuits appears before its pictures are routed and drawn. Those still pending when its screen is covered
 * wait until it returns, since each frame of a run would restart their render.
 */
function DeferredDrawing(props: CircuitDrawingProps): ReactElement | null {
  const isDue = useDeferredValue(useIsFocused(), false);
  const [isReady, setIsReady] = useState(false);
  if (isDue && !isReady) setIsReady(true);
  return isReady ? <CircuitDrawing {...props} /> : null;
}

/** A decorative picture of a circuit on a transparent background. It fills its parent. */
export function CircuitThumbnail({ schematic }: { schematic: Schematic }): ReactElement {
  return (
    <MeasuredView aria-hidden className="pointer-events-none flex-1 self-stretch overflow-hidden">
      {(size) => <DeferredDrawing schematic={schematic} size={size} />}
    </MeasuredView>
  );
}
