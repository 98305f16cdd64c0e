import { transformPoint, type Component } from '@blinkbench/engine/circuit';
import { expandRect } from '@blinkbench/engine/layout';
import { useRef, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

import { getRectStyle } from '../controls/control-props';
import type { LiveCircuit } from '../types';
import { usePartStateListener } from '../usePartState';
import { setViewOpacity } from '../view-updates';
import { LIGHT_STYLES, RAY_ANGLE_DEGREES } from './light-styles';
import { listPartLights, type PartLight } from './part-lights';

/** Chromium rebuilds its layers whenever an opacity reaches or leaves 1. */
const MAX_OPACITY = 0.999;

interface LightProps {
  component: Component;
  light: PartLight;
}

function Glow({ component, light, ref }: LightProps & { ref: Ref<View> }): ReactElement {
  const { center, radius, color, hasLens } = light;
  const styles = LIGHT_STYLES[color];
  const rect = expandRect({ ...transformPoint(component, center), width: 0, height: 0 }, radius);
  const transform = [{ rotate: `${(component.props.rotation ?? 0) + RAY_ANGLE_DEGREES}deg` }];
  return (
    <View ref={ref} style={[hasLens ? styles.glowWithRays : styles.glow, getRectStyle(rect), { transform }]}>
      {hasLens && <View style={styles.lens} />}
    </View>
  );
}

function Light({ component, light, live }: LightProps & { live?: LiveCircuit }): ReactElement {
  const viewRef = useRef<View>(null);
  // Perceived brightness grows about as the square root of the current.
  const showBrightness = (brightness: number = 0): void =>
    setViewOpacity(viewRef.current, Math.min(Math.sqrt(brightness), MAX_OPACITY));
  usePartStateListener(live, component.id, light.getBrightness, showBrightness);
  return <Glow ref={viewRef} component={component} light={light} />;
}

function ComponentLights({ component, live }: { component: Component; live?: LiveCircuit }): ReactElement[] {
  const lights = listPartLights(component);
  return lights.map((light, index) => <Light key={index} component={component} light={light} live={live} />);
}

/** The lights of a run. Each is a view of its own, so a blink redraws no SVG. */
export function Lights({ components, live }: { components: readonly Component[]; live?: LiveCircuit }): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute">
      {live && components.map((component) => <ComponentLights key={component.id} component={component} live={live} />)}
    </View>
  );
}
