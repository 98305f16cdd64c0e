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

it.each([
  ['tp1', 'top + rail, column\u00a02'],
  ['bn6', 'bottom − rail, column\u00a08'],
  ['bp25', 'bottom + rail, column\u00a030'],
])('names rail hole %s by its printed column', (pinName, expected) => {
  const breadboard = buildSchematic({ b: 'breadboard' }).components[1];
  expect(translateMessage(describePin(breadboard, pinName))).toBe(expected);
});
