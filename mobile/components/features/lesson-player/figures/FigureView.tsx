import type { Figure } from '@blinkbench/contracts/content';
import { BlockListing } from '@blinkbench/mobile/components/features/block-editor';
import { PartsList } from '@blinkbench/mobile/components/features/parts-list';
import { SvgMarkup } from '@blinkbench/mobile/components/features/svg-markup';
import { Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CircuitFigure, LiveCircuitFigure } from './CircuitFigures';

function FigureContent({ figure }: { figure: Figure }): ReactElement {
  switch (figure.kind) {
    case 'circuit':
      return figure.isLive ? (
        <LiveCircuitFigure circuit={figure.circuit} />
      ) : (
        <CircuitFigure circuit={figure.circuit} />
      );
    case 'blocks':
      return (
        <View className="overflow-hidden rounded-panel border border-line bg-canvas px-3 pb-0.5 pt-3">
          <BlockListing program={figure.program} />
        </View>
      );
    case 'partsList':
      return <PartsList schematic={figure.circuit} />;
    case 'diagram':
      return (
        <View className="overflow-hidden rounded-card border border-line bg-white p-2">
          <View className="w-full max-w-[520px] self-center" style={{ aspectRatio: figure.aspectRatio }}>
            <SvgMarkup markup={figure.svg} />
          </View>
        </View>
      );
  }
}

export function FigureView({ figure, className }: { figure: Figure; className?: string }): ReactElement {
  return (
    <View role="figure" className={mergeClasses('gap-2', className)}>
      <FigureContent figure={figure} />
      {figure.caption !== undefined && (
        <Text variant="caption" className="text-center">
          {figure.caption}
        </Text>
      )}
    </View>
  );
}
