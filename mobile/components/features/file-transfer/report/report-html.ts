import type { SourceFile } from '@blinkbench/engine/c';
import type { BlockLine } from '@blinkbench/mobile/components/features/block-editor';
import { THEME_COLORS } from '@blinkbench/mobile/src/theme/tokens';
import { encode } from 'html-entities';

export const PLOT_SIZE = { width: 600, height: 90 };

const COLORS = THEME_COLORS.light;
const STYLE_SHEET = `
@page { margin: 16mm }
* { -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; font: 10pt/1.45 system-ui, sans-serif; color: ${COLORS.ink}; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 22pt; line-height: 1.2 }
h2 { margin: 16pt 0 6pt; padding-bottom: 2pt; font-size: 13pt; color: ${COLORS.accentInk}; border-bottom: 1px solid ${COLORS.line} }
h3 { margin: 10pt 0 4pt; font-size: 10pt }
h2, h3 { break-after: avoid }
p { margin: 3pt 0; color: ${COLORS.muted} }
blockquote { margin: 8pt 0; padding: 6pt 10pt; white-space: pre-wrap; background: ${COLORS.accentTint} }
ul, ol { margin: 0; padding-left: 22pt }
figure { margin: 0; break-inside: avoid }
img { display: block; max-width: 100% }
.circuit { max-height: 105mm; margin: 8pt auto }
.display { max-width: 80mm; max-height: 45mm }
.block { width: fit-content; margin-top: 2px; padding: 1px 8px; border-radius: 5px; font-size: 9pt; font-weight: 600; break-inside: avoid }
.code, table { font: 8.5pt/1.4 ui-monospace, monospace; white-space: pre-wrap; tab-size: 4 }
.code { padding-left: 34pt }
table { border-collapse: collapse }
th { padding-right: 10pt; text-align: right; vertical-align: top; white-space: nowrap; font-weight: normal }
th, ::marker { color: ${COLORS.muted} }
svg { display: block; width: 100%; font-size: 11px; fill: ${COLORS.muted} }
rect { fill: none; stroke: ${COLORS.track} }
path { fill: none; stroke: ${COLORS.primary}; stroke-width: 1.5px; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke }
`;

interface ReportPlot {
  title: string;
  pathData: string;
  /** Converts the units of `pathData` to those of `PLOT_SIZE`. */
  pathScale: number;
  /** The minimum and then the maximum. */
  valueLabels: string[];
  timeLabels: string[];
}

export interface RunReport {
  caption: string;
  displays: { title: string; image: string }[];
  plots: ReportPlot[];
  serialTitle: string;
  serialLines: { time: string; text: string }[];
}

/** Images are Base64 PNGs. Every other string is plain text. */
export interface Report {
  language: string;
  title: string;
  byline: string;
  note?: string;
  image?: string;
  headings: Record<'parts' | 'wiring' | 'blocks' | 'code' | 'lastRun', string>;
  parts: string[];
  wiring: string[];
  blockLines: BlockLine[];
  files: readonly SourceFile[];
  run?: RunReport;
}

function formatText(tagName: string, text: string, attributes = ''): string {
  return `<${tagName} ${attributes}>${encode(text)}</${tagName}>`;
}

function formatImage(className: string, image: string, label: string): string {
  return `<img class="${className}" alt="${encode(label)}" src="data:image/png;base64,${image}">`;
}

function formatList(tagName: string, items: string[], attributes = ''): string {
  return items.length
    ? `<${tagName} ${attributes}>${items.map((item) => formatText('li', item)).join('')}</${tagName}>`
    : '';
}

function formatSection(heading: string, html: string): string {
  return html && formatText('h2', heading) + html;
}

function formatBlock({ text, depth, fill, ink }: BlockLine): string {
  const style = `margin-left: ${depth * 18}px; background: ${COLORS[fill]}; color: ${COLORS[ink]}`;
  return formatText('div', text, `class="block" style="${style}"`);
}

function formatFile({ name, text }: SourceFile): string {
  return formatText('h3', name) + formatList('ol', text.trimEnd().split('\n'), 'class="code"');
}

function formatPlot({ title, pathData, pathScale, valueLabels, timeLabels }: ReportPlot): string {
  const { width, height } = PLOT_SIZE;
  return `<figure>${formatText('h3', title)}<svg viewBox="-80 -2 ${width + 82} ${height + 20}">
    <rect width="${width}" height="${height}"/><path d="${pathData}" transform="scale(${pathScale})"/>
    ${formatText('text', valueLabels[0], `x="-6" y="${height}" text-anchor="end"`)}
    ${formatText('text', valueLabels[1], 'x="-6" y="9" text-anchor="end"')}
    ${formatText('text', timeLabels[0], `y="${height + 14}"`)}
    ${formatText('text', timeLabels[1], `x="${width}" y="${height + 14}" text-anchor="end"`)}
  </svg></figure>`;
}

function formatRun({ caption, displays, plots, serialTitle, serialLines }: RunReport): string {
  const rows = serialLines.map(({ time, text }) => `<tr>${formatText('th', time)}${formatText('td', text)}</tr>`);
  return [
    formatText('p', caption, 'style="break-after: avoid"'),
    ...displays.map(
      ({ title, image }) => `<figure>${formatText('h3', title)}${formatImage('display', image, title)}</figure>`,
    ),
    ...plots.map(formatPlot),
    rows.length ? `${formatText('h3', serialTitle)}<table>${rows.join('')}</table>` : '',
  ].join('');
}

/** Returns a self-contained page for the print service. */
export function formatReportHtml({ headings, title, note, image, run, ...report }: Report): string {
  return [
    `<!doctype html><html lang="${encode(report.language)}"><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    formatText('title', title),
    `<style>${STYLE_SHEET}</style>`,
    formatText('h1', title),
    formatText('p', report.byline),
    note && formatText('blockquote', note),
    image && formatImage('circuit', image, title),
    formatSection(headings.parts, formatList('ul', report.parts)),
    formatSection(headings.wiring, formatList('ol', report.wiring)),
    formatSection(headings.blocks, report.blockLines.map(formatBlock).join('')),
    formatSection(headings.code, report.files.map(formatFile).join('')),
    run && formatSection(headings.lastRun, formatRun(run)),
  ].join('');
}
