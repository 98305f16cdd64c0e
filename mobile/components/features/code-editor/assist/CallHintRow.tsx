import type { CallHint } from '@blinkbench/engine/code-assist';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import englishReference from '@blinkbench/mobile/src/i18n/locales/en/reference.json';
import spanishReference from '@blinkbench/mobile/src/i18n/locales/es/reference.json';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

/** A key of `reference` lists the functions that share its text. */
function indexDescriptions(reference: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(reference).flatMap(([names, text]) => names.split(' ').map((name) => [name, text] as const)),
  );
}

// The reference loads with the editor, where the other texts are part of the first screen.
const DESCRIPTIONS = {
  en: indexDescriptions(englishReference),
  es: indexDescriptions(spanishReference satisfies typeof englishReference),
};

/** Names the parameter at the caret, and says what a library's function does. */
export function CallHintRow({
  hint: { name, signature, argumentIndex, referenceNames },
}: {
  hint: CallHint;
}): ReactElement {
  const { language } = useTranslation();
  const description = referenceNames.map((referenceName) => DESCRIPTIONS[language].get(referenceName)).find(Boolean);
  const labels = signature.parameters.map((parameter) =>
    parameter.isOptional ? `[${parameter.name}]` : parameter.name,
  );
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
