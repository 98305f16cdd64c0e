import { throwCompileError } from '../../compile-error';
import type { Constant, Goto, Label, Switch } from '../../ir';
import type * as ast from '../../syntax';
import { type CType, isSameType, isScopedEnum, promoteType } from '../../types';
import { checkIntegerConstant } from '../constants/constant-evaluation';
import { createConstant, createConversion } from '../constants/constants';
import {
  type CheckContext,
  type FunctionContext,
  getFunctionContext,
  type JumpPoint,
  type LabelEntry,
  reportWarning,
} from '../context';
import { convertToOperand, formatArgumentType, throwConversionError } from '../conversions/conversions';
import { checkExpression, checkFullExpression } from '../expressions/expressions';
import { checkBody } from './statements';

function createJumpPoint(context: CheckContext, position: ast.SourcePosition): JumpPoint {
  return { position, destructibles: getFunctionContext(context).destructibles };
}

/** A jump may leave the scope of an object that has a destructor, but not enter it. */
function checkJump(origin: JumpPoint, destination: JumpPoint): void {
  const skipped = destination.destructibles.find((variable, index) => origin.destructibles[index] !== variable);
  if (skipped) throwCompileError(destination.position, 'jumpSkipsVariable', { name: skipped.name });
}

export function checkSwitch(context: CheckContext, node: ast.SwitchStatement): Switch {
  let type: CType = context.types.int;
  const value = checkFullExpression(context, () => {
    const discriminant = checkExpression(context, node.discriminant);
    const operand = convertToOperand(context, discriminant, node);
    const isLibraryObject = discriminant.type.kind === 'record' && discriminant.type.record.nativeClass !== null;
    if (operand.type.kind !== 'integer' || isLibraryObject) {
      throwCompileError(node, 'switchNotInteger', { typeName: formatArgumentType(discriminant) });
    }
    type = operand.type;
    return createConversion(operand, promoteType(context.profile, operand.type));
  });
  const statement: Switch = {
    kind: 'switch',
    line: node.line,
    value,
    cases: [],
    defaultLabel: null,
    body: { kind: 'block', statements: [] },
  };
  const current = getFunctionContext(context);
  const outerSwitch = current.enclosingSwitch;
  current.enclosingSwitch = {
    statement,
    type,
    origin: createJumpPoint(context, node),
    lastInitializedLocal: current.lastInitializedLocal,
  };
  statement.body = checkBody(context, node.body);
  current.enclosingSwitch = outerSwitch;
  return statement;
}

export function checkCaseLabel(context: CheckContext, node: ast.CaseLabel | ast.DefaultLabel): Label {
  const { enclosingSwitch, destructibles, lastInitializedLocal } = getFunctionContext(context);
  const { statement, type, origin } =
    enclosingSwitch ?? throwCompileError(node, 'caseOutsideSwitch', { keyword: node.kind });
  const label: Label = { kind: 'label', destructorCount: destructibles.length };
  // With -fpermissive, avr-gcc accepts a label that lies behind an initialization, and never jumps to it.
  if (context.isCpp && lastInitializedLocal && lastInitializedLocal !== enclosingSwitch?.lastInitializedLocal) {
    reportWarning(context, lastInitializedLocal.position, 'variableHidesCases', { name: lastInitializedLocal.name });
    return label;
  }
  checkJump(origin, createJumpPoint(context, node));
  if (node.kind === 'default') {
    if (statement.defaultLabel) throwCompileError(node, 'duplicateCase', { label: 'default' });
    return (statement.defaultLabel = label);
  }

  const checkCaseValue = (valueNode: ast.Expression): Constant => {
    const constant = checkIntegerConstant(context, valueNode, 'caseNotConstant');
    if ([type, constant.type].some(isScopedEnum) && !isSameType(type, constant.type)) {
      throwConversionError(constant, type, valueNode);
    }
    return createConstant(constant.value, statement.value.type);
  };
  const first = checkCaseValue(node.value);
  const last = node.lastValue ? checkCaseValue(node.lastValue) : first;
  if (last.value < first.value) return label;
  // The cases stay sorted, so only the one before the new case's index can overlap it.
  const { cases } = statement;
  let index = cases.length;
  while (index > 0 && cases[index - 1].first.value > last.value) index--;
  if (index > 0 && cases[index - 1].last.value >= first.value) {
    throwCompileError(node, 'duplicateCase', { label: `case ${first.value}` });
  }
  cases.splice(index, 0, { first, last, label });
  return label;
}

function getLabelEntry(context: CheckContext, name: string): LabelEntry {
  const { labels } = getFunctionContext(context);
  const entry = labels.get(name) ?? { label: { kind: 'label', destructorCount: 0 }, destination: null, origins: [] };
  labels.set(name, entry);
  return entry;
}

export function checkNamedLabel(context: CheckContext, node: ast.NamedLabel): Label {
  const entry = getLabelEntry(context, node.name);
  if (entry.destination) throwCompileError(node, 'redeclaredName', { name: node.name });
  entry.destination = createJumpPoint(context, node);
  entry.label.destructorCount = entry.destination.destructibles.length;
  return entry.label;
}

export function checkGoto(context: CheckContext, node: ast.GotoStatement): Goto {
  const entry = getLabelEntry(context, node.label);
  entry.origins.push(createJumpPoint(context, node));
  return { kind: 'goto', line: node.line, label: entry.label };
}

export function checkGotoTargets({ labels }: FunctionContext): void {
  labels.forEach(({ origins, destination }, name) => {
    for (const origin of origins) {
      checkJump(origin, destination ?? throwCompileError(origin.position, 'unknownLabel', { name }));
    }
  });
}
