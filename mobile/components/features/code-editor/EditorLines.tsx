import { tokenizeForHighlighting } from '@blinkbench/engine/c/syntax';
import { CodeTokens } from '@blinkbench/mobile/components/features/code-view';
import { Icon } from '@blinkbench/mobile/components/ui';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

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

interface ColoredLineProps extends LineProps {
  text: string;
  startsInComment: boolean;
}

export const ColoredLine = memo(function ColoredLine({
  lineIndex,
  metrics,
  text,
  startsInComment,
}: ColoredLineProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      className="absolute left-1 right-0 text-code-ink web:select-none"
      style={[metrics.textStyle, { top: getLineTop(lineIndex, metrics) }]}
    >
      <CodeTokens spans={tokenizeForHighlighting(text, startsInComment).spans} />
    </Text>
  );
});
