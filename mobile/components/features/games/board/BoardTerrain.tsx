import Flag from '@blinkbench/mobile/assets/artwork/game-flag.svg';
import { getCellKey, getCellKind, type Board, type CellKind } from '@blinkbench/engine/robot';
import { Artwork } from '@blinkbench/mobile/components/ui';
import type { WorldColors } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCellStyle, type BoardLayout } from './board-layout';
import { DECORATION_ARTWORK } from './decoration-artwork';

interface TerrainStyleProps {
  cellSize: number;
  colors: WorldColors;
}

function Tile({ kind, cellSize, colors }: TerrainStyleProps & { kind: CellKind }): ReactElement {
  const borderRadius = cellSize * 0.23;
  if (kind === 'blocked') {
    return <View className="flex-1 bg-white opacity-[0.07]" style={{ margin: cellSize * 0.05, borderRadius }} />;
  }
  const markerSize = cellSize * 0.42;
  return (
    <View
      className="flex-1"
      style={{
        margin: cellSize * 0.025,
        paddingBottom: cellSize * 0.07,
        borderRadius,
        backgroundColor: colors.tileEdge,
      }}
    >
      <View className="flex-1 items-center justify-center" style={{ borderRadius, backgroundColor: colors.tile }}>
        {kind === 'goal' && <Artwork source={Flag} className="absolute inset-0" />}
        {kind === 'start' && (
          <View
            className="rounded-full"
            style={{
              width: markerSize,
              height: markerSize,
              marginTop: cellSize * 0.07,
              borderWidth: cellSize * 0.075,
              borderColor: colors.ground[1],
            }}
          />
        )}
      </View>
    </View>
  );
}

/** The layer of a board that no step changes. */
export function BoardTerrain({
  board,
  layout,
  cellSize,
  colors,
}: TerrainStyleProps & { board: Board; layout: BoardLayout }): ReactElement {
  return (
    <>
      {layout.cells.map((cell) => (
        <View key={getCellKey(cell)} style={getCellStyle(cell, cellSize)}>
          <Tile kind={getCellKind(board, cell)} cellSize={cellSize} colors={colors} />
        </View>
      ))}
      {layout.decorations.map(({ kind, cell, columnSpan }) => (
        <View key={getCellKey(cell)} style={getCellStyle(cell, cellSize, columnSpan)}>
          <Artwork source={DECORATION_ARTWORK[kind]} className="flex-1" />
        </View>
      ))}
    </>
  );
}
