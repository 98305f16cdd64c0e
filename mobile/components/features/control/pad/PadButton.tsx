import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useEffect, useMemo, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { ButtonId } from '../layouts/controls';
import { usePad } from './pad-context';

const ACTIVATION_KEYS = ['Enter', ' '];

interface PadButtonProps {
  id: ButtonId;
  /** The button's cell in its cluster. */
  column: number;
  row: number;
  renderFace: (isHeld: boolean) => ReactElement;
}

/** A button that reports press and release. It uses a gesture because only one Pressable can be held at a time. */
export function PadButton({ id, column, row, renderFace }: PadButtonProps): ReactElement {
  const { t } = useTranslation('control');
  const { input, commands, cellSize, isDisabled } = usePad();
  const isHeld = useStore(input.store, ({ heldButtons }) => heldButtons.some((button) => button.id === id));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(!isDisabled)
        .minDistance(0)
        .runOnJS(true)
        .onBegin(() => {
          input.pressButton(id);
          playLightHaptic();
        })
        .onFinalize(() => input.releaseButton(id)),
    [id, input, isDisabled],
  );

  // A rotation remounts the button, and its gesture then never finalizes.
  useEffect(() => () => input.releaseButton(id), [id, input]);

  function tapButton(): void {
    if (isDisabled) return;
    input.pressButton(id);
    input.releaseButton(id);
  }

  function handleKey(event: KeyboardEvent): void {
    if (!ACTIVATION_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (event.type === 'keydown') input.pressButton(id);
    else input.releaseButton(id);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        aria-label={t(`controls.${id}`)}
        aria-disabled={isDisabled}
        className="absolute rounded-panel web:cursor-pointer"
        style={{ left: column * cellSize, top: row * cellSize, width: cellSize, height: cellSize }}
        {...Platform.select<object>({
          web: {
            onKeyDown: handleKey,
            onKeyUp: handleKey,
            // A click that no pointer caused comes from assistive technology.
            onClick: ({ detail }: MouseEvent) => detail === 0 && tapButton(),
          },
          default: {
            accessibilityHint: commands[id] ? t('controls.hint', { command: commands[id] }) : undefined,
            accessibilityActions: [{ name: 'activate' }],
            onAccessibilityAction: tapButton,
          },
        })}
      >
        {renderFace(isHeld)}
      </View>
    </GestureDetector>
  );
}
