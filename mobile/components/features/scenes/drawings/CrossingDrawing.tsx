import { NEXT_PEDESTRIAN_PROGRESS, type SceneState } from '@blinkbench/engine/scenes';
import type { ReactElement } from 'react';

import { CROSSING_IMAGES as IMAGES } from '../artwork/crossing';
import { SceneButton } from '../stage/SceneButton';
import { getLightPose, getOscillation, Picture, Sprite } from '../stage/Sprite';
import { useSceneReadout } from '../stage/stage-context';
import { Car } from './Car';

const CrossingSprite = Sprite<'crossing'>;

const LIGHT_NAMES = ['carRed', 'carYellow', 'carGreen', 'walkRed', 'walkGreen'] as const;
const BUTTON_POINT = { x: 292, y: 145 };
/** From this progress on, the pedestrian is nearer than the car. */
const FOREGROUND_PROGRESS = 0.68;

function getPedestrianPose(
  { pedestrianProgress: progress }: SceneState<'crossing'>,
  isForeground: boolean,
): Record<string, number> {
  const scale = 1 + 0.2 * progress;
  const opacity = Math.min(1, (NEXT_PEDESTRIAN_PROGRESS - progress) / (NEXT_PEDESTRIAN_PROGRESS - 1));
  return {
    x: 232,
    y: 177 + 110 * progress,
    scaleX: scale,
    scaleY: scale,
    opacity: progress >= FOREGROUND_PROGRESS === isForeground ? opacity : 0,
  };
}

function Pedestrian({ isForeground }: { isForeground: boolean }): ReactElement {
  return (
    <CrossingSprite getPose={(state) => getPedestrianPose(state, isForeground)}>
      {[-1, 1].map((side) => (
        <CrossingSprite
          key={side}
          image={IMAGES.leg}
          getPose={({ pedestrianProgress }, animationMs) => ({
            x: 4.5 * side,
            y: -21,
            scaleX: side,
            scaleY: pedestrianProgress > 0 ? 1 - 0.25 * Math.max(0, side * getOscillation(animationMs, 500)) : 1,
          })}
        />
      ))}
      <Picture image={IMAGES.pedestrian} />
    </CrossingSprite>
  );
}

export function CrossingDrawing(): ReactElement {
  const hasButton = useSceneReadout<'crossing', boolean>((state) => state.hasButton);
  return (
    <>
      <Picture image={IMAGES.backdrop} />
      {LIGHT_NAMES.map((name) => (
        <CrossingSprite key={name} image={IMAGES[name]} getPose={(state) => getLightPose(state[`${name}Level`])} />
      ))}
      <CrossingSprite
        image={IMAGES.buttonLight}
        getPose={({ hasButton, isPedestrianWaiting }) => ({ opacity: Number(hasButton && isPedestrianWaiting) })}
      />
      <CrossingSprite
        image={IMAGES.button}
        getPose={({ pressed }) => ({ ...BUTTON_POINT, scaleX: 1 - 0.2 * pressed, scaleY: 1 - 0.2 * pressed })}
      />
      <Pedestrian isForeground={false} />
      <Car<'crossing'>
        body="blueBody"
        roadY={252}
        getX={({ carX }) => carX}
        isBraking={({ isCarWaiting }) => isCarWaiting}
      />
      <Pedestrian isForeground />
      {hasButton && <SceneButton roleName="button" {...BUTTON_POINT} />}
    </>
  );
}
