import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ACTION_IDS, DIRECTION_IDS, type ButtonId } from '../layouts/controls';
import { usePad } from './pad-context';
import { PadButton } from './PadButton';

const CLUSTER_CELLS: Record<ButtonId, { column: number; row: number }> = {
  up: { column: 1, row: 0 },
  down: { column: 1, row: 2 },
  left: { column: 0, row: 1 },
  right: { column: 2, row: 1 },
  buttonA: { column: 1, row: 0 },
  buttonB: { column: 2, row: 1 },
  buttonC: { column: 1, row: 2 },
  buttonD: { column: 0, row: 1 },
};

/** Four buttons around a centre. The children are drawn behind them. */
function ButtonCluster({ ids, children }: PropsWithChildren<{ ids: readonly ButtonId[] }>): ReactElement {
  const { cellSize } = usePad();
  return (
    <View className="items-center justify-center" style={{ width: cellSize * 3, height: cellSize * 3 }}>
      {children}
      {ids.map((id) => (
        <View
          key={id}
          className="absolute"
          style={{ left: CLUSTER_CELLS[id].column * cellSize, top: CLUSTER_CELLS[id].row * cellSize }}
        >
          <PadButton id={id} />
        </View>
      ))}
    </View>
  );
}

export function DirectionCluster(): ReactElement {
  return (
    <ButtonCluster ids={DIRECTION_IDS}>
      <View className="absolute h-1/3 w-full rounded-panel border-b-4 border-black/25 bg-pad-key" />
      <View className="absolute h-full w-1/3 rounded-panel border-b-4 border-black/25 bg-pad-key" />
      <View className="h-5 w-5 rounded-full bg-black/40" />
    </ButtonCluster>
  );
}

export function ActionCluster(): ReactElement {
  return <ButtonCluster ids={ACTION_IDS} />;
}
