import { throwCompileError } from '../../compile-error';
import type { Expression } from '../../ir';
import type * as ast from '../../syntax';
import { createArrayType, type CType, getByteSize, isBoolType } from '../../types';
import { accessField, accessMember, createAssignment, createClear, createSequence } from '../builders';
import { checkIntegerConstant } from '../constants/constant-evaluation';
import { createConstant } from '../constants/constants';
import { type CheckContext, countWork, getClassInfo, reportWarning } from '../context';
import { type Argument, Rank, rankConversion } from '../conversions/conversion-ranks';
import { checkArgument } from '../expressions/expressions';
import { createStringLiteral, getLiteralBytes } from '../expressions/literals';
import { throwUnknownMember } from '../names/names';
import { initializeFrom } from './initializers';
import { accessElement, buildDefaultConstruction, hasConstructor } from './lifetimes';

/** An array or a record that a list is filling. Values without inner braces fill nested levels in order. */
interface Level {
  object: Expression;
  /** The next element or field. */
  index: number;
  filledIndexes: Set<number>;
}

export function isAggregateType(context: CheckContext, type: CType): boolean {
  return type.kind === 'array' || (type.kind === 'record' && getClassInfo(context, type.record).isAggregate);
}

function isCharacterArray(type: CType): boolean {
  return (
    type.kind === 'array' && type.element.kind === 'integer' && type.element.size === 1 && !isBoolType(type.element)
  );
}

/** Gives a variable declared as `T name[]` the length of its initializer. */
function completeArrayType(object: Expression, length: number, position: ast.SourcePosition): void {
  const { type } = object;
  if (type.kind !== 'array' || type.length !== null || type.dynamicLength) return;
  if (object.kind !== 'variable') throwCompileError(position, 'arrayLengthMissing');
  object.type = object.variable.type = createArrayType(type.element, length);
}

/** Copies a string literal into a character array. Returns null for any other `object` or `value`. */
export function initializeCharacters(
  context: CheckContext,
  object: Expression,
  value: Expression,
  position: ast.SourcePosition,
): Expression | null {
  const bytes = getLiteralBytes(value);
  if (!bytes || !isCharacterArray(object.type)) return null;
  completeArrayType(object, bytes.length + 1, position);
  const length = getByteSize(object.type);
  if (bytes.length > (context.isCpp && length > 0 ? length - 1 : length)) {
    if (length === 0) return null;
    reportWarning(context, position, 'textTooLong', { length, neededLength: bytes.length + 1 });
  }
  const copiedType = createArrayType(context.types.char, Math.min(length, bytes.length + 1));
  const source = accessMember(createStringLiteral(context, bytes, position, true), copiedType, 0);
  return createSequence([createClear(object), createAssignment(accessMember(object, copiedType, 0), source)]);
}

export function initializeAggregate(context: CheckContext, object: Expression, list: ast.InitializerList): Expression {
  const [first] = list.elements;
  if (list.elements.length === 1 && first.value.kind === 'string' && isCharacterArray(object.type)) {
    return initializeFrom(context, object, checkArgument(context, first.value), list);
  }
  const initializer = new AggregateInitializer(context, object, list);
  for (const element of list.elements) initializer.addElement(element);
  return initializer.finish();
}

class AggregateInitializer {
  private readonly context: CheckContext;
  private readonly position: ast.SourcePosition;
  private readonly levels: Level[] = [];
  private readonly effects: (Expression | null)[] = [];
  private elementCount = 0;

  constructor(context: CheckContext, object: Expression, position: ast.SourcePosition) {
    this.context = context;
    this.position = position;
    this.enterLevel(object);
  }

  addElement({ designators, value }: ast.InitializerElement): void {
    const rangeIndex = designators.findIndex((designator) => designator.kind === 'index' && designator.lastIndex);
    const range = designators[rangeIndex];
    const repeatCount =
      range?.kind === 'index' && range.lastIndex
        ? this.evaluateIndex(range.lastIndex) - this.evaluateIndex(range.index) + 1
        : 1;
    for (let offset = 0; offset < repeatCount; offset++) {
      if (designators.length > 0) while (this.levels.length > 1) this.leaveLevel();
      designators.forEach((designator, index) => {
        if (index > 0) this.enterLevel(this.takeNextPart(designator));
        this.selectPart(designator, index === rangeIndex ? offset : 0);
      });
      this.addValue(checkArgument(this.context, value), value);
    }
  }

  finish(): Expression {
    const [{ object }] = this.levels;
    completeArrayType(object, this.elementCount, this.position);
    while (this.levels.length > 0) this.leaveLevel();
    return createSequence([createClear(object), ...this.effects]);
  }

  private addValue(value: Argument, position: ast.SourcePosition): void {
    while (this.levels.length > 1 && this.isLevelFull()) this.leaveLevel();
    let part = this.takeNextPart(position);
    while (isAggregateType(this.context, part.type) && !this.initializesWhole(value, part.type)) {
      this.enterLevel(part);
      part = this.takeNextPart(position);
    }
    this.effects.push(initializeFrom(this.context, part, value, position));
  }

  private initializesWhole(value: Argument, type: CType): boolean {
    if (value.kind === 'initializerList') return true;
    if (type.kind === 'array') return isCharacterArray(type) && getLiteralBytes(value) !== null;
    return rankConversion(this.context, value, type, true) !== Rank.None;
  }

  private evaluateIndex(node: ast.Expression): number {
    return Number(checkIntegerConstant(this.context, node).value);
  }

  private selectPart(designator: ast.Designator, indexOffset: number): void {
    const level = this.getLevel();
    const { type } = level.object;
    if (designator.kind === 'index' && type.kind === 'array') {
      level.index = this.evaluateIndex(designator.index) + indexOffset;
      if (level.index < 0 || this.isLevelFull()) throwCompileError(designator, 'tooManyInitializers');
      return;
    }
    if (designator.kind !== 'field' || type.kind !== 'record') throwCompileError(designator, 'misplacedDesignator');
    const { name } = designator;
    const { fields } = type.record;
    const declaresName = (part: CType): boolean =>
      part.kind === 'record' && getClassInfo(this.context, part.record).scope.symbols.has(name);
    level.index = fields.findIndex((field) => field.name === name || (field.name === '' && declaresName(field.type)));
    if (level.index < 0) {
      throwUnknownMember(
        this.context,
        { ...designator, scope: [] },
        type.record.name,
        getClassInfo(this.context, type.record).scope,
      );
    }
    if (type.record.keyword === 'union') level.filledIndexes.clear();
    if (fields[level.index].name !== '') return;
    this.enterLevel(this.takeNextPart(designator));
    this.selectPart(designator, 0);
  }

  private getLevel(): Level {
    return this.levels[this.levels.length - 1];
  }

  private isLevelFull(): boolean {
    const { object, index, filledIndexes } = this.getLevel();
    const isUnion = object.type.kind === 'record' && object.type.record.keyword === 'union';
    return (isUnion && filledIndexes.size > 0) || index >= countParts(object.type);
  }

  private takeNextPart(position: ast.SourcePosition): Expression {
    if (this.isLevelFull()) throwCompileError(position, 'tooManyInitializers');
    const level = this.getLevel();
    level.filledIndexes.add(level.index);
    if (this.levels.length === 1) this.elementCount = Math.max(this.elementCount, level.index + 1);
    return this.accessPart(level.object, level.index++);
  }

  private accessPart(object: Expression, index: number): Expression {
    const { type } = object;
    countWork(this.context, this.position);
    if (type.kind === 'record') return accessField(object, type.record.fields[index]);
    if (type.kind !== 'array') return object;
    if (type.dynamicLength) {
      return accessElement(this.context, object, type, createConstant(index, this.context.types.int));
    }
    return accessMember(object, type.element, index * getByteSize(type.element));
  }

  private enterLevel(object: Expression): void {
    this.levels.push({ object, index: 0, filledIndexes: new Set() });
  }

  /** The parts that the list omits are already zero, but may have constructors to run. */
  private leaveLevel(): void {
    const { object, filledIndexes } = this.getLevel();
    this.levels.pop();
    if (!hasConstructor(this.context, object.type)) return;
    for (let index = 0; index < countParts(object.type); index++) {
      if (filledIndexes.has(index)) continue;
      this.effects.push(buildDefaultConstruction(this.context, this.accessPart(object, index), this.position));
    }
  }
}

function countParts(type: CType): number {
  if (type.kind === 'record') return type.record.fields.length;
  return (type.kind === 'array' ? type.length : null) ?? Infinity;
}
