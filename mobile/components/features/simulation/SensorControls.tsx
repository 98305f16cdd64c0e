import {
  describeBoardPins,
  getPartDefinition,
  type Component,
  type PartType,
  type Schematic,
} from '@blinkbench/engine/circuit';
import { Icon, Slider, Text, type IconName } from '@blinkbench/mobile/components/ui';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { SimulationController } from './simulation-controller';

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

export function hasSensorControls({ components }: Schematic): boolean {
  return components.some((component) => component.type in SLIDER_DEFINITIONS);
}

interface SensorSliderProps {
  controller: SimulationController;
  component: Component;
  definition: SliderDefinition;
  pinNames: string[];
}

function SensorSlider({ controller, component, definition, pinNames }: SensorSliderProps): ReactElement | null {
  const { t } = useTranslation('run');
  const { scale, minIcon, maxIcon } = definition;
  const { input } = getPartDefinition(component.type);
  const value = useStore(controller.store, ({ frame }) => {
    const partState = frame?.parts[component.id];
    return partState && 'value' in partState ? Math.round(partState.value * scale) : undefined;
  });
  if (!input || value === undefined) return null;

  const label = t(`sensors.${component.type}.label`);
  const valueText = t(`sensors.${component.type}.value`, { value });
  return (
    <View>
      <View className="flex-row items-baseline gap-2">
        <Text variant="subheading">{label}</Text>
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {pinNames.join(' · ')}
        </Text>
        <Text variant="subheading" className="text-base text-accent-ink">
          {valueText}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <Icon name={minIcon} size={18} color="muted" />
        <Slider
          label={[label, ...pinNames].join(', ')}
          value={value}
          valueText={valueText}
          min={input.min * scale}
          max={input.max * scale}
          onChange={(sliderValue) => controller.setInput(component.id, sliderValue / scale)}
        />
        <Icon name={maxIcon} color="muted" />
      </View>
    </View>
  );
}

/** One slider for each sensor and potentiometer of an active run. */
export function SensorControls({
  controller,
  schematic,
}: {
  controller: SimulationController;
  schematic: Schematic;
}): ReactElement {
  const { t } = useTranslation('run');
  const boardPins = useMemo(() => describeBoardPins(schematic), [schematic]);
  if (!hasSensorControls(schematic))
    return (
      <Text variant="caption" className="pb-2">
        {t('sensors.empty')}
      </Text>
    );
  return (
    <>
      {schematic.components.map((component) => {
        const definition = SLIDER_DEFINITIONS[component.type];
        if (!definition) return null;
        const pinNames = boardPins
          .filter(({ connections }) => connections.some(({ componentId }) => componentId === component.id))
          .map(({ pinName }) => t('sensors.pin', { pinName }));
        return (
          <SensorSlider
            key={component.id}
            controller={controller}
            component={component}
            definition={definition}
            pinNames={pinNames}
          />
        );
      })}
    </>
  );
}
