import type { Component } from '@blinkbench/engine/circuit';
import { expandRect, getOutlineBounds, type SchematicLayout } from '@blinkbench/engine/layout';
import { Icon, Text } from '@blinkbench/mobile/components/ui';
import { useTheme } from '@blinkbench/mobile/src/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { HIGHLIGHT_STYLES } from '../highlight-styles';
import type { CanvasHighlight, LiveCircuit } from '../types';
import { usePartReadout } from '../usePartState';
import { usePartText } from '../usePartText';
import { getHighlightAnchor } from '../viewport/framing';
import { CanvasBubble, type BubbleViewProps } from './CanvasBubble';
import { shouldPlaceBubbleBelow } from './pin-bubble';
import { listReadouts } from './readouts';

/** Clears the highlight's outline, in canvas units. */
const ANCHOR_MARGIN = 7;

interface ReadoutProps {
  component: Component;
  live: LiveCircuit;
}

function ReadoutText({ component, live }: ReadoutProps): string | undefined {
  return usePartReadout(live, component.id, usePartText().formatReadout);
}

function ReadoutBubble({
  component,
  live,
  ...bubbleProps
}: BubbleViewProps & ReadoutProps & { isBelow: boolean }): ReactElement | null {
  const { formatReadout } = usePartText();
  const isShown = usePartReadout(live, component.id, (state) => formatReadout(state) !== undefined);
  if (!isShown) return null;
  return (
    <CanvasBubble anchor={getOutlineBounds(component)} color="codeRaised" isSecondary {...bubbleProps}>
      <Text variant="mono" aria-hidden className="px-2.5 py-1 font-mono-bold text-caption text-white">
        <ReadoutText component={component} live={live} />
      </Text>
    </CanvasBubble>
  );
}

function HighlightBubble({
  layout,
  highlight,
  ...viewProps
}: BubbleViewProps & { layout: SchematicLayout; highlight: CanvasHighlight }): ReactElement | null {
  const { colors } = useTheme();
  const anchor = getHighlightAnchor(layout, highlight);
  const { bubbleColor, inkColor, isProblem } = HIGHLIGHT_STYLES[highlight.tone];
  if (!anchor || !highlight.label) return null;
  // A selection has a label only at a pin.
  const isBelow = highlight.tone === 'selection' && shouldPlaceBubbleBelow(layout.schematic.components, anchor);
  return (
    <CanvasBubble anchor={expandRect(anchor, ANCHOR_MARGIN)} color={bubbleColor} isBelow={isBelow} {...viewProps}>
      <View className="flex-row items-center gap-1.5 px-3 py-1.5">
        {isProblem && <Icon name="alert-triangle" size={15} color={inkColor} />}
        <Text variant="label" className="shrink" style={{ color: colors[inkColor] }}>
          {highlight.label}
        </Text>
      </View>
    </CanvasBubble>
  );
}

interface BubblesProps extends BubbleViewProps {
  layout: SchematicLayout;
  highlight?: CanvasHighlight;
  live?: LiveCircuit;
}

/** The values of live parts, and the highlight's label. A probe's label is large, and replaces the values. */
export function Bubbles({ layout, highlight, live, ...viewProps }: BubblesProps): ReactElement {
  const labelledId = highlight?.label ? highlight.componentIds?.[0] : undefined;
  return (
    <>
      {live &&
        highlight?.tone !== 'probe' &&
        listReadouts(layout.schematic.components)
          .filter(({ component }) => component.id !== labelledId)
          .map((readout) => <ReadoutBubble key={readout.component.id} {...readout} live={live} {...viewProps} />)}
      {highlight && <HighlightBubble layout={layout} highlight={highlight} {...viewProps} />}
    </>
  );
}
