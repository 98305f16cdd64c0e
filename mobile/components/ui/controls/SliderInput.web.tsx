import type { ReactElement } from 'react';

import type { SliderProps } from './SliderInput';

/** The width equals that of the drawn thumb, so that both have the same travel. */
const THUMB_CLASSES =
  '[&::-moz-range-thumb]:h-11 [&::-moz-range-thumb]:w-7 [&::-webkit-slider-thumb]:h-11 [&::-webkit-slider-thumb]:w-7 [&::-webkit-slider-thumb]:appearance-none';

/** The browser's range input, transparent. The slider library's web build has no keyboard support, and renders slowly. */
export function SliderInput({ label, valueText, onChange, ...rangeProps }: SliderProps): ReactElement {
  return (
    <input
      {...rangeProps}
      type="range"
      aria-label={label}
      aria-valuenow={rangeProps.value}
      aria-valuetext={valueText}
      className={`absolute inset-0 m-0 size-full cursor-pointer appearance-none opacity-0 contain-strict ${THUMB_CLASSES}`}
      onChange={({ target }) => onChange(target.valueAsNumber)}
    />
  );
}
