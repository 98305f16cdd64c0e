import { Markdown } from '@blinkbench/mobile/components/features/markdown';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { memo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_FRACTION = 0.105;

/** A task's text in a few lines, for the top of an editing panel that covers the goal panel. A longer text scrolls. */
export const TaskInstructions = memo(function TaskInstructions({ source }: { source: string }): ReactElement {
  const { t } = useTranslation('goals');
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView persistentScrollbar role="note" aria-label={t('task')} tabIndex={0} style={{ maxHeight }}>
      <Markdown source={source} className="gap-1" textClassName="text-caption text-muted" />
    </ScrollView>
  );
});
