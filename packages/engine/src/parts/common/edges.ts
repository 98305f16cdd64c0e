import type { PartContext } from '../definition';

/** Calls `listener` with the new level at each edge of a pin. An open pin counts as low, as it does before power-up. */
export function watchEdges(part: PartContext, pinName: string, listener: (isHigh: boolean) => void): void {
  const pin = part.getPin(pinName);
  const state = part.createState({ isHigh: false });
  part.watchPins([pinName], () => {
    if (pin.isHigh() === state.isHigh) return;
    state.isHigh = !state.isHigh;
    listener(state.isHigh);
  });
}
