import { formatResistance, getPartDefinition, parsePropValue } from '@blinkbench/engine/circuit';
import { FocusGroup } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, ConfirmDialog, Text, TextField } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useState, type ReactElement } from 'react';

interface ResistanceFieldProps {
  resistanceOhms: number;
  presetsOhms: readonly number[];
  onChange: (resistanceOhms: number) => void;
}

/** Common values as chips, and a dialog for any other. */
export function ResistanceField({ resistanceOhms, presetsOhms, onChange }: ResistanceFieldProps): ReactElement {
  const { t, language } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null);
  const isCustom = !presetsOhms.includes(resistanceOhms);
  const currentText = formatResistance(resistanceOhms, language);
  const parsed = parsePropValue(getPartDefinition('resistor').props.resistanceOhms, draft?.text ?? '');
  // A hidden inspector keeps its state, and the dialog must not open again for the next part.
  useEffect(() => () => setDraft(null), []);

  function changeResistance(nextOhms: number): void {
    setDraft(null);
    if (nextOhms !== resistanceOhms) onChange(nextOhms);
  }

  function submitDraft(): void {
    if (parsed.ok) changeResistance(parsed.value);
    else setDraft({ text: draft?.text ?? '', error: formatMessage(parsed.refusal) });
  }

  return (
    <>
      <Text variant="overline">{t('resistance.label')}</Text>
      <FocusGroup className="flex-row flex-wrap gap-1.5">
        {presetsOhms.map((presetOhms) => (
          <Chip
            key={presetOhms}
            isMono
            label={formatResistance(presetOhms, language)}
            isSelected={presetOhms === resistanceOhms}
            className="grow px-1"
            onPress={() => changeResistance(presetOhms)}
          />
        ))}
        <Chip
          icon="edit-2"
          label={isCustom ? currentText : t('resistance.other')}
          aria-label={isCustom ? `${t('resistance.other')}, ${currentText}` : t('resistance.other')}
          isMono={isCustom}
          isSelected={isCustom}
          className="grow gap-1 px-2"
          onPress={() => setDraft({ text: isCustom ? currentText : '' })}
        />
      </FocusGroup>
      <ConfirmDialog
        isOpen={draft !== null}
        icon="edit-2"
        title={t('resistance.dialogTitle')}
        confirmLabel={t('common:actions.done')}
        onConfirm={submitDraft}
        onClose={() => setDraft(null)}
      >
        <TextField
          isMono
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          label={t('resistance.label')}
          value={draft?.text ?? ''}
          error={draft?.error}
          hint={parsed.ok ? `= ${formatResistance(parsed.value, language)}` : t('resistance.hint')}
          onChangeText={(text) => setDraft({ text })}
          onSubmitEditing={submitDraft}
        />
      </ConfirmDialog>
    </>
  );
}
