import { getComponentBounds, type Component } from '@blinkbench/engine/circuit';
import { sortByDrawOrder } from '@blinkbench/engine/layout';
import { memo, useMemo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { LiveCircuit } from '../types';
import { usePartState } from '../usePartState';
import { usePartText, type PartText } from '../usePartText';
import { getRectStyle } from './control-props';
import { KnobControl } from './KnobControl';
import { PushButtonControl } from './PushButtonControl';

interface SharedProps {
  live?: LiveCircuit;
  /** Called when a keyboard or a screen reader activates a part. */
  onActivate?: (componentId: string) => void;
}

const PartControl = memo(function PartControl({
  component,
  partText,
  live,
  onActivate,
}: SharedProps & { component: Component; partText: PartText }): ReactElement {
  const name = useMemo(() => partText.formatName(component), [partText, component]);
  const stateText = usePartState(live, component.id, partText.formatState);
  const label = stateText ? `${name}, ${stateText}` : name;
  if (live && component.type === 'pushButton') return <PushButtonControl {...{ component, live, label }} />;
  if (live && component.type === 'potentiometer') return <KnobControl {...{ component, live, label }} />;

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
});

/** Invisible views over the parts, which give each one its accessible name and make the live ones operable. */
export const PartControls = memo(function PartControls({
  components,
  ...sharedProps
}: SharedProps & { components: readonly Component[] }): ReactElement[] {
  const partText = usePartText();
  return sortByDrawOrder(components).map((component) => (
    <PartControl key={component.id} component={component} partText={partText} {...sharedProps} />
  ));
});
