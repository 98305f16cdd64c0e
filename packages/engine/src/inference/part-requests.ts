import {
  getComponentDefinition,
  getPartDefinition,
  type ComponentProps,
  type PartType,
  type UsualConnection,
} from '../circuit';
import { clampNumber } from '../utilities';
import type { PartRequest } from '../wiring';
import { FIXED_BOARD_PINS } from '../wiring/planning/board-pins';
import type { PinProfile } from './pin-profiles';

const PULL_OHMS = 10_000;
/** Protects a part's output on a board pin that is at times an output too. */
const SHARED_PIN_OHMS = 2200;

/** Omits the values that the part does not offer, and limits numbers to its range. */
function fitProps(type: PartType, values: Record<string, string | number | undefined>): ComponentProps {
  return Object.fromEntries(
    Object.entries(getPartDefinition(type).props).flatMap(([name, prop]) => {
      const value = values[name];
      if (value === undefined) return [];
      if (prop.kind === 'number') return [[name, clampNumber(Number(value), prop.min, prop.max)]];
      return prop.choices.includes(value) ? [[name, value]] : [];
    }),
  );
}

/** Requests a part on `boardPins`, with its other signals open and with the resistors that its switches need. */
export function createPartRequest(
  type: PartType,
  boardPins: Record<string, Pick<PinProfile, 'pinName' | 'pullResistor'>>,
  propValues: Parameters<typeof fitProps>[1],
): PartRequest {
  const props = fitProps(type, propValues);
  const usualConnections = Object.entries(getComponentDefinition({ type, props }).connections);
  const findPinName = (kind: UsualConnection['to']): string | undefined =>
    usualConnections.find(([, { to }]) => to === kind)?.[0];
  const pins: Record<string, string | null> = {};
  const connections: Record<string, UsualConnection> = {};
  for (const [name, { to }] of usualConnections) {
    if (!(to in FIXED_BOARD_PINS)) pins[name] = null;
    const { pinName, pullResistor = 'internal' } = boardPins[name] ?? {};
    const isShared = Object.values(boardPins).filter((other) => other.pinName === pinName).length > 1;
    if (to === 'input' && isShared) connections[name] = { to, seriesOhms: SHARED_PIN_OHMS };
    if (to !== 'inputPullup' || pullResistor === 'internal') continue;
    const returnPinName = findPinName('ground');
    // The switch of a module always closes to its ground.
    if (pullResistor === 'up' || !returnPinName || findPinName('supply')) {
      connections[name] = { to: 'input', pullUpOhms: PULL_OHMS };
    } else {
      connections[name] = { to: 'input', pullDownOhms: PULL_OHMS };
      connections[returnPinName] = { to: 'supply' };
    }
  }
  for (const [name, { pinName }] of Object.entries(boardPins)) pins[name] = pinName;
  return { type, props, pins, connections };
}
