import type { Point, Rect } from '@blinkbench/engine/circuit';
import { getDistanceToRect, getRectCenter } from '@blinkbench/engine/layout';
import { clampNumber } from '@blinkbench/engine/utilities';
import isDeepEqual from 'fast-deep-equal';
import { View } from 'react-native';

import { isScrollView, updateViews, views, WINDOW_SIZE, type NativeView } from './view-tree';

const ORIGIN = { x: 0, y: 0 };

const listWindows = () => views.filter(({ parent }) => !parent);

/** Lays out the rendered tree with Yoga, and sends the layout events of each view that has moved or been resized. */
export function updateLayout() {
  updateViews();
  for (const { node } of listWindows()) node.calculateLayout(WINDOW_SIZE.width, WINDOW_SIZE.height);
  const changedViews: NativeView[] = [];
  for (const view of views) {
    if (!view.node.hasNewLayout()) continue;
    view.node.markLayoutSeen();
    const { left: x, top: y, width, height } = view.node.getComputedLayout();
    const layout = { x, y, width, height };
    if (isDeepEqual(layout, view.layout)) continue;
    view.layout = layout;
    changedViews.push(view);
  }
  for (const { props, layout, parent } of changedViews) {
    props.onLayout?.({ nativeEvent: { layout }, persist: () => undefined });
    if (isScrollView(parent)) parent.props.onContentSizeChange?.(layout.width, layout.height);
  }
}

/** Converts `point` from the coordinates of a view to the window's. Rotations are ignored. */
function convertToWindowPoint({ props, style, layout, parent }: NativeView, point: Point): Point {
  const transform = props.jestAnimatedStyle?.value.transform ?? style.transform ?? [];
  const origin = style.transformOrigin ? ORIGIN : { x: layout.width / 2, y: layout.height / 2 };
  let [x, y] = [point.x - origin.x, point.y - origin.y];
  for (const { scale = 1, translateX, translateY } of transform.toReversed()) {
    [x, y] = [x * scale + (Number(translateX) || 0), y * scale + (Number(translateY) || 0)];
  }
  if (!parent) return { x: x + origin.x, y: y + origin.y };
  return convertToWindowPoint(parent, {
    x: x + origin.x + layout.x - parent.scrollOffset.x,
    y: y + origin.y + layout.y - parent.scrollOffset.y,
  });
}

/** Returns where `view` is drawn in the window. */
export function getFrame(view: NativeView): Rect {
  const start = convertToWindowPoint(view, ORIGIN);
  const end = convertToWindowPoint(view, { x: view.layout.width, y: view.layout.height });
  return { ...start, width: end.x - start.x, height: end.y - start.y };
}

/** Returns the view that receives a touch at `point`. */
export function findTouchTarget(point: Point, view = listWindows().at(-1)): NativeView | undefined {
  const { props, style, children } = view;
  const pointerEvents = style.pointerEvents ?? props.pointerEvents;
  if (pointerEvents === 'none' || style.display === 'none') return undefined;
  const isInside = getDistanceToRect(point, getFrame(view)) === 0;
  if (pointerEvents !== 'box-only' && (isInside || (style.overflow ?? 'visible') === 'visible')) {
    const paintOrder = children.toSorted((first, second) => (first.style.zIndex ?? 0) - (second.style.zIndex ?? 0));
    for (const child of paintOrder.reverse()) {
      const target = findTouchTarget(point, child);
      if (target) return target;
    }
  }
  return isInside && pointerEvents !== 'box-none' ? view : undefined;
}

/** Centres `target` in each scroll view that contains it. */
export function scrollIntoView(target: NativeView) {
  for (let view = target.parent; view; view = view.parent) {
    if (!isScrollView(view)) continue;
    const { layout, scrollOffset, children } = view;
    const contentSize = children[0].layout;
    const [center, viewCenter] = [target, view].map((item) => getRectCenter(getFrame(item)));
    const getOffset = (axis: string, length: string) =>
      clampNumber(
        scrollOffset[axis] + center[axis] - viewCenter[axis],
        0,
        Math.max(contentSize[length] - layout[length], 0),
      );
    view.scrollOffset = { x: getOffset('x', 'width'), y: getOffset('y', 'height') };
    view.props.onScroll?.({
      timeStamp: performance.now(),
      nativeEvent: { contentOffset: view.scrollOffset, contentSize, layoutMeasurement: layout },
    });
  }
}

/** Gives the mocked View the measuring methods of a native one. */
export function installViewMeasurement() {
  Object.assign(View.prototype, {
    getBoundingClientRect() {
      const { x, y, width, height } = getFrame(views.find(({ instance }) => instance === this));
      return { x, y, width, height, left: x, top: y, right: x + width, bottom: y + height };
    },
    measureInWindow(callback) {
      const { x, y, width, height } = this.getBoundingClientRect();
      callback(x, y, width, height);
    },
  });
}
