import { WALL_BEHIND_POST_CM, type SceneState } from '@blinkbench/engine/scenes';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

import { GATE_IMAGES as IMAGES } from '../artwork/gate';
import { Bubble } from '../stage/Bubble';
import { DragHandle, DragIndicator, type DragAxis } from '../stage/DragHandle';
import { getLightPose, Picture, Sprite } from '../stage/Sprite';
import { useSceneReadout } from '../stage/stage-context';
import { Car } from './Car';

type State = SceneState<'gate'>;

const GateSprite = Sprite<'gate'>;

// One unit of the artwork is 1 cm.
const POST_X = 128;
/** A drag leaves this much of the car in view. */
const MIN_CAR_X = 28;

function getSensorX(hasArm: boolean): number {
  return hasArm ? POST_X : POST_X + WALL_BEHIND_POST_CM;
}

function getCarX({ hasArm, positionCm }: State): number {
  return getSensorX(hasArm) - positionCm;
}

export function GateDrawing(): ReactElement {
  const { t } = useTranslation('scenes');
  const hasArm = useSceneReadout<'gate', boolean>((state) => state.hasArm);
  const carAxis: DragAxis<'gate'> = {
    input: 'carCm',
    label: t('handles.car'),
    direction: 'x',
    min: hasArm ? -WALL_BEHIND_POST_CM : 0,
    max: getSensorX(hasArm) - MIN_CAR_X,
    getValue: ({ positionCm }) => Math.min(positionCm, getSensorX(hasArm)),
    getSlope: () => -1,
  };
  return (
    <>
      <Picture image={IMAGES.backdrop} />
      {hasArm && <Picture image={IMAGES.sensorPost} />}
      <GateSprite image={IMAGES.redLight} getPose={({ redLevel }) => getLightPose(redLevel)} />
      <GateSprite image={IMAGES.greenLight} getPose={({ greenLevel }) => getLightPose(greenLevel)} />
      <Car<'gate'> body="yellowBody" roadY={244} getX={getCarX} isBraking={({ positionCm }) => positionCm === 0} />
      <GateSprite
        image={hasArm ? IMAGES.postBeam : IMAGES.wallBeam}
        getPose={() => (hasArm ? { x: 120, y: 152 } : { x: 329, y: 222 })}
      />
      {hasArm && (
        <>
          <Picture image={IMAGES.barrier} />
          <GateSprite image={IMAGES.arm} getPose={({ armDegrees }) => ({ x: 219, y: 213, angleDegrees: armDegrees })} />
        </>
      )}
      <Bubble<'gate'>
        getPose={() => (hasArm ? { x: POST_X, y: 112 } : { x: 312, y: 170 })}
        getText={({ distanceCm }) => `${distanceCm} cm`}
      />
      <DragHandle
        axes={[carAxis]}
        width={104}
        height={96}
        getCenter={(state) => ({ x: Math.max(22, getCarX(state) - 47), y: 226 })}
      >
        <DragIndicator direction="x" className="mt-auto self-center" />
      </DragHandle>
    </>
  );
}
