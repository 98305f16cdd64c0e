import { Button, ConfirmDialog, EmptyState, type IconName } from '@blinkbench/mobile/components/ui';
import type { AccessProblem } from '@blinkbench/mobile/src/adapters/bluetooth';
import { getPermissionGroup, openSystemSettings } from '@blinkbench/mobile/src/adapters/bluetooth/system-access';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { StepList } from '../StepList';
import { useOpenSimulator } from '../useOpenSimulator';

/** In a lower window the button goes above the steps, so that it shows without scrolling. */
const MIN_HEIGHT_FOR_STEPS_FIRST = 800;

const PROBLEM_ICONS: Record<AccessProblem, IconName> = {
  unsupported: 'slash',
  permissionDenied: 'lock',
  poweredOff: 'bluetooth',
  locationOff: 'map-pin',
};

function listStepKeys(problem: AccessProblem): string[] {
  if (problem !== 'permissionDenied') return ['steps.openSettings', `steps.${problem}`, 'steps.return'];
  const firstKey = Platform.OS === 'web' ? 'steps.openSiteSettings' : 'steps.openSettings';
  return [firstKey, `steps.allow.${getPermissionGroup()}`, 'steps.return'];
}

interface AccessProblemViewProps {
  problem: AccessProblem;
  onRetry: () => void;
  onEdit: () => void;
}

/** Explains why no scan runs, and leads to the setting that resolves it. */
export function AccessProblemView({ problem, onRetry, onEdit }: AccessProblemViewProps): ReactElement {
  const { t } = useTranslation('control');
  const openSimulator = useOpenSimulator();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasStepsFirst = useWindowDimensions().height >= MIN_HEIGHT_FOR_STEPS_FIRST;
  const steps = <StepList stepKeys={listStepKeys(problem)} />;

  function openSettings(): void {
    if (Platform.OS === 'web') setIsDialogOpen(true);
    else openSystemSettings(problem).catch(() => setIsDialogOpen(true));
  }

  return (
    <EmptyState
      mood="puzzled"
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`, { context: Platform.OS })}
      message={t(`problems.${problem}.message`, { context: Platform.OS })}
    >
      {problem !== 'unsupported' && (
        <View className={hasStepsFirst ? 'gap-4' : 'flex-col-reverse gap-4'}>
          {steps}
          <Button
            icon={problem === 'permissionDenied' ? 'settings' : 'power'}
            label={t(`problems.${problem}.action`)}
            onPress={openSettings}
          />
        </View>
      )}
      <Button
        variant={problem === 'unsupported' ? 'primary' : 'tint'}
        icon="cpu"
        label={t('simulator.open')}
        onPress={openSimulator}
      />
      <Button variant="link" label={t('editor.title')} onPress={onEdit} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        icon="settings"
        title={t('instructions.title')}
        message={t('instructions.message')}
        confirmLabel={t('common:actions.retry')}
        cancelLabel={t('common:actions.close')}
        onConfirm={() => {
          setIsDialogOpen(false);
          onRetry();
        }}
        onClose={() => setIsDialogOpen(false)}
      >
        {steps}
      </ConfirmDialog>
    </EmptyState>
  );
}
