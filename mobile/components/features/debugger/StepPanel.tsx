import { formatFileLine } from '@blinkbench/engine/diagnostics';
import { SerialInput, type SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { Button, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ValueStrip } from './ValueViews';

interface StepPanelProps {
  controller: SimulationController;
  /** False where a sidebar has the variables, the pins and the serial input. */
  hasValues: boolean;
}

/** Describes the last step, with a button that reverts it. */
export function StepPanel({ controller, hasValues }: StepPanelProps): ReactElement {
  const { t } = useTranslation('debugger');
  const { formatMessage } = useFormatters();
  const { frame, status, steppedStatement, isAtBreakpoint } = useStore(controller.store);
  const canStepBack = frame?.debug?.canStepBack ?? false;

  function formatSentence(): string {
    if (isAtBreakpoint) return t('step.breakpoint');
    if (steppedStatement?.explanation) return formatMessage(steppedStatement.explanation);
    if (steppedStatement) {
      return t(frame?.line ? 'step.line' : 'step.lastLine', {
        line: formatFileLine(steppedStatement),
        nextLine: frame && formatFileLine(frame),
      });
    }
    if (status === 'running') return t('tools.slowMotion.hint');
    return t(canStepBack ? 'step.paused' : 'step.start');
  }

  return (
    <View className="gap-1.5 border-t border-line bg-card py-2">
      <View className="flex-row flex-wrap items-center gap-2 px-4">
        <Text aria-live="polite" numberOfLines={4} className="min-w-40 flex-1 font-medium text-sm leading-[18px]">
          {formatSentence()}
        </Text>
        <Button
          variant="secondary"
          size="sm"
          icon="skip-back"
          className="px-3"
          label={t('step.back')}
          disabled={!canStepBack}
          onPress={() => controller.stepBack()}
        />
      </View>
      {hasValues &&
        (status === 'paused' && steppedStatement?.isWaitingForInput ? (
          <View className="mx-4 rounded-input bg-code pt-2">
            <SerialInput controller={controller} />
          </View>
        ) : (
          <ValueStrip controller={controller} />
        ))}
    </View>
  );
}
