import { findComponent, parsePinId } from '@blinkbench/engine/circuit';
import { describeDiagnostic, formatFileLine, type Diagnostic } from '@blinkbench/engine/diagnostics';
import type { ProblemFix } from '@blinkbench/engine/simulation';
import { usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, Chip, IconBadge, IconButton, OverflowScrollView, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { LessonLink } from './LessonLink';
import { insertPartLabel } from './part-labels';
import type { RunnableCircuit } from '../run/run-cache';
import { useProblemFixes } from './useProblemFixes';
import type { Problems } from './useProblems';
import { useWiredPins } from '../inputs/useWiredPins';

const SEVERITY_BADGES = {
  error: { icon: 'x-octagon', tone: 'danger' },
  warning: { icon: 'alert-triangle', tone: 'warning' },
  info: { icon: 'info', tone: 'info' },
} as const;
const MAX_HEIGHT_FRACTION = 0.56;

interface ProblemPanelProps {
  diagnostic: Diagnostic;
  problems: Problems;
  circuit: RunnableCircuit;
  /** Shown above the explanation. */
  notice?: ReactNode;
  /** Without it, no fix is offered. */
  onApplyFix?: (fix: ProblemFix) => void;
  onShowCode: () => void;
}

function ProblemPager({ diagnostic, problems }: Pick<ProblemPanelProps, 'diagnostic' | 'problems'>): ReactElement {
  const { t } = useTranslation('run');
  const { diagnostics, open } = problems;
  const index = diagnostics.indexOf(diagnostic);
  return (
    <View className="flex-row items-center">
      <IconButton
        variant="ghost"
        icon="chevron-left"
        label={t('problems.previous')}
        disabled={index === 0}
        onPress={() => open(diagnostics[index - 1])}
      />
      <Text variant="caption">{t('problems.position', { position: index + 1, total: diagnostics.length })}</Text>
      <IconButton
        variant="ghost"
        icon="chevron-right"
        label={t('problems.next')}
        disabled={index === diagnostics.length - 1}
        onPress={() => open(diagnostics[index + 1])}
      />
    </View>
  );
}

export function ProblemPanel({
  diagnostic,
  problems,
  circuit,
  notice,
  onApplyFix,
  onShowCode,
}: ProblemPanelProps): ReactElement {
  const { t } = useTranslation('run');
  const { formatMessage } = useFormatters();
  const getPartName = usePartName();
  const listPinNames = useWiredPins(circuit);
  const { height } = useWindowDimensions();
  const fixes = useProblemFixes(problems, circuit, diagnostic, onApplyFix !== undefined);
  const faultyComponent = findComponent(circuit, diagnostic.componentIds?.[0] ?? '');
  const [markedPinId] = diagnostic.pinIds ?? [];
  const markedComponent = markedPinId ? findComponent(circuit, parsePinId(markedPinId).componentId) : faultyComponent;
  const isTyped = typeof circuit.program.source === 'string';
  const isInProgram = (isTyped ? diagnostic.line : diagnostic.blockId) !== undefined;

  function formatSubtitle(): string | undefined {
    if (!faultyComponent) return undefined;
    const partName = getPartName(faultyComponent);
    const pinNames = faultyComponent.type === 'uno' ? [] : listPinNames(faultyComponent.id);
    return pinNames.length === 1 ? t('problems.partOnPin', { partName, pinName: pinNames[0] }) : partName;
  }

  function showCode(): void {
    problems.mark(diagnostic);
    onShowCode();
  }

  return (
    <Panel
      role="alert"
      title={formatMessage(describeDiagnostic(diagnostic))}
      subtitle={formatSubtitle()}
      leading={
        <View accessible role="img" aria-label={t(`problems.levels.${diagnostic.severity}`)}>
          <IconBadge {...SEVERITY_BADGES[diagnostic.severity]} size={44} />
        </View>
      }
      onClose={problems.close}
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentClassName="gap-1.5 pb-1"
    >
      <OverflowScrollView className="shrink" contentContainerClassName="gap-1.5">
        {notice}
        <Text className="font-medium">{insertPartLabel(formatMessage(diagnostic), diagnostic, circuit, t)}</Text>
        <View className="flex-row gap-2">
          {isInProgram && (
            <Chip
              icon="code"
              label={t(isTyped ? 'problems.showLine' : 'problems.showBlock', { line: formatFileLine(diagnostic) })}
              onPress={showCode}
            />
          )}
          <LessonLink diagnostic={diagnostic} partType={markedComponent?.type} isCompact={isInProgram} />
        </View>
      </OverflowScrollView>
      {!fixes && <Button variant="tint" isLoading label={t('problems.findingFix')} />}
      {fixes?.map((fix, index) => (
        <Button
          key={index}
          variant={index === 0 ? 'primary' : 'tint'}
          icon="tool"
          label={formatMessage(fix.label)}
          onPress={() => onApplyFix?.(fix)}
        />
      ))}
      <View className="flex-row items-center">
        {problems.diagnostics.length > 1 && <ProblemPager diagnostic={diagnostic} problems={problems} />}
        <Button
          variant="link"
          size="sm"
          className="flex-1"
          label={t(fixes?.length === 0 ? 'problems.acknowledge' : 'problems.fixManually')}
          onPress={problems.close}
        />
      </View>
    </Panel>
  );
}
