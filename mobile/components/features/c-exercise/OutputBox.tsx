import { NO_LIGATURES_STYLE } from '@blinkbench/mobile/components/features/code-view';
import { Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiffSegment } from './output-diff';

const MARK_CLASSES = {
  expected: 'bg-accent-wash font-mono-bold text-accent-ink underline',
  actual: 'bg-tile-rose font-mono-bold text-danger-ink underline',
};

/** Such a line would wrap beside the label on a small phone, which looks like a line break. */
const LONG_LINE_PATTERN = /.{20}/;

function revealWhitespace(text: string): string {
  return text.replace(/[ \t]/g, '·').replaceAll('\n', '¶\n');
}

interface OutputBoxProps {
  kind: 'input' | 'output' | 'expected' | 'actual';
  content: string | DiffSegment[];
}

/** A program's labelled input or output, with any differing characters marked. */
export function OutputBox({ kind, content }: OutputBoxProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const label = t(`boxes.${kind}`);
  const segments = typeof content === 'string' ? [{ text: content, isDifferent: false }] : content;
  const hasLongLine = LONG_LINE_PATTERN.test(segments.map(({ text }) => text).join(''));
  return (
    <View className={hasLongLine ? 'gap-1' : 'flex-row gap-2'}>
      <Text variant="caption" className={hasLongLine ? 'font-semibold' : 'w-[82px] pt-2.5 font-semibold'}>
        {label}
      </Text>
      <View role="group" aria-label={label} className="shrink grow rounded-xl border border-line bg-card px-3 py-2">
        {content.length === 0 ? (
          <Text className="text-muted">{t('boxes.empty')}</Text>
        ) : (
          <Text variant="mono" className="text-body" style={NO_LIGATURES_STYLE}>
            {segments.map(({ text, isDifferent }, index) =>
              isDifferent ? (
                <Text key={index} variant="span" className={MARK_CLASSES[kind === 'actual' ? kind : 'expected']}>
                  {revealWhitespace(text)}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        )}
      </View>
    </View>
  );
}
