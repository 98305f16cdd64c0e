import { countNameUses, deleteName, listNames, replaceName, type NameKind } from '@blinkbench/engine/blocks';
import { ConfirmDialog, Icon, IconButton, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockEditing } from '../editing/useBlockEditing';
import { ChoiceCard } from './ChoiceCard';
import { NameDialog } from './NameDialog';

interface NameListProps {
  editing: BlockEditing;
  kind: NameKind;
  selectedName?: string;
  onSelect?: (name: string) => void;
}

/** The program's variables or functions, each with Rename and Delete. */
export function NameList({ editing, kind, selectedName, onSelect }: NameListProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { program, commitProgram } = editing;
  const [renamedName, setRenamedName] = useState<string | null>(null);
  const [deletedName, setDeletedName] = useState<string | null>(null);

  function confirmDeletion(name: string): void {
    setDeletedName(null);
    commitProgram(deleteName(program, kind, name));
  }

  return (
    <View className="gap-1.5 py-1">
      {listNames(program, kind).map((name) => {
        const label = (
          <Text variant="subheading" className="flex-1">
            {name}
          </Text>
        );
        return (
          <View key={name} className="flex-row items-center gap-1.5">
            {onSelect ? (
              <ChoiceCard
                isSelected={name === selectedName}
                className="flex-1 flex-row items-center px-3"
                onPress={() => onSelect(name)}
              >
                {label}
                {name === selectedName && <Icon name="check" color="accentInk" />}
              </ChoiceCard>
            ) : (
              <View className="min-h-11 flex-1 flex-row items-center rounded-input border border-line px-3">
                {label}
              </View>
            )}
            <IconButton icon="edit-2" label={t('names.rename', { name })} onPress={() => setRenamedName(name)} />
            <IconButton
              variant="dangerTint"
              icon="trash-2"
              label={t('names.delete', { name })}
              onPress={() => (countNameUses(program, kind, name) > 0 ? setDeletedName(name) : confirmDeletion(name))}
            />
          </View>
        );
      })}
      {renamedName !== null && (
        <NameDialog
          existingNames={listNames(program, kind)}
          kind={kind}
          currentName={renamedName}
          onSubmit={(name) => commitProgram(replaceName(program, kind, renamedName, name))}
          onClose={() => setRenamedName(null)}
        />
      )}
      {deletedName !== null && (
        <ConfirmDialog
          isOpen
          tone="danger"
          icon="trash-2"
          title={t('names.deleteTitle', { name: deletedName })}
          message={t(`names.${kind}.deleteMessage`, { count: countNameUses(program, kind, deletedName) })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => confirmDeletion(deletedName)}
          onClose={() => setDeletedName(null)}
        />
      )}
    </View>
  );
}
