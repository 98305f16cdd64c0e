import { describe, expect, it } from 'vitest';
import type { Dialect } from '../environment';
import { describeNode } from '../testing/describe-node';
import { parseSource } from '../testing/parse-source';

function parseStatements(body: string, dialect: Dialect = 'c++') {
  return parseSource(`void run() { ${body} }`, dialect).declarations[0].body.statements;
}

describe('expressions', () => {
  it.each([
    ['a - b - c * d', '(- (- a b) (* c d))'],
    ['a || b && c | d ^ e & f == g < h << i', '(|| a (&& b (| c (^ d (& e (== f (< g (<< h i))))))))'],
    ['a = b += c ? d : e = 1, f', '(, (= a (+= b (? c d (= e 1)))) f)'],
    ['-*p++ + ++a[1].b->c', '(+ (- (* (post++ p))) (pre++ (->c (.b (index a 1)))))'],
    ['(byte)-a + (b)-a', '(- (+ (cast byte (- a)) b) a)'],
    ['(int(a) + 1) * (void (*)(int))b', '(* (+ (construct int a) 1) (cast (pointer (function void int)) b))'],
    ['String(a, 2).length()', '(call (.length (construct String a 2)))'],
    [
      'sizeof a / sizeof(int[2]) / sizeof (a)[0]',
      '(/ (/ (sizeof (typeof a)) (sizeof (array 2 int))) (sizeof (typeof (index a 0))))',
    ],
    ['static_cast<unsigned long>(a) and not ::b', '(&& (cast unsigned long a) (! ::b))'],
    ['a = new int *[n][2], delete[] a', '(, (= a (new (array 2 (pointer int)) n)) (delete a))'],
    ['f((int[]){1}, byte{2}, {3})', '(call f (literal (array int) (list 1)) (literal byte (list 2)) (list 3))'],
  ])('parses %s', (source, expected) => {
    expect(describeNode(parseStatements(`${source};`)[0].expression)).toBe(expected);
  });
});

describe('declarations', () => {
  it.each([
    ['long unsigned int a;', 'unsigned long'],
    ['char const *const a[2][3];', '(array 2 (array 3 (const (pointer (const char)))))'],
    ['int (&a)[4] = b;', '(reference (array 4 int))'],
    [
      'void (*a(int, void (*)(byte)))(long);',
      '(function (pointer (function void long)) int (pointer (function void byte)))',
    ],
    ['String a(b);', 'String'],
    ['String a(byte);', '(function String byte)'],
    ['String a(byte(1));', 'String'],
    ['constexpr int a[] = {1};', '(array (const int))'],
    ['auto a() -> long;', '(function long)'],
    ['using a = void (*)();', '(pointer (function void))'],
  ])('gives the type of %s', (source, expected) => {
    expect(describeNode(parseSource(source).declarations[0].type)).toBe(expected);
  });

  it('finds PROGMEM wherever it is written', () => {
    const { declarations } = parseSource(
      'PROGMEM const int a = 1; const char *const PROGMEM b = 0; const int c[] PROGMEM = {1}, d = 2;',
    );
    expect(declarations.map(({ isProgmem }) => isProgmem)).toEqual([true, true, true, false]);
  });

  it('declares a record before the names that use it', () => {
    const [record, alias, pointer] = parseSource(
      'typedef struct { int a : 3, : 0; union { int b; }; } P, *Q;',
      'c',
    ).declarations;
    expect(record.members.map(({ declaration }) => declaration.kind === 'variable' && declaration.name)).toEqual([
      'a',
      '',
      false,
      '',
    ]);
    expect([alias.type.name, pointer.type.target.name]).toEqual([record.name, record.name]);
  });

  it('parses the members of a class', () => {
    const [, led, friend, constructor, method] = parseSource(`
      class Part {};
      class Led final : public Part {
       public:
        explicit Led(int pin = 13);
        virtual ~Led() = default;
        operator bool() const { Mode *mode; return true; }
        int &operator[](int index) override;
        friend bool operator==(const Led &, const Led &);
       private:
        enum class Mode : byte { Off, On = 2 };
      };
      Led::Led(int pin) : Part(), pin{pin} {}
      Led::Mode Led::invert(Mode mode) { Mode *next; }`).declarations;
    expect(led).toMatchObject({ base: { access: 'public', type: { name: 'Part' } }, friendNames: ['operator=='] });
    expect(led.members).toMatchObject([
      { access: 'public', declaration: { role: 'constructor', isExplicit: true } },
      { declaration: { name: '~Led', role: 'destructor', isVirtual: true, specialDefinition: 'default' } },
      {
        declaration: {
          role: 'conversion',
          type: { isConst: true },
          body: { statements: [{ kind: 'declaration' }, { kind: 'return' }] },
        },
      },
      { declaration: { name: 'operator[]', isOverride: true } },
      { access: 'private', declaration: { kind: 'enum', isScoped: true, underlyingType: { name: 'byte' } } },
    ]);
    expect(friend.name).toBe('operator==');
    expect(constructor).toMatchObject({
      scope: ['Led'],
      role: 'constructor',
      memberInitializers: [{ name: 'Part' }, { name: 'pin' }],
    });
    expect(describeNode(method.type)).toBe('(function Led::Mode Mode)');
    expect(method.body.statements[0].kind).toBe('declaration');
  });

  it('keeps designators', () => {
    const [{ initializer }] = parseSource('int a[] = {[1 ... 3].x = 5, 6};', 'c').declarations;
    expect(initializer.elements).toMatchObject([
      { designators: [{ index: { value: 1 }, lastIndex: { value: 3 } }, { name: 'x' }] },
      { designators: [] },
    ]);
  });
});

describe('statements', () => {
  const listKinds = (statements) => statements.map(({ kind }) => kind);

  it('lets a variable hide a type until its block ends', () => {
    const [block, after] = parseStatements('{ int word; word * a; } word * a;');
    expect(listKinds([block.statements[1], after])).toEqual(['expression', 'declaration']);
  });

  it('takes the keywords of C++ as names in C', () => {
    expect(listKinds(parseStatements('int new, class; delete(new); this = true;', 'c'))).toEqual([
      'declaration',
      'expression',
      'expression',
    ]);
  });

  it('lists labels beside the statements that they mark', () => {
    const [{ body }] = parseStatements('switch (a) { case 1 ... 3: b(); [[fallthrough]]; default: end: break; }');
    expect(listKinds(body.statements)).toEqual(['case', 'expression', 'empty', 'default', 'label', 'break']);
  });

  it('distinguishes the kinds of for statement', () => {
    expect(listKinds(parseStatements('for (auto &a : b) ; for (int i = c ? 0 : 1;;) ;'))).toEqual(['rangeFor', 'for']);
  });

  it('moves the declaration in a condition into a block', () => {
    const [ifBlock, loop] = parseStatements('if (int a = f()) ; while (char c = g()) ;');
    expect(listKinds(ifBlock.statements)).toEqual(['declaration', 'if']);
    expect(loop.body.statements[1]).toMatchObject({ condition: { name: 'c' }, alternate: { kind: 'break' } });
  });
});
