import type { Point, Size } from '@blinkbench/engine/circuit';
import type { SceneState, SceneType } from '@blinkbench/engine/scenes';
import { clampNumber } from '@blinkbench/engine/utilities';
import { createDragGesture } from '@blinkbench/mobile/components/features/circuit-canvas';
import { getAdjustableProps, Icon } from '@blinkbench/mobile/components/ui';
import { suppressDragDefaults } from '@blinkbench/mobile/src/lib/drag-defaults';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';

import { Sprite } from './Sprite';
import { useSceneReadout, useStage, type Stage } from './stage-context';

const MIN_TARGET_SIZE = 44;

/** One input of the scene, and the direction in which a drag changes it. */
export interface DragAxis<Type extends SceneType> {
  input: string;
  /** The accessible name. */
  label: string;
  direction: keyof Point;
  min: number;
  max: number;
  getValue: (state: SceneState<Type>) => number;
  /** The change of the value for each unit of the stage, given the state at the start of the drag. */
  getSlope: (state: SceneState<Type>) => number;
}

interface DragHandleProps<Type extends SceneType> extends PropsWithChildren, Size {
  axes: DragAxis<Type>[];
  getCenter: (state: SceneState<Type>) => Point;
}

function createHandleGesture<Type extends SceneType>(
  getProps: () => Stage<Type> & { axes: DragAxis<Type>[] },
): LongPressGesture {
  const drag: { startState?: SceneState<Type>; inputs: Record<string, number> } = { inputs: {} };
  return createDragGesture({
    onStart() {
      drag.startState = getProps().store.getState().state;
    },
    onMove(point, startPoint) {
      const { axes, scale, actions } = getProps();
      const { startState } = drag;
      if (!startState) return;
      drag.inputs = {};
      for (const { input, direction, min, max, getValue, getSlope } of axes) {
        const change = ((point[direction] - startPoint[direction]) / scale) * getSlope(startState);
        drag.inputs[input] = clampNumber(Math.round(getValue(startState) + change), min, max);
      }
      actions?.setInputs(drag.inputs);
    },
    onEnd(isTap) {
      if (!isTap) getProps().actions?.commitInputs(drag.inputs);
    },
  });
}

/** Makes one axis a slider for screen readers and keyboards. */
function AxisAdjuster<Type extends SceneType>({ input, label, min, max, getValue }: DragAxis<Type>): ReactElement {
  const { actions } = useStage();
  const value = useSceneReadout((state: SceneState<Type>) => clampNumber(Math.round(getValue(state)), min, max));
  function changeValue(newValue: number): void {
    actions?.setInputs({ [input]: newValue });
    actions?.commitInputs({ [input]: newValue });
  }
  return (
    <View
      {...getAdjustableProps({ label, value, min, max, keyStep: 5, onChange: changeValue })}
      className="absolute inset-0 rounded-panel"
    />
  );
}

/** An invisible area by which the learner drags something in the scene. */
export function DragHandle<Type extends SceneType>({
  axes,
  getCenter,
  children,
  ...size
}: DragHandleProps<Type>): ReactElement | null {
  const stage = useStage<Type>();
  const getProps = useLatestCallback(() => ({ ...stage, axes }));
  const [gesture] = useState(() => createHandleGesture(getProps));
  if (!stage.actions) return null;
  const width = Math.max(MIN_TARGET_SIZE, size.width * stage.scale);
  const height = Math.max(MIN_TARGET_SIZE, size.height * stage.scale);
  return (
    <Sprite getPose={getCenter} style={{ left: -width / 2, top: -height / 2, width, height }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View ref={suppressDragDefaults} className="flex-1 web:cursor-grab">
            {children}
            {axes.map((axis) => (
              <AxisAdjuster key={axis.input} {...axis} />
            ))}
          </View>
        </View>
      </GestureDetector>
    </Sprite>
  );
}

/** Shows the directions in which a handle moves. `className` places it within the handle. */
export function DragIndicator({ direction, className }: { direction: keyof Point; className: string }): ReactElement {
  const isHorizontal = direction === 'x';
  return (
    <View
      aria-hidden
      className={`rounded-full border-2 border-accent-deep bg-white p-px web:will-change-transform ${isHorizontal ? 'flex-row' : ''} ${className}`}
    >
      <Icon name={isHorizontal ? 'chevron-left' : 'chevron-up'} size={15} color="primary" />
      <Icon name={isHorizontal ? 'chevron-right' : 'chevron-down'} size={15} color="primary" />
    </View>
  );
}
