import type { SourceFix } from '@blinkbench/engine/code-assist';
import { formatFileLine, isErrorDiagnostic, type Diagnostic } from '@blinkbench/engine/diagnostics';
import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProblemRowProps {
  diagnostics: readonly Diagnostic[];
  /** The one of `diagnostics` to show. */
  diagnostic: Diagnostic;
  fix?: Omit<SourceFix, 'text'>;
  onSelect: (diagnostic: Diagnostic) => void;
  onApplyFix: () => void;
}

/** One problem of the source with its correction, and a button that shows the next. */
export function ProblemRow({ diagnostics, diagnostic, fix, onSelect, onApplyFix }: ProblemRowProps): ReactElement {
  const { t } = useTranslation('codeEditor', 'problems');
  const { formatMessage } = useFormatters();
  const isError = isErrorDiagnostic(diagnostic);
  const position = { number: diagnostics.indexOf(diagnostic) + 1, total: diagnostics.length };
  return (
    <View className="flex-row items-center gap-1 border-b border-code py-1 pr-1.5">
      <SpringPressable
        pressedScale={0.99}
        aria-live="polite"
        className="min-h-11 flex-1 flex-row items-center gap-2 pl-3 pr-1"
        onPress={() => onSelect(diagnostic)}
      >
        <Icon name={isError ? 'x-circle' : 'alert-triangle'} size={16} color={isError ? 'danger' : 'warning'} />
        <Text variant="caption" numberOfLines={4} className="flex-1 text-code-ink">
          {t('message', { line: formatFileLine(diagnostic), message: formatMessage(diagnostic) })}
        </Text>
      </SpringPressable>
      {fix && (
        <SpringPressable
          aria-label={t(fix.kind, { code: fix.code })}
          className="h-11 min-w-11 items-center justify-center rounded-xl bg-code-string px-2.5"
          onPress={onApplyFix}
        >
          <Text variant="label" className="text-code">
            {t('fix')}
          </Text>
        </SpringPressable>
      )}
      {position.total > 1 && (
        <SpringPressable
          aria-label={t('next', position)}
          className="h-11 min-w-11 items-center justify-center rounded-xl bg-code-key"
          onPress={() => onSelect(diagnostics[position.number % position.total])}
        >
          <Text variant="caption" className="font-semibold text-xs text-code-ink">
            {`${position.number}/${position.total}`}
          </Text>
          <Icon name="chevron-down" size={14} color="codeInk" />
        </SpringPressable>
      )}
    </View>
  );
}
