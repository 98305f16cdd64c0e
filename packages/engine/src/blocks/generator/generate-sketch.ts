import type { Schematic } from '../../circuit';
import { MAX_LIST_LENGTH, type Block, type BlockProgram } from '../block-program';
import type { BlockSourceMap, GeneratedSketch, LineRange, ValueType } from '../source-map';
import { findRoot, getTextSlot, listBlocks, listNames, listParameters, listSlotBlocks } from '../tree';
import { getValueType, type Expression } from './expression';
import { HELPER_FUNCTIONS } from './helper-functions';
import { PartResolver } from './part-resolver';
import { INDENT, listStorageKeys, SketchWriter, type GeneratorOptions, type SourceLine } from './sketch-writer';
import { requireListLength } from '../definitions/lists';
import { inferVariableTypes } from './variable-types';

const INITIAL_VALUES: Record<ValueType, string> = { boolean: 'false', integer: '0', decimal: '0', text: '""' };

function createLines(texts: string[]): SourceLine[] {
  return texts.map((text) => ({ text }));
}

function createFunction(signature: string, root: Block | undefined, body: SourceLine[]): SourceLine[] {
  return [{ text: `${signature} {`, block: root }, ...body, { text: '}', owner: root }];
}

/** Returns null for a function that neither returns a value nor is asked for one. */
function getResult(root: Block, writer: SketchWriter): Expression | null {
  const name = getTextSlot(root, 'function');
  const hasResult =
    writer.blocks.some(({ type, slots }) => type === 'result' && slots?.function === name) ||
    listBlocks([root]).some(({ type }) => type === 'return');
  return hasResult ? writer.getStoredValue('function', name) : null;
}

function formatSignature(root: Block, writer: SketchWriter): string {
  const parameters = listParameters(root).map((name) => writer.getVariable(name));
  const parameterList = parameters.map(({ cType, code }) => `${cType} ${code}`).join(', ');
  return `${getResult(root, writer)?.cType ?? 'void'} ${writer.getFunctionIdentifier(root)}(${parameterList})`;
}

function generateFunction(root: Block, writer: SketchWriter): SourceLine[] {
  const result = root.body?.at(-1)?.type === 'return' ? null : getResult(root, writer);
  const ending = result ? [`${INDENT}return ${INITIAL_VALUES[getValueType(result)]};`] : [];
  return createFunction(formatSignature(root, writer), root, [...writer.generateBody(root), ...createLines(ending)]);
}

function listInferredSetup(writer: SketchWriter): string[] {
  const declarations = [...writer.declarations.values()];
  return [
    ...Array.from(writer.pinModes, ([pinName, mode]) => `pinMode(${pinName}, ${mode});`),
    ...declarations.flatMap(({ setup }) => setup ?? []),
    ...(declarations.some(({ tick }) => tick) ? ['bitSet(TIMSK0, OCIE0A);'] : []),
    ...(writer.usesSerial ? ['Serial.begin(9600);'] : []),
  ].map((statement) => INDENT + statement);
}

/** A variable that only serves as a parameter needs no global. */
function isGlobalVariable({ roots }: BlockProgram, name: string): boolean {
  const otherRoots = roots.filter((root) => !listParameters(root).includes(name));
  return otherRoots.length === roots.length || listBlocks(otherRoots).some(({ slots }) => slots?.variable === name);
}

function listGlobals(program: BlockProgram, writer: SketchWriter): string[] {
  const variables = program.variables
    .filter((name) => isGlobalVariable(program, name))
    .map((name) => writer.getVariable(name));
  const lists = listNames(program, 'list').map((name) => writer.getStoredValue('list', name));
  return [
    ...[...writer.declarations.values()].flatMap(({ globals }) => globals),
    ...lists.map(({ cType, code }) => `${cType} ${code}[${MAX_LIST_LENGTH}];`),
    ...variables.map((variable) => `${variable.cType} ${variable.code} = ${INITIAL_VALUES[getValueType(variable)]};`),
  ];
}

/** Declares each function that an earlier function calls, so that the sketch is also plain C++. */
function listPrototypes(functionRoots: Block[], writer: SketchWriter): string[] {
  const declaredRoots = new Set<Block>();
  const prototypes: string[] = [];
  for (const block of listBlocks(functionRoots)) {
    if (block.slots?.function === undefined) continue;
    const root = writer.getFunctionRoot(block);
    if (block !== root && !declaredRoots.has(root)) prototypes.push(`${formatSignature(root, writer)};`);
    declaredRoots.add(root);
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

/** Generates the Arduino sketch for `program`, which must be valid. Blocks for parts take their pins from `schematic`. */
export function generateSketch(
  program: BlockProgram,
  schematic: Schematic = { components: [], wires: [] },
  options?: GeneratorOptions,
): GeneratedSketch {
  const parts = new PartResolver(schematic);
  const variableTypes = inferVariableTypes(listStorageKeys(program), (types) => {
    const trialWriter = new SketchWriter(program, types, parts);
    program.roots.forEach((root) => trialWriter.generateBody(root));
    return trialWriter.assignments;
  });
  const writer = new SketchWriter(program, variableTypes, parts, options);
  const setupRoot = findRoot(program, 'setup');
  const loopRoot = findRoot(program, 'loop');
  const functionRoots = program.roots.filter((root) => root.type === 'function');

  // Bodies come first, because they determine the globals, helpers and set-up.
  const setupBody = writer.generateBody(setupRoot);
  const loopBody = writer.generateBody(loopRoot);
  const functions = functionRoots.map((root) => generateFunction(root, writer));
  const declarations = [...writer.declarations.values()];
  const headers = new Set(declarations.flatMap(({ header }) => header ?? []));
  const tickLines = createLines(declarations.flatMap(({ tick }) => (tick ? INDENT + tick : [])));
  const helpers = Object.entries(HELPER_FUNCTIONS).filter(([name]) => writer.helperNames.has(name));

  const sections = [
    createLines(Array.from(headers, (header) => `#include <${header}>`)),
    createLines(listGlobals(program, writer)),
    ...helpers.map(([, source]) => createLines(source.split('\n'))),
    tickLines.length > 0 ? createFunction('ISR(TIMER0_COMPA_vect)', undefined, tickLines) : [],
    createLines(listPrototypes(functionRoots, writer)),
    ...functions,
    createFunction('void setup()', setupRoot, [...createLines(listInferredSetup(writer)), ...setupBody]),
    createFunction('void loop()', loopRoot, loopBody),
  ];
  const lines = sections.flatMap((section) => (section.length > 0 ? [...section, { text: '' }] : []));

  return {
    source: lines.map(({ text }) => text).join('\n'),
    sourceMap: createSourceMap(lines),
    variables: (['variable', 'list'] as const).flatMap((kind) =>
      listNames(program, kind).map((name) => {
        const value = writer.getStoredValue(kind, name);
        const length = kind === 'list' && { lengthIdentifier: requireListLength(name, writer) };
        return { name, identifier: value.code, valueType: getValueType(value), ...length };
      }),
    ),
    errors: parts.listErrors(),
    hasLoopBlock: loopRoot !== undefined,
  };
}
