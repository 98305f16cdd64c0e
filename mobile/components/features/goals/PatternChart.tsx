import type { PatternBar, PatternComparison } from '@blinkbench/engine/grading';
import { Text } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const SIDES = ['expected', 'observed'] as const;
/** A narrower bar has no space for its label. */
const MIN_LABELED_FRACTION = 0.11;

function sumDurationsMs(bars: PatternBar[]): number {
  return bars.reduce((sumMs, { durationMs }) => sumMs + durationMs, 0);
}

/** Gives each bar its share of `totalMs`, and cuts off what lies beyond. */
function fitBars(bars: PatternBar[], totalMs: number): (PatternBar & { fraction: number })[] {
  return bars
    .map((bar, index) => {
      const remainingMs = totalMs - sumDurationsMs(bars.slice(0, index));
      return { ...bar, fraction: Math.min(bar.durationMs, remainingMs) / totalMs };
    })
    .filter(({ fraction }) => fraction > 0);
}

/** Draws the expected sequence above the observed one, on one time scale, with the first difference marked. */
export function PatternChart({ pattern }: { pattern: PatternComparison }): ReactElement {
  const { t } = useTranslation('goals');
  const { formatMessage } = useFormatters();
  const mismatchEndMs = sumDurationsMs(pattern.observed.slice(0, pattern.mismatchIndex + 1));
  const expectedMs = sumDurationsMs(pattern.expected);
  const totalMs = Math.min(Math.max(expectedMs, mismatchEndMs), 1.25 * expectedMs);

  function describeBar({ level, durationMs }: PatternBar): string {
    return t('pattern.bar', { level: formatMessage(level), seconds: Math.round(durationMs / 10) / 100 });
  }

  return (
    <View className="gap-1.5 rounded-panel bg-card p-2.5">
      {SIDES.map((side) => {
        const bars = fitBars(pattern[side], totalMs);
        const title = t(`pattern.${side}`);
        return (
          <View key={side} accessible role="img" aria-label={`${title}: ${bars.map(describeBar).join(', ')}`}>
            <Text variant="label" className={`text-xs ${side === 'observed' ? 'text-danger-ink' : 'text-muted'}`}>
              {title}
            </Text>
            <View className="mt-0.5 h-6 flex-row items-end">
              {bars.map(({ fraction, isOff, label }, index) => (
                <View
                  key={index}
                  className={mergeClasses(
                    'items-center justify-center overflow-hidden',
                    isOff ? 'h-1 bg-faint' : 'h-6 rounded border-r border-card bg-block-control',
                    side === 'observed' && index === pattern.mismatchIndex && 'border-2 border-r-2 border-danger-fill',
                  )}
                  style={{ width: `${100 * fraction}%` }}
                >
                  {label !== undefined && fraction >= MIN_LABELED_FRACTION && (
                    <Text
                      variant="label"
                      allowFontScaling={false}
                      numberOfLines={1}
                      className="text-xs text-block-control-ink"
                    >
                      {label}
                    </Text>
                  )}
                </View>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
