import Arm from '@blinkbench/mobile/assets/scenes/gate/arm.svg';
import Backdrop from '@blinkbench/mobile/assets/scenes/gate/backdrop.svg';
import Barrier from '@blinkbench/mobile/assets/scenes/gate/barrier.svg';
import GreenLight from '@blinkbench/mobile/assets/scenes/gate/green-light.svg';
import PostBeam from '@blinkbench/mobile/assets/scenes/gate/post-beam.svg';
import RedLight from '@blinkbench/mobile/assets/scenes/gate/red-light.svg';
import SensorPost from '@blinkbench/mobile/assets/scenes/gate/sensor-post.svg';
import WallBeam from '@blinkbench/mobile/assets/scenes/gate/wall-beam.svg';

import type { SceneImage } from '../stage/Sprite';

export const GATE_IMAGES = {
  arm: [Arm, -90, -11, 113, 22],
  backdrop: [Backdrop, 0, 0, 360, 300],
  barrier: [Barrier, 197, 195, 44, 77],
  greenLight: [GreenLight, 251, 102, 54, 54],
  postBeam: [PostBeam, -34, 7, 38, 37],
  redLight: [RedLight, 251, 74, 54, 54],
  sensorPost: [SensorPost, 104, 132, 48, 69],
  wallBeam: [WallBeam, -29, -15, 26, 30],
} satisfies Record<string, SceneImage>;
