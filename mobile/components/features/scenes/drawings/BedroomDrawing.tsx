import { CAT_PATH_CM, type SceneState } from '@blinkbench/engine/scenes';
import { clampNumber } from '@blinkbench/engine/utilities';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { BEDROOM_IMAGES as IMAGES } from '../artwork/bedroom';
import { DragHandle, DragIndicator, type DragAxis } from '../stage/DragHandle';
import { SceneButton } from '../stage/SceneButton';
import { getLightPose, getOscillation, Picture, Sprite } from '../stage/Sprite';
import { useSceneReadout } from '../stage/stage-context';

type State = SceneState<'bedroom'>;

const BedroomSprite = Sprite<'bedroom'>;

// One unit of the artwork is 1 cm.
const CAT_PATH_START_X = 45;
const SKY_TOP_Y = 60;
const SKY_TRAVEL = 94;
const CAT_LEGS = [
  { image: IMAGES.catFarLeg, x: -11, phase: 1 },
  { image: IMAGES.catFarLeg, x: 7, phase: -1 },
  { image: IMAGES.catNearLeg, x: -20, phase: -1 },
  { image: IMAGES.catNearLeg, x: 15, phase: 1 },
];
/** A lampshade whitens the light. */
const MIN_LAMP_CHANNEL = 70;

/** Returns how far the daylight has fallen from `startPercent` towards `endPercent`, as 0 to 1. */
function getDarkness({ daylightPercent }: State, startPercent: number, endPercent: number): number {
  return clampNumber((startPercent - daylightPercent) / (startPercent - endPercent), 0, 1);
}

function getLampFill({ lampColor }: State): string {
  const channels = [16, 8, 0].map((shift) => Math.max(MIN_LAMP_CHANNEL, (lampColor >> shift) & 0xff));
  return `rgb(${channels.join(', ')})`;
}

function LampLayer({ name }: { name: 'lampGlow' | 'lampLight' }): ReactElement {
  const fill = useSceneReadout<'bedroom', string>(getLampFill);
  return (
    <BedroomSprite getPose={({ lampPercent }) => ({ x: 195, y: 138, ...getLightPose(lampPercent / 100) })}>
      <Picture image={IMAGES[name]} fill={fill} />
    </BedroomSprite>
  );
}

/** The bolt slides over the first 45° of the servo, and the door swings ajar over the next. */
function getDoorPose({ boltDegrees }: State): Record<string, number> {
  return { x: 342, y: 231, scaleX: 1 - 0.25 * clampNumber(boltDegrees / 45 - 1, 0, 1) };
}

function Cat(): ReactElement {
  return (
    <BedroomSprite
      getPose={({ catPositionCm, isCatFacingLeft }) => ({
        x: CAT_PATH_START_X + catPositionCm,
        y: 284,
        scaleX: isCatFacingLeft ? -1 : 1,
      })}
    >
      <BedroomSprite
        image={IMAGES.catTail}
        getPose={(_state, animationMs) => ({ x: -21, y: -25, angleDegrees: 15 * getOscillation(animationMs, 2400) })}
      />
      {CAT_LEGS.map(({ image, x, phase }) => (
        <BedroomSprite
          key={x}
          image={image}
          getPose={({ catCm, catPositionCm }, animationMs) => ({
            x,
            y: -18,
            angleDegrees: catCm === catPositionCm ? 0 : 22 * phase * getOscillation(animationMs, 360),
          })}
        />
      ))}
      <Picture image={IMAGES.cat} />
    </BedroomSprite>
  );
}

export function BedroomDrawing(): ReactElement {
  const { t } = useTranslation('scenes');
  const hasLampSwitch = useSceneReadout<'bedroom', boolean>((state) => state.hasLampSwitch);
  const daylightAxis: DragAxis<'bedroom'> = {
    ...{ input: 'daylightPercent', label: t('handles.daylight'), direction: 'y', min: 0, max: 100 },
    getValue: ({ daylightPercent }) => daylightPercent,
    // The drag moves the sun or the moon, whichever is up.
    getSlope: ({ daylightPercent }) => (daylightPercent >= 50 ? -100 : 100) / SKY_TRAVEL,
  };
  const catAxis: DragAxis<'bedroom'> = {
    ...{ input: 'catCm', label: t('handles.cat'), direction: 'x', min: 0, max: CAT_PATH_CM },
    getValue: ({ catPositionCm }) => catPositionCm,
    getSlope: () => 1,
  };
  return (
    <>
      <Picture image={IMAGES.daySky} />
      <BedroomSprite image={IMAGES.duskSky} getPose={(state) => ({ opacity: getDarkness(state, 80, 50) })} />
      <BedroomSprite image={IMAGES.nightSky} getPose={(state) => ({ opacity: getDarkness(state, 50, 15) })} />
      <BedroomSprite
        image={IMAGES.sun}
        getPose={(state) => ({ x: 85, y: SKY_TOP_Y + SKY_TRAVEL * getDarkness(state, 100, 0) })}
      />
      <BedroomSprite
        image={IMAGES.moon}
        getPose={(state) => ({ x: 116, y: SKY_TOP_Y + SKY_TRAVEL * getDarkness(state, 0, 100) })}
      />
      <Picture image={IMAGES.hills} />
      <BedroomSprite image={IMAGES.nightHills} getPose={(state) => ({ opacity: getDarkness(state, 80, 15) })} />
      <Picture image={IMAGES.backdrop} />
      <BedroomSprite isEased image={IMAGES.door} getPose={getDoorPose} />
      <BedroomSprite image={IMAGES.nightShade} getPose={(state) => ({ opacity: getDarkness(state, 75, 5) })} />
      <BedroomSprite isEased getPose={getDoorPose}>
        <BedroomSprite
          isEased
          image={IMAGES.bolt}
          getPose={({ boltDegrees }) => ({ x: -72 + 14 * clampNumber(boltDegrees / 45, 0, 1), y: -77 })}
        />
        <Picture image={IMAGES.lock} />
      </BedroomSprite>
      <BedroomSprite
        image={IMAGES.motionZone}
        getPose={({ hasMotionSensor }) => ({ opacity: Number(hasMotionSensor) })}
      />
      <LampLayer name="lampGlow" />
      <Picture image={IMAGES.fixtures} />
      <LampLayer name="lampLight" />
      <BedroomSprite
        image={IMAGES.motionLight}
        getPose={({ hasMotionSensor, isCatDetected }) => ({ opacity: Number(hasMotionSensor && isCatDetected) })}
      />
      <Cat />
      <DragHandle axes={[daylightAxis]} width={124} height={104} getCenter={() => ({ x: 100, y: 82 })}>
        <DragIndicator direction="y" className="mt-2 self-end" />
      </DragHandle>
      <DragHandle
        axes={[catAxis]}
        width={90}
        height={94}
        getCenter={({ catPositionCm }) => ({ x: CAT_PATH_START_X + catPositionCm, y: 252 })}
      >
        <DragIndicator direction="x" className="mt-auto self-center" />
      </DragHandle>
      {hasLampSwitch && <SceneButton roleName="lampSwitch" x={195} y={172} />}
    </>
  );
}
