import { isSceneType, type SceneSetup, type SceneType } from '../scenes';
import type { BehaviorTest } from './goal';

type SceneReferences = Partial<Pick<BehaviorTest, 'inputs' | 'expect' | 'arena'>>;

/** Lists the scenes that a test names. A valid test names at most one. */
export function listTestScenes({ inputs = [], expect = [], arena }: SceneReferences): SceneType[] {
  const names = [
    ...inputs.map((input) => ('scene' in input ? input.scene : '')),
    ...expect.map((expectation) => ('of' in expectation ? expectation.of : '')),
    arena ? 'rover' : '',
  ];
  return [...new Set(names)].filter(isSceneType);
}

/** A test runs in the scene that it names, or in none. It takes only the roles from the learner's own setup. */
export function getTestScene(test: SceneReferences, circuitScene: SceneSetup | undefined): SceneSetup | undefined {
  const type = listTestScenes(test).at(0);
  return type && { type, arena: test.arena, roles: circuitScene?.type === type ? circuitScene.roles : undefined };
}
