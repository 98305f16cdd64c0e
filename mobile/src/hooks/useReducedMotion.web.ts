const IS_MOTION_REDUCED = window.matchMedia('(prefers-reduced-motion: reduce)').matches;

/** Reads the setting at start, as Reanimated's hook does, and keeps that library out of the first screen's script. */
export function useReducedMotion(): boolean {
  return IS_MOTION_REDUCED;
}
