import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { validateBlockProgram } from './validation';

function createJson(body: unknown[], fields: object = {}) {
  return { formatVersion: 1, variables: [], roots: [{ id: 'root', type: 'loop', body }], ...fields };
}

function createWait(id: string, duration: unknown = 1) {
  return { id, type: 'wait', slots: { duration } };
}

function createWaits(count: number) {
  return Array.from({ length: count }, (_, index) => createWait(`w${index}`));
}

function createNestedRepeats(depth: number) {
  let body: unknown[] = [];
  for (let index = 0; index < depth; index++) body = [{ id: `r${index}`, type: 'repeat', slots: { times: 1 }, body }];
  return body;
}

const ELSE_BRANCHES = ['e1', 'e2'].map((id) => ({ id, type: 'else', body: [] }));

describe('validateBlockProgram', () => {
  it('opens a program stored in format 1', () => {
    const json = JSON.parse(`{"formatVersion":1,"variables":["on"],"roots":[{"id":"b1","type":"loop","body":[
      {"id":"b2","type":"if","slots":{"condition":{"id":"b3","type":"variable","slots":{"variable":"on"}}},
       "body":[{"id":"b4","type":"digitalWrite","slots":{"pin":"13","level":true}}],
       "branches":[{"id":"b5","type":"else","body":[]}]}]}]}`);
    expect(validateBlockProgram(json)).toEqual({ program: json });
  });

  it('accepts programs at the limits', () => {
    expect(validateBlockProgram(createJson(createWaits(1999)))).toHaveProperty('program');
    expect(validateBlockProgram(createJson(createNestedRepeats(32)))).toHaveProperty('program');
  });

  it.each([
    ['tooManyBlocks', () => createJson(createWaits(2000))],
    ['tooDeep', () => createJson(createNestedRepeats(100_000))],
    ['tooManyVariables', () => createJson([], { variables: createWaits(101).map(({ id }) => id) })],
    ['newerFormat', () => createJson([], { formatVersion: 3 })],
    ['unknownType', () => createJson([{ id: 'a', type: 'constructor' }])],
    ['misplaced', () => createJson([{ id: 'a', type: 'millis' }])],
    ['misplaced', () => createJson([createWait('a', createWait('b'))])],
    [
      'misplaced',
      () => createJson([{ id: 'a', type: 'if', slots: { condition: true }, body: [], branches: ELSE_BRANCHES }]),
    ],
    ['slot', () => createJson([createWait('a', '1); reset(')])],
    ['slot', () => createJson([createWait('a', 1e300)])],
    ['slot', () => createJson([{ id: 'a', type: 'noTone', slots: { pin: '14' } }])],
    ['repeated', () => createJson([createWait('a'), createWait('a')])],
    ['repeated', () => createJson([], { roots: ['a', 'b'].map((id) => ({ id, type: 'loop', body: [] })) })],
    ['unknownName', () => createJson([{ id: 'a', type: 'call', slots: { function: 'missing' } }])],
    ['field', () => createJson([{ ...createWait('a'), body: [] }])],
    ['field', () => createJson([null])],
  ])('reports %s (case %#)', (expectedKey, createInput) => {
    expect(validateBlockProgram(createInput())).toMatchObject({
      error: { messageKey: `blocks:invalid.${expectedKey}` },
    });
  });

  it('refuses arbitrary JSON without throwing', () => {
    const property = fc.property(fc.jsonValue(), (json) => {
      expect(validateBlockProgram(json)).toHaveProperty('error');
      expect(validateBlockProgram(createJson([json]))).toHaveProperty('error');
    });
    fc.assert(property, { seed: 1 });
  });
});
