import type { SerialLine } from '../frame';
import type { PlotSeries } from './plot-series';

export const MAX_PRINTED_SERIES_COUNT = 8;

const SEPARATOR_PATTERN = /[\s,]+/;
/** A number, with a unit such as `%` or `cm` if one follows it. */
const NUMBER_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?([^\d:=]*)$/i;
const LABEL_END_PATTERN = /[:=]$/;
/** Dividers around a label, as in `1 | 2` or `Raw -> 512`. */
const PUNCTUATION_PATTERN = /^[-\s|;/>]+|[-\s|;/>]+$/g;

interface PrintedValue {
  label: string | number;
  value: number;
}

/** A line keeps its identity in later frames, so each is parsed once. */
const valuesByLine = new WeakMap<SerialLine, PrintedValue[]>();

function splitFields(text: string): string[] {
  return text
    .replace(/ ?([:=])/g, '$1 ')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

/**
 * Reads the numbers in `column`. The words before a number are its label. In a column that starts with a number, the
 * words after it are, unless they end in `:` or `=`.
 */
function parseColumn(column: string): PrintedValue[] {
  const numbers: string[] = [];
  const wordGroups: string[][] = [[]];
  for (const field of splitFields(column)) {
    if (NUMBER_PATTERN.test(field)) wordGroups[numbers.push(field)] = [];
    else wordGroups[numbers.length].push(field);
  }
  const phrases = wordGroups.map((words) => words.join(' '));
  return numbers.map((field, index) => {
    const [before, after] = phrases.slice(index, index + 2);
    const label =
      phrases[0] !== '' || LABEL_END_PATTERN.test(before)
        ? before.replace(LABEL_END_PATTERN, '')
        : `${field.replace(NUMBER_PATTERN, '$3')} ${LABEL_END_PATTERN.test(after) ? '' : after}`;
    return { label: label.replace(PUNCTUATION_PATTERN, ''), value: parseFloat(field) };
  });
}

function parseValues(text: string): PrintedValue[] {
  return text
    .split(/[,\t]/)
    .flatMap(parseColumn)
    .map(({ label, value }, index) => ({ label: label || index + 1, value }))
    .filter(({ value }) => Number.isFinite(value));
}

function getLineValues(line: SerialLine): PrintedValue[] {
  const values = valuesByLine.get(line) ?? parseValues(line.text);
  valuesByLine.set(line, values);
  return values;
}

/** As in the Arduino IDE, a first line of words names the columns. One word is more likely a greeting. */
function applyHeader(series: PlotSeries[], headerText: string): PlotSeries[] {
  const labels = splitFields(headerText).map((field) => field.replace(LABEL_END_PATTERN, ''));
  if (labels.length < 2 || labels.length !== series.length || parseValues(headerText).length > 0) return series;
  return series.map(({ label, points }) => ({
    label: typeof label === 'number' ? (labels[label - 1] ?? label) : label,
    points,
  }));
}

/** Returns the series in the complete `lines`. `firstLineText` is the run's first line, which `lines` may have dropped. */
export function parsePrintedSeries(lines: readonly SerialLine[], firstLineText = ''): PlotSeries[] {
  const seriesByLabel = new Map<string | number, PlotSeries>();
  for (const line of lines.filter(({ isComplete }) => isComplete)) {
    for (const { label, value } of getLineValues(line)) {
      if (!seriesByLabel.has(label) && seriesByLabel.size < MAX_PRINTED_SERIES_COUNT) {
        seriesByLabel.set(label, { label, points: [] });
      }
      seriesByLabel.get(label)?.points.push({ atMs: line.atMs, value });
    }
  }
  return applyHeader([...seriesByLabel.values()], firstLineText);
}
