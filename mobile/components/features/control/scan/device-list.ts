import type { DiscoveredDevice } from '@blinkbench/mobile/src/adapters/bluetooth';

const BAR_THRESHOLDS_DBM = [-Infinity, -80, -70, -60];

/** Returns 1 to 4, or 0 if the strength is unknown. */
export function countSignalBars({ rssiDbm }: DiscoveredDevice): number {
  // Core Bluetooth reports 127 when it has no reading.
  if (rssiDbm === null || rssiDbm >= 0) return 0;
  return BAR_THRESHOLDS_DBM.filter((thresholdDbm) => rssiDbm >= thresholdDbm).length;
}

/**
 * Adds an advertisement to `devices`, and returns the same array if nothing visible changed. Named devices come first,
 * in order of discovery: sorting by signal strength would move rows under the user's finger.
 */
export function mergeDevice(
  devices: readonly DiscoveredDevice[],
  advertisement: DiscoveredDevice,
): readonly DiscoveredDevice[] {
  const knownDevice = devices.find(({ id }) => id === advertisement.id);
  const device = { ...advertisement, name: advertisement.name?.trim() || knownDevice?.name || null };
  if (knownDevice?.name === device.name && countSignalBars(knownDevice) === countSignalBars(device)) return devices;
  const mergedDevices = knownDevice
    ? devices.map((entry) => (entry === knownDevice ? device : entry))
    : [...devices, device];
  return mergedDevices.sort((first, second) => Number(first.name === null) - Number(second.name === null));
}
