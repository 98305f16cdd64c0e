import type { Challenge } from './challenge';

export function isChallengeOpen({ startsAt, endsAt }: Pick<Challenge, 'startsAt' | 'endsAt'>, atMs: number): boolean {
  return (startsAt === null || Date.parse(startsAt) <= atMs) && (endsAt === null || atMs <= Date.parse(endsAt));
}
