import type { ScopeSegment } from '../ast';
import type { HeaderSymbols, TemplateKind } from '../environment';
import { getSegmentName } from '../scope-segments';

/** Tracks which identifiers name types and templates, without which `a * b`, `(a) - b` and `a < b` cannot be parsed. */
export class TypeNames {
  /** A template's name is one in every scope. */
  readonly templateKinds = new Map<string, TemplateKind>();
  private readonly visibleNames = new Set<string>();
  /** The declarations of the open scopes that add a type or hide one, in order. */
  private readonly changes: { name: string; wasType: boolean }[] = [];
  private readonly scopeStarts: number[] = [];
  /** By the name of a class or a namespace. */
  private readonly nestedTypeNames = new Map<string, ReadonlySet<string>>();

  constructor(headers: Iterable<HeaderSymbols>) {
    for (const { typeNames, nestedTypeNames, templateKinds } of headers) {
      for (const name of typeNames) this.visibleNames.add(name);
      nestedTypeNames?.forEach((names, outerName) => this.nestedTypeNames.set(outerName, names));
      templateKinds?.forEach((kind, name) => this.templateKinds.set(name, kind));
    }
  }

  /** Returns what the parsed file declares, for the files that include it. */
  exportNames(): Omit<HeaderSymbols, 'macros'> {
    const { nestedTypeNames, templateKinds } = this;
    return { typeNames: this.listInnermostTypes(), nestedTypeNames, templateKinds };
  }

  isType(name: string): boolean {
    return this.visibleNames.has(name);
  }

  hasNestedTypes(name: string): boolean {
    return this.nestedTypeNames.has(name);
  }

  isNestedType(outerName: string, name: string): boolean {
    return this.nestedTypeNames.get(outerName)?.has(name) ?? false;
  }

  listNames(): string[] {
    return Array.from(this.visibleNames);
  }

  /** A variable, parameter or enumerator (`isType` false) hides a type of the same name. */
  declareName(name: string, isType: boolean): void {
    const wasType = this.isType(name);
    if (!isType && !wasType) return;
    this.changes.push({ name, wasType });
    this.setVisible(name, isType);
  }

  declareAlias(alias: string, outerName: string): void {
    const nestedNames = this.nestedTypeNames.get(outerName);
    if (nestedNames) this.nestedTypeNames.set(alias, nestedNames);
  }

  /** Makes the types of a class or a namespace visible in the current scope. */
  importNestedTypes(outerName = ''): void {
    this.nestedTypeNames.get(outerName)?.forEach((name) => this.declareName(name, true));
  }

  enterScope(): void {
    this.scopeStarts.push(this.changes.length);
  }

  /** Opens a scope in which the nested types of `scope` need no qualifier. */
  enterRecordScope(scope: readonly ScopeSegment[]): void {
    this.enterScope();
    for (let index = 0; index < scope.length; index++) this.importNestedTypes(getSegmentName(scope[index]));
  }

  /** Adds the types of the innermost scope to the nested types of `outerName`. */
  saveRecordScope(outerName: string): void {
    this.nestedTypeNames.set(
      outerName,
      new Set([...(this.nestedTypeNames.get(outerName) ?? []), ...this.listInnermostTypes()]),
    );
  }

  leaveScope(): void {
    const start = this.scopeStarts.pop() ?? 0;
    if (start === this.changes.length) return;
    for (const { name, wasType } of this.changes.splice(start).reverse()) this.setVisible(name, wasType);
  }

  private listInnermostTypes(): string[] {
    const changes = this.changes.slice(this.scopeStarts[this.scopeStarts.length - 1]);
    return changes.map(({ name }) => name).filter((name) => this.isType(name));
  }

  private setVisible(name: string, isVisible: boolean): void {
    if (isVisible) this.visibleNames.add(name);
    else this.visibleNames.delete(name);
  }
}
