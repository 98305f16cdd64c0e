import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ACTION_IDS, DIRECTION_IDS } from '../layouts/controls';
import { ActionFace, DirectionFace } from './ButtonFaces';
import { usePad } from './pad-context';
import { PadButton } from './PadButton';

const DIRECTION_CELLS = {
  up: { column: 1, row: 0 },
  down: { column: 1, row: 2 },
  left: { column: 0, row: 1 },
  right: { column: 2, row: 1 },
};

const ACTION_CELLS = {
  buttonA: DIRECTION_CELLS.up,
  buttonB: DIRECTION_CELLS.right,
  buttonC: DIRECTION_CELLS.down,
  buttonD: DIRECTION_CELLS.left,
};

export function DirectionCluster(): ReactElement {
  const size = usePad().cellSize * 3;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute h-1/3 w-full rounded-panel border-b-4 border-black/25 bg-pad-key" />
      <View className="absolute h-full w-1/3 rounded-panel border-b-4 border-black/25 bg-pad-key" />
      <View className="h-5 w-5 rounded-full bg-black/40" />
      {DIRECTION_IDS.map((id) => (
        <PadButton
          key={id}
          id={id}
          {...DIRECTION_CELLS[id]}
          renderFace={(isHeld) => <DirectionFace id={id} isHeld={isHeld} />}
        />
      ))}
    </View>
  );
}

export function ActionCluster(): ReactElement {
  const size = usePad().cellSize * 3;
  return (
    <View style={{ width: size, height: size }}>
      {ACTION_IDS.map((id) => (
        <PadButton
          key={id}
          id={id}
          {...ACTION_CELLS[id]}
          renderFace={(isHeld) => <ActionFace id={id} isHeld={isHeld} />}
        />
      ))}
    </View>
  );
}
