import { parsePinId, type Schematic } from '@blinkbench/engine/circuit';
import { listSceneSensors, type SceneSetup } from '@blinkbench/engine/scenes';
import { InputField, listOperableInputs } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SimulationController } from '../run/simulation-controller';
import { useWiredPins } from './useWiredPins';

/** Returns `schematic` without the sensors that only `scene` can set, which need no control. */
export function omitReadOnlySensors(schematic: Schematic, scene: SceneSetup | undefined): Schematic {
  const ids = (scene ? listSceneSensors(scene, schematic) : []).flatMap(({ componentId, isReadOnly }) =>
    isReadOnly ? componentId : [],
  );
  if (ids.length === 0) return schematic;
  return {
    components: schematic.components.filter(({ id }) => !ids.includes(id)),
    wires: schematic.wires.filter(
      ({ fromPin, toPin }) => ![fromPin, toPin].some((pinId) => ids.includes(parsePinId(pinId).componentId)),
    ),
  };
}

/** Counts the inputs that require the pane. Buttons do not, since they are as easy to press on the canvas. */
export function countSensorControls({ components }: Schematic): number {
  return components.flatMap(listOperableInputs).filter(({ kind }) => kind !== 'button').length;
}

export function hasSensorControls(schematic: Schematic): boolean {
  return countSensorControls(schematic) > 0;
}

interface SensorControlsProps {
  controller: SimulationController;
  schematic: Schematic;
  columnCount?: 1 | 2;
}

/** One field for each input of each part of an active run. */
export function SensorControls({ controller, schematic, columnCount = 1 }: SensorControlsProps): ReactElement {
  const { t } = useTranslation('run');
  const listPinNames = useWiredPins(schematic);
  const fields = schematic.components
    .flatMap((component) => listOperableInputs(component).map((input) => ({ component, input })))
    .sort((first, second) => Number(first.input.kind === 'button') - Number(second.input.kind === 'button'));
  if (fields.length === 0) {
    return (
      <Text variant="caption" className="pb-2">
        {t('sensors.empty')}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap justify-between">
      {fields.map(({ component, input }) => (
        <InputField
          key={`${component.id}:${input.name}`}
          component={component}
          live={controller}
          input={input}
          pinNames={listPinNames(component.id, input.name)}
          isHalfWidth={columnCount === 2}
        />
      ))}
    </View>
  );
}
