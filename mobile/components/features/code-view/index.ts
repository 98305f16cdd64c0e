export { CodeLines, type LineSelection } from './CodeLines';
export { CodePanel } from './CodePanel';
export { CodeText } from './CodeText';
export { CodeTokens } from './CodeTokens';
export { copyCode } from './copy-code';
export { CopyCodeButton } from './CopyCodeButton';
export { countColumns } from './count-columns';
export { highlightSource, splitSourceLines, type SourceLine } from './highlight-source';
