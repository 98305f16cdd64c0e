import { translateMessage } from '@blinkbench/cli/messages';
import { expect, it } from 'vitest';
import { describeComponent, describePin, getPartDefinition, PART_TYPES } from '.';
import { buildSchematic } from './testing';

it.each(PART_TYPES)('names a %s and each of its pins in both languages', (type) => {
  const component = buildSchematic({ p: type }).components[1];
  const pinMessages = Object.keys(getPartDefinition(type).pins).map((pinName) => describePin(component, pinName));
  const texts = [describeComponent(component), ...pinMessages].flatMap((message) => [
    translateMessage(message),
    translateMessage(message, 'es'),
  ]);
  expect(texts.filter((text) => /\{\{|[a-z]\.\w/.test(text))).toEqual([]);
});
