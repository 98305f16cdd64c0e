export { SceneSheet } from './SceneSheet';
export { SceneSwitch } from './SceneSwitch';
export { SceneView } from './SceneView';
