export { default as account } from './account.json';
export { default as auth } from './auth.json';
export { default as blockEditor } from './block-editor.json';
export { default as circuitCanvas } from './circuit-canvas.json';
export { default as circuitEditor } from './circuit-editor.json';
export { default as codeView } from './code-view.json';
export { default as common } from './common.json';
export { default as welcome } from './welcome.json';
