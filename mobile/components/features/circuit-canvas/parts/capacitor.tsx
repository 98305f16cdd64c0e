import { formatPropValue } from '@blinkbench/engine/circuit';
import Body from '@blinkbench/mobile/assets/parts/capacitor.svg';

import type { DrawingFactory } from '../drawings/part-drawing';
import { Labels } from '../drawings/primitives';

export const drawCapacitor: DrawingFactory<'capacitor'> = ({ anchors: { value } }, { capacitanceMicrofarads }) => ({
  body: (
    <>
      <Body />
      <Labels
        isVertical
        fontSize={7}
        labels={[[formatPropValue({ unit: 'µF' }, capacitanceMicrofarads).replace(' ', ''), value.x, value.y]]}
      />
    </>
  ),
});
