import { browserWindow, getDomElement } from '@blinkbench/mobile/src/lib/browser';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { ButtonId } from '../layouts/controls';
import { useLayouts } from '../layouts/useLayouts';
import { PadInput, type SendLine } from './pad-input';

const BUTTON_ID_BY_KEY: Record<string, ButtonId | undefined> = {
  arrowup: 'up',
  arrowdown: 'down',
  arrowleft: 'left',
  arrowright: 'right',
  a: 'buttonA',
  b: 'buttonB',
  c: 'buttonC',
  d: 'buttonD',
};

function listenToKeyboard(window: Window, input: PadInput, signal: AbortSignal): void {
  function handleKey(event: KeyboardEvent): void {
    // Autofill dispatches key events that have no key.
    const id = BUTTON_ID_BY_KEY[event.key?.toLowerCase()];
    if (!id) return;
    if (event.type === 'keyup') return input.releaseButton(id);
    const isForOtherControl = getDomElement(event.target)?.closest(
      'input, textarea, [role=slider], [role=log], [aria-modal]',
    );
    if (isForOtherControl || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    if (!event.repeat) input.pressButton(id);
  }

  window.addEventListener('keydown', handleKey, { signal, capture: true });
  window.addEventListener('keyup', handleKey, { signal, capture: true });
  window.addEventListener('blur', () => input.releaseAllButtons(), { signal });
}

/** Returns the input of a pad with the selected layout. Held buttons are released whenever the user leaves the pad. */
export function usePadInput(sendLine: SendLine, isEnabled = true): PadInput {
  const { selectedLayout } = useLayouts();
  const getBindings = useLatestCallback(() => selectedLayout);
  const sendLatestLine = useLatestCallback(sendLine);
  const [input] = useState(() => new PadInput(getBindings, sendLatestLine));
  const isActive = useIsFocused() && isEnabled;

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const subscription = AppState.addEventListener('change', () => input.releaseAllButtons());
    if (browserWindow) listenToKeyboard(browserWindow, input, controller.signal);
    return () => {
      controller.abort();
      subscription.remove();
      input.releaseAllButtons();
    };
  }, [input, isActive]);

  return input;
}
