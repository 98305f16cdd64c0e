import { getComponentBounds, getPinPosition, type PartType, type Point } from '@blinkbench/engine/circuit';
import { getRectCenter } from '@blinkbench/engine/layout';

import { TAP_INTERVAL_MS } from '../render';
import { advanceTime, dispatchEvents, waitUntil } from './clock';
import { findTouchTarget, getFrame, scrollIntoView } from './layout';
import { Touch } from './touch';
import { listAncestors, views, type NativeView } from './view-tree';

const PART_NAMES = {
  uno: 'Uno board',
  breadboard: 'Breadboard',
  led: 'LED',
  resistor: 'Resistor',
  lightSensor: 'Light sensor',
};

type Name = string | RegExp;

const getLabel = ({ props, text }: NativeView) => props['aria-label'] ?? props.accessibilityLabel ?? text;
const isExposed = (view: NativeView) =>
  !listAncestors(view).some(({ props, style }) => props['aria-hidden'] || style.display === 'none');

function hasName(view: NativeView, name: Name, includesContent: boolean): boolean {
  const label = getLabel(view);
  if (label !== undefined && (typeof name === 'string' ? label === name : name.test(label))) return true;
  return includesContent && view.children.some((child) => hasName(child, name, true));
}

/** Returns the last view, and so the topmost, whose label or text is `name`. With a `role`, its content names it too. */
export function getView(name: Name, role?: string): NativeView {
  const candidates = role ? views.filter(({ props }) => (props.role ?? props.accessibilityRole) === role) : views;
  const view = candidates.findLast((candidate) => hasName(candidate, name, role !== undefined) && isExposed(candidate));
  if (view) return view;
  const labels = views.filter(isExposed).flatMap((candidate) => getLabel(candidate) ?? []);
  throw new Error(`No ${role ?? 'view'} has the name ${name}. The screen has: ${labels.join(' | ')}`);
}

/** Returns the centre of `view`, which it scrolls to if necessary. Throws if another view would receive a touch there. */
export async function getTouchPoint(view: NativeView): Promise<Point> {
  const getCenter = () => getRectCenter(getFrame(view));
  const isReachable = () => listAncestors(findTouchTarget(getCenter())).includes(view);
  if (!isReachable()) await dispatchEvents(() => scrollIntoView(view));
  if (!isReachable()) {
    throw new Error(`${getLabel(view)} at ${JSON.stringify(getFrame(view))} is covered or off the screen`);
  }
  return getCenter();
}

export async function tapPoint(point: Point, pauseMs = TAP_INTERVAL_MS) {
  await (await Touch.start(point)).release();
  await advanceTime(pauseMs);
}

export function findControlPoint(name: Name, role = 'button') {
  return waitUntil(() => getTouchPoint(getView(name, role)));
}

export async function tapControl(name: Name, role: string) {
  await tapPoint(await findControlPoint(name, role));
}

export async function tapButtons(...names: Name[]) {
  for (const name of names) await tapControl(name, 'button');
}

export async function doubleTapButton(name: Name) {
  const point = await findControlPoint(name);
  await tapPoint(point, 150);
  await tapPoint(point);
}

export async function dragPoint(start: Point, end: Point, holdMs = 0) {
  const touch = await Touch.start(start);
  await advanceTime(holdMs);
  await touch.moveTo(end);
  await touch.release();
  await advanceTime(TAP_INTERVAL_MS);
}

export function getPart(type: PartType): NativeView {
  const canvas = getView('Circuit', 'group');
  const name = new RegExp(`\\b${PART_NAMES[type]}(,|$)`, 'i');
  return views.find((view) => hasName(view, name, false) && listAncestors(view).includes(canvas));
}

/** Returns where a pin such as `uno:13` is drawn in the window. */
export function getPinPoint(pin: string): Point {
  const [type, pinName] = pin.split(':') as [PartType, string];
  const component = { id: type, type, x: 0, y: 0, props: {} };
  const frame = getFrame(getPart(type));
  const scale = frame.width / getComponentBounds(component).width;
  const { x, y } = getPinPosition(component, pinName);
  return { x: frame.x + x * scale, y: frame.y + y * scale };
}

export async function addParts(...types: PartType[]) {
  if (!views.some((view) => hasName(view, 'Add a part', false))) await tapButtons('Parts');
  await tapButtons(...types.map((type) => PART_NAMES[type]), 'Close');
}

export async function tapPins(...pins: string[]) {
  for (const pin of pins) await tapPoint(getPinPoint(pin));
}

/** Taps both pins of each wire, which is written as `uno:13-led:anode`. */
export async function addWires(...wires: string[]) {
  for (const wire of wires) {
    await tapPins(...wire.split('-'));
    await waitUntil(() => getView('Wire added'));
  }
  await tapButtons('Close');
}

export async function addBlock(category: string, namePrefix: string) {
  await tapControl(category, 'tab');
  await tapPoint(await getTouchPoint(views.find((view) => getLabel(view)?.startsWith(`Add ${namePrefix}`))));
}
