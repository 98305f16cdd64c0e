import type { Figure } from '@blinkbench/contracts/content';
import { runSource, runTask } from '@blinkbench/engine/grading';
import { OutputBoxes } from '@blinkbench/mobile/components/features/c-exercise';
import { Card, Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';

import { FigureView } from '../figures/FigureView';

/** What a figure's program does: its live circuit, or its output. */
export function FigureRun({ figure }: { figure: Figure }): ReactElement | null {
  if (figure.kind === 'circuit') {
    // The caption says what to press, and would be out of view below the circuit's controls.
    return (
      <>
        {figure.caption !== undefined && (
          <Text variant="label" className="-my-1 text-center">
            {figure.caption}
          </Text>
        )}
        <FigureView figure={{ ...figure, showsProgram: false, caption: undefined }} />
      </>
    );
  }
  if (figure.kind !== 'code') return null;
  return (
    <Card className="gap-2 rounded-panel bg-inset/50 p-3">
      <OutputBoxes input={figure.input} output={runTask(runSource(figure.source, figure.input))} />
    </Card>
  );
}
