export { CodeLines, NO_LIGATURES_STYLE } from './CodeLines';
export { CodePanel } from './CodePanel';
export { CodeTokens } from './CodeTokens';
export { copyCode } from './copy-code';
export { CopyCodeButton } from './CopyCodeButton';
export { highlightSource, splitSourceLines, type SourceLine } from './highlight-source';
