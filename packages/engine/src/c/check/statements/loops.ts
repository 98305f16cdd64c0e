import { throwCompileError } from '../../compile-error';
import { type Block, type Expression, hasSideEffects, type Loop, type Statement } from '../../ir';
import type * as ast from '../../syntax';
import { formatType } from '../../types';
import { findEmptyLoopCounter } from '../analysis/empty-loops';
import {
  accessVariable,
  createAddress,
  createAssignment,
  createDereference,
  createVariable,
  isLvalue,
} from '../builders';
import { buildCall } from '../calls/calls';
import { resolveOverload } from '../calls/overloads';
import { createComparison, createConstant } from '../constants/constants';
import { type CheckContext, getClassInfo, getFunctionContext, reportWarning } from '../context';
import { decayValue } from '../conversions/conversions';
import { createResolvedTypeNode, getDecayedType, requireCompleteType } from '../declarations/type-resolution';
import { declareLocalVariable } from '../declarations/variables';
import { checkExpression } from '../expressions/expressions';
import { buildArrayLength, dereferencePointer, offsetPointer } from '../expressions/pointers';
import { describeExpression } from '../expressions/source-text';
import { findMember, getOverloads } from '../names/names';
import { buildBlock, checkBody, checkDiscardedExpression, checkFullCondition, checkStatement } from './statements';

function checkLoopBody(context: CheckContext, node: ast.Statement): Block {
  const current = getFunctionContext(context);
  current.loopDepth++;
  const body = checkBody(context, node);
  current.loopDepth--;
  return body;
}

/** In C++, the variables of a `for` header belong to the outermost block of its body. */
function rejectRedeclaredCounter(context: CheckContext, body: ast.Statement): void {
  for (const statement of body.kind === 'block' ? body.statements : [body]) {
    for (const node of statement.kind === 'declaration' ? statement.declarations : []) {
      if (node.kind === 'variable' && context.scope.symbols.has(node.name)) {
        throwCompileError(node, 'redeclaredName', { name: node.name });
      }
    }
  }
}

/** As avr-gcc does, drops a loop that only counts, if nothing after it can read the counter. `statements` is its block. */
function removeEmptyLoop(
  context: CheckContext,
  loop: Loop,
  statements: Statement[],
  position: ast.SourcePosition,
): void {
  const counter = findEmptyLoopCounter(loop);
  if (!counter) return;
  reportWarning(context, position, 'emptyCountingLoop');
  const [first] = statements;
  const initializer =
    statements.length === 2 && first.kind === 'declaration' && first.variable === counter ? first.initializer : null;
  if (initializer?.kind === 'assignment' && !hasSideEffects(initializer.value)) statements.length = 0;
}

export function checkLoop(
  context: CheckContext,
  node: ast.WhileStatement | ast.DoWhileStatement | ast.ForStatement,
): Statement {
  if (node.kind === 'doWhile') {
    const body = checkLoopBody(context, node.body);
    const condition = checkFullCondition(context, node.condition);
    return { kind: 'loop', line: node.condition.line, condition, update: null, body, isTestedFirst: false };
  }
  return buildBlock(context, (statements) => {
    if (node.kind === 'for' && node.initializer) checkStatement(context, node.initializer, statements);
    const hasInitializerStep = statements.some((statement) => 'isStep' in statement && statement.isStep);
    const condition = node.condition
      ? checkFullCondition(context, node.condition)
      : createConstant(1, context.types.int);
    const update = node.kind === 'for' && node.update ? checkDiscardedExpression(context, node.update) : null;
    if (context.isCpp) rejectRedeclaredCounter(context, node.body);
    const body = checkLoopBody(context, node.body);
    const loop: Loop = {
      kind: 'loop',
      line: node.line,
      condition,
      update,
      body,
      isTestedFirst: true,
      hasInitializerStep,
    };
    statements.push(loop);
    if (context.isCpp && !context.isGenerated) removeEmptyLoop(context, loop, statements, node);
  });
}

/** Walks a pointer over an array, or an iterator over an object. */
export function checkRangeFor(context: CheckContext, node: ast.RangeForStatement): Statement {
  const { line } = node;
  return buildBlock(context, (statements) => {
    function storeValue(value: Expression): Expression {
      const variable = createVariable(value.type);
      const operand = createAssignment(accessVariable(variable), value);
      const initializer: Expression = { kind: 'fullExpression', type: value.type, operand };
      statements.push({ kind: 'declaration', line, isStep: false, variable, initializer, destructor: null });
      return accessVariable(variable);
    }

    let range = checkExpression(context, node.range);
    if (range.kind === 'temporary') {
      const { variable, destructor, type } = range;
      const initializer: Expression = { kind: 'fullExpression', type, operand: range.initializer };
      statements.push({ kind: 'declaration', line, isStep: false, variable, initializer, destructor });
      const current = getFunctionContext(context);
      if (destructor) current.destructibles = current.destructibles.concat(variable);
      range = accessVariable(variable);
    } else if (range.type.kind === 'record' && isLvalue(range)) {
      range = createDereference(storeValue(createAddress(context, range)), range.type, null);
    }

    const { type } = range;
    requireCompleteType(context, type, node.range);
    if (type.kind !== 'array') return void statements.push(checkIteratorLoop(context, node, range));
    const cursor = storeValue(decayValue(context, range));
    const end = storeValue(offsetPointer(context, '+', cursor, buildArrayLength(context, type), node));
    const body = buildBlock(context, (bodyStatements) => {
      declareLocalVariable(context, node.variable, bodyStatements, dereferencePointer(cursor, node.range));
      bodyStatements.push(checkLoopBody(context, node.body));
    });
    const condition = createComparison('!=', cursor, end, context.types.bool);
    const update = createAssignment(
      cursor,
      offsetPointer(context, '+', cursor, createConstant(1, context.types.int), node),
    );
    statements.push({ kind: 'loop', line, condition, update, body, isTestedFirst: true });
  });
}

/** Checks `for (auto it = range.begin(), end = range.end(); it != end; ++it) { variable = *it; body }`. */
function checkIteratorLoop(context: CheckContext, node: ast.RangeForStatement, range: Expression): Statement {
  const { type } = range;
  const position = { line: node.line, column: node.column };
  return buildBlock(context, (statements) => {
    const [cursor, end] = ['begin', 'end'].map((methodName): ast.Expression => {
      const methods =
        type.kind === 'record' ? getOverloads(findMember(context, getClassInfo(context, type.record), methodName)) : [];
      if (methods.length === 0) {
        throwCompileError(node.range, 'notRange', { name: describeExpression(node.range), typeName: formatType(type) });
      }
      const value = buildCall(context, resolveOverload(context, methods, range, [], node), range, [], node);
      const name = `${describeExpression(node.range)}.${methodName}()`;
      const variableType = createResolvedTypeNode(getDecayedType(context, value.type), position);
      declareLocalVariable(context, { ...node.variable, name, type: variableType }, statements, value);
      return { kind: 'name', scope: [], name, ...position };
    });
    // The debugger lists only the variables that have a name.
    for (const statement of statements) if (statement.kind === 'declaration') statement.variable.name = '';
    const condition = checkFullCondition(context, {
      kind: 'binary',
      operator: '!=',
      left: cursor,
      right: end,
      ...position,
    });
    const update = checkDiscardedExpression(context, {
      kind: 'update',
      operator: '++',
      isPrefix: true,
      operand: cursor,
      ...position,
    });
    const body = buildBlock(context, (bodyStatements) => {
      const element = checkExpression(context, { kind: 'unary', operator: '*', operand: cursor, ...position });
      declareLocalVariable(context, node.variable, bodyStatements, element);
      bodyStatements.push(checkLoopBody(context, node.body));
    });
    statements.push({ kind: 'loop', line: node.line, condition, update, body, isTestedFirst: true });
  });
}
