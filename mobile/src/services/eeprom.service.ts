import { z } from 'zod';

import type { DocumentCollection } from './documents.service';

/** By circuit id, the first bytes of its board's EEPROM. They are no part of the circuit, so a run neither edits nor syncs it. */
export const EEPROMS: DocumentCollection<readonly number[]> = {
  name: 'circuit-eeproms',
  schema: z.array(z.int().min(0).max(255)).max(1024),
};
