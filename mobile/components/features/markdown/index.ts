export { CodeBlock } from './CodeBlock';
export { Markdown } from './Markdown';
