import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { OverflowScrollView } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Four lines in a window of height 640. */
const MAX_HEIGHT_FRACTION = 0.113;
/** The leading below the last line's glyphs. */
const MIN_HIDDEN_HEIGHT = 2;

/** A task's text in a few lines, for the top of an editing panel that covers the goal panel. A longer text scrolls. */
export function TaskInstructions({ source }: { source: string }): ReactElement {
  const { t } = useTranslation('goals');
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <View role="note" aria-label={t('task')}>
      <OverflowScrollView
        minHiddenHeight={MIN_HIDDEN_HEIGHT}
        className="-mr-4"
        contentContainerClassName="pr-6"
        style={{ maxHeight }}
      >
        <Markdown source={source} className="gap-1" textClassName="text-caption text-muted" />
      </OverflowScrollView>
    </View>
  );
}
