import { getComponentBounds, transformRect, type Component } from '@blinkbench/engine/circuit';
import { sortByDrawOrder } from '@blinkbench/engine/layout';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { getPartDrawing } from '../drawings/part-drawings';
import { listOperableInputs } from '../inputs/part-inputs';
import type { LiveCircuit } from '../types';
import { usePartReadout } from '../usePartState';
import { usePartText, type PartText } from '../usePartText';
import { isolatePointers } from '../viewport/browser-input';
import { ButtonControl } from './ButtonControl';
import { getRectStyle } from './control-props';
import { DialControl } from './DialControl';
import { KnobControl } from './KnobControl';
import { StickControl } from './StickControl';

const CONTROLS = { button: ButtonControl, knob: KnobControl, dial: DialControl, stick: StickControl };

interface SharedProps {
  live?: LiveCircuit;
  /** Called when a keyboard or a screen reader activates a part. */
  onActivate?: (componentId: string) => void;
}

interface PartProps extends SharedProps {
  component: Component;
}

function PartTarget({ component, label, onActivate }: PartProps & { label: string }): ReactElement {
  // Touches go to the canvas's gestures, which find the nearest pin or part.
  const style = { ...getRectStyle(getComponentBounds(component)), pointerEvents: 'none' } as const;
  if (!onActivate) return <View accessible role="img" aria-label={label} style={style} />;
  const activatePart = (): void => onActivate(component.id);
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={style}
      onPress={activatePart}
      onAccessibilityTap={activatePart}
    />
  );
}

function LabelledPart({ component, partText, live, onActivate }: PartProps & { partText: PartText }): ReactElement {
  const stateText = usePartReadout(live, component.id, partText.formatState);
  const label = [component.label, partText.formatKind(component), stateText].filter(Boolean).join(', ');
  const target = <PartTarget component={component} label={label} onActivate={onActivate} />;
  const { control } = getPartDrawing(component);
  if (!live || !control) return target;
  const Control = CONTROLS[control.kind];
  // A control for several inputs takes only touches. Activating its part opens a field for each input.
  return (
    <>
      {listOperableInputs(component).length > 1 && target}
      <Control
        component={component}
        live={live}
        label={label}
        style={getRectStyle(transformRect(component, control.rect))}
      />
    </>
  );
}

/** Invisible views over the parts, which give each one its accessible name and make the live ones operable. */
export function PartControls({
  components,
  live,
  onActivate,
}: SharedProps & { components: readonly Component[] }): ReactElement {
  const partText = usePartText();
  // A browser skips a transparent subtree in each frame. Only a focus ring ever shows here.
  return (
    <View
      ref={isolatePointers}
      pointerEvents="box-none"
      className="absolute inset-0 web:opacity-0 web:focus-within:opacity-100"
    >
      {sortByDrawOrder(components).map((component) => (
        <LabelledPart
          key={component.id}
          component={component}
          partText={partText}
          live={live}
          onActivate={onActivate}
        />
      ))}
    </View>
  );
}
