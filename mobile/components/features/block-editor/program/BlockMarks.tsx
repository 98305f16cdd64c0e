import { Badge, Icon } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BlockRing({ isRoot, hasError }: { isRoot: boolean; hasError: boolean }): ReactElement {
  return (
    <View
      className={mergeClasses(
        'pointer-events-none absolute -inset-1 border-2',
        isRoot ? 'rounded-[19px]' : 'rounded-[11px]',
        hasError ? 'border-danger' : 'border-ink',
      )}
    >
      <View
        className={mergeClasses('flex-1 border-[1.5px] border-page', isRoot ? 'rounded-[17px]' : 'rounded-[9px]')}
      />
    </View>
  );
}

export function ErrorMark(): ReactElement {
  return (
    <View className="pointer-events-none absolute -right-2.5 -top-2.5 h-6 w-6 items-center justify-center rounded-full border-2 border-white bg-danger-fill">
      <Icon name="ion:alert" size={16} color="white" />
    </View>
  );
}

export function BreakpointMark(): ReactElement {
  return (
    <View className="pointer-events-none absolute -left-[11px] top-1/2 -mt-2 h-4 w-4 rounded-full border-2 border-white bg-danger-fill" />
  );
}

/** An arrow in the list's margin, which every block leaves space for, and a badge where it fits. */
export function RunningMark({ label }: { label: string }): ReactElement {
  return (
    <>
      <View className="absolute -left-2.5 top-1/2 -mt-1.5 border-y-[6px] border-l-8 border-y-transparent border-l-ink" />
      {/* A badge that does not fit wraps below the empty view, where it is clipped, and so never squeezes the block. */}
      <View className="h-7 flex-1 flex-row flex-wrap items-center overflow-hidden">
        <View className="h-7 w-2.5" />
        <Badge tone="solid" icon="arrow-left" label={label} className="h-7 py-0" />
      </View>
    </>
  );
}
