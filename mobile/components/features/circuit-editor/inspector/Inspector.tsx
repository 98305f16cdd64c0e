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
import { getConnectionState } from '@blinkbench/engine/wiring';
import { listPartBands, usePartText } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Banner, Button, IconButton, Panel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AboutSheet } from '../about/AboutSheet';
import { ConnectButtons, ConnectDetails } from '../connect/ConnectSection';
import type { ConnectionSuggestion } from '../connect/connection-suggestion';
import { selectParts } from '../selection';
import type { Editor } from '../useEditor';
import { PinPicker } from '../wiring/PinPicker';
import { LabelButton } from './LabelButton';
import { LedCurrentNote } from './LedCurrentNote';
import { PropField } from './PropField';
import { WireChips } from './WireChips';

const LINK_PROPS = { size: 'sm', variant: 'link', className: 'px-0' } as const;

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

/** The pins and wires of a part, for wiring it by hand. */
function WiringFields({ editor, component }: InspectorProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { schematic, layout, setSelection } = editor;
  const { id, type } = component;
  const canConnect = editor.hasWiringHelp && getConnectionState(layout.netlist, component) !== 'settled';
  return (
    <>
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
      <View className="flex-row flex-wrap justify-between">
        {canConnect && (
          <Button
            {...LINK_PROPS}
            icon="zap"
            label={t('connect.open')}
            onPress={() => setSelection({ kind: 'component', componentId: id, isSuggestionOpen: true })}
          />
        )}
        <Button
          {...LINK_PROPS}
          icon="check-square"
          label={t('group.extend')}
          onPress={() => setSelection(selectParts([id], true))}
        />
      </View>
    </>
  );
}

/** With a `suggestion`, the props are collapsed, so that the canvas has space for its preview. */
export function Inspector({
  editor,
  component,
  suggestion,
}: InspectorProps & { suggestion?: ConnectionSuggestion }): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const { formatKind } = usePartText();
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  const [unfoldedId, setUnfoldedId] = useState<string>();
  const { schematic, applyEdit, setSelection } = editor;
  const { id, type, label } = component;
  const hasProps = Object.keys(getComponentDefinition(component).props).length > 0;
  const bandNames = listPartBands(component).map((band) => t(`circuit:colors.${band}`));

  function duplicatePart(): void {
    const componentId = applyEdit(duplicateComponent(schematic, id));
    if (componentId) setSelection({ kind: 'component', componentId });
  }

  return (
    <Panel
      title={label ?? t(`circuit:parts.${type}.name`)}
      titleAction={<LabelButton editor={editor} component={component} />}
      subtitle={label ? formatKind(component) : capitalizeText(bandNames.join(', '))}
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
          {suggestion && hasProps && (
            <IconButton
              icon="sliders"
              variant={unfoldedId === id ? 'tint' : 'link'}
              label={t('inspector.options')}
              aria-expanded={unfoldedId === id}
              onPress={() => setUnfoldedId(unfoldedId === id ? undefined : id)}
            />
          )}
          <Button {...LINK_PROPS} icon="info" label={t('about.open')} onPress={() => setIsAboutOpen(true)} />
        </View>
        {(!suggestion || unfoldedId === id) && <PropFields editor={editor} component={component} />}
        {suggestion ? (
          <ConnectDetails editor={editor} component={component} suggestion={suggestion} />
        ) : (
          <WiringFields editor={editor} component={component} />
        )}
      </ScrollView>
      {suggestion && <ConnectButtons editor={editor} component={component} suggestion={suggestion} />}
      {isAboutOpen && <AboutSheet component={component} onClose={() => setIsAboutOpen(false)} />}
    </Panel>
  );
}
