import type { SceneState, SceneType } from '@blinkbench/engine/scenes';
import type { ReactElement } from 'react';

import { CAR_IMAGES } from '../artwork/car';
import { Sprite } from '../stage/Sprite';

const WHEEL_RADIUS = 12;
const WHEEL_XS = [-72, -24];

interface CarProps<Type extends SceneType> {
  body: 'yellowBody' | 'blueBody';
  roadY: number;
  /** Of the front bumper. */
  getX: (state: SceneState<Type>) => number;
  isBraking: (state: SceneState<Type>) => boolean;
}

export function Car<Type extends SceneType>({ body, roadY, getX, isBraking }: CarProps<Type>): ReactElement {
  return (
    <Sprite<Type> image={CAR_IMAGES[body]} getPose={(state) => ({ x: getX(state), y: roadY })}>
      <Sprite<Type> image={CAR_IMAGES.brakeLight} getPose={(state) => ({ opacity: Number(isBraking(state)) })} />
      {WHEEL_XS.map((x) => (
        <Sprite<Type>
          key={x}
          image={CAR_IMAGES.wheel}
          getPose={(state, animationMs) => ({
            x,
            y: -WHEEL_RADIUS,
            angleDegrees: animationMs && (180 * getX(state)) / (Math.PI * WHEEL_RADIUS),
          })}
        />
      ))}
    </Sprite>
  );
}
