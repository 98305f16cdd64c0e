export { default as common } from './common.json';
export { default as welcome } from './welcome.json';
