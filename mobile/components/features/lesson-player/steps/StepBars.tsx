import type { Lesson } from '@blinkbench/contracts/content';
import { HeaderTitle, ScreenFooter, ScreenHeader } from '@blinkbench/mobile/components/layout';
import {
  blockRepeatTap,
  Button,
  IconButton,
  ProgressBar,
  SpringPressable,
  Text,
  ToolbarButton,
} from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface StepNavigation {
  lesson: Lesson;
  stepIndex: number;
  isPassed: boolean;
  onPrevious: () => void;
  onNext: () => void;
  onOpenOutline: () => void;
  /** Set while a finished lesson is open. */
  onRestart?: () => void;
  onClose: () => void;
}

type StepPosition = Pick<StepNavigation, 'lesson' | 'stepIndex'>;

function useStepPositionText({ lesson, stepIndex }: StepPosition): string {
  const { t } = useTranslation('lessonPlayer');
  return t('stepPosition', { number: stepIndex + 1, total: lesson.steps.length });
}

function StepProgress({ lesson, stepIndex, hasText = true }: StepPosition & { hasText?: boolean }): ReactElement {
  const positionText = useStepPositionText({ lesson, stepIndex });
  const stepCount = lesson.steps.length;
  return (
    <View className="min-h-4 max-w-[420px] flex-row items-center gap-2">
      <ProgressBar label={positionText} value={stepIndex / stepCount} segmentCount={stepCount} className="flex-1" />
      {hasText && (
        <Text variant="caption" className="text-xs">
          {positionText}
        </Text>
      )}
    </View>
  );
}

function getNextLabelKey({ lesson, stepIndex }: StepNavigation): string {
  return stepIndex === lesson.steps.length - 1 ? 'finish' : 'next';
}

export function StepHeader({ lesson, stepIndex, onOpenOutline, onClose }: StepNavigation): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  return (
    <ScreenHeader
      trailing={
        <IconButton
          variant="tint"
          icon="list"
          label={t('outline.title')}
          className="rounded-panel"
          onPress={onOpenOutline}
        />
      }
      onBack={onClose}
    >
      <HeaderTitle variant="subheading" title={lesson.title} />
      <StepProgress lesson={lesson} stepIndex={stepIndex} />
    </ScreenHeader>
  );
}

/** What the learner does before Next unlocks. */
export interface StepAction {
  kind: 'run' | 'retry';
  onPress: () => void;
}

export function StepFooter({ action, ...navigation }: StepNavigation & { action?: StepAction }): ReactElement | null {
  const { t } = useTranslation('lessonPlayer');
  const { stepIndex, isPassed, onPrevious, onNext } = navigation;
  if (useIsKeyboardVisible()) return null;
  const previousProps = {
    icon: 'chevron-left',
    label: t('previous'),
    disabled: stepIndex === 0,
    onPress: onPrevious,
  } as const;
  return (
    <ScreenFooter>
      {action ? (
        <>
          <IconButton {...previousProps} className="self-center" />
          <Button
            className="flex-1 px-2"
            icon={action.kind === 'run' ? 'play' : 'rotate-ccw'}
            label={t(`quiz.${action.kind}`)}
            onPress={() => {
              // The other action can take this position.
              blockRepeatTap();
              action.onPress();
            }}
          />
        </>
      ) : (
        <Button variant="outline" {...previousProps} />
      )}
      <Button
        className="flex-1 px-2"
        icon={isPassed ? undefined : 'lock'}
        trailingIcon={isPassed ? 'arrow-right' : undefined}
        label={t(getNextLabelKey(navigation))}
        disabled={!isPassed}
        onPress={onNext}
      />
    </ScreenFooter>
  );
}

/** The header of a step whose bottom bar is the workbench's. Its title opens the outline. */
export function CompactStepHeader({ onSave, ...navigation }: StepNavigation & { onSave: () => void }): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const { lesson, stepIndex, onPrevious, onOpenOutline, onClose } = navigation;
  const positionText = useStepPositionText(navigation);
  return (
    <View className="min-h-[58px] flex-row items-center gap-1.5 border-b border-line py-1.5 pl-1 pr-3">
      <IconButton variant="ghost" icon="x" label={t('closeLesson')} onPress={() => onClose()} />
      <SpringPressable
        aria-label={`${t('outline.title')}: ${positionText}`}
        pressedScale={0.98}
        className="-ml-1 min-h-11 flex-1 justify-center pr-1"
        onPress={onOpenOutline}
      >
        <Text variant="subheading" numberOfLines={1}>
          {positionText}
        </Text>
        <StepProgress hasText={false} lesson={lesson} stepIndex={stepIndex} />
      </SpringPressable>
      <IconButton icon="chevron-left" label={t('previous')} disabled={stepIndex === 0} onPress={onPrevious} />
      <IconButton icon="save" label={t('common:actions.save')} onPress={() => onSave()} />
    </View>
  );
}

/** Next, at the end of the workbench's bottom bar. */
export function NextToolbarButton(navigation: StepNavigation): ReactElement {
  const { t } = useTranslation('lessonPlayer');
  const { isPassed, onNext } = navigation;
  return (
    <ToolbarButton
      variant="primary"
      icon={isPassed ? 'arrow-right' : 'lock'}
      label={t(getNextLabelKey(navigation))}
      disabled={!isPassed}
      onPress={onNext}
    />
  );
}
