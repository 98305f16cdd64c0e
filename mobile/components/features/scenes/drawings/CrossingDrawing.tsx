import { NEXT_PEDESTRIAN_PROGRESS, type SceneState } from '@blinkbench/engine/scenes';
import { HoldControl } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CROSSING_IMAGES as IMAGES } from '../artwork/crossing';
import { Bubble } from '../stage/Bubble';
import { getLightPose, getOscillation, Picture, Sprite } from '../stage/Sprite';
import { useStage } from '../stage/stage-context';
import { Car } from './Car';

const CrossingSprite = Sprite<'crossing'>;

const LIGHT_NAMES = ['carRed', 'carYellow', 'carGreen', 'walkRed', 'walkGreen'] as const;
const BUTTON_POINT = { x: 292, y: 145 };
/** From this progress on, the pedestrian is nearer than the car. */
const FOREGROUND_PROGRESS = 0.68;

function getPedestrianPose({ pedestrianProgress: progress }: SceneState<'crossing'>, isForeground: boolean): Record<string, number> {
  const scale = 1 + 0.2 * progress;
  const opacity = Math.min(1, (NEXT_PEDESTRIAN_PROGRESS - progress) / (NEXT_PEDESTRIAN_PROGRESS - 1));
  return { x: 232, y: 177 + 110 * progress, scaleX: scale, scaleY: scale, opacity: progress >= FOREGROUND_PROGRESS === isForeground ? opacity : 0 };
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

function CrossingButton(): ReactElement | null {
  const { t } = useTranslation('scenes');
  const { store, scale, actions } = useStage<'crossing'>();
  const isEnabled = useStore(store, ({ isLive, state }) => isLive && state.hasButton);
  if (!isEnabled) return null;
  return (
    <>
      <Bubble<'crossing'> getPose={() => ({ x: 306, y: 190 })} getText={() => t('handles.tap')} />
      <HoldControl
        aria-label={t('handles.crossingButton')}
        className="absolute -ml-6 -mt-6 h-12 w-12 rounded-full border-[3px] border-accent web:cursor-pointer"
        style={{ left: BUTTON_POINT.x * scale, top: BUTTON_POINT.y * scale }}
        onHeldChange={(isHeld) => actions?.setButtonHeld('button', isHeld)}
      />
    </>
  );
}

export function CrossingDrawing(): ReactElement {
  return (
    <>
      <Picture image={IMAGES.backdrop} />
      {LIGHT_NAMES.map((name) => (
        <CrossingSprite key={name} image={IMAGES[name]} getPose={(state) => getLightPose(state[`${name}Level`])} />
      ))}
      <CrossingSprite image={IMAGES.buttonLight} getPose={({ hasButton, isPedestrianWaiting }) => ({ opacity: Number(hasButton && isPedestrianWaiting) })} />
      <CrossingSprite image={IMAGES.button} getPose={({ pressed }) => ({ ...BUTTON_POINT, scaleX: 1 - 0.2 * pressed, scaleY: 1 - 0.2 * pressed })} />
      <Pedestrian isForeground={false} />
      <Car<'crossing'> body="blueBody" roadY={252} getX={({ carX }) => carX} isBraking={({ isCarWaiting }) => isCarWaiting} />
      <Pedestrian isForeground />
      <CrossingButton />
    </>
  );
}
