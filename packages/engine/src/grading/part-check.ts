import {
  findLegHole,
  formatResistance,
  getResistanceOhms,
  listTerminalPins,
  type Netlist,
  type Schematic,
} from '../circuit';
import { createGradingMessage, type Check } from './check';
import type { AllowedPartsTest, PartSelector, PartTest } from './goal';
import { getQuantityParams, matchesQuantity, NO_TOLERANCE } from './quantity';
import { getSelectorParams, listMatchingComponents, parsePartSelector } from './selectors';

/** Checks that at least `count` parts match `selector`. By default that is its ordinal, or one. */
export function checkPartCount(
  schematic: Schematic,
  selector: PartSelector,
  count = parsePartSelector(selector).ordinal ?? 1,
): Check {
  const foundCount = listMatchingComponents(schematic, selector).length;
  const missingKey = parsePartSelector(selector).boardPinName ? 'observed.partUnwired' : 'observed.partMissing';
  return {
    isPassed: foundCount >= count,
    subject: createGradingMessage('subject.circuit'),
    expected: createGradingMessage('expected.part', { ...getSelectorParams(selector.replace(/#\d+$/, '')), count }),
    observed: createGradingMessage(foundCount === 0 ? missingKey : 'observed.partCount', { foundCount }),
  };
}

export function checkPart(test: PartTest, schematic: Schematic, netlist: Netlist): Check[] {
  const { part, count = 1, onBreadboard, resistanceOhms } = test;
  const checks = [checkPartCount(schematic, part, count)];
  if (!checks[0].isPassed) return checks;

  const subject = createGradingMessage('subject.part', getSelectorParams(part));
  let components = listMatchingComponents(schematic, part);
  if (resistanceOhms !== undefined) {
    const resistances = [...new Set(components.map((component) => formatResistance(getResistanceOhms(component))))];
    components = components.filter((component) =>
      matchesQuantity(getResistanceOhms(component), resistanceOhms, NO_TOLERANCE),
    );
    checks.push({
      isPassed: components.length >= count,
      subject,
      expected: createGradingMessage('expected.resistance', getQuantityParams(resistanceOhms)),
      observed: createGradingMessage('observed.resistance', { resistances: resistances.join(' / ') }),
    });
  }
  if (onBreadboard) {
    const pluggedComponents = components.filter((component) =>
      listTerminalPins(component).every((pinId) => findLegHole(netlist, pinId)),
    );
    checks.push({
      isPassed: pluggedComponents.length >= count,
      subject,
      expected: createGradingMessage('expected.onBreadboard'),
      observed: createGradingMessage('observed.offBreadboard'),
    });
  }
  return checks;
}

export function checkAllowedParts({ partTypes }: AllowedPartsTest, { components }: Schematic): Check {
  const forbiddenType = components.find(({ type }) => !partTypes.includes(type))?.type;
  return {
    isPassed: !forbiddenType,
    subject: createGradingMessage('subject.circuit'),
    expected: createGradingMessage('expected.allowedParts'),
    observed: forbiddenType
      ? createGradingMessage('observed.forbiddenPart', getSelectorParams(forbiddenType))
      : createGradingMessage('observed.allowedParts'),
  };
}
