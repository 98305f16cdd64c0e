import { describe, expect, it } from 'vitest';
import { compileHosted, HostedRun } from '.';

function startMain(body: string, input?: string) {
  const { program } = compileHosted(`#include <stdio.h>\n#include <string.h>\nint main(void) { ${body} }`);
  return new HostedRun(program, input);
}

describe('HostedRun', () => {
  it('runs in slices, reads its input and reports the exit code', () => {
    const run = startMain(
      'char name[9]; scanf("%s", name); for (int i = 0; i < 3; i++) printf("%s ", name); return -1;',
      'año',
    );
    expect([run.resume(3), run.output, run.exitCode]).toEqual(['running', 'año ', null]);
    expect([run.resume(100), run.output, run.exitCode]).toEqual(['completed', 'año año año ', 255]);
  });

  it('stops after 20 million statements', () => {
    const run = startMain('for (;;);');
    expect([run.resume(19_999_999), run.resume(1)]).toEqual(['running', 'stopped']);
    expect(run.diagnostics).toMatchObject([{ messageKey: 'runtime:statementLimit', line: 3 }]);
  });

  it.each(['static char a[1000000]; for (;;) memset(a, 1, sizeof a);', 'for (;;) { char a[1000000] = {1}; }'])(
    'counts bulk memory work as many statements: %s',
    (body) => expect(startMain(body).resume()).toBe('stopped'),
  );

  it('stops after 1 MB of output, and keeps it', () => {
    const run = startMain('for (;;) printf("%999d", 1);');
    expect([run.resume(), run.output.length, run.exitCode]).toEqual(['stopped', 1024 * 1024, null]);
    expect(run.diagnostics).toMatchObject([{ messageKey: 'runtime:outputLimit' }]);
  });

  it('stops at a write to a string literal, as a desktop does', () => {
    const run = startMain('char *text = "abc"; puts(text); text[0] = 1;');
    expect([run.resume(), run.output]).toEqual(['stopped', 'abc\n']);
    expect(run.diagnostics).toMatchObject([{ messageKey: 'runtime:writeToLiteral' }]);
  });
});
