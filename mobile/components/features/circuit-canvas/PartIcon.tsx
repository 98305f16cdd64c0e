import type { ComponentProps, PartType, Size } from '@blinkbench/engine/circuit';
import { expandRect, fitViewport, getOutlineBounds } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPartDrawing } from './drawings/part-drawings';
import { PartShape } from './scene/PartShape';
import { SvgLayer } from './scene/SvgLayer';

/** Space for the strokes at a drawing's edge, in canvas units. */
const STROKE_MARGIN = 2;

interface PartIconProps extends Size {
  type: PartType;
  props?: ComponentProps;
}

/** A decorative picture of one part, as large as fits. */
export function PartIcon({ type, props = {}, ...size }: PartIconProps): ReactElement {
  const component = { id: type, type, x: 0, y: 0, props };
  const bounds = expandRect(getOutlineBounds(component), STROKE_MARGIN);
  return (
    <View aria-hidden className="pointer-events-none web:[content-visibility:auto]" style={size}>
      <SvgLayer size={size} viewport={fitViewport(bounds, { x: 0, y: 0, ...size }, Infinity)}>
        <PartShape component={component} />
        {getPartDrawing(component).sample}
      </SvgLayer>
    </View>
  );
}
