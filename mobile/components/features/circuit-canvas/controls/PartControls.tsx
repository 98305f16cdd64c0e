import { getComponentBounds, type Component } from '@blinkbench/engine/circuit';
import { sortByDrawOrder } from '@blinkbench/engine/layout';
import { useRef, type ReactElement, type Ref } from 'react';
import { Pressable, View } from 'react-native';

import type { LiveCircuit } from '../types';
import { usePartState, usePartStateListener } from '../usePartState';
import { usePartText, type PartText } from '../usePartText';
import { setViewLabel } from '../view-updates';
import { getRectStyle } from './control-props';
import { KnobControl } from './KnobControl';
import { PushButtonControl } from './PushButtonControl';

interface SharedProps {
  live?: LiveCircuit;
  /** Called when a keyboard or a screen reader activates a part. */
  onActivate?: (componentId: string) => void;
}

interface PartControlProps extends SharedProps {
  component: Component;
  partText: PartText;
}

interface PartTargetProps extends Pick<PartControlProps, 'component' | 'onActivate'> {
  name: string;
  ref: Ref<View>;
}

function PartTarget({ component, name, onActivate, ref }: PartTargetProps): ReactElement {
  // Touches go to the canvas's gestures, which find the nearest pin or part.
  const style = { ...getRectStyle(getComponentBounds(component)), pointerEvents: 'none' } as const;
  if (!onActivate) return <View ref={ref} accessible role="img" aria-label={name} style={style} />;
  const activatePart = (): void => onActivate(component.id);
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={name}
      style={style}
      onPress={activatePart}
      onAccessibilityTap={activatePart}
    />
  );
}

function formatLabel(name: string, stateText?: string): string {
  return stateText ? `${name}, ${stateText}` : name;
}

function LabelledPart({ component, partText, live, onActivate }: PartControlProps): ReactElement {
  const viewRef = useRef<View>(null);
  const name = partText.formatName(component);
  const showState = (stateText?: string): void => setViewLabel(viewRef.current, formatLabel(name, stateText));
  usePartStateListener(live, component.id, partText.formatState, showState);
  return <PartTarget ref={viewRef} component={component} name={name} onActivate={onActivate} />;
}

function OperablePart({ component, partText, live }: PartControlProps & { live: LiveCircuit }): ReactElement {
  const label = formatLabel(partText.formatName(component), usePartState(live, component.id, partText.formatState));
  const Control = component.type === 'pushButton' ? PushButtonControl : KnobControl;
  return <Control component={component} live={live} label={label} />;
}

/** Invisible views over the parts, which give each one its accessible name and make the live ones operable. */
export function PartControls({
  components,
  live,
  onActivate,
}: SharedProps & { components: readonly Component[] }): ReactElement {
  const partText = usePartText();
  const controls = sortByDrawOrder(components).map((component) =>
    live && (component.type === 'pushButton' || component.type === 'potentiometer') ? (
      <OperablePart key={component.id} component={component} partText={partText} live={live} />
    ) : (
      <LabelledPart key={component.id} component={component} partText={partText} live={live} onActivate={onActivate} />
    ),
  );
  // A browser skips a transparent subtree in each frame. Only a focus ring ever shows here.
  return (
    <View pointerEvents="box-none" className="absolute inset-0 web:opacity-0 web:focus-within:opacity-100">
      {controls}
    </View>
  );
}
