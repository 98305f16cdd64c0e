import { controllerLayoutSchema, MAX_COMMAND_LENGTH } from '@blinkbench/contracts/records';
import { SectionLabel, Text, TextField } from '@blinkbench/mobile/components/ui';
import { findUnsendableCharacter } from '@blinkbench/mobile/src/adapters/bluetooth';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { z } from 'zod';

import { ButtonIcon } from '../pad/ButtonFaces';
import { ACTION_IDS, DIRECTION_IDS, SLIDER_IDS } from './controls';

export const layoutFormSchema = controllerLayoutSchema.pick({ name: true, bindings: true, releaseBindings: true });
type LayoutFormControl = Control<z.input<typeof layoutFormSchema>, unknown, z.output<typeof layoutFormSchema>>;

const BUTTON_GROUPS = { directions: DIRECTION_IDS, buttons: ACTION_IDS };

interface CommandFieldProps {
  control: LayoutFormControl;
  name: `${'bindings' | 'releaseBindings'}.${string}`;
  label: string;
  accessibleName?: string;
}

function CommandField({ control, name, label, accessibleName = label }: CommandFieldProps): ReactElement {
  const { t } = useTranslation('control');
  const { field, fieldState } = useController({ control, name });
  const { ref, value = '', onChange } = field;
  const character = findUnsendableCharacter(value);
  const error = character
    ? t('editor.notAscii', { character })
    : t('editor.tooLong', { maxLength: MAX_COMMAND_LENGTH });
  return (
    <TextField
      ref={ref}
      isMono
      className="flex-1 gap-1"
      label={label}
      aria-label={accessibleName}
      placeholder={t('editor.nothing')}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType="ascii-capable"
      value={value}
      error={fieldState.invalid ? error : undefined}
      onChangeText={onChange}
    />
  );
}

/** The press and release command of every button, and the name of each slider. */
export function CommandFields({ control }: { control: LayoutFormControl }): ReactElement {
  const { t } = useTranslation('control');
  return (
    <>
      <Text variant="caption" className="px-2">
        {t('editor.commandHint', { maxLength: MAX_COMMAND_LENGTH })}
      </Text>
      {Object.entries(BUTTON_GROUPS).map(([groupName, buttonIds]) => (
        <View key={groupName} className="mt-2 gap-3">
          <SectionLabel hasMarker title={t(`editor.${groupName}`)} />
          {buttonIds.map((id) => (
            <View key={id} className="flex-row gap-2">
              <View className="pt-7">
                <ButtonIcon id={id} />
              </View>
              {(['bindings', 'releaseBindings'] as const).map((kind) => (
                <CommandField
                  key={kind}
                  control={control}
                  name={`${kind}.${id}`}
                  label={t(`editor.${kind}`)}
                  accessibleName={`${t(`controls.${id}`)}: ${t(`editor.${kind}`)}`}
                />
              ))}
            </View>
          ))}
        </View>
      ))}
      <SectionLabel hasMarker title={t('editor.sliders')} className="mt-2" />
      <View className="flex-row gap-2">
        {SLIDER_IDS.map((id) => (
          <CommandField key={id} control={control} name={`bindings.${id}`} label={t(`controls.${id}`)} />
        ))}
      </View>
      <Text variant="caption" className="px-2">
        {t('editor.sliderHint')}
      </Text>
    </>
  );
}
