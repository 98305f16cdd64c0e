import type { Library, ProfileName } from '../../native-library';
import { decodeByteString } from '../../byte-string';
import { OPERATOR_ALIASES } from '../../syntax';
import { declareFunctions } from '../declarations';

const ASSERT_LIBRARY: Library<unknown> = {
  headers: ['assert.h'],
  macros: {
    '__stringize(text)': '#text',
    // A defined NDEBUG expands to something other than its own name.
    '__is_ndebug_defined(name)': '(sizeof __stringize(name) != sizeof "NDEBUG")',
    'assert(condition)': '(__is_ndebug_defined(NDEBUG) || (condition) ? (void)0 : __assert_fail(#condition))',
  },
  functions: declareFunctions({
    'void __assert_fail(const char *condition)': (call) =>
      call.fail('library:assertionFailed', { condition: decodeByteString(call.getString(0)) }),
  }),
};

const STDARG_LIBRARY: Library<unknown> = {
  headers: ['stdarg.h'],
  typedefs: { va_list: 'char *' },
  macros: {
    'va_start(list, lastParameter)': '((void)((list) = __builtin_va_arguments))',
    'va_arg(list, type)': '__builtin_va_arg(list, type)',
    'va_copy(target, source)': '((void)((target) = (source)))',
    'va_end(list)': '((void)0)',
  },
};

/** Only the "C" locale exists. Programs call `setlocale` to get UTF-8 output, which they have anyway. */
const LOCALE_LIBRARY: Library<unknown> = {
  headers: ['locale.h'],
  includes: ['stddef.h'],
  macros: { 'setlocale(category, name)': '((char *)"C")' },
};

/** Returns the headers that consist of macros over the language itself. */
export function createLanguageSupportLibraries(profile: ProfileName): Library<unknown>[] {
  const isCpp = profile === 'sketch';
  return [
    {
      headers: ['stddef.h'],
      typedefs: { ptrdiff_t: isCpp ? 'int' : 'long' },
      macros: { NULL: isCpp ? '0' : '((void *)0)', 'offsetof(type, member)': '((size_t)&((type *)0)->member)' },
    },
    { headers: ['stdbool.h'], macros: isCpp ? {} : { bool: '_Bool', true: '1', false: '0' } },
    { headers: ['iso646.h'], macros: isCpp ? {} : OPERATOR_ALIASES },
    ...(isCpp ? [] : [LOCALE_LIBRARY]),
    ASSERT_LIBRARY,
    STDARG_LIBRARY,
  ];
}
