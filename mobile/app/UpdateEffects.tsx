import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { i18n } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { useEffect } from 'react';

/**
 * Prompts to apply a downloaded release. The app never restarts by itself, since a run or a Bluetooth link would be
 * lost.
 */
export function UpdateEffects(): null {
  const { appUpdates } = useAdapters();

  useEffect(
    () =>
      appUpdates?.watchUpdates(() =>
        showToast({
          message: i18n.t('common:update.ready'),
          action: { label: i18n.t('common:update.apply'), onPress: () => void appUpdates.applyUpdate() },
        }),
      ),
    [appUpdates],
  );

  return null;
}
