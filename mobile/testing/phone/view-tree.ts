import type { Point, Rect } from '@blinkbench/engine/circuit';
import { screen } from '@testing-library/react-native';
import isDeepEqual from 'fast-deep-equal';
import { StyleSheet } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import type { ReactTestInstance } from 'react-test-renderer';
import type { Node } from 'yoga-layout/load';

import { createYogaNode, setYogaStyle } from './yoga';

export const WINDOW_SIZE = { width: 390, height: 844 };

/** What the native side keeps for a host component. */
export interface NativeView {
  type: string;
  props: ReactTestInstance['props'];
  style: ReactTestInstance['props'];
  text?: string;
  /** The instance of the mocked component, which a ref receives. */
  instance: unknown;
  gestures: GestureType[];
  node: Node;
  parent?: NativeView;
  children: NativeView[];
  layout: Rect;
  scrollOffset: Point;
}

const viewsByHostNode = new WeakMap<object, NativeView>();

/** All views, in tree order. Those with no parent are windows: the app's, and then one for each modal. */
export let views: NativeView[] = [];

export const isScrollView = (view?: NativeView) => view?.type === 'RCTScrollView';

/** Lists `view` and its ancestors within its window. */
export function listAncestors(view?: NativeView): NativeView[] {
  return view ? [view, ...listAncestors(view.parent)] : [];
}

function getText(hostNode): string {
  return hostNode.text ?? hostNode.props.value ?? hostNode.children.map(getText).join('');
}

/** Adds the styles that the real ScrollView applies, and that its mock omits. */
function getStyle(view: NativeView) {
  const { props, parent } = view;
  const getDirectionStyle = ({ horizontal }) => ({ flexDirection: horizontal ? 'row' : 'column' });
  return StyleSheet.flatten([
    isScrollView(view) && [{ flexGrow: 1, flexShrink: 1, overflow: 'scroll' }, getDirectionStyle(props)],
    isScrollView(parent) && [getDirectionStyle(parent.props), parent.props.contentContainerStyle],
    parent ? props.style : WINDOW_SIZE,
  ]);
}

function updateView(fiber, parent: NativeView | undefined, gestures: GestureType[]): NativeView {
  const { type, stateNode: hostNode } = fiber;
  const view = viewsByHostNode.get(hostNode) ?? { node: createYogaNode(), children: [], scrollOffset: { x: 0, y: 0 } };
  viewsByHostNode.set(hostNode, view);
  views.push(view);
  const hasNewProps = view.props !== hostNode.props;
  Object.assign(view, { type, props: hostNode.props, instance: fiber.return.stateNode, parent, gestures });

  const style = hasNewProps ? getStyle(view) : view.style;
  const text = type.startsWith('Text') ? getText(hostNode) : undefined;
  if (text !== view.text || !isDeepEqual(style, view.style)) setYogaStyle(view.node, style, text);
  const children = text !== undefined || type.startsWith('RNSVG') ? [] : updateChildViews(fiber, view, []);
  if (children.length !== view.children.length || children.some((child, index) => child !== view.children[index])) {
    for (const { node } of view.children) view.node.removeChild(node);
    children.forEach(({ node }, index) => view.node.insertChild(node, index));
  }
  return Object.assign(view, { style, text, children });
}

function updateChildViews(fiber, parent: NativeView | undefined, gestures: GestureType[], children = []): NativeView[] {
  if (fiber.type === GestureDetector) gestures = [...fiber.memoizedProps.gesture.toGestureArray(), ...gestures];
  for (let { child } = fiber; child; child = child.sibling) {
    if (typeof child.type !== 'string') updateChildViews(child, parent, gestures, children);
    else if (child.type === 'Modal') updateView(child, undefined, []);
    else if (child.type !== 'RCTRefreshControl') children.push(updateView(child, parent, gestures));
  }
  return children;
}

/** Mirrors the rendered tree. It reads fibers, because each property of a test instance walks up to the root. */
export function updateViews() {
  let rootFiber = screen.UNSAFE_root._fiber;
  while (rootFiber.return) rootFiber = rootFiber.return;
  views = [];
  updateChildViews(rootFiber.stateNode.current, undefined, []);
}
