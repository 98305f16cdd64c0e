import { Button, OverflowScrollView, SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ExerciseExample, ExerciseTask } from './ExerciseBrief';
import { ExerciseWorkspace, type ExerciseWorkspaceProps } from './ExerciseWorkspace';

const TABS = [
  { value: 'task', icon: 'flag' },
  { value: 'example', icon: 'book-open' },
  { value: 'code', icon: 'code' },
] as const;

type Tab = (typeof TABS)[number]['value'];

function ExerciseTabs({ tab, onChange }: { tab: Tab; onChange: (tab: Tab) => void }): ReactElement {
  const { t } = useTranslation('cExercise');
  return (
    <SegmentedTabs
      variant="primary"
      options={TABS.map((option) => ({ ...option, label: t(`tabs.${option.value}`) }))}
      value={tab}
      onChange={onChange}
    />
  );
}

interface ExerciseProps extends ExerciseWorkspaceProps {
  figure?: ReactNode;
}

/** A C exercise: its task, example and editor as tabs on a phone, and side by side in the wide layout. */
export function Exercise({ figure, ...workspaceProps }: ExerciseProps): ReactElement {
  const { t } = useTranslation('cExercise');
  const { step, source } = workspaceProps;
  const isWide = useIsWideLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [tab, setTab] = useState<Tab>(source === step.starter ? 'task' : 'code');

  return (
    <View
      className={isWide ? 'w-full max-w-[1200px] flex-1 flex-row gap-6 self-center p-5' : 'flex-1 gap-2.5 px-4 py-2.5'}
    >
      {!isWide && !isKeyboardVisible && <ExerciseTabs tab={tab} onChange={setTab} />}
      {(isWide || tab !== 'code') && (
        <View className={isWide ? 'w-2/5' : 'flex-1'}>
          <OverflowScrollView key={tab} className="flex-1" contentContainerClassName="gap-5 px-1 pb-4 pt-1">
            {(isWide || tab === 'task') && <ExerciseTask step={step}>{figure}</ExerciseTask>}
            {(isWide || tab === 'example') && <ExerciseExample example={step.example} />}
            {!isWide && <Button variant="tint" icon="code" label={t('writeCode')} onPress={() => setTab('code')} />}
          </OverflowScrollView>
        </View>
      )}
      {/* Hidden, not unmounted, so that the result and the caret persist while the example is shown. */}
      <View className={isWide || tab === 'code' ? 'flex-1 gap-2.5' : 'hidden'}>
        <ExerciseWorkspace {...workspaceProps} />
      </View>
    </View>
  );
}
