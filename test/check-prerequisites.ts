// Fails before any test runs if Chromium or PostgreSQL is missing.
import { findChromium } from '../scripts/lib/chromium';
import { createTestDatabase } from './api/support/test-database';

try {
  findChromium();
  await (await createTestDatabase()).drop();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
