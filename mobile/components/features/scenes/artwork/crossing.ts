import Backdrop from '@blinkbench/mobile/assets/scenes/crossing/backdrop.svg';
import Button from '@blinkbench/mobile/assets/scenes/crossing/button.svg';
import ButtonLight from '@blinkbench/mobile/assets/scenes/crossing/button-light.svg';
import CarGreen from '@blinkbench/mobile/assets/scenes/crossing/car-green.svg';
import CarRed from '@blinkbench/mobile/assets/scenes/crossing/car-red.svg';
import CarYellow from '@blinkbench/mobile/assets/scenes/crossing/car-yellow.svg';
import Leg from '@blinkbench/mobile/assets/scenes/crossing/leg.svg';
import Pedestrian from '@blinkbench/mobile/assets/scenes/crossing/pedestrian.svg';
import WalkGreen from '@blinkbench/mobile/assets/scenes/crossing/walk-green.svg';
import WalkRed from '@blinkbench/mobile/assets/scenes/crossing/walk-red.svg';

import type { SceneImage } from '../stage/Sprite';

export const CROSSING_IMAGES = {
  backdrop: [Backdrop, 0, 0, 360, 300],
  button: [Button, -9, -9, 18, 18],
  buttonLight: [ButtonLight, 280, 133, 24, 24],
  carGreen: [CarGreen, 132, 72, 56, 56],
  carRed: [CarRed, 132, 20, 56, 56],
  carYellow: [CarYellow, 132, 46, 56, 56],
  leg: [Leg, -5, -4, 13, 26],
  pedestrian: [Pedestrian, -20, -74, 45, 79],
  walkGreen: [WalkGreen, 272, 84, 40, 40],
  walkRed: [WalkRed, 272, 57, 40, 40],
} satisfies Record<string, SceneImage>;
