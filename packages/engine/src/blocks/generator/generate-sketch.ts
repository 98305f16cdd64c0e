import type { Block, BlockProgram } from '../block-program';
import type { BlockSourceMap, GeneratedSketch, LineRange, ValueType } from '../source-map';
import { findRoot, listBlocks, listSlotBlocks } from '../tree';
import { getValueType } from './expression';
import { HELPER_FUNCTIONS } from './helper-functions';
import { INDENT, SketchWriter, type SourceLine } from './sketch-writer';
import { inferVariableTypes } from './variable-types';

const INITIAL_VALUES: Record<ValueType, string> = { boolean: 'false', integer: '0', decimal: '0', text: '""' };

function createLines(texts: string[]): SourceLine[] {
  return texts.map((text) => ({ text }));
}

function createFunction(identifier: string, root: Block | undefined, body: SourceLine[]): SourceLine[] {
  return [{ text: `void ${identifier}() {`, block: root }, ...body, { text: '}', owner: root }];
}

function listInferredSetup(writer: SketchWriter): string[] {
  return [
    ...Array.from(writer.pinModes, ([pinName, mode]) => `pinMode(${pinName}, ${mode});`),
    ...Array.from(writer.servoIdentifiers, ([pinName, identifier]) => `${identifier}.attach(${pinName});`),
    ...(writer.usesSerial ? ['Serial.begin(9600);'] : []),
  ].map((statement) => INDENT + statement);
}

function listGlobals(program: BlockProgram, writer: SketchWriter): string[] {
  const variables = program.variables.map((name) => writer.getVariable(name));
  return [
    ...Array.from(writer.servoIdentifiers.values(), (identifier) => `Servo ${identifier};`),
    ...variables.map((variable) => `${variable.cType} ${variable.code} = ${INITIAL_VALUES[getValueType(variable)]};`),
  ];
}

/** Declares each function that an earlier function calls, so that the sketch is also plain C++. */
function listPrototypes(functionRoots: Block[], writer: SketchWriter): string[] {
  const declaredIdentifiers = new Set<string>();
  const prototypes: string[] = [];
  for (const block of listBlocks(functionRoots)) {
    if (block.type !== 'function' && block.type !== 'call') continue;
    const identifier = writer.getFunctionIdentifier(block);
    if (block.type === 'call' && !declaredIdentifiers.has(identifier)) prototypes.push(`void ${identifier}();`);
    declaredIdentifiers.add(identifier);
  }
  return prototypes;
}

function createSourceMap(lines: SourceLine[]): BlockSourceMap {
  const linesByBlockId = new Map<string, LineRange>();
  lines.forEach(({ block, owner }, index) => {
    const line = index + 1;
    const blocksOnLine = block ? [block, ...listBlocks(listSlotBlocks(block))] : owner ? [owner] : [];
    for (const { id } of blocksOnLine) {
      linesByBlockId.set(id, { firstLine: linesByBlockId.get(id)?.firstLine ?? line, lastLine: line });
    }
  });
  // A branch has no closing brace of its own, so it ends with its last statement.
  for (const branch of lines.flatMap(({ block }) => block?.branches ?? [])) {
    const branchLines = linesByBlockId.get(branch.id);
    const lastStatementLines = linesByBlockId.get(branch.body?.[branch.body.length - 1]?.id ?? branch.id);
    if (branchLines && lastStatementLines) branchLines.lastLine = lastStatementLines.lastLine;
  }
  return { blockIdByLine: [null, ...lines.map(({ block }) => block?.id ?? null)], linesByBlockId };
}

/** Generates the Arduino sketch for `program`, which must be valid. */
export function generateSketch(program: BlockProgram): GeneratedSketch {
  const variableTypes = inferVariableTypes(program.variables, (types) => {
    const trialWriter = new SketchWriter(program, types);
    program.roots.forEach((root) => trialWriter.generateBody(root));
    return trialWriter.assignments;
  });
  const writer = new SketchWriter(program, variableTypes);
  const setupRoot = findRoot(program, 'setup');
  const loopRoot = findRoot(program, 'loop');
  const functionRoots = program.roots.filter((root) => root.type === 'function');

  // Bodies come first, because they determine the globals, helpers and set-up.
  const setupBody = writer.generateBody(setupRoot);
  const loopBody = writer.generateBody(loopRoot);
  const functions = functionRoots.map((root) =>
    createFunction(writer.getFunctionIdentifier(root), root, writer.generateBody(root)),
  );
  const helpers = Object.entries(HELPER_FUNCTIONS).filter(([name]) => writer.helperNames.has(name));

  const sections = [
    createLines(writer.servoIdentifiers.size > 0 ? ['#include <Servo.h>'] : []),
    createLines(listGlobals(program, writer)),
    ...helpers.map(([, source]) => createLines(source.split('\n'))),
    createLines(listPrototypes(functionRoots, writer)),
    ...functions,
    createFunction('setup', setupRoot, [...createLines(listInferredSetup(writer)), ...setupBody]),
    createFunction('loop', loopRoot, loopBody),
  ];
  const lines = sections.flatMap((section) => (section.length > 0 ? [...section, { text: '' }] : []));

  return {
    source: lines.map(({ text }) => text).join('\n'),
    sourceMap: createSourceMap(lines),
    variables: program.variables.map((name) => {
      const variable = writer.getVariable(name);
      return { name, identifier: variable.code, valueType: getValueType(variable) };
    }),
    hasLoopBlock: loopRoot !== undefined,
  };
}
