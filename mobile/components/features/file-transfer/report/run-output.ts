import { parsePrintedSeries } from '@blinkbench/engine/simulation';
import type { LastRun } from '@blinkbench/mobile/components/features/simulation';
import type { TFunction } from 'i18next';

import type { NamedSeries } from './plot-csv';

/** Returns the printed numbers and then the plotted pins. */
export function listRunSeries({ serialLines, firstLineText, pinSeries }: LastRun, t: TFunction): NamedSeries[] {
  return [
    ...parsePrintedSeries(serialLines, firstLineText).map(({ label, points }) => ({
      name: typeof label === 'number' ? t('debugger:plotter.column', { column: label }) : label,
      points,
    })),
    ...pinSeries.map(({ label, points }) => ({ name: t('sharing:run.pinVoltage', { pinName: label }), points })),
  ];
}

/** States the line count, and whether earlier ones were dropped. */
export function describeLineCount({ serialLines }: LastRun, t: TFunction): string {
  return t(serialLines.at(0)?.index ? 'sharing:run.lastLines' : 'sharing:run.lines', { count: serialLines.length });
}
