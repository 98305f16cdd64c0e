import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useEffect, type KeyboardEvent, type MouseEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { ButtonId } from '../layouts/controls';
import { ButtonFace } from './ButtonFaces';
import { usePad } from './pad-context';

const ACTIVATION_KEYS = ['Enter', ' '];

/** A button that reports press and release. It uses a gesture because only one Pressable can be held at a time. */
export function PadButton({ id }: { id: ButtonId }): ReactElement {
  const { t } = useTranslation('control');
  const { input, commands, cellSize, isDisabled } = usePad();
  const isHeld = useStore(input.store, ({ heldButtons }) => heldButtons.some((button) => button.id === id));

  const gesture = Gesture.Pan()
    .enabled(!isDisabled)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(() => {
      input.pressButton(id);
      playLightHaptic();
    })
    .onFinalize(() => input.releaseButton(id));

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
        className="rounded-panel web:cursor-pointer"
        style={{ width: cellSize, height: cellSize }}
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
        <ButtonFace id={id} isHeld={isHeld} />
      </View>
    </GestureDetector>
  );
}
