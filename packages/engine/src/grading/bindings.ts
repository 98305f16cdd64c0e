import { getNet, listTerminalPins, type Component, type Netlist, type Schematic } from '../circuit';
import { isSceneType } from '../scenes';
import type { GoalTest, PartSelector } from './goal';
import { listMatchingComponents, parsePartSelector, splitPinSelector } from './selectors';

/** The learner's part for each selector of a goal. A selector that no part matches has no entry. */
export type Binding = ReadonlyMap<PartSelector, Component>;

/** Every order of six equal parts. */
const MAX_BINDING_COUNT = 720;

export function listTestSelectors(test: GoalTest): PartSelector[] {
  if (test.type === 'part' || test.type === 'allowedParts' || test.type === 'code') return [];
  const pinSelectors =
    test.type === 'connection'
      ? [test.from, test.to]
      : [
          ...(test.inputs ?? []).flatMap((input) => ('part' in input ? input.part : [])),
          ...(test.type === 'behavior' ? test.expect : []).flatMap((item) => ('of' in item ? item.of : [])),
        ];
  return pinSelectors.flatMap((selector) => (isSceneType(selector) ? [] : splitPinSelector(selector).part));
}

/** Lists the parts that `selector` matches, the wired ones first. */
function listCandidates(schematic: Schematic, netlist: Netlist, selector: PartSelector): Component[] {
  const isWired = (component: Component): boolean =>
    listTerminalPins(component).some((pinId) => getNet(netlist, pinId).links.length > 0);
  const components = listMatchingComponents(schematic, selector);
  return [...components.filter(isWired), ...components.filter((component) => !isWired(component))];
}

function isTaken(binding: Binding, selector: PartSelector, component: Component): boolean {
  const { ordinal } = parsePartSelector(selector);
  if (ordinal === undefined) return false;
  return [...binding].some(
    ([boundSelector, boundComponent]) =>
      boundComponent === component && (parsePartSelector(boundSelector).ordinal ?? ordinal) !== ordinal,
  );
}

/** Lists the ways to assign the learner's parts to the selectors of `tests`. There is always at least one. */
export function listBindings(tests: readonly GoalTest[], schematic: Schematic, netlist: Netlist): Binding[] {
  let bindings: Binding[] = [new Map()];
  for (const selector of new Set(tests.flatMap(listTestSelectors))) {
    const candidates = listCandidates(schematic, netlist, selector);
    bindings = bindings
      .flatMap((binding) => {
        const freeComponents = candidates.filter((component) => !isTaken(binding, selector, component));
        if (freeComponents.length === 0) return [binding];
        return freeComponents.map((component) => new Map(binding).set(selector, component));
      })
      .slice(0, MAX_BINDING_COUNT);
  }
  return bindings;
}

export function getBoundComponent(binding: Binding, selector: PartSelector): Component {
  const component = binding.get(selector);
  if (!component) throw new RangeError(`selector must be bound to a component, received ${selector}`);
  return component;
}
