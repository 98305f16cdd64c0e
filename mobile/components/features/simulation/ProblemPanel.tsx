import { findComponent } from '@blinkbench/engine/circuit';
import type { Diagnostic } from '@blinkbench/engine/diagnostics';
import { usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, IconBadge, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useFormatters } from '@blinkbench/mobile/src/i18n';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { findProblemFixes } from './problem-fixes';
import type { RunnableCircuit } from './simulation-controller';
import type { Problems } from './useProblems';

const TONE_BY_SEVERITY = { error: 'danger', warning: 'warning', info: 'info' } as const;
const MAX_HEIGHT_FRACTION = 0.56;

interface ProblemPanelProps {
  diagnostic: Diagnostic;
  problems: Problems;
  circuit: RunnableCircuit;
  /** Without it, no fix is offered. */
  onApplyFix?: (fixedCircuit: RunnableCircuit) => void;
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
  onApplyFix,
  onShowCode,
}: ProblemPanelProps): ReactElement {
  const { t } = useTranslation('run');
  const { formatMessage } = useFormatters();
  const getPartName = usePartName();
  const { height } = useWindowDimensions();
  const areFixesEnabled = onApplyFix !== undefined;
  const fixes = useMemo(
    () => (areFixesEnabled ? findProblemFixes(circuit, diagnostic) : []),
    [areFixesEnabled, circuit, diagnostic],
  );
  const faultyComponent = findComponent(circuit, diagnostic.componentIds?.[0] ?? '');
  const isInProgram = !faultyComponent && (diagnostic.blockId !== undefined || diagnostic.line !== undefined);
  const dismissLabelWithoutFix = t(isInProgram ? 'problems.showCode' : 'problems.acknowledge');

  function dismissProblem(): void {
    problems.close();
    if (isInProgram) onShowCode();
  }

  return (
    <Panel
      role="alert"
      title={t(`diagnostics:titles.${diagnostic.code}`)}
      subtitle={faultyComponent && getPartName(faultyComponent)}
      leading={
        <IconBadge
          icon={diagnostic.severity === 'info' ? 'info' : 'alert-triangle'}
          tone={TONE_BY_SEVERITY[diagnostic.severity]}
          size={44}
        />
      }
      onClose={problems.close}
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentClassName="gap-1.5 pb-1"
    >
      <ScrollView className="mb-2">
        <Text className="font-medium">{formatMessage(diagnostic)}</Text>
      </ScrollView>
      {fixes.map((fix, index) => (
        <Button
          key={index}
          variant={index === 0 ? 'primary' : 'tint'}
          icon="tool"
          label={formatMessage(fix.label)}
          onPress={() => onApplyFix?.(fix.circuit)}
        />
      ))}
      <View className="flex-row items-center">
        {problems.diagnostics.length > 1 && <ProblemPager diagnostic={diagnostic} problems={problems} />}
        <Button
          variant="link"
          size="sm"
          className="flex-1"
          label={fixes.length > 0 ? t('problems.fixManually') : dismissLabelWithoutFix}
          onPress={dismissProblem}
        />
      </View>
    </Panel>
  );
}
