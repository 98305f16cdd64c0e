import { type Diagnostic, getDiagnosticCause } from '../diagnostics';

/** An edit that corrects a compile error. */
export interface SourceFix {
  kind: 'insert' | 'replace';
  /** The code that it writes, for the name of its button. */
  code: string;
  /** The whole corrected file. */
  text: string;
}

/** Matches up to the last `#include` that only comments, blank lines and other includes precede. */
const LEADING_INCLUDES_PATTERN = /^(?:(?:\s|\/\/.*\n|\/\*(?:[^*]|\*(?!\/))*\*\/)*#\s*include\b.*\n)*/;

export function addInclude(text: string, header: string): string {
  return text.replace(LEADING_INCLUDES_PATTERN, (includes) => `${includes}#include <${header}>\n`);
}

/** `text` is the file of `diagnostic`. Returns undefined if it no longer has the mistake at that position. */
export function findSourceFix(
  text: string,
  { messageKey, params = {}, line = 0, column = 1 }: Diagnostic,
): SourceFix | undefined {
  const lines = text.split('\n');
  if (line < 1 || line > lines.length) return undefined;
  const before = lines[line - 1].slice(0, column - 1);
  const after = lines[line - 1].slice(column - 1);

  function replaceCode(oldCode: string, code: string): SourceFix | undefined {
    const rest = after.slice(oldCode.length);
    if (!after.startsWith(oldCode) || (/\w$/.test(oldCode) && /^\w/.test(rest))) return undefined;
    lines[line - 1] = before + code + rest;
    return { kind: oldCode === '' ? 'insert' : 'replace', code, text: lines.join('\n') };
  }

  switch (getDiagnosticCause({ messageKey })) {
    case 'missingSemicolon':
    case 'missingSemicolonAfterType':
      return before.length === column - 1 && /[^;\s]$/.test(before) && !/^(\w|\s*;)/.test(after)
        ? replaceCode('', ';')
        : undefined;
    case 'colonForSemicolon':
      return replaceCode(':', ';');
    case 'misspelledEntryPoint':
      return replaceCode(String(params.actualName), String(params.name));
    case 'misspelledWord':
    case 'misspelledName':
    case 'misspelledMember': {
      // The position of a header is that of its opening delimiter, and the position of a directive is after its `#`.
      const delimiter = /^[<"]?/.exec(after)?.[0] ?? '';
      const [oldCode, code] = [params.name, params.suggestion].map((word) => String(word).replace(/^#?/, delimiter));
      const fix = replaceCode(oldCode, code);
      return fix && { ...fix, code: String(params.suggestion) };
    }
    case 'missingInclude': {
      const code = `#include <${params.header}>`;
      return text.includes(code) ? undefined : { kind: 'insert', code, text: addInclude(text, String(params.header)) };
    }
    default:
      return undefined;
  }
}
