import type { Challenge } from '@blinkbench/contracts/content';
import type { Submission } from '@blinkbench/contracts/records';
import { expect, it } from 'vitest';

import { findSuggestedLevel, getStarTotal, listWorldProgress } from './game-progress';

const challenges = [
  { id: 'loop', kind: 'game', world: 'loops', order: 11 },
  { id: 'third', kind: 'game', world: 'sequencing', order: 3 },
  { id: 'first', kind: 'game', world: 'sequencing', order: 1 },
  { id: 'second', kind: 'game', world: 'sequencing', order: 2 },
  { id: 'lamp', kind: 'challenge', order: 1 },
] as Challenge[];

function listLevels(...results: [string, number][]) {
  const submissions = results.map(([challengeId, starCount]) => ({ challengeId, starCount })) as Submission[];
  return listWorldProgress(challenges, submissions).flatMap(({ levels }) => levels);
}

function listUnlockedIds(...results: [string, number][]) {
  return listLevels(...results).flatMap(({ level, isUnlocked }) => (isUnlocked ? level.id : []));
}

it('opens the first level of each world, and the next one only after a win', () => {
  expect(listUnlockedIds()).toEqual(['first', 'loop']);
  expect(listUnlockedIds(['first', 0])).toEqual(['first', 'loop']);
  expect(listUnlockedIds(['first', 1])).toEqual(['first', 'second', 'loop']);
});

it('keeps a played level open when a new level is published before it', () => {
  expect(listUnlockedIds(['first', 1], ['third', 0])).toContain('third');
});

it('counts the best result of each level once', () => {
  expect(getStarTotal(listLevels(['first', 3], ['first', 1], ['loop', 2]))).toEqual({ starCount: 5, maxStarCount: 12 });
});

it('suggests a level that is not won before one that lacks a star', () => {
  expect(findSuggestedLevel(listLevels(['first', 1])).level.id).toBe('second');
  expect(findSuggestedLevel(listLevels(['first', 3], ['second', 3], ['third', 2], ['loop', 3])).level.id).toBe('third');
});
