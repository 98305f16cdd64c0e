import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../controls/Button';
import type { IconName } from '../graphics/Icon';
import { IconBadge } from '../graphics/IconBadge';
import { ModalFrame } from './ModalFrame';
import { Text } from '../Text';
import type { Tone } from '../variants';

interface DialogProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
}

export function Dialog({ isOpen, title, message, icon, tone, onClose, children }: DialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <ModalFrame label={title} placement="center" onClose={onClose}>
      <View className="shrink overflow-hidden rounded-hero border border-line bg-card">
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-6">
          <View className="items-center gap-2">
            {icon && <IconBadge icon={icon} tone={tone} size={56} />}
            <Text variant="heading" role="heading" aria-level={2} className="w-full text-center text-xl">
              {title}
            </Text>
            {message !== undefined && <Text className="w-full text-center text-muted">{message}</Text>}
          </View>
          {children}
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  isLoading?: boolean;
  onConfirm: () => void;
}

/** A dialog with a confirm and a cancel button. With the `danger` tone, confirming is styled as destructive. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isLoading,
  onConfirm,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      {children}
      <View className="flex-row flex-wrap-reverse gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={cancelLabel ?? t('actions.cancel')}
          onPress={dialogProps.onClose}
        />
        <Button
          variant={dialogProps.tone === 'danger' ? 'danger' : 'primary'}
          className="grow"
          label={confirmLabel}
          isLoading={isLoading}
          onPress={() => onConfirm()}
        />
      </View>
    </Dialog>
  );
}
