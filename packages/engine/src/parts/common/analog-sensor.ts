import type { PartContext } from '../definition';

/** Returns a function that reads the voltage of a sensor's output pin, which is 0 while the sensor is unpowered. */
export function watchOutputVoltage(part: PartContext, pinName: string): () => { outputVoltage: number } {
  const pin = part.getPin(pinName);
  part.watchPins([pinName], () => part.publishOutputs());
  return () => ({ outputVoltage: (part.isPowered() && pin.getVoltage()) || 0 });
}
