export * from './board';
export * from './level';
export { getAdjacentCell, getHeading, type RobotState } from './robot';
export { createStartFrame, runRobotProgram, type BoardRun, type RobotFailure, type RobotFrame } from './run-program';
export { findShortestSequence } from './shortest-sequence';
