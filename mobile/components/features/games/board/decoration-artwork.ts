import Capacitor from '@blinkbench/mobile/assets/artwork/game-capacitor.svg';
import Chip from '@blinkbench/mobile/assets/artwork/game-chip.svg';
import Resistor from '@blinkbench/mobile/assets/artwork/game-resistor.svg';

export const DECORATION_ARTWORK = { chip: Chip, resistor: Resistor, capacitor: Capacitor };
