import Backdrop from '@blinkbench/mobile/assets/scenes/bedroom/backdrop.svg';
import Bolt from '@blinkbench/mobile/assets/scenes/bedroom/bolt.svg';
import Cat from '@blinkbench/mobile/assets/scenes/bedroom/cat.svg';
import CatFarLeg from '@blinkbench/mobile/assets/scenes/bedroom/cat-far-leg.svg';
import CatNearLeg from '@blinkbench/mobile/assets/scenes/bedroom/cat-near-leg.svg';
import CatTail from '@blinkbench/mobile/assets/scenes/bedroom/cat-tail.svg';
import DaySky from '@blinkbench/mobile/assets/scenes/bedroom/day-sky.svg';
import Door from '@blinkbench/mobile/assets/scenes/bedroom/door.svg';
import DuskSky from '@blinkbench/mobile/assets/scenes/bedroom/dusk-sky.svg';
import Fixtures from '@blinkbench/mobile/assets/scenes/bedroom/fixtures.svg';
import Hills from '@blinkbench/mobile/assets/scenes/bedroom/hills.svg';
import LampGlow from '@blinkbench/mobile/assets/scenes/bedroom/lamp-glow.svg';
import LampLight from '@blinkbench/mobile/assets/scenes/bedroom/lamp-light.svg';
import Lock from '@blinkbench/mobile/assets/scenes/bedroom/lock.svg';
import Moon from '@blinkbench/mobile/assets/scenes/bedroom/moon.svg';
import MotionLight from '@blinkbench/mobile/assets/scenes/bedroom/motion-light.svg';
import MotionZone from '@blinkbench/mobile/assets/scenes/bedroom/motion-zone.svg';
import NightHills from '@blinkbench/mobile/assets/scenes/bedroom/night-hills.svg';
import NightShade from '@blinkbench/mobile/assets/scenes/bedroom/night-shade.svg';
import NightSky from '@blinkbench/mobile/assets/scenes/bedroom/night-sky.svg';
import Sun from '@blinkbench/mobile/assets/scenes/bedroom/sun.svg';

import type { SceneImage } from '../stage/Sprite';

export const BEDROOM_IMAGES = {
  backdrop: [Backdrop, 0, 0, 360, 300],
  bolt: [Bolt, -18, -7, 42, 14],
  cat: [Cat, -29, -61, 76, 66],
  catFarLeg: [CatFarLeg, -5, -5, 14, 24],
  catNearLeg: [CatNearLeg, -5, -5, 15, 25],
  catTail: [CatTail, -19, -31, 24, 36],
  daySky: [DaySky, 37, 25, 122, 110],
  door: [Door, -77, -156, 78, 157],
  duskSky: [DuskSky, 37, 25, 122, 110],
  fixtures: [Fixtures, 168, 118, 99, 84],
  hills: [Hills, 37, 111, 122, 24],
  lampGlow: [LampGlow, -77, -77, 154, 154],
  lampLight: [LampLight, -28, -20, 56, 40],
  lock: [Lock, -68, -90, 38, 26],
  moon: [Moon, -19, -19, 37, 38],
  motionLight: [MotionLight, 235, 167, 12, 12],
  motionZone: [MotionZone, 183, 192, 116, 102],
  nightHills: [NightHills, 36, 111, 124, 25],
  nightShade: [NightShade, 0, 0, 360, 300],
  nightSky: [NightSky, 37, 25, 122, 110],
  sun: [Sun, -24, -24, 48, 48],
} satisfies Record<string, SceneImage>;
