import type { Point } from '@blinkbench/engine/circuit';
import { HoldControl } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Bubble } from './Bubble';
import { useStage } from './stage-context';

const BUBBLE_OFFSET_PX = 40;

/** A ring by which the learner holds the push button of `roleName` during a run. */
export function SceneButton({ roleName, x, y }: Point & { roleName: string }): ReactElement | null {
  const { t } = useTranslation('scenes');
  const { store, scale, actions } = useStage();
  const isLive = useStore(store, (state) => state.isLive);
  if (!isLive) return null;
  return (
    <>
      <Bubble getPose={() => ({ x, y: y + BUBBLE_OFFSET_PX / scale })} getText={() => t('handles.tap')} />
      <HoldControl
        aria-label={t(`roles.${roleName}`)}
        className="absolute -ml-6 -mt-6 h-12 w-12 rounded-full border-[3px] border-accent web:cursor-pointer"
        style={{ left: x * scale, top: y * scale }}
        onHeldChange={(isHeld) => actions?.setButtonHeld(roleName, isHeld)}
      />
    </>
  );
}
