import { expect, it } from 'vitest';

import { countSignalBars, mergeDevice } from './device-list';

it('lists named devices first, in order of discovery, and keeps a name that a later advertisement omits', () => {
  const devices = [
    { id: 'beacon', name: null, rssiDbm: -40 },
    { id: 'far', name: 'JDY-23\r\n', rssiDbm: -90 },
    { id: 'near', name: 'HMSoft', rssiDbm: -45 },
    { id: 'far', name: null, rssiDbm: -65 },
  ].reduce(mergeDevice, []);
  expect(devices.map((device) => [device.name, countSignalBars(device)])).toEqual([
    ['JDY-23', 3],
    ['HMSoft', 4],
    [null, 4],
  ]);
  expect(mergeDevice(devices, { id: 'near', name: 'HMSoft', rssiDbm: -47 })).toBe(devices);
});

it.each([null, 127])('shows no bars for rssiDbm %s', (rssiDbm) => {
  expect(countSignalBars({ id: 'id', name: null, rssiDbm })).toBe(0);
});
