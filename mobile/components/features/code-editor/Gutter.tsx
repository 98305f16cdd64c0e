import { isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { Icon } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useStore } from 'zustand';

import { selectCaret } from './editor.store';
import { getLineTop, VERTICAL_PADDING, type EditorMetrics, type LayerProps } from './useEditorMetrics';

const NUMBER_FONT_SIZE = 12;
const GROUP_LINE_COUNT = 8;

const MARK_STYLES = {
  warning: { bandClass: 'bg-warning/20', icon: { name: 'alert-triangle', color: 'warning' } },
  error: { bandClass: 'bg-danger/25', icon: { name: 'x-circle', color: 'danger' } },
} as const;

/** Lines start at 1. */
export interface LineBreakpoints {
  lines: readonly number[];
  toggle: (line: number) => void;
}

export interface LineMarks {
  diagnostics: readonly Diagnostic[];
  breakpoints?: LineBreakpoints;
}

interface LineBandProps extends LayerProps, PropsWithChildren {
  lineIndex: number;
  label?: string;
  className?: string;
}

/** A band as wide as the editor, behind one line. */
function LineBand({ store, metrics, lineIndex, label, className = '', children }: LineBandProps): ReactElement | null {
  const hasLine = useStore(store, ({ lines }) => lineIndex < lines.length);
  if (!hasLine) return null;
  return (
    <View
      role={label ? 'img' : undefined}
      accessible={Boolean(label)}
      aria-label={label}
      className={`absolute inset-x-0 flex-row items-center pl-1 ${className}`}
      style={{ top: getLineTop(lineIndex, metrics), height: metrics.lineHeight }}
    >
      {children}
    </View>
  );
}

function CaretBand(layer: LayerProps): ReactElement | null {
  const lineIndex = useStore(layer.store, (state) => selectCaret(state)?.lineIndex);
  return lineIndex === undefined ? null : <LineBand {...layer} lineIndex={lineIndex} className="bg-code-raised" />;
}

interface NumberGroupProps {
  metrics: EditorMetrics;
  firstLine: number;
  lastLine: number;
  width: number;
}

function NumberGroup({ metrics, firstLine, lastLine, width }: NumberGroupProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className="absolute pr-2 text-right text-code-muted web:select-none web:contain-content"
      style={[metrics.textStyle, { fontSize: NUMBER_FONT_SIZE, width, top: getLineTop(firstLine - 1, metrics) }]}
    >
      {Array.from({ length: lastLine - firstLine + 1 }, (_, index) => firstLine + index).join('\n')}
    </Text>
  );
}

/** Draws the numbers in groups, so that a scroll lays out only the group that it adds. */
function LineNumbers({ store, metrics, width }: LayerProps & { width: number }): ReactElement[] {
  const startGroupIndex = useStore(store, (state) => Math.floor(state.startLineIndex / GROUP_LINE_COUNT));
  const lastLine = useStore(store, ({ endLineIndex, lines }) =>
    Math.min(Math.ceil(endLineIndex / GROUP_LINE_COUNT) * GROUP_LINE_COUNT, lines.length),
  );
  const groups = [];
  for (let line = startGroupIndex * GROUP_LINE_COUNT + 1; line <= lastLine; line += GROUP_LINE_COUNT) {
    const groupLastLine = Math.min(line + GROUP_LINE_COUNT - 1, lastLine);
    groups.push(<NumberGroup key={line} metrics={metrics} firstLine={line} lastLine={groupLastLine} width={width} />);
  }
  return groups;
}

/** An error takes the place of a warning on its line. */
function listMarkedLines(diagnostics: readonly Diagnostic[]): [number, keyof typeof MARK_STYLES][] {
  const marksByLine = new Map<number, keyof typeof MARK_STYLES>();
  for (const diagnostic of diagnostics) {
    const { line, severity } = diagnostic;
    if (line === undefined) continue;
    if (isErrorDiagnostic(diagnostic)) marksByLine.set(line, 'error');
    else if (severity === 'warning' && !marksByLine.has(line)) marksByLine.set(line, 'warning');
  }
  return [...marksByLine];
}

interface GutterProps extends LayerProps, LineMarks {
  width: number;
}

/** The line numbers and the marks of lines. A tap on a number toggles a breakpoint. */
export function Gutter({ width, diagnostics, breakpoints, ...layer }: GutterProps): ReactElement {
  const { t } = useTranslation('codeEditor');

  function toggleBreakpointAt(y: number): void {
    const line = Math.ceil((y - VERTICAL_PADDING) / layer.metrics.lineHeight);
    if (line >= 1 && line <= layer.store.getState().lines.length) breakpoints?.toggle(line);
  }

  return (
    <>
      <CaretBand {...layer} />
      {breakpoints?.lines.map((line) => (
        <LineBand key={line} {...layer} lineIndex={line - 1} label={t('codeView:breakpoint', { line })}>
          <View className="ml-px h-2.5 w-2.5 rounded-full bg-danger" />
        </LineBand>
      ))}
      {listMarkedLines(diagnostics).map(([line, mark]) => (
        <LineBand
          key={line}
          {...layer}
          lineIndex={line - 1}
          label={t(`marks.${mark}`, { line })}
          className={MARK_STYLES[mark].bandClass}
        >
          <Icon {...MARK_STYLES[mark].icon} size={12} />
        </LineBand>
      ))}
      <LineNumbers {...layer} width={width} />
      {breakpoints && (
        <View
          className="absolute inset-y-0"
          style={{ width }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => toggleBreakpointAt(nativeEvent.locationY)}
        />
      )}
    </>
  );
}
