import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DiffSegment } from './output-diff';

const BOX_KINDS = ['input', 'values', 'main', 'output', 'expected', 'actual'] as const;

type BoxKind = (typeof BOX_KINDS)[number];
type BoxContent = string | DiffSegment[];

const UNDERLINE_CLASSES = 'font-mono-bold underline web:decoration-[3px] web:underline-offset-[5px]';
const MARK_CLASSES = {
  expected: `bg-accent-wash text-accent-ink ${UNDERLINE_CLASSES}`,
  actual: `bg-tile-rose text-danger-ink ${UNDERLINE_CLASSES}`,
};

const LABEL_WIDTH = 82;

/** Such a line would wrap beside the label on a small phone, which looks like a line break. */
const LONG_LINE_PATTERN = /.{20}/;

function revealWhitespace(text: string): string {
  return text.replace(/[ \t]/g, '·').replaceAll('\n', '¶\n');
}

function listSegments(content: BoxContent): DiffSegment[] {
  return typeof content === 'string' ? [{ text: content, isDifferent: false }] : content;
}

interface OutputBoxProps {
  kind: BoxKind;
  content: BoxContent;
  isStacked: boolean;
}

function OutputBox({ kind, content, isStacked }: OutputBoxProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const label = t(`boxes.${kind}`);
  const labelWidth = LABEL_WIDTH * useFontScale();
  return (
    <View className={isStacked ? 'gap-1' : 'flex-row gap-2'}>
      <Text
        variant="caption"
        className={isStacked ? 'font-semibold' : 'pt-2.5 font-semibold'}
        style={!isStacked && { width: labelWidth }}
      >
        {label}
      </Text>
      <View role="group" aria-label={label} className="shrink grow rounded-xl border border-line bg-card px-3 py-2">
        {content.length === 0 ? (
          <Text className="text-muted">{t('boxes.empty')}</Text>
        ) : (
          <Text variant="mono" className="text-body">
            {listSegments(content).map(({ text, isDifferent }, index) =>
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

/** A program's labelled input and outputs, with any differing characters marked. */
export function OutputBoxes(contentByKind: Partial<Record<BoxKind, BoxContent>>): ReactElement[] {
  const boxes = BOX_KINDS.flatMap((kind) => {
    const content = contentByKind[kind];
    return content === undefined ? [] : { kind, content: typeof content === 'string' ? content.trimEnd() : content };
  });
  const texts = boxes.map(({ content }) => listSegments(content).reduce((text, segment) => text + segment.text, ''));
  const isStacked = texts.some((text) => LONG_LINE_PATTERN.test(text));
  return boxes.map((box) => <OutputBox key={box.kind} {...box} isStacked={isStacked} />);
}
