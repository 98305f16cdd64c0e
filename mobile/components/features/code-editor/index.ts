export { CodeEditor, type CodeEditorHandle } from './CodeEditor';
