import {
  duplicateComponent,
  findBoard,
  getComponentDefinition,
  isBoardType,
  PROP_NAMES,
  rotateComponent,
  setComponentProps,
  type Component,
} from '@blinkbench/engine/circuit';
import { capitalizeText } from '@blinkbench/engine/utilities';
import { listPartBands } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Banner, Button, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AboutSheet } from '../about/AboutSheet';
import type { Editor } from '../useEditor';
import { PinPicker } from '../wiring/PinPicker';
import { LedCurrentNote } from './LedCurrentNote';
import { PropField } from './PropField';
import { WireChips } from './WireChips';

interface InspectorProps {
  editor: Editor;
  component: Component;
}

function PropFields({ editor: { schematic, applyEdit }, component }: InspectorProps): ReactElement[] {
  const { props, defaultProps } = getComponentDefinition(component);
  return PROP_NAMES.filter((name) => name in props).map((name) => {
    const value = component.props[name] ?? defaultProps[name];
    return (
      <PropField
        key={name}
        name={name}
        prop={props[name]}
        value={value}
        onChange={(nextValue) =>
          nextValue !== value && applyEdit(setComponentProps(schematic, component.id, { [name]: nextValue }))
        }
      />
    );
  });
}

export function Inspector({ editor, component }: InspectorProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const { schematic, layout, applyEdit, setSelection } = editor;
  const { id, type } = component;

  function duplicatePart(): void {
    const componentId = applyEdit(duplicateComponent(schematic, id));
    if (componentId) setSelection({ kind: 'component', componentId });
  }

  return (
    <Panel
      title={t(`circuit:parts.${type}.name`)}
      subtitle={capitalizeText(
        listPartBands(component)
          .map((band) => t(`circuit:colors.${band}`))
          .join(', '),
      )}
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
        <View className="flex-row items-center gap-2">
          <Text variant="caption" className="flex-1">
            {t(`circuit:parts.${type}.description`)}
          </Text>
          <Button
            size="sm"
            variant="link"
            icon="info"
            className="px-0"
            label={t('about.open')}
            onPress={() => setIsAboutOpen(true)}
          />
        </View>
        <PropFields editor={editor} component={component} />
        {!isBoardType(type) && <LedCurrentNote schematic={schematic} componentId={id} />}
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
      {isAboutOpen && <AboutSheet component={component} onClose={() => setIsAboutOpen(false)} />}
    </Panel>
  );
}
