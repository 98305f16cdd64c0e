import type { ExerciseStep } from '@blinkbench/contracts/content';
import { CodeBlock, Markdown } from '@blinkbench/mobile/components/features/markdown';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { OutputBoxes } from './OutputBoxes';

interface CasePanelProps {
  exerciseCase: Pick<ExerciseStep, 'input' | 'expectedOutput'>;
  outputKind: 'output' | 'expected';
}

export function CasePanel({ exerciseCase: { input, expectedOutput }, outputKind }: CasePanelProps): ReactElement {
  return (
    <View className="gap-2 rounded-panel bg-inset px-3 py-2.5">
      <OutputBoxes input={input} {...{ [outputKind]: expectedOutput }} />
    </View>
  );
}

/** The children go between the task's text and its expected output. */
export function ExerciseTask({ step, children }: PropsWithChildren<{ step: ExerciseStep }>): ReactElement {
  const { t } = useTranslation('cExercise');
  const extraCaseCount = step.moreCases?.length ?? 0;
  return (
    <View className="gap-3">
      <Text variant="title" role="heading" aria-level={2}>
        {step.title}
      </Text>
      <Markdown source={step.body} />
      {children}
      <CasePanel exerciseCase={step} outputKind="expected" />
      {extraCaseCount > 0 && <Text variant="caption">{t('moreCases', { count: extraCaseCount })}</Text>}
    </View>
  );
}

export function ExerciseExample({ example }: Pick<ExerciseStep, 'example'>): ReactElement {
  const { t } = useTranslation('cExercise');
  return (
    <View className="gap-3">
      <View>
        <Text variant="heading" role="heading" aria-level={2}>
          {t('example.title')}
        </Text>
        <Text className="text-muted">{t('example.message')}</Text>
      </View>
      <CodeBlock source={example.source} />
      <CasePanel exerciseCase={example} outputKind="output" />
    </View>
  );
}
