import { createOpenDrainOutput, createPullUp } from '../definition';

const PULL_UP_OHMS = 4700;

/** A module's pull-ups, and the transistor with which it answers. */
export const I2C_ELEMENTS = [
  createPullUp('sda', PULL_UP_OHMS),
  createPullUp('scl', PULL_UP_OHMS),
  createOpenDrainOutput('sda'),
];
