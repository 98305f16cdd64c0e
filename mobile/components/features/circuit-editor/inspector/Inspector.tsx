import {
  duplicateComponent,
  getLedColor,
  getResistanceOhms,
  getResistorBands,
  findBoard,
  rotateComponent,
  setComponentProps,
  type Component,
  type ComponentProps,
} from '@blinkbench/engine/circuit';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { Banner, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Editor } from '../useEditor';
import { PinPicker } from '../wiring/PinPicker';
import { LedColorField } from './LedColorField';
import { LedCurrentNote } from './LedCurrentNote';
import { ResistanceField } from './ResistanceField';
import { WireChips } from './WireChips';

const RESISTOR_PRESETS_OHMS = [220, 330, 1000, 10_000];
const POTENTIOMETER_PRESETS_OHMS = [1000, 10_000, 100_000];

export function Inspector({ editor, component }: { editor: Editor; component: Component }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { schematic, layout, applyEdit, setSelection } = editor;
  const { id, type } = component;
  const bands = type === 'resistor' ? getResistorBands(getResistanceOhms(component)) : [];

  function changeProps(props: ComponentProps): void {
    applyEdit(setComponentProps(schematic, id, props));
  }

  function duplicatePart(): void {
    const componentId = applyEdit(duplicateComponent(schematic, id));
    if (componentId) setSelection({ kind: 'component', componentId });
  }

  const resistanceField = (
    <ResistanceField
      resistanceOhms={getResistanceOhms(component)}
      presetsOhms={type === 'potentiometer' ? POTENTIOMETER_PRESETS_OHMS : RESISTOR_PRESETS_OHMS}
      onChange={(resistanceOhms) => changeProps({ resistanceOhms })}
    />
  );
  const colorField = <LedColorField value={getLedColor(component)} onChange={(color) => changeProps({ color })} />;

  return (
    <Panel
      title={t(`circuit:parts.${type}.name`)}
      subtitle={capitalizeText(bands.map((band) => t(`circuit:colors.${band}`)).join(', '))}
      hasCloseButton={false}
      onClose={() => setSelection(null)}
      trailing={
        <>
          <IconButton
            icon="rotate-cw"
            label={t('inspector.rotate')}
            onPress={() => applyEdit(rotateComponent(schematic, id))}
          />
          <IconButton icon="copy" label={t('common:actions.duplicate')} onPress={duplicatePart} />
          <IconButton
            icon="trash-2"
            variant="dangerTint"
            label={t('common:actions.delete')}
            onPress={() => editor.deleteTarget({ kind: 'component', componentId: id })}
          />
        </>
      }
    >
      <ScrollView className="-mx-4" contentContainerClassName="gap-2 px-4" keyboardShouldPersistTaps="handled">
        <Text variant="caption">{t(`circuit:parts.${type}.description`)}</Text>

        {(type === 'resistor' || type === 'potentiometer') && resistanceField}

        {type === 'led' && colorField}
        {(type === 'led' || type === 'resistor') && <LedCurrentNote schematic={schematic} componentId={id} />}
        {type === 'uno' && component !== findBoard(schematic) && (
          <Banner tone="info" message={t('circuit:board.multiple')} />
        )}
        <Text variant="overline">{t('inspector.pins')}</Text>
        <PinPicker
          layout={layout}
          component={component}
          onPick={(pinId) => setSelection({ kind: 'pin', pinId, picker: {} })}
        />
        <WireChips editor={editor} componentId={id} />
      </ScrollView>
    </Panel>
  );
}
