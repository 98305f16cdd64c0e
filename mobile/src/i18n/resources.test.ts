import { ENGINE_MESSAGES } from '@blinkbench/engine/messages';
import { expect, it } from 'vitest';

import * as appMessages from './locales/en';
import { RESOURCES } from './resources';

/** Returns the sorted placeholder names of every message under `node`, by key path. */
function listPlaceholders(node: unknown, path: string): [string, string[]][] {
  if (typeof node !== 'string') {
    return Object.entries(node ?? {}).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
  }
  const names = [...node.matchAll(/\{\{-?\s*(\w+)/g)].map((match) => match[1]);
  return [[path, [...new Set(names)].sort()]];
}

it.each(Object.keys({ ...RESOURCES.en, ...RESOURCES.es }))(
  '%s has the same keys and placeholders in English and Spanish',
  (namespace) => {
    const [english, spanish] = [RESOURCES.en, RESOURCES.es].map((messages) =>
      Object.fromEntries(listPlaceholders(messages[namespace], namespace)),
    );
    expect(spanish).toEqual(english);
  },
);

it('has no app namespace that shadows an engine namespace', () => {
  expect(Object.keys(appMessages).filter((namespace) => namespace in ENGINE_MESSAGES.en)).toEqual([]);
});
