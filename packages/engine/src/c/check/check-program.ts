import type { Task } from '../../task';
import { throwCompileError } from '../compile-error';
import { type CheckedProgram, type Expression, isEmptyStatement, type Statement } from '../ir';
import { findClosestName, type TranslationUnit } from '../syntax';
import { createArrayType, type Profile } from '../types';
import { warnAboutMissingVolatile } from './analysis/missing-volatile';
import {
  accessMember,
  accessVariable,
  createAssignment,
  createGuardedEffect,
  createSequence,
  createVariable,
  START_POSITION,
} from './builders';
import { buildCall, buildIntrinsicCall } from './calls';
import { createConstant } from './constants';
import { type CheckContext, createCheckContext } from './context';
import { convertImplicitly, decayValue } from './conversions';
import { checkDeclaration } from './declarations';
import { checkFullExpression } from './expressions';
import { checkGeneratedPrototypes } from './generated-prototypes';
import { appendToGroup, type LibraryIndex } from './library-index';
import { createStringLiteral } from './literals';
import { getOverloads } from './names';
import type { FunctionSymbol } from './scope';

export interface CheckResult extends Pick<CheckContext, 'warnings'> {
  program: CheckedProgram;
}

/** Resolves the names and types of a parsed program. Throws a `CompileError` at its first error. */
export function* checkProgram(
  unit: TranslationUnit,
  profile: Profile,
  libraryIndex: LibraryIndex,
  isGenerated: boolean,
): Task<CheckResult> {
  const context = createCheckContext(profile, libraryIndex, unit.includedHeaders, isGenerated);
  for (const node of unit.declarations) {
    if (node.kind === 'function' && node.scope.length === 0) appendToGroup(context.laterFunctions, node.name, node);
  }
  for (const node of unit.declarations) {
    yield;
    checkDeclaration(context, node, null);
  }
  if (profile.name === 'sketch') checkGeneratedPrototypes(context, unit.declarations);

  warnAboutMissingVolatile(context);
  // As on the board, a sketch's own `main` replaces the one that calls `setup` and `loop`.
  const exitCode =
    profile.name === 'hosted' || findDefinitions(context, 'main').length > 0 ? buildMainCall(context) : null;
  const startup = context.dynamicInitializers.concat(exitCode ? [] : buildSketchDriver(context));
  const { globals, constantInitializers, warnings } = context;
  const literals = Array.from(context.literals.values());
  return { program: { literals, globals, constantInitializers, startup, exitCode }, warnings };
}

function findDefinitions(context: CheckContext, name: string): FunctionSymbol[] {
  return getOverloads(context.globalScope.symbols.get(name)).filter((symbol) => symbol.definition);
}

function findParameterless(context: CheckContext, name: string): FunctionSymbol | undefined {
  return findDefinitions(context, name).find((symbol) => symbol.type.parameterTypes.length === 0);
}

function throwMissingEntryPoint(context: CheckContext, name: string): never {
  const definedNames = Array.from(context.globalScope.symbols.keys()).filter(
    (other) => findDefinitions(context, other).length > 0,
  );
  const actualName = findClosestName(name, definedNames);
  const signature = name === 'main' ? 'int main(void)' : `void ${name}()`;
  if (!actualName || actualName === name) throwCompileError(START_POSITION, 'missingEntryPoint', { name, signature });
  return throwCompileError(findDefinitions(context, actualName)[0].position, 'misspelledEntryPoint', {
    name,
    actualName,
  });
}

function buildMainCall(context: CheckContext): Expression {
  const { int } = context.types;
  const main = findDefinitions(context, 'main')[0] ?? throwMissingEntryPoint(context, 'main');
  const { parameterTypes, returnType } = main.type;
  const args: Expression[] = parameterTypes.length > 0 ? [createConstant(1, int)] : [];
  if (parameterTypes.length > 1) {
    const programName = decayValue(
      context,
      createStringLiteral(context, Array.from(new TextEncoder().encode('main')), main.position, false),
    );
    const argumentVector = accessVariable(createVariable(createArrayType(programName.type, 2), 'static'));
    const firstEntry = accessMember(argumentVector, programName.type, 0);
    args.push(createSequence([createAssignment(firstEntry, programName)], decayValue(context, argumentVector)));
  }
  const call = buildCall(context, main, null, args, main.position);
  return returnType.kind === 'void'
    ? createSequence([call], createConstant(0, int))
    : convertImplicitly(context, call, int, main.position);
}

function buildSketchDriver(context: CheckContext): Statement[] {
  const callFunction = (symbol: FunctionSymbol): Expression =>
    checkFullExpression(context, () => buildCall(context, symbol, null, [], symbol.position));
  const evaluate = (expression: Expression): Statement => ({ kind: 'evaluation', line: 0, isStep: false, expression });
  const [setup, loop] = ['setup', 'loop'].map(
    (name) => findParameterless(context, name) ?? throwMissingEntryPoint(context, name),
  );

  const passEffects = loop.definition && isEmptyStatement(loop.definition.body) ? [] : [callFunction(loop)];
  for (const { functionName, isDue } of Array.from(context.visibleLibraries).flatMap(
    (library) => library.loopHooks ?? [],
  )) {
    const hook = findParameterless(context, functionName);
    if (!hook) continue;
    const condition = buildIntrinsicCall({ run: isDue, isIdempotent: true }, context.types.bool, [], hook.position);
    passEffects.push(createGuardedEffect(condition, callFunction(hook)));
  }
  const body: Statement = { kind: 'block', statements: passEffects.map(evaluate) };
  const condition = createConstant(1, context.types.int);
  return [
    evaluate(callFunction(setup)),
    { kind: 'loop', line: 0, condition, update: null, body, isTestedFirst: false },
  ];
}
