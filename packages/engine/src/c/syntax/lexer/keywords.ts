import type { Dialect } from '../environment';
import type { UnsupportedFeature } from '../parse-error';
import type { TokenKind } from './token';

export const BUILTIN_TYPE_KEYWORDS: ReadonlySet<string> = new Set(
  'void bool char short int long float double signed unsigned'.split(' '),
);

export const TAG_KEYWORDS: ReadonlySet<string> = new Set(['struct', 'class', 'union', 'enum']);

export const MODIFIER_KEYWORDS: ReadonlySet<string> = new Set(
  'const volatile static extern typedef inline register restrict constexpr virtual explicit friend mutable'.split(' '),
);

/** The keywords with which a type or a declaration can start. */
export const SPECIFIER_KEYWORDS: ReadonlySet<string> = new Set([
  ...BUILTIN_TYPE_KEYWORDS,
  ...TAG_KEYWORDS,
  ...MODIFIER_KEYWORDS,
  ...['auto', 'typeof', 'typename', '__attribute__'],
]);

export const STATEMENT_KEYWORDS = 'if else for while do switch case default break continue return goto'.split(' ');

export const UNSUPPORTED_KEYWORDS: ReadonlyMap<string, UnsupportedFeature> = new Map([
  ['try', 'exceptions'],
  ['catch', 'exceptions'],
  ['throw', 'exceptions'],
  ['asm', 'assembly'],
  // A library defines a name as this keyword to have it refused by that name.
  ['__builtin_unsupported', 'keyword'],
  ...'dynamic_cast typeid alignas alignof thread_local wchar_t char16_t char32_t'
    .concat(' _Alignas _Alignof _Atomic _Complex _Generic _Thread_local __int128 __int24 __uint24')
    .split(' ')
    .map((keyword): [string, UnsupportedFeature] => [keyword, 'keyword']),
]);

const CPP_ONLY_KEYWORDS = [
  ...'bool class constexpr virtual explicit friend mutable public protected private operator using'.split(' '),
  ...'new delete this true false nullptr noexcept static_cast reinterpret_cast const_cast dynamic_cast'.split(' '),
  ...'template typename namespace try catch throw typeid alignas alignof thread_local'.split(' '),
  ...'wchar_t char16_t char32_t'.split(' '),
];

const ALL_KEYWORDS = [
  ...SPECIFIER_KEYWORDS,
  ...STATEMENT_KEYWORDS,
  ...UNSUPPORTED_KEYWORDS.keys(),
  ...CPP_ONLY_KEYWORDS,
  ...['sizeof', 'static_assert', '__builtin_va_arg', '__func__'],
];

const KEYWORD_ALIASES = {
  _Bool: 'bool',
  _Noreturn: 'inline',
  _Static_assert: 'static_assert',
  __FUNCTION__: '__func__',
  __asm: 'asm',
  __asm__: 'asm',
  __inline: 'inline',
  __inline__: 'inline',
  __restrict: 'restrict',
  __restrict__: 'restrict',
  __typeof__: 'typeof',
  __volatile__: 'volatile',
};

export const OPERATOR_ALIASES = {
  and: '&&',
  or: '||',
  not: '!',
  xor: '^',
  bitand: '&',
  bitor: '|',
  compl: '~',
  not_eq: '!=',
  and_eq: '&=',
  or_eq: '|=',
  xor_eq: '^=',
};

export interface ReservedWord {
  kind: TokenKind;
  /** The canonical spelling. */
  text: string;
}

function listKeywords(excludedKeywords: readonly string[]): [string, ReservedWord][] {
  return ALL_KEYWORDS.filter((text) => !excludedKeywords.includes(text)).map((text) => [
    text,
    { kind: 'keyword', text },
  ]);
}

function listAliases(kind: TokenKind, aliases: Record<string, string>): [string, ReservedWord][] {
  return Object.entries(aliases).map(([alias, text]) => [alias, { kind, text }]);
}

export const RESERVED_WORDS: Record<Dialect, ReadonlyMap<string, ReservedWord>> = {
  c: new Map([...listKeywords(CPP_ONLY_KEYWORDS), ...listAliases('keyword', KEYWORD_ALIASES)]),
  'c++': new Map([
    ...listKeywords(['restrict']),
    ...listAliases('keyword', { ...KEYWORD_ALIASES, decltype: 'typeof' }),
    ...listAliases('punctuator', OPERATOR_ALIASES),
  ]),
};
