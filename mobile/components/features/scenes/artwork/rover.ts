import Backdrop from '@blinkbench/mobile/assets/scenes/rover/backdrop.svg';
import Ball from '@blinkbench/mobile/assets/scenes/rover/ball.svg';
import Beam from '@blinkbench/mobile/assets/scenes/rover/beam.svg';
import BlueBrick from '@blinkbench/mobile/assets/scenes/rover/blue-brick.svg';
import Body from '@blinkbench/mobile/assets/scenes/rover/body.svg';
import Crate from '@blinkbench/mobile/assets/scenes/rover/crate.svg';
import GoalLight from '@blinkbench/mobile/assets/scenes/rover/goal-light.svg';
import GoalPad from '@blinkbench/mobile/assets/scenes/rover/goal-pad.svg';
import Plant from '@blinkbench/mobile/assets/scenes/rover/plant.svg';
import RedBrick from '@blinkbench/mobile/assets/scenes/rover/red-brick.svg';
import StartPad from '@blinkbench/mobile/assets/scenes/rover/start-pad.svg';

import type { SceneImage } from '../stage/Sprite';

export const ROVER_IMAGES = {
  backdrop: [Backdrop, 0, 0, 360, 300],
  ball: [Ball, -21, -21, 44, 45],
  beam: [Beam, -28, -201, 56, 202],
  blueBrick: [BlueBrick, -18, -35, 39, 75],
  body: [Body, -31, -40, 64, 78],
  crate: [Crate, -26, -26, 56, 58],
  goalLight: [GoalLight, -52, -43, 96, 90],
  goalPad: [GoalPad, -37, -37, 74, 74],
  plant: [Plant, -28, -29, 58, 61],
  redBrick: [RedBrick, -35, -18, 73, 41],
  startPad: [StartPad, -39, -42, 78, 84],
} satisfies Record<string, SceneImage>;
