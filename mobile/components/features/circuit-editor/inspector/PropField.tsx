import {
  formatPropValue,
  LED_COLORS,
  parsePropValue,
  type PropDefinition,
  type PropValue,
} from '@blinkbench/engine/circuit';
import { FocusGroup, LED_MATERIALS, usePartText } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, ConfirmDialog, Text, TextField } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';

import { ColorSwatch } from '../ColorSwatch';

interface PropFieldProps {
  name: string;
  prop: PropDefinition;
  value: PropValue;
  onChange: (value: PropValue) => void;
}

function ColorField({ value, onChange }: PropFieldProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  return (
    <>
      <Text variant="overline">{t('inspector.color', { color: t(`circuit:colors.${value}`) })}</Text>
      <FocusGroup className="flex-row gap-1.5">
        {LED_COLORS.map((color) => (
          <ColorSwatch
            key={color}
            colorName={color}
            fill={LED_MATERIALS[color].lens[0]}
            isSelected={color === value}
            onPress={() => onChange(color)}
          />
        ))}
      </FocusGroup>
    </>
  );
}

function ValueDialog({
  name,
  prop,
  initialText,
  onChange,
  onClose,
}: PropFieldProps & { initialText: string; onClose: () => void }): ReactElement {
  const { t, language } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const [draft, setDraft] = useState<{ text: string; error?: string }>({ text: initialText });
  const parsed = parsePropValue(prop, draft.text);

  function submitDraft(): void {
    if (!parsed.ok) return setDraft({ text: draft.text, error: formatMessage(parsed.refusal) });
    onClose();
    onChange(parsed.value);
  }

  return (
    <ConfirmDialog
      isOpen
      icon="edit-2"
      title={t('inspector.typeValue')}
      confirmLabel={t('common:actions.done')}
      onConfirm={submitDraft}
      onClose={onClose}
    >
      <TextField
        isMono
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        label={t(`parts:props.${name}.label`)}
        value={draft.text}
        error={draft.error}
        hint={
          parsed.ok
            ? `= ${formatPropValue(prop, parsed.value, language)}`
            : t([`parts:props.${name}.hint`, 'inspector.rangeHint'], { replace: prop })
        }
        onChangeText={(text) => setDraft({ text })}
        onSubmitEditing={submitDraft}
      />
    </ConfirmDialog>
  );
}

/** The choices or common values as chips, and a dialog for a value that is typed. */
function ValueField(props: PropFieldProps): ReactElement {
  const { name, prop, value, onChange } = props;
  const { t } = useTranslation('circuitEditor');
  const { formatProp } = usePartText();
  const [isTyping, setIsTyping] = useState(false);
  const options: readonly PropValue[] = prop.kind === 'choice' ? prop.choices : prop.commonValues;
  const formatOption = (option: PropValue): string => formatProp(name, prop, option);
  const customText = options.includes(value) ? '' : formatOption(value);
  return (
    <>
      <Text variant="overline">{t(`parts:props.${name}.label`)}</Text>
      <FocusGroup className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option}
            isMono={typeof option === 'number'}
            label={formatOption(option)}
            isSelected={option === value}
            className="grow px-1"
            onPress={() => onChange(option)}
          />
        ))}
        {(prop.kind === 'number' || prop.format === 'hex') && (
          <Chip
            icon="edit-2"
            label={customText || t('inspector.other')}
            aria-label={[t('inspector.other'), customText].filter(Boolean).join(', ')}
            isMono={customText !== ''}
            isSelected={customText !== ''}
            className="grow gap-1 px-2"
            onPress={() => setIsTyping(true)}
          />
        )}
      </FocusGroup>
      {isTyping && <ValueDialog {...props} initialText={customText} onClose={() => setIsTyping(false)} />}
    </>
  );
}

/** Edits one prop, as its declaration describes it. */
export function PropField(props: PropFieldProps): ReactElement {
  return props.prop.kind === 'choice' && props.prop.format === 'color' ? (
    <ColorField {...props} />
  ) : (
    <ValueField {...props} />
  );
}
