import {
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconBadge,
  Text,
  type IconName,
} from '@blinkbench/mobile/components/ui';
import type { AccessProblem } from '@blinkbench/mobile/src/adapters/bluetooth';
import { getPermissionGroup, openSystemSettings } from '@blinkbench/mobile/src/adapters/bluetooth/system-access';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';

import { RoverCard } from '../RoverCard';
import { StepList } from '../StepList';

/** In a lower window the button goes above the steps, so that it shows without scrolling. */
const MIN_HEIGHT_FOR_STEPS_FIRST = 800;

const PROBLEM_ICONS: Record<AccessProblem, IconName> = {
  unsupported: 'bluetooth',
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
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasStepsFirst = useWindowDimensions().height >= MIN_HEIGHT_FOR_STEPS_FIRST;
  const steps = <StepList stepKeys={listStepKeys(problem)} />;

  function openSettings(): void {
    if (Platform.OS === 'web') setIsDialogOpen(true);
    else openSystemSettings(problem).catch(() => setIsDialogOpen(true));
  }

  const title = t(`problems.${problem}.title`, { context: Platform.OS });
  const message = t(`problems.${problem}.message`, { context: Platform.OS });
  const editButton = <Button variant="link" label={t('editor.title')} onPress={onEdit} />;
  // No setting resolves this one, so it is only a note below the screen's simulated rover.
  if (problem === 'unsupported') {
    return (
      <>
        <Card className="flex-row items-center gap-3">
          <IconBadge icon={PROBLEM_ICONS[problem]} tone="neutral" size={44} />
          <View className="flex-1">
            <Text variant="subheading" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text variant="caption">{message}</Text>
          </View>
        </Card>
        {editButton}
      </>
    );
  }

  return (
    <EmptyState mood="puzzled" icon={PROBLEM_ICONS[problem]} title={title} message={message}>
      <View className={hasStepsFirst ? 'gap-4' : 'flex-col-reverse gap-4'}>
        {steps}
        <Button
          icon={problem === 'permissionDenied' ? 'settings' : 'power'}
          label={t(`problems.${problem}.action`)}
          onPress={openSettings}
        />
      </View>
      <RoverCard />
      {editButton}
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
