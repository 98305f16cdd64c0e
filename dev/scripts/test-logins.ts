import type { SignupRequest } from '@blinkbench/contracts/api';

export const TEST_LOGINS: SignupRequest[] = [
  { email: 'maker@example.com', password: 'blinkbench', displayName: 'Maker', locale: 'en' },
  { email: 'estudiante@example.com', password: 'blinkbench', displayName: 'Estudiante', locale: 'es' },
];
