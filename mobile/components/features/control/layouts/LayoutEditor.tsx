import { MAX_LAYOUT_NAME_LENGTH } from '@blinkbench/contracts/records';
import { BottomSheet, Button, ConfirmDialog, TextField } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { deleteLayout, saveLayout } from '@blinkbench/mobile/src/services/records.service';
import { showSaveError } from '@blinkbench/mobile/src/services/records/show-save-error';
import { showToast } from '@blinkbench/mobile/src/stores/toast.store';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { CommandFields, layoutFormSchema } from './CommandFields';
import { ACTION_IDS, DIRECTION_IDS } from './controls';
import { LayoutButton } from './LayoutButton';
import { useLayouts, type Layout } from './useLayouts';

const EMPTY_COMMANDS = Object.fromEntries([...DIRECTION_IDS, ...ACTION_IDS].map((id) => [id, '']));

interface LayoutEditorProps {
  /** Saves a new layout that starts from the selected one, as editing a preset always does. */
  isNew: boolean;
  connectedDeviceName?: string | null;
  onOpenPicker: () => void;
  onClose: () => void;
}

function useUnusedName(): string {
  const { t } = useTranslation('control');
  const names = useLayouts().layouts.map(({ name }) => name);
  let number = 1;
  while (names.includes(t('layouts.defaultName', { number }))) number++;
  return t('layouts.defaultName', { number });
}

/** Returns the layout that was selected on mount, even after another browser tab selects a different one or deletes it. */
function useEditedLayout(): Layout {
  const { layouts, selectedLayout } = useLayouts();
  const [initialLayout] = useState(selectedLayout);
  return layouts.find(({ id }) => id === initialLayout.id) ?? initialLayout;
}

export function LayoutEditor({ isNew, connectedDeviceName, onOpenPicker, onClose }: LayoutEditorProps): ReactElement {
  const { t } = useTranslation('control');
  const { selectLayout } = useLayouts();
  const layout = useEditedLayout();
  const isCopy = isNew || Boolean(layout.isPreset);
  const unusedName = useUnusedName();
  const [pendingExit, setPendingExit] = useState<(() => void) | null>(null);
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(layoutFormSchema),
    // A version from another tab or device replaces only the fields that were not edited here.
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
    values: {
      name: isCopy ? unusedName : layout.name,
      bindings: layout.bindings,
      releaseBindings: { ...EMPTY_COMMANDS, ...layout.releaseBindings },
    },
  });
  const { isDirty, isSubmitting } = formState;

  function requestExit(exit: () => void): void {
    if (isDirty) setPendingExit(() => exit);
    else exit();
  }

  const submitForm = handleSubmit(async (values) => {
    const original = isCopy ? undefined : layout;
    const { id } = await saveLayout({
      ...values,
      id: original?.id,
      deviceName: connectedDeviceName ?? original?.deviceName,
    });
    selectLayout(id);
    onClose();
    showToast({ tone: 'accent', message: t('editor.saved') });
  });

  async function removeLayout(): Promise<void> {
    await deleteLayout(layout.id);
    onClose();
    showToast({
      message: t('editor.deleted'),
      action: { label: t('common:actions.undo'), onPress: () => void saveLayout(layout).catch(showSaveError) },
    });
  }

  return (
    <BottomSheet
      isOpen
      title={t('editor.title')}
      trailing={
        <Button
          size="sm"
          label={t('common:actions.save')}
          isLoading={isSubmitting}
          onPress={() => void submitForm().catch(showSaveError)}
        />
      }
      onClose={() => requestExit(onClose)}
    >
      <View className="flex-row justify-between gap-2">
        <LayoutButton layout={layout} onPress={() => requestExit(onOpenPicker)} />
        {!isCopy && (
          <Button
            variant="dangerTint"
            size="sm"
            icon="trash-2"
            label={t('common:actions.delete')}
            onPress={() => void removeLayout().catch(showSaveError)}
          />
        )}
      </View>
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            className="gap-1"
            label={t(isCopy ? 'editor.copyName' : 'editor.name')}
            value={value}
            error={fieldState.invalid ? t('errors.name', { maxLength: MAX_LAYOUT_NAME_LENGTH }) : undefined}
            onChangeText={onChange}
          />
        )}
      />
      <CommandFields control={control} />
      {pendingExit && (
        <ConfirmDialog
          isOpen
          tone="danger"
          title={t('editor.discardTitle')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={pendingExit}
          onClose={() => setPendingExit(null)}
        />
      )}
    </BottomSheet>
  );
}
