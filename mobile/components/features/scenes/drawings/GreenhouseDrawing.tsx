import type { Point } from '@blinkbench/engine/circuit';
import type { SceneState } from '@blinkbench/engine/scenes';
import { clampNumber } from '@blinkbench/engine/utilities';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { GREENHOUSE_IMAGES as IMAGES } from '../artwork/greenhouse';
import { Bubble } from '../stage/Bubble';
import { DragHandle, DragIndicator, type DragAxis } from '../stage/DragHandle';
import { getOscillation, Picture, Sprite } from '../stage/Sprite';

const GreenhouseSprite = Sprite<'greenhouse'>;

const PLANT_POINT = { x: 192, y: 206 };
const VENT_HINGE = { x: 232, y: 29 };
const ROOF_DEGREES = 20;
const SUN_TRAVEL = 50;
const THERMOMETER_RANGE_C = 50;
const ROTOR_DEGREES_PER_MS = 0.7;

function getSunPoint({ sunPercent }: SceneState<'greenhouse'>): Point {
  return { x: 20 + (SUN_TRAVEL * sunPercent) / 100, y: 38 - 0.14 * sunPercent };
}

/** Returns 0 to 1, again in each period. */
function getCycleFraction(animationMs: number, periodMs: number): number {
  return (animationMs % periodMs) / periodMs;
}

export function GreenhouseDrawing(): ReactElement {
  const { t } = useTranslation('scenes');
  const sunAxis: DragAxis<'greenhouse'> = {
    ...{ input: 'sunPercent', label: t('handles.sun'), direction: 'x', min: 0, max: 100 },
    getValue: ({ sunPercent }) => sunPercent,
    getSlope: () => 100 / SUN_TRAVEL,
  };
  return (
    <>
      <Picture image={IMAGES.backdrop} />
      <GreenhouseSprite
        image={IMAGES.sun}
        getPose={(state) => {
          const scale = 0.55 + 0.004 * state.sunPercent;
          return { ...getSunPoint(state), scaleX: scale, scaleY: scale };
        }}
      />
      <GreenhouseSprite
        image={IMAGES.ventOpening}
        getPose={({ hasVent }) => ({ ...VENT_HINGE, angleDegrees: ROOF_DEGREES, opacity: Number(hasVent) })}
      />
      <GreenhouseSprite
        isEased
        image={IMAGES.vent}
        getPose={({ hasVent, ventLevel }) => ({
          ...VENT_HINGE,
          angleDegrees: ROOF_DEGREES - 38 * ventLevel,
          opacity: Number(hasVent),
        })}
      />
      <GreenhouseSprite
        image={IMAGES.thermometerColumn}
        getPose={({ temperatureC }) => ({
          x: 40,
          y: 158,
          scaleY: clampNumber(Math.round(temperatureC) / THERMOMETER_RANGE_C, 0.01, 1),
        })}
      />
      <GreenhouseSprite
        image={IMAGES.fanRotor}
        getPose={({ fanLevel }, animationMs) => ({
          x: 306,
          y: 116,
          angleDegrees: (ROTOR_DEGREES_PER_MS * fanLevel * animationMs) % 360,
        })}
      />
      <GreenhouseSprite
        image={IMAGES.breeze}
        getPose={({ fanLevel }, animationMs) =>
          fanLevel > 0 ? { x: 266 - 8 * getCycleFraction(animationMs, 600), y: 116 } : { opacity: 0 }
        }
      />
      <GreenhouseSprite
        image={IMAGES.wetSoil}
        getPose={({ soilPercent }) => ({ opacity: clampNumber(Math.round(soilPercent) / 60, 0, 1) })}
      />
      <Picture image={IMAGES.planter} />
      <GreenhouseSprite
        isEased
        image={IMAGES.wiltedPlant}
        getPose={({ isPlantHealthy }) => ({ ...PLANT_POINT, opacity: Number(!isPlantHealthy) })}
      />
      <GreenhouseSprite isEased getPose={({ isPlantHealthy }) => ({ opacity: Number(isPlantHealthy) })}>
        <GreenhouseSprite
          image={IMAGES.healthyPlant}
          getPose={({ healthPercent, fanLevel }, animationMs) => ({
            ...PLANT_POINT,
            angleDegrees: (100 - healthPercent) / 4 - 3 * fanLevel * getOscillation(animationMs, 1400),
          })}
        />
        <GreenhouseSprite
          image={IMAGES.butterfly}
          getPose={(_state, animationMs) => ({
            x: 130,
            y: 88 + 4 * getOscillation(animationMs, 2000),
            angleDegrees: 24,
          })}
        />
      </GreenhouseSprite>
      <GreenhouseSprite image={IMAGES.hoseWater} getPose={({ pumpLevel }) => ({ opacity: Number(pumpLevel > 0) })} />
      <GreenhouseSprite
        image={IMAGES.spray}
        getPose={({ pumpLevel }, animationMs) =>
          pumpLevel > 0 ? { x: 130, y: 158 + 8 * getCycleFraction(animationMs, 400) } : { opacity: 0 }
        }
      />
      <GreenhouseSprite
        image={IMAGES.pumpRotor}
        getPose={({ pumpLevel }, animationMs) => ({
          x: 88,
          y: 258,
          angleDegrees: (ROTOR_DEGREES_PER_MS * pumpLevel * animationMs) % 360,
        })}
      />
      <Bubble<'greenhouse'>
        getPose={() => ({ x: 98, y: 120 })}
        getText={({ temperatureC }) => `${Math.round(temperatureC)} °C`}
      />
      <DragHandle axes={[sunAxis]} width={64} height={80} getCenter={getSunPoint}>
        <DragIndicator direction="x" className="mt-auto self-center" />
      </DragHandle>
    </>
  );
}
