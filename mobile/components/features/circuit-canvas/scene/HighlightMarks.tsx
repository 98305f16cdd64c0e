import { createPinId, type Point } from '@blinkbench/engine/circuit';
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
import type { CanvasHighlight, HighlightTone } from '../types';
import { Wires } from './Wires';

const STRIP_RADIUS = 4.5;
const OUTLINE_MARGIN = 6;

/** A warning triangle, which distinguishes a problem's outline from a selection's without its colour. */
function ProblemBadge({ x, y, tone }: Point & { tone: HighlightTone }): ReactElement {
  const { colors } = useTheme();
  const { bubbleColor, inkColor } = HIGHLIGHT_STYLES[tone];
  return (
    <>
      <Stroke d={`M${x} ${y - 7}l7 12h-14z`} fill={colors[bubbleColor]} stroke={colors[bubbleColor]} strokeWidth={4} />
      <Stroke d={`M${x} ${y - 3.5}v4m0 3.2v.01`} stroke={colors[inkColor]} strokeWidth={2} />
    </>
  );
}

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
  const { markColor, isProblem } = HIGHLIGHT_STYLES[tone];
  const color = colors[markColor];
  // A board on a faulty path is not at fault, and its outline would obscure the others.
  const components = schematic.components.filter(
    ({ id, type }) =>
      id === componentIds[0] || (componentIds.includes(id) && (tone === 'selection' || !isBoardType(type))),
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
      {wires.length > 0 && <Wires layout={layout} wires={wires} />}
      {components.map((component) => {
        const outline = expandRect(getOutlineBounds(component), OUTLINE_MARGIN);
        return (
          <Fragment key={component.id}>
            <Rect
              {...outline}
              rx={8}
              fill={color}
              fillOpacity={0.08}
              stroke={color}
              strokeWidth={2}
              strokeDasharray={tone === 'probe' ? [4, 3] : undefined}
            />
            {isProblem && (
              <ProblemBadge
                x={outline.x + outline.width + OUTLINE_MARGIN / 2}
                y={outline.y + outline.height / 2}
                tone={tone}
              />
            )}
          </Fragment>
        );
      })}
      {markedPins.map(({ position: { x, y } }, index) => (
        <Fragment key={index}>
          <Circle cx={x} cy={y} r={10} fill={color} fillOpacity={0.35} />
          <Circle cx={x} cy={y} r={5} fill={color} stroke={colors.white} strokeWidth={1.8} />
        </Fragment>
      ))}
    </>
  );
}
