import { getFigureListing, type Figure } from '@blinkbench/contracts/content';
import { PartsList } from '@blinkbench/mobile/components/features/parts-list';
import { SvgMarkup } from '@blinkbench/mobile/components/features/svg-markup';
import { Text } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CircuitFigure, LiveCircuitFigure } from './CircuitFigures';
import { ProgramFigure } from './ProgramFigure';

interface FigureProps {
  figure: Figure;
  /** Shows the program, or else the circuit at rest, and no caption, so that the learner can predict the run. */
  isBeforeRun?: boolean;
}

function FigureContent({ figure, isBeforeRun }: FigureProps): ReactElement {
  switch (figure.kind) {
    case 'circuit': {
      const circuitView =
        figure.isLive && !isBeforeRun ? (
          <LiveCircuitFigure circuit={figure.circuit} />
        ) : (
          <CircuitFigure circuit={figure.circuit} isCompact={isBeforeRun} />
        );
      return (
        <>
          {figure.showsProgram && <ProgramFigure listing={getFigureListing(figure)} />}
          {!(figure.showsProgram && isBeforeRun) && circuitView}
        </>
      );
    }
    case 'blocks':
    case 'code':
      return <ProgramFigure listing={getFigureListing(figure)} />;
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

export function FigureView({ figure, isBeforeRun, className }: FigureProps & { className?: string }): ReactElement {
  return (
    <View role="figure" className={mergeClasses('gap-2', className)}>
      <FigureContent figure={figure} isBeforeRun={isBeforeRun} />
      {figure.caption !== undefined && !isBeforeRun && (
        <Text variant="caption" className="text-center">
          {figure.caption}
        </Text>
      )}
    </View>
  );
}
