import type { CircuitChallenge } from '@blinkbench/contracts/content';
import { expect, it } from 'vitest';

import { findFeaturedPart } from './featured-part';

it.each([
  [['uno', 'pushButton', 'buzzer', 'breadboard'], { type: 'buzzer' }],
  [['uno', 'resistor', 'led'], { type: 'led', props: { color: 'yellow' } }],
  [['uno'], { type: 'uno' }],
])('of %j, features %j', (allowedParts, expectedPart) => {
  const starter = { components: [{ type: 'led', props: { color: 'yellow' } }] };
  expect(findFeaturedPart({ allowedParts, starter } as CircuitChallenge)).toEqual(expectedPart);
});
