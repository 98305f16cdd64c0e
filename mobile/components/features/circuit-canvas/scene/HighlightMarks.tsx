import { createPinId } from '@blinkbench/engine/circuit';
import {
  expandRect,
  getOutlineBounds,
  isBoardType,
  listPinNames,
  listStripRects,
  locatePin,
  type SchematicLayout,
} from '@blinkbench/engine/layout';
import { useTheme } from '@blinkbench/mobile/src/theme';
import { Fragment, type ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { Stroke } from '../drawings/primitives';
import { HIGHLIGHT_STYLES } from '../highlight-styles';
import type { CanvasHighlight } from '../types';
import { Scene } from './Scene';

const STRIP_RADIUS = 4.5;
const OUTLINE_MARGIN = 6;

/** Outlines parts, wires and pins, and lights the breadboard strips that they touch. */
export function HighlightMarks({
  layout,
  highlight,
}: {
  layout: SchematicLayout;
  highlight: CanvasHighlight;
}): ReactElement {
  const { colors } = useTheme();
  const { schematic, routes } = layout;
  const { tone, componentIds = [], pinIds = [], wireIds = [] } = highlight;
  const color = colors[HIGHLIGHT_STYLES[tone].markColor];
  // A board on a faulty path is not at fault, and its outline would drown the others.
  const components = schematic.components.filter(
    ({ id, type }) => id === componentIds[0] || (componentIds.includes(id) && !isBoardType(type)),
  );
  const wires = schematic.wires.filter(({ id }) => wireIds.includes(id));
  const legPinIds = components
    .filter(({ type }) => !isBoardType(type))
    .flatMap((component) => listPinNames(component).map((pinName) => createPinId(component.id, pinName)));
  const wirePinIds = wires.flatMap((wire) => [wire.fromPin, wire.toPin]);
  // On a path, the outlines and the wires already show their own pins.
  const markedPins = pinIds
    .filter((id) => pinIds.length === 1 || !(legPinIds.includes(id) || wirePinIds.includes(id)))
    .flatMap((id) => locatePin(schematic, id) ?? []);

  return (
    <>
      {listStripRects(schematic, [...pinIds, ...legPinIds, ...wirePinIds]).map((rect, index) => (
        <Rect
          key={index}
          {...expandRect(rect, STRIP_RADIUS)}
          rx={STRIP_RADIUS}
          fill={color}
          fillOpacity={0.25}
          stroke={color}
          strokeWidth={0.8}
        />
      ))}
      {wires.map(({ id }) => (
        <Stroke key={id} d={routes.get(id)?.pathData} stroke={color} strokeOpacity={0.4} strokeWidth={12} />
      ))}
      <Scene layout={layout} components={[]} wires={wires} />
      {components.map((component) => (
        <Rect
          key={component.id}
          {...expandRect(getOutlineBounds(component), OUTLINE_MARGIN)}
          rx={8}
          fill={color}
          fillOpacity={0.08}
          stroke={color}
          strokeWidth={2}
          strokeDasharray={tone === 'probe' ? [4, 3] : undefined}
        />
      ))}
      {markedPins.map(({ position: { x, y } }, index) => (
        <Fragment key={index}>
          <Circle cx={x} cy={y} r={10} fill={color} fillOpacity={0.35} />
          <Circle cx={x} cy={y} r={5} fill={color} stroke={colors.white} strokeWidth={1.8} />
        </Fragment>
      ))}
    </>
  );
}
