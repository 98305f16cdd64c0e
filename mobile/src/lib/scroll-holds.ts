/** How long a list that follows a run holds still: after a scroll, after a jump to another page, and after a touch. */
export const HOLD_DURATIONS_MS = { scroll: 120, jump: 1000, touch: 4000 };
