import { expect, it } from 'vitest';

import { formatPlotCsv } from './plot-csv';

const createSeries = (name, ...pairs) => ({ name, points: pairs.map(([atMs, value]) => ({ atMs, value })) });

it.each(['=SUM(A1)', '+cmd', '-cmd', '@cmd', '\tcmd'])(
  'keeps the label %j as text, and a negative value as a number',
  (name) => {
    expect(formatPlotCsv('time', [createSeries(name, [1500, -2.5])])).toBe(`\uFEFFtime,"'${name}"\r\n1.5,-2.5\r\n`);
  },
);

it('merges the series by time, and keeps both values of an edge', () => {
  const csv = formatPlotCsv('time', [
    createSeries('luz, "día"', [100, 512], [300, 600]),
    createSeries('pin', [0, NaN], [200, 0], [200, 5], [300, 5]),
  ]);
  expect(csv.trim().split('\r\n')).toEqual(['time,"luz, ""día""",pin', '0.1,512,', '0.2,,0', '0.2,,5', '0.3,600,5']);
});
