import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { frameCircuit, isTallPanelOpen, revealFocus, type Framing } from './framing';
import { ViewportController } from './viewport-controller';

/** The two wiring panels differ by less than this, and the view must not bounce between them. */
const MIN_PANEL_CHANGE_PX = 40;

/** Creates the viewport, fitted to the circuit, and moves it when a change of `framing` would hide something. */
export function useViewportController(framing: Framing): ViewportController {
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(
    () => new ViewportController(revealFocus(frameCircuit(framing), null, framing, false), isMotionReduced),
  );
  // `isDisplaced` records that a panel moved the view, which is then framed again once the panel has gone.
  const historyRef = useRef({ previous: framing, isDisplaced: false });

  useEffect(() => {
    const { previous, isDisplaced } = historyRef.current;
    if (previous === framing) return;
    const { isUserAdjusted, target } = controller;
    const hasPanelShrunk = previous.bottomInset - framing.bottomInset > MIN_PANEL_CHANGE_PX;
    const hasPanelClosed =
      (hasPanelShrunk && (isTallPanelOpen(previous) || framing.bottomInset === 0)) ||
      (Boolean(previous.rightInset) && !framing.rightInset);
    const canMoveBack = isDisplaced && hasPanelClosed;
    const hasPanel = framing.bottomInset > 0 || Boolean(framing.rightInset);
    const hasPaneChanged = framing.isLive && framing.bottomInset !== previous.bottomInset;
    const hasModeChanged = framing.size !== previous.size || framing.isLive !== previous.isLive || framing.isFigure;
    const shouldReframe = !isUserAdjusted && (hasModeChanged || hasPaneChanged || canMoveBack);
    const viewport = revealFocus(shouldReframe ? frameCircuit(framing) : target, previous, framing, isUserAdjusted);
    const hasNewParts = framing.layout.schematic.components.length > previous.layout.schematic.components.length;
    historyRef.current = {
      previous: framing,
      isDisplaced: hasPanel && (isDisplaced || hasNewParts || viewport !== target),
    };
    controller.animateTo(viewport);
  }, [controller, framing]);

  useEffect(() => () => controller.stopTransition(), [controller]);

  return controller;
}
