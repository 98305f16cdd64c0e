export { CodeEditor, type CodeEditorHandle } from './CodeEditor';
export { EditorButton, KEEP_FOCUS_PROPS } from './EditorButton';
export { FileDialog } from './files/FileDialog';
export { FileTabs } from './files/FileTabs';
export { ProblemRow } from './ProblemRow';
