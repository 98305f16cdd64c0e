import { ClockStatus, StatusLine } from '@blinkbench/mobile/components/features/simulation';
import { HeaderTitle } from '@blinkbench/mobile/components/layout';
import { Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

/** The title shares its row with up to four buttons. */
const MAX_TITLE_FONT_SCALE = 1.1;

export interface TitleProps {
  title: string;
  /** Text that is shown while no run and no error replaces it. */
  subtitle: ReactNode;
  onRename?: () => void;
}

function Subtitle({ workbench, subtitle }: { workbench: WorkbenchState; subtitle: ReactNode }): ReactElement {
  const { t } = useTranslation('workbench');
  const { errorCount, diagnostics } = workbench.problems;
  const errorKey = useStore(workbench.controller.store, (state) => (state.isBlocked ? 'cannotRun' : 'stoppedByError'));
  if (workbench.status !== 'stopped') return <ClockStatus controller={workbench.controller} />;
  if (errorCount > 0) return <StatusLine tone="danger" label={t(errorKey, { count: diagnostics.length })} />;
  return (
    <Text variant="caption" numberOfLines={1}>
      {subtitle}
    </Text>
  );
}

export function WorkbenchTitle({
  workbench,
  title,
  subtitle,
  onRename,
}: TitleProps & { workbench: WorkbenchState }): ReactElement {
  const { t } = useTranslation('workbench');
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <HeaderTitle title={title} maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE} />
        {onRename && <Icon name="edit-2" size={12} color="muted" />}
      </View>
      <Subtitle workbench={workbench} subtitle={subtitle} />
    </>
  );
  if (!onRename) return content;
  return (
    <SpringPressable
      aria-label={t('actions.rename', { title })}
      className="min-h-11 max-w-full justify-center self-start"
      onPress={onRename}
    >
      {content}
    </SpringPressable>
  );
}
