import { clampNumber } from '@blinkbench/engine/utilities';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '../graphics/GradientFill';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  value: number;
  /** Draws one segment per step, with the first unfinished one in a lighter shade. */
  segmentCount?: number;
  className?: string;
}

function getSegmentClass(index: number, completedCount: number): string {
  if (index < completedCount) return 'bg-accent';
  return index === completedCount ? 'bg-accent-soft' : 'bg-track/60';
}

export function ProgressBar({ label, value, segmentCount, className }: ProgressBarProps): ReactElement {
  const percentage = Math.round(clampNumber(value, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={mergeClasses('h-1.5 flex-row gap-[3px] rounded-full', !segmentCount && 'bg-track/60', className)}
    >
      {segmentCount
        ? Array.from({ length: segmentCount }, (_, index) => (
            <View
              key={index}
              className={mergeClasses('flex-1 rounded-full', getSegmentClass(index, Math.round(value * segmentCount)))}
            />
          ))
        : percentage > 0 && (
            <View style={{ width: `${percentage}%` }}>
              <GradientFill from="accent" to="accentDeep" direction="horizontal" />
            </View>
          )}
    </View>
  );
}
