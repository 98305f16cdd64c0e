import { hasProgram, type CircuitContent } from '@blinkbench/contracts/records';
import type { Program } from '@blinkbench/engine/simulation';
import { listBlockLines } from '@blinkbench/mobile/components/features/block-editor';
import { createPathData, getValueRange, PATH_UNITS_PER_PIXEL } from '@blinkbench/mobile/components/features/debugger';
import { useAssemblyLines } from '@blinkbench/mobile/components/features/parts-list';
import type { LastRun } from '@blinkbench/mobile/components/features/simulation';
import { useAuthorName } from '@blinkbench/mobile/src/hooks/useAuthorName';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';

import { getMainFile } from '../output-files';
import type { NamedSeries } from './plot-csv';
import { PLOT_SIZE, type Report, type RunReport } from './report-html';
import { describeLineCount, listRunSeries } from './run-output';

type ReportFactory = (image: string | undefined, displays: RunReport['displays']) => Report;

/** Returns a function that collects a report's content in the user's language. */
export function useReport(circuit: CircuitContent, lastRun: LastRun | undefined): ReportFactory {
  const { t, language } = useTranslation('sharing');
  const { formatNumber, formatSeconds, formatDateTime } = useFormatters();
  const authorName = useAuthorName();
  const { partLines, instructions } = useAssemblyLines(circuit);
  const { blocks, source, files = [] }: Program = circuit.program;

  function createPlot({ name, points }: NamedSeries, endMs: number): RunReport['plots'][number] {
    const timeRange = { min: points.find(({ value }) => !Number.isNaN(value))?.atMs ?? 0, max: endMs };
    const valueRange = getValueRange([{ label: name, points: points.filter(({ value }) => !Number.isNaN(value)) }], 0);
    return {
      title: name,
      pathData: createPathData(points, { ...PLOT_SIZE, timeRange, valueRange }),
      pathScale: 1 / PATH_UNITS_PER_PIXEL,
      valueLabels: [formatNumber(valueRange.min), formatNumber(valueRange.max)],
      timeLabels: [formatSeconds(timeRange.min), formatSeconds(timeRange.max)],
    };
  }

  return (image, displays) => ({
    language,
    title: circuit.title,
    byline: [authorName, formatDateTime(new Date().toISOString()), t('common:appName')].filter(Boolean).join(' · '),
    note: circuit.note,
    image,
    headings: {
      parts: t('report.parts'),
      wiring: t('report.wiring'),
      blocks: t('report.blocks'),
      code: t('codeView:title'),
      lastRun: t('report.lastRun'),
    },
    parts: partLines,
    wiring: instructions.map(({ title, details, wireColor }) => `${title} · ${details.join(wireColor ? ' → ' : '; ')}`),
    blockLines: blocks && typeof source !== 'string' ? listBlockLines(blocks, t, circuit) : [],
    files: hasProgram(circuit) ? [getMainFile(circuit, t), ...files] : [],
    run: lastRun && {
      caption: t(lastRun.isOutdated ? 'run.outdated' : 'run.duration', { duration: formatSeconds(lastRun.durationMs) }),
      displays,
      plots: listRunSeries(lastRun, t).map((series) => createPlot(series, lastRun.durationMs)),
      serialTitle: `${t('run:serial.title')} · ${describeLineCount(lastRun, t)}`,
      serialLines: lastRun.serialLines.map(({ atMs, text }) => ({ time: formatSeconds(atMs), text })),
    },
  });
}
