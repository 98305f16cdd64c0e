export { NO_LIGATURES_STYLE } from './CodeLine';
export { CodeLines } from './CodeLines';
export { CodePanel } from './CodePanel';
export { CodeTokens } from './CodeTokens';
export { copyCode } from './copy-code';
export { CopyCodeButton } from './CopyCodeButton';
export { countColumns } from './count-columns';
export { highlightSource, splitSourceLines, type SourceLine } from './highlight-source';
export { TokenText } from './TokenText';
