export type * from './definition';
export {
  GRID_SIZE,
  LED_COLORS,
  LED_FORWARD_VOLTAGE,
  LED_ON_CURRENT_MA,
  MAX_LED_CURRENT_MA,
  PART_CATEGORIES,
  scaleResistance,
} from './definition';
export * from './queries';
export * from './registry';
export { IO_PIN_NAMES, PWM_PIN_NUMBERS, SUPPLY_VOLTAGE } from './uno';
export * from './common/dot-font';
