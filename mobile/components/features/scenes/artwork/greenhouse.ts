import Backdrop from '@blinkbench/mobile/assets/scenes/greenhouse/backdrop.svg';
import Breeze from '@blinkbench/mobile/assets/scenes/greenhouse/breeze.svg';
import Butterfly from '@blinkbench/mobile/assets/scenes/greenhouse/butterfly.svg';
import FanRotor from '@blinkbench/mobile/assets/scenes/greenhouse/fan-rotor.svg';
import HealthyPlant from '@blinkbench/mobile/assets/scenes/greenhouse/healthy-plant.svg';
import HoseWater from '@blinkbench/mobile/assets/scenes/greenhouse/hose-water.svg';
import Planter from '@blinkbench/mobile/assets/scenes/greenhouse/planter.svg';
import PumpRotor from '@blinkbench/mobile/assets/scenes/greenhouse/pump-rotor.svg';
import Spray from '@blinkbench/mobile/assets/scenes/greenhouse/spray.svg';
import Sun from '@blinkbench/mobile/assets/scenes/greenhouse/sun.svg';
import ThermometerColumn from '@blinkbench/mobile/assets/scenes/greenhouse/thermometer-column.svg';
import Vent from '@blinkbench/mobile/assets/scenes/greenhouse/vent.svg';
import VentOpening from '@blinkbench/mobile/assets/scenes/greenhouse/vent-opening.svg';
import WetSoil from '@blinkbench/mobile/assets/scenes/greenhouse/wet-soil.svg';
import WiltedPlant from '@blinkbench/mobile/assets/scenes/greenhouse/wilted-plant.svg';

import type { SceneImage } from '../stage/Sprite';

export const GREENHOUSE_IMAGES = {
  backdrop: [Backdrop, 0, 0, 360, 300],
  breeze: [Breeze, -33, -30, 36, 56],
  butterfly: [Butterfly, -16, -13, 32, 23],
  fanRotor: [FanRotor, -29, -29, 58, 58],
  healthyPlant: [HealthyPlant, -45, -151, 92, 156],
  hoseWater: [HoseWater, 85, 139, 39, 104],
  planter: [Planter, 113, 187, 160, 98],
  pumpRotor: [PumpRotor, -10, -11, 20, 19],
  spray: [Spray, 1, -1, 34, 46],
  sun: [Sun, -27, -26, 54, 52],
  thermometerColumn: [ThermometerColumn, -4, -61, 8, 62],
  vent: [Vent, -9, -9, 82, 18],
  ventOpening: [VentOpening, 3, -7, 64, 14],
  wetSoil: [WetSoil, 122, 200, 142, 68],
  wiltedPlant: [WiltedPlant, -41, -103, 109, 108],
} satisfies Record<string, SceneImage>;
