import BlueBody from '@blinkbench/mobile/assets/scenes/car/blue-body.svg';
import BrakeLight from '@blinkbench/mobile/assets/scenes/car/brake-light.svg';
import Wheel from '@blinkbench/mobile/assets/scenes/car/wheel.svg';
import YellowBody from '@blinkbench/mobile/assets/scenes/car/yellow-body.svg';

import type { SceneImage } from '../stage/Sprite';

export const CAR_IMAGES = {
  blueBody: [BlueBody, -97, -64, 100, 69],
  brakeLight: [BrakeLight, -99, -37, 15, 19],
  wheel: [Wheel, -13, -13, 26, 26],
  yellowBody: [YellowBody, -97, -64, 100, 69],
} satisfies Record<string, SceneImage>;
