export const MAX_SOURCE_KILOBYTES = 256;
export const MAX_SOURCE_BYTES = MAX_SOURCE_KILOBYTES * 1024;
/** With the main file. */
export const MAX_FILE_COUNT = 100;
export const MAX_NESTING_DEPTH = 200;
/** Bounds the depth of the trees that `a + b + ...` and `else if` build, which later passes walk recursively. */
export const MAX_CHAIN_LENGTH = 1000;
