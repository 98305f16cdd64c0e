import { tokenizeForHighlighting } from '@blinkbench/engine/c/syntax';
import { CodeTokens } from '@blinkbench/mobile/components/features/code-view';
import { Icon } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { SourceLine } from './source-lines';
import { getLineTop, type EditorMetrics } from './useEditorMetrics';

const MARK_STYLES = {
  none: { rowClass: '', icon: undefined },
  caret: { rowClass: 'bg-code-raised', icon: undefined },
  running: { rowClass: 'bg-code-mark', icon: { name: 'ion:play', color: 'codeFunction' } },
  warning: { rowClass: 'bg-warning/20', icon: { name: 'alert-triangle', color: 'warning' } },
  error: { rowClass: 'bg-danger/25', icon: { name: 'x-circle', color: 'danger' } },
} as const;

export type LineMark = keyof typeof MARK_STYLES;

interface LineProps {
  lineIndex: number;
  metrics: EditorMetrics;
}

interface LineGutterProps extends LineProps {
  mark: LineMark;
  width: number;
}

/** A line's number and mark, on a band as wide as the editor. */
export const LineGutter = memo(function LineGutter({ lineIndex, metrics, mark, width }: LineGutterProps): ReactElement {
  const { t } = useTranslation('codeEditor');
  const { rowClass, icon } = MARK_STYLES[mark];
  return (
    <View
      role={icon && 'img'}
      accessible={Boolean(icon)}
      aria-label={icon && t(`marks.${mark}`, { line: lineIndex + 1 })}
      className={`absolute inset-x-0 justify-center ${rowClass}`}
      style={{ top: getLineTop(lineIndex, metrics), height: metrics.lineHeight }}
    >
      {icon && (
        <View className="absolute left-1">
          <Icon {...icon} size={12} />
        </View>
      )}
      <Text
        aria-hidden
        allowFontScaling={false}
        className="pr-2 text-right font-mono text-xs text-code-muted web:select-none"
        style={{ width }}
      >
        {lineIndex + 1}
      </Text>
    </View>
  );
});

const ColoredLine = memo(function ColoredLine({
  metrics,
  text,
  startsInComment,
}: SourceLine & { metrics: EditorMetrics }): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className="text-code-ink web:select-none web:contain-layout"
      style={[metrics.textStyle, { height: metrics.lineHeight }]}
    >
      <CodeTokens spans={tokenizeForHighlighting(text, startsInComment).spans} />
    </Text>
  );
});

/** Draws `lines` from `lineIndex` down. They are keyed by their text, so that a new line renders none of those below it. */
export function ColoredLines({ lineIndex, metrics, lines }: LineProps & { lines: SourceLine[] }): ReactElement {
  const countsByText = new Map<string, number>();
  return (
    <View aria-hidden className="absolute left-1 right-0" style={{ top: getLineTop(lineIndex, metrics) }}>
      {lines.map((line) => {
        const count = countsByText.get(line.text) ?? 0;
        countsByText.set(line.text, count + 1);
        return <ColoredLine key={`${count}:${line.text}`} metrics={metrics} {...line} />;
      })}
    </View>
  );
}
