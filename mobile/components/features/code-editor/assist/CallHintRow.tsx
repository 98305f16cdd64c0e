import { listParameterLabels, type CallHint } from '@blinkbench/engine/code-assist';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { FUNCTION_DESCRIPTIONS } from '@blinkbench/mobile/src/i18n/function-descriptions';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** Names the parameter at the caret, and describes a library's function. */
export function CallHintRow({
  hint: { name, signature, argumentIndex, referenceNames },
}: {
  hint: CallHint;
}): ReactElement {
  const { language } = useTranslation();
  const description = referenceNames
    .map((referenceName) => FUNCTION_DESCRIPTIONS[language].get(referenceName))
    .find(Boolean);
  const labels = listParameterLabels(signature);
  const before =
    labels.slice(0, argumentIndex).join(', ') + (argumentIndex > 0 && argumentIndex < labels.length ? ', ' : '');
  const after = ['', ...labels.slice(argumentIndex + 1)].join(', ');
  return (
    <HintText
      before={`${name}(${before}`}
      current={labels.at(argumentIndex)}
      after={`${after})`}
      description={description}
    />
  );
}

/** Its props are strings, so that typing an argument renders nothing. */
function HintText({
  before,
  current,
  after,
  description,
}: Record<'before' | 'current' | 'after' | 'description', string | undefined>): ReactElement {
  return (
    <View role="note" className="px-3 pt-1.5">
      <Text numberOfLines={2} maxFontSizeMultiplier={1.3} className="font-mono text-xs text-code-ink">
        {before}
        <Text className="font-mono-bold text-code-string underline">{current}</Text>
        {after}
      </Text>
      {description !== undefined && (
        <Text numberOfLines={2} maxFontSizeMultiplier={1.3} className="font-medium text-xs text-code-muted">
          {description}
        </Text>
      )}
    </View>
  );
}
