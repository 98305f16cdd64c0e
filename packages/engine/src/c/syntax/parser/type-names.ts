import type { HeaderSymbols } from '../environment';

/** Tracks which identifiers name types, without which `a * b` and `(a) - b` cannot be parsed. */
export class TypeNames {
  private readonly visibleNames = new Set<string>();
  /** The names that open scopes have added to or removed from `visibleNames`, in order. */
  private readonly toggledNames: string[] = [];
  private readonly scopeStarts: number[] = [];
  private readonly nestedNamesByRecord = new Map<string, ReadonlySet<string>>();

  constructor(headers: Iterable<HeaderSymbols>) {
    for (const { typeNames, nestedTypeNames } of headers) {
      for (const name of typeNames) this.visibleNames.add(name);
      nestedTypeNames?.forEach((names, recordName) => this.nestedNamesByRecord.set(recordName, names));
    }
  }

  /** Returns what the parsed file declares, for the files that include it. */
  exportNames(): Omit<HeaderSymbols, 'macros'> {
    return {
      typeNames: this.toggledNames.filter((name) => this.isType(name)),
      nestedTypeNames: this.nestedNamesByRecord,
    };
  }

  isType(name: string): boolean {
    return this.visibleNames.has(name);
  }

  isNestedType(recordName: string, name: string): boolean {
    return this.nestedNamesByRecord.get(recordName)?.has(name) ?? false;
  }

  listNames(): string[] {
    return Array.from(this.visibleNames);
  }

  /** A variable, parameter or enumerator (`isType` false) hides a type of the same name. */
  declareName(name: string, isType: boolean): void {
    if (this.visibleNames.has(name) === isType) return;
    this.toggleName(name);
    this.toggledNames.push(name);
  }

  declareAlias(alias: string, recordName: string): void {
    const nestedNames = this.nestedNamesByRecord.get(recordName);
    if (nestedNames) this.nestedNamesByRecord.set(alias, nestedNames);
  }

  enterScope(): void {
    this.scopeStarts.push(this.toggledNames.length);
  }

  /** Opens a scope in which the nested types of `recordNames` need no qualifier. */
  enterRecordScope(recordNames: readonly string[]): void {
    this.enterScope();
    for (let index = 0; index < recordNames.length; index++) {
      this.nestedNamesByRecord.get(recordNames[index])?.forEach((name) => this.declareName(name, true));
    }
  }

  /** Remembers the types of the innermost scope as the nested types of `recordName`. */
  saveRecordScope(recordName: string): void {
    const scopeNames = this.toggledNames.slice(this.scopeStarts[this.scopeStarts.length - 1]);
    this.nestedNamesByRecord.set(recordName, new Set(scopeNames.filter((name) => this.isType(name))));
  }

  leaveScope(): void {
    const start = this.scopeStarts.pop() ?? 0;
    if (start < this.toggledNames.length) this.toggledNames.splice(start).forEach((name) => this.toggleName(name));
  }

  private toggleName(name: string): void {
    if (!this.visibleNames.delete(name)) this.visibleNames.add(name);
  }
}
