import { listNames, listParameters, replaceName, setParameters, type Block } from '@blinkbench/engine/blocks';
import { Button, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { BlockEditing } from '../editing/useBlockEditing';
import { NameDialog } from './NameDialog';

interface ParameterEditorProps {
  editing: BlockEditing;
  root: Block;
  name: string;
}

export function ParameterEditor({ editing, root, name }: ParameterEditorProps): ReactElement {
  const { t } = useTranslation('blockEditor');
  const { program, commitProgram } = editing;
  const [isRenaming, setIsRenaming] = useState(false);

  function removeParameter(): void {
    commitProgram(
      setParameters(
        program,
        root,
        listParameters(root).filter((other) => other !== name),
      ),
    );
    editing.closePicker();
  }

  return (
    <View className="gap-2">
      <Text>{t('names.parameter.explanation', { name })}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          variant="secondary"
          size="sm"
          icon="edit-2"
          className="grow"
          label={t('common:actions.rename')}
          onPress={() => setIsRenaming(true)}
        />
        <Button
          variant="dangerTint"
          size="sm"
          icon="trash-2"
          className="grow"
          label={t('names.parameter.remove')}
          onPress={removeParameter}
        />
      </View>
      {isRenaming && (
        <NameDialog
          kind="variable"
          existingNames={listNames(program, 'variable')}
          currentName={name}
          onSubmit={(newName) => commitProgram(replaceName(program, 'variable', name, newName))}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}
