import { i18n } from '@blinkbench/mobile/src/i18n';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';

import { getSaveErrorKey } from './save-error';

export function showSaveError(error: unknown): void {
  showToast({ tone: 'danger', message: i18n.t(getSaveErrorKey(error)) });
}
