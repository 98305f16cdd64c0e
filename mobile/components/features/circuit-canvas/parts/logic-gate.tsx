import Body from '@blinkbench/mobile/assets/parts/logic-gate.svg';

import type { DrawingFactory } from '../drawings/part-drawing';
import { Labels } from '../drawings/primitives';

export const drawLogicGate: DrawingFactory<'logicGate'> = (_definition, { logic }) => ({
  body: (
    <>
      <Body />
      <Labels fontSize={10} labels={[[logic, 30, 20.5]]} />
    </>
  ),
});
