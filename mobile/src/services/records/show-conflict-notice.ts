import { i18n } from '@blinkbench/mobile/src/i18n';
import { showToast, useToastStore, type ToastOptions } from '@blinkbench/mobile/src/stores/toast.store';
import type { ConflictCopy } from './record-writes';

let lastNotice: { toast: ToastOptions; count: number } | undefined;

/** A toast replaces the current one, so a notice also counts the copies of the notice that it replaces. */
export function showConflictNotice({ kind, title }: ConflictCopy): void {
  const count = lastNotice?.toast === useToastStore.getState().toast ? lastNotice.count + 1 : 1;
  const message = i18n.t(`account:conflict.${count > 1 ? 'several' : kind}`, { title, total: count });
  lastNotice = { toast: { message, tone: 'warning' }, count };
  showToast(lastNotice.toast);
}
