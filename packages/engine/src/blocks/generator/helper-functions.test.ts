import { expect, it } from 'vitest';

import englishMessages from '../../../locales/en/blocks.json';
import spanishMessages from '../../../locales/es/blocks.json';
import { HELPER_FUNCTIONS, translateHelperComments } from './helper-functions';

const SOURCE = Object.values(HELPER_FUNCTIONS).join('\n\n');
const COMMENT_PATTERN = /(?<=^\/\/ ).*/gm;

const translateSource = ({ helperComments }: { helperComments: Record<string, string> }) =>
  translateHelperComments(SOURCE, (messageKey) => helperComments[messageKey.replace('blocks:helperComments.', '')]);

it('leaves the generated C unchanged in English', () => {
  expect(translateSource(englishMessages)).toBe(SOURCE);
});

it('translates every comment into Spanish, and changes no other line', () => {
  const translatedSource = translateSource(spanishMessages);
  expect(translatedSource.match(COMMENT_PATTERN)).toEqual(Object.values(spanishMessages.helperComments));
  expect(translatedSource.replace(COMMENT_PATTERN, '')).toBe(SOURCE.replace(COMMENT_PATTERN, ''));
});
