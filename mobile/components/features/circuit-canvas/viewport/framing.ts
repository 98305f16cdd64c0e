import {
  findBoard,
  getComponentBounds,
  getPartDefinition,
  getPinPosition,
  type PartType,
  type Rect,
  type Size,
} from '@blinkbench/engine/circuit';
import {
  containsRect,
  convertToScreenRect,
  expandRect,
  fitViewport,
  getDistanceToRect,
  getElementBounds,
  getEnclosingRect,
  getFitScale,
  getOutlineBounds,
  isBoardType,
  revealBounds,
  type RoutedSchematic,
  type SchematicLayout,
  type Viewport,
} from '@blinkbench/engine/layout';

import { hasReadout } from '../controls/readouts';
import type { CanvasHighlight } from '../types';

const PADDING_PX = 16;
const MAX_FIT_SCALE = 1.6;
/** Below this scale, the view shows the relevant parts instead of the whole circuit. */
const MIN_LEGIBLE_SCALE = 0.62;
/** Below this scale, pins and holes are too close together to tap. */
const MIN_WIRING_SCALE = 0.9;
/** Cropping the circuit is worthwhile only if it magnifies the rest this much. */
const MIN_CROP_GAIN = 1.15;
/** A view at least this wide keeps the circuit clear of the zoom buttons at its left edge. */
const WIDE_VIEW_PX = 480;
const ZOOM_BUTTONS_WIDTH_PX = 48;
/** Clears the floating tools in a narrower view. The small right padding limits the loss of scale. */
const TOOLS_PADDING_PX = { left: 60, right: 4 };
/** The height of the wiring panel. A fitted circuit stays above it if it can, so wiring does not move the view. */
const SHORT_PANEL_HEIGHT_PX = 180;
/** It stays above the floating buttons in any case. */
const BUTTON_ROW_HEIGHT_PX = 44;
/** How much smaller a circuit may be drawn to stay above the wiring panel, once it is under `MIN_WIRING_SCALE`. */
const MIN_RESERVED_SCALE_RATIO = 0.93;
/** Space for a highlight's outline, and for the bubble above a live part, in canvas units. */
const OUTLINE_MARGIN = 10;
const READOUT_HEIGHT = 36;
/** How far an LED's light is visible beyond its outline, in canvas units. */
const GLOW_MARGIN = 36;
/** Includes the rest of a strip on each side of a part, in canvas units. */
const STRIP_MARGIN = 40;

/** What the automatic moves of the view depend on. */
export interface Framing {
  layout: SchematicLayout;
  size: Size;
  /** Pixels covered by a bottom panel. */
  bottomInset: number;
  /** Pixels covered by a side panel. */
  rightInset?: number;
  highlight?: CanvasHighlight;
  isLive: boolean;
  isEditable: boolean;
  /** A figure cannot be panned, so it shows the whole circuit unless a running display would be too small to read. */
  isFigure: boolean;
  /** Whether the host's tools can float at the left edge. */
  hasTools?: boolean;
}

export function getVisibleArea({ size, bottomInset, rightInset = 0 }: Framing): Rect {
  return { x: 0, y: 0, width: size.width - rightInset, height: size.height - bottomInset };
}

function getHorizontalPadding({ size, isFigure, hasTools }: Framing): { left: number; right: number } {
  if (size.width >= WIDE_VIEW_PX && !isFigure) return { left: PADDING_PX + ZOOM_BUTTONS_WIDTH_PX, right: PADDING_PX };
  return hasTools ? TOOLS_PADDING_PX : { left: PADDING_PX, right: PADDING_PX };
}

function getPaddedArea(framing: Framing): Rect {
  const { y, height } = expandRect(getVisibleArea(framing), -PADDING_PX);
  const { left, right } = getHorizontalPadding(framing);
  return { x: left, y, width: getVisibleArea(framing).width - left - right, height: Math.max(height, 4 * PADDING_PX) };
}

/** Returns the bounds of the element that carries a highlight's label. */
export function getHighlightAnchor(layout: RoutedSchematic, highlight: CanvasHighlight): Rect | null {
  const wirePoints = layout.routes.get(highlight.wireIds?.[0] ?? '')?.points;
  const middleIndex = Math.max((wirePoints?.length ?? 0) >> 1, 1);
  return (
    getElementBounds(layout, { componentIds: highlight.componentIds?.slice(0, 1) }) ??
    getElementBounds(layout, { pinIds: highlight.pinIds?.slice(0, 1) }) ??
    (wirePoints ? getEnclosingRect(wirePoints.slice(middleIndex - 1, middleIndex + 1)) : null)
  );
}

function getProposalBounds({ proposal, componentIds = [] }: CanvasHighlight): Rect | null {
  if (!proposal) return null;
  return getElementBounds(proposal, {
    componentIds: [...componentIds, ...proposal.changedComponents.map(({ id }) => id)],
    wireIds: proposal.addedWires.map(({ id }) => id),
  });
}

function hasLiveState(type: PartType): boolean {
  const { inputs, outputs } = getPartDefinition(type);
  return Object.keys({ ...inputs, ...outputs }).length > 0;
}

function hasDisplay({ schematic }: SchematicLayout): boolean {
  return schematic.components.some(({ type }) => getPartDefinition(type).category === 'displays');
}

function listLiveRects({ layout, isLive }: Framing): Rect[] {
  if (!isLive) return [];
  return layout.schematic.components
    .filter(({ type }) => !isBoardType(type) && hasLiveState(type))
    .map((component) => {
      const rect = getOutlineBounds(component);
      if (getPartDefinition(component.type).anchors.glow) return expandRect(rect, GLOW_MARGIN);
      const headroom = hasReadout(component.type) ? READOUT_HEIGHT : OUTLINE_MARGIN;
      return { ...rect, y: rect.y - headroom, height: rect.height + headroom };
    });
}

/** Lists where a breadboard circuit is wired: around its small parts, and at the board's nearer header. */
function listWiringRects({ layout: { schematic }, isEditable }: Framing): Rect[] {
  const breadboard = schematic.components.find(({ type }) => type === 'breadboard');
  if (!isEditable || !breadboard) return [];
  const breadboardRect = getComponentBounds(breadboard);
  const partRects = schematic.components
    .filter(({ type }) => !isBoardType(type))
    .map((component) => expandRect(getComponentBounds(component), STRIP_MARGIN));
  const board = findBoard(schematic);
  const headerRects = (board ? ['8', '5V'].map((pinName) => getPinPosition(board, pinName)) : [])
    .sort((first, second) => getDistanceToRect(first, breadboardRect) - getDistanceToRect(second, breadboardRect))
    .slice(0, 1)
    .map((point) => expandRect({ ...point, width: 0, height: 0 }, 2 * OUTLINE_MARGIN));
  return [...(partRects.length > 0 ? partRects : [breadboardRect]), ...headerRects];
}

function getContentBounds(framing: Framing): Rect | null {
  return framing.layout.bounds && getEnclosingRect([framing.layout.bounds, ...listLiveRects(framing)]);
}

/** Returns the view of the whole circuit. */
export function fitCircuit(framing: Framing): Viewport {
  const bounds = getContentBounds(framing);
  const area = getPaddedArea(framing);
  if (!bounds) return { x: 0, y: 0, scale: 1 };
  const { scale } = fitViewport(bounds, area, MAX_FIT_SCALE);
  const reservedHeight = framing.isEditable ? Math.max(SHORT_PANEL_HEIGHT_PX - framing.bottomInset, 0) : 0;
  const minScale = Math.min(scale * MIN_RESERVED_SCALE_RATIO, MIN_WIRING_SCALE);
  const maxHeight = area.height - Math.min(reservedHeight, BUTTON_ROW_HEIGHT_PX);
  const height = Math.min(Math.max(area.height - reservedHeight, bounds.height * minScale), maxHeight);
  return fitViewport(bounds, { ...area, height }, scale);
}

/** Returns the view to open with. Where the whole circuit would be too small, it frames what is live or being wired. */
export function frameCircuit(framing: Framing): Viewport {
  const fitted = fitCircuit(framing);
  const bounds = getContentBounds(framing);
  const detailRects = framing.isLive ? listLiveRects(framing) : listWiringRects(framing);
  const minScale = framing.isLive ? MIN_LEGIBLE_SCALE : MIN_WIRING_SCALE;
  const area = getPaddedArea(framing);
  if (framing.isFigure && framing.isLive && fitted.scale < 1 && hasDisplay(framing.layout)) {
    return fitViewport(getEnclosingRect(detailRects), area, MAX_FIT_SCALE);
  }
  if (!bounds || detailRects.length === 0 || framing.isFigure || fitted.scale >= minScale) return fitted;
  const scale = Math.min(area.width / bounds.width, MAX_FIT_SCALE);
  const fittedToWidth = fitViewport(bounds, { ...area, height: bounds.height * scale }, scale);
  const framed = revealBounds(fittedToWidth, getEnclosingRect(detailRects), area);
  return framed.scale >= fitted.scale * MIN_CROP_GAIN ? framed : fitted;
}

/** Lists what should be in view after a change, from the most inclusive choice to the least. */
function listFocusRects(previous: Framing | null, framing: Framing, shouldShowAll: boolean): Rect[] {
  const { layout, highlight } = framing;
  const addedRects = layout.schematic.components
    .filter(({ id }) => previous && !previous.layout.netlist.componentsById.has(id))
    .map(getComponentBounds);
  const isSameScene =
    previous?.bottomInset === framing.bottomInset &&
    previous.size === framing.size &&
    previous.isLive === framing.isLive;
  const detailRects = [...addedRects, ...(isSameScene ? [] : listLiveRects(framing))];
  const isPartSelected = highlight?.tone === 'selection' && highlight.componentIds !== undefined;
  const isPartInFocus = isPartSelected && !framing.rightInset;
  const highlightRects = highlight ? [getElementBounds(layout, highlight), getHighlightAnchor(layout, highlight)] : [];
  return [
    shouldShowAll && !isPartInFocus && !(framing.isLive && isSameScene) ? getContentBounds(framing) : null,
    !highlight && detailRects.length > 0 ? getEnclosingRect(detailRects) : null,
    ...highlightRects.map((rect) => rect && expandRect(rect, OUTLINE_MARGIN)),
  ].filter((rect) => rect !== null);
}

export function isTallPanelOpen({ bottomInset }: Framing): boolean {
  return bottomInset > SHORT_PANEL_HEIGHT_PX;
}

/** Zooms in too, since the previous part's proposal may have needed a much smaller scale. */
function revealProposal(viewport: Viewport, bounds: Rect, area: Rect): Viewport {
  const fitted = fitViewport(bounds, area, MIN_WIRING_SCALE);
  return fitted.scale >= viewport.scale * MIN_CROP_GAIN ? fitted : revealBounds(viewport, bounds, area);
}

/** Returns the least move from `viewport` that keeps the relevant parts from being hidden by the change to `framing`. */
export function revealFocus(
  viewport: Viewport,
  previous: Framing | null,
  framing: Framing,
  isUserAdjusted: boolean,
): Viewport {
  const proposalBounds = framing.highlight && getProposalBounds(framing.highlight);
  if (proposalBounds) return revealProposal(viewport, proposalBounds, getPaddedArea(framing));
  if (framing.isFigure && !framing.highlight) return viewport;
  const previousBounds = previous?.layout.bounds;
  const wasAllVisible =
    previousBounds && containsRect(getVisibleArea(previous), convertToScreenRect(viewport, previousBounds));
  const area = getPaddedArea(framing);
  const { bounds } = framing.layout;
  const isCroppedForWiring =
    bounds !== null &&
    listWiringRects(previous ?? framing).length > 0 &&
    getFitScale(bounds, area) < Math.min(viewport.scale / MIN_CROP_GAIN, MIN_WIRING_SCALE);
  const shouldShowAll = (!isUserAdjusted || Boolean(wasAllVisible)) && !isCroppedForWiring;
  const focusRects = listFocusRects(previous, framing, shouldShowAll);
  const minScale = Math.min(viewport.scale * 0.95, MIN_LEGIBLE_SCALE);
  const focusRect = focusRects.find((rect) => getFitScale(rect, area) >= minScale) ?? focusRects.at(-1);
  if (!focusRect || containsRect(getVisibleArea(framing), convertToScreenRect(viewport, focusRect))) return viewport;
  return revealBounds(viewport, focusRect, area);
}

type Edge = 'top' | 'bottom';

/** Returns an edge of the circuit that is far enough out of view to hide a pin. */
export function findHiddenEdge(viewport: Viewport, framing: Framing): Edge | undefined {
  if (!framing.layout.bounds) return undefined;
  const { y, height } = convertToScreenRect(viewport, expandRect(framing.layout.bounds, -OUTLINE_MARGIN / 2));
  if (y + height > getVisibleArea(framing).height) return 'bottom';
  return y < 0 ? 'top' : undefined;
}

/** Returns the least vertical pan that shows the circuit's `edge`. */
export function revealEdge(viewport: Viewport, framing: Framing, edge: Edge): Viewport {
  if (!framing.layout.bounds) return viewport;
  const { y, height } = convertToScreenRect(viewport, framing.layout.bounds);
  const area = getPaddedArea(framing);
  return { ...viewport, y: viewport.y + area.y - y + (edge === 'top' ? 0 : area.height - height) };
}
