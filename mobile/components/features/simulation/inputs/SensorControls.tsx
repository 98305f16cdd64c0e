import {
  findPartInput,
  getPartDefinition,
  readStateValue,
  type Component,
  type PartType,
  type Schematic,
} from '@blinkbench/engine/circuit';
import { Icon, Slider, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SimulationController } from '../run/simulation-controller';
import { useWiredPins } from './useWiredPins';

interface SliderDefinition {
  /** Slider units per unit of the part's input. */
  scale: number;
  minIcon: IconName;
  maxIcon: IconName;
}

const SLIDER_DEFINITIONS: Partial<Record<PartType, SliderDefinition>> = {
  lightSensor: { scale: 100, minIcon: 'moon', maxIcon: 'sun' },
  temperatureSensor: { scale: 1, minIcon: 'ion:snow-outline', maxIcon: 'ion:flame-outline' },
  ultrasonicSensor: { scale: 1, minIcon: 'minimize-2', maxIcon: 'maximize-2' },
  potentiometer: { scale: 100, minIcon: 'rotate-ccw', maxIcon: 'rotate-cw' },
};

export function countSensorControls({ components }: Schematic): number {
  return components.filter((component) => component.type in SLIDER_DEFINITIONS).length;
}

export function hasSensorControls(schematic: Schematic): boolean {
  return countSensorControls(schematic) > 0;
}

interface SensorProps {
  controller: SimulationController;
  component: Component;
  definition: SliderDefinition;
}

/** Returns the value in slider units, or the part's default while no run is active. */
function useSensorValue({ controller, component, definition }: SensorProps): { value: number; valueText: string } {
  const { t } = useTranslation('run');
  const [[name, defaultValue]] = Object.entries(getPartDefinition(component.type).defaultInputs);
  const value = useStore(controller.store, ({ frame }) => {
    const partState = frame?.parts[component.id];
    return Math.round(Number(partState ? readStateValue(partState, name) : defaultValue) * definition.scale);
  });
  return { value, valueText: t(`sensors.${component.type}.value`, { value }) };
}

function SensorValueText(sensor: SensorProps): string {
  return useSensorValue(sensor).valueText;
}

function SensorSlider({ label, ...sensor }: SensorProps & { label: string }): ReactElement | null {
  const { controller, component, definition } = sensor;
  const valueProps = useSensorValue(sensor);
  const input = findPartInput(component.type);
  if (input?.kind !== 'range') return null;
  return (
    <Slider
      {...valueProps}
      label={label}
      min={input.min * definition.scale}
      max={input.max * definition.scale}
      onChange={(value) => controller.setInput(component.id, value / definition.scale)}
    />
  );
}

interface SensorControlProps extends SensorProps {
  label: string;
  pinText: string;
  accessibleName: string;
  isHalfWidth: boolean;
}

/** A drag renders only the value's text and the slider. */
function SensorControl({ label, pinText, accessibleName, isHalfWidth, ...sensor }: SensorControlProps): ReactElement {
  const { minIcon, maxIcon } = sensor.definition;
  return (
    <View className={isHalfWidth ? 'w-[47%]' : 'w-full'}>
      <View className={mergeClasses('flex-row items-baseline', isHalfWidth ? 'gap-1' : 'gap-2')}>
        <Text variant="subheading" className={mergeClasses('shrink', isHalfWidth && 'text-caption')}>
          {label}
        </Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {pinText}
        </Text>
        <Text
          variant="subheading"
          className={mergeClasses('text-accent-ink', isHalfWidth ? 'text-caption' : 'text-base')}
        >
          <SensorValueText {...sensor} />
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        {!isHalfWidth && <Icon name={minIcon} size={18} color="muted" />}
        <SensorSlider {...sensor} label={accessibleName} />
        {!isHalfWidth && <Icon name={maxIcon} color="muted" />}
      </View>
    </View>
  );
}

interface SensorControlsProps {
  controller: SimulationController;
  schematic: Schematic;
  columnCount?: 1 | 2;
}

/** One slider for each sensor and potentiometer of an active run. */
export function SensorControls({ controller, schematic, columnCount = 1 }: SensorControlsProps): ReactElement {
  const { t } = useTranslation('run');
  const listPinNames = useWiredPins(schematic);
  const isHalfWidth = columnCount === 2;
  if (!hasSensorControls(schematic)) {
    return (
      <Text variant="caption" className="pb-2">
        {t('sensors.empty')}
      </Text>
    );
  }
  return (
    <View className="flex-row flex-wrap justify-between">
      {schematic.components.map((component) => {
        const definition = SLIDER_DEFINITIONS[component.type];
        if (!definition) return null;
        const label = t(`sensors.${component.type}.label`);
        const pinNames = listPinNames(component.id);
        const pinLabels = pinNames.map((pinName) => t('sensors.pin', { pinName }));
        return (
          <SensorControl
            key={component.id}
            controller={controller}
            component={component}
            definition={definition}
            label={label}
            pinText={(isHalfWidth ? pinNames : pinLabels).join(' · ')}
            accessibleName={[label, ...pinLabels].join(', ')}
            isHalfWidth={isHalfWidth}
          />
        );
      })}
    </View>
  );
}
