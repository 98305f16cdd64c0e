import type { PlotPoint } from '@blinkbench/engine/simulation';
import { unparse } from 'papaparse';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

export interface NamedSeries {
  name: string;
  points: readonly PlotPoint[];
}

/** Returns a column for the time in seconds and one for each series. A name that starts like a formula is escaped. */
export function formatPlotCsv(timeHeading: string, series: readonly NamedSeries[]): string {
  const rowsByKey = new Map<string, (number | null)[]>();
  series.forEach(({ points }, seriesIndex) => {
    // An edge of a pin has several values at one time, each of which takes a row.
    let repeatIndex = 0;
    points.forEach(({ atMs, value }, index) => {
      repeatIndex = index > 0 && points[index - 1].atMs === atMs ? repeatIndex + 1 : 0;
      if (Number.isNaN(value)) return;
      const key = `${atMs}:${repeatIndex}`;
      const row = rowsByKey.get(key) ?? [Math.round(atMs * 1000) / 1e6, ...series.map(() => null)];
      row[seriesIndex + 1] = value;
      rowsByKey.set(key, row);
    });
  });
  const data = [...rowsByKey.values()].sort(([first], [second]) => Number(first) - Number(second));
  const fields = [timeHeading, ...series.map(({ name }) => name)];
  return `${BYTE_ORDER_MARK}${unparse([fields, ...data], { escapeFormulae: true })}\r\n`;
}
