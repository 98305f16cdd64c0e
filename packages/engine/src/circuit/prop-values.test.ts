import { translateMessage } from '@blinkbench/cli/messages';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getPartDefinition } from '../parts';
import { parsePropValue } from './prop-values';
import { formatResistance, getResistorBands } from './resistance';

function parseResistance(text: string) {
  return parsePropValue(getPartDefinition('resistor').props.resistanceOhms, text);
}

it.each([
  [4700, ['4.7k', '4,7k', '4k7', '4K7', '4.7 kΩ', '4700', '4 700', '4.7 kilohms', '4,700.0', '4.700,0', '４．７ｋ']],
  [220, ['220', ' 220 Ω ', '220\u2126', '220R', '220 Ohms', '220 ohmios', '.22k', '0,220k', '220.']],
  [10_000, ['10 000', '10\u202f000', '10,000', '10.000', '10 k']],
  [1_000_000, ['1M', '1 MΩ', '1meg', '1,000,000', '1.000.000', '1000k']],
  [4.7, ['4R7', '4,7']],
  [1100, ['1.1k']],
])('parses each spelling of %f Ω', (resistanceOhms, texts) => {
  for (const text of texts) expect(parseResistance(text), text).toEqual({ ok: true, value: resistanceOhms });
});

it.each([
  ['Empty', ['', '  ']],
  ['NotNumber', ['abc', 'k', 'Ω']],
  ['Unit', ['220 V', '4kk', '10uF', '1'.repeat(100_000)]],
  ['Separators', ['4.7.1', '4.7k7', '22 0', '1,00,0']],
  ['Milli', ['1m', '2m2']],
  ['TooLow', ['0', '-220', '0.5', '0R5']],
  ['TooHigh', ['11M', '10000001', '1G']],
])('refuses with resistance%s', (cause, texts) => {
  for (const text of texts) {
    expect(parseResistance(text), text).toMatchObject({
      refusal: { messageKey: `circuit:refusals.resistance${cause}` },
    });
  }
});

it.each([
  ['4,700', '4700 Ω or 4.7 Ω'],
  ['4.700', '4700 Ω or 4.7 Ω'],
  ['1.500k', '1500000 Ω or 1500 Ω'],
])('names both meanings of %s', (text, expected) => {
  const result = parseResistance(text);
  expect(!result.ok && translateMessage(result.refusal)).toContain(expected);
});

it('parses what it formats, in both locales', () => {
  expect([formatResistance(220), formatResistance(4700, 'es'), formatResistance(999_999)]).toEqual([
    '220 Ω',
    '4,7 kΩ',
    '1 MΩ',
  ]);
  const property = fc.property(
    fc.integer({ min: 1, max: 10_000_000 }),
    fc.constantFrom('en', 'es'),
    (resistanceOhms, locale) => {
      const result = parseResistance(formatResistance(resistanceOhms, locale));
      expect(result.ok && result.value / resistanceOhms).toBeCloseTo(1, 2);
    },
  );
  fc.assert(property, { seed: 1 });
});

it.each([
  [1, 'brown black gold gold'],
  [47, 'yellow violet black gold'],
  [220, 'red red brown gold'],
  [999, 'brown black red gold'],
  [10_000_000, 'brown black blue gold'],
])('codes %i Ω as %s', (resistanceOhms, expected) => {
  expect(getResistorBands(resistanceOhms).join(' ')).toBe(expected);
});
