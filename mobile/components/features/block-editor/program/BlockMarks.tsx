import { Badge, Icon } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { getIndent } from '../blocks/block-appearance';
import { useBlockView } from '../blocks/block-view.store';

/** From the ring of a block with no indent. */
const ARROW_DISTANCE = 9;

function getRingClasses(isRoot: boolean, hasError: boolean): string {
  return mergeClasses(
    'pointer-events-none absolute -inset-1 border-2',
    isRoot ? 'rounded-[19px]' : 'rounded-[11px]',
    hasError ? 'border-danger' : 'border-ink',
  );
}

function RingGap({ isRoot }: { isRoot: boolean }): ReactElement {
  return (
    <View className={mergeClasses('flex-1 border-[1.5px] border-page', isRoot ? 'rounded-[17px]' : 'rounded-[9px]')} />
  );
}

export function BlockRing({ isRoot, hasError }: { isRoot: boolean; hasError: boolean }): ReactElement {
  return (
    <View className={getRingClasses(isRoot, hasError)}>
      <RingGap isRoot={isRoot} />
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

/** Mounts when its block first runs, and is then only hidden and shown, since a loop returns to it many times a second. */
function RunningMark({
  blockId,
  className,
  children,
}: PropsWithChildren<{ blockId: string; className: string }>): ReactElement | null {
  const isRunning = useBlockView((state) => state.runningBlockId === blockId);
  const [hasRun, setHasRun] = useState(isRunning);
  if (isRunning && !hasRun) setHasRun(true);
  if (!hasRun) return null;
  return (
    <View aria-hidden={!isRunning} className={isRunning ? className : `${className} opacity-0 web:invisible`}>
      {children}
    </View>
  );
}

/** A ring around the block's face, and an arrow in the list's margin, which every block leaves space for. */
export function RunningRing({
  blockId,
  isRoot,
  depth,
}: {
  blockId: string;
  isRoot: boolean;
  depth: number;
}): ReactElement {
  return (
    <RunningMark blockId={blockId} className={getRingClasses(isRoot, false)}>
      <RingGap isRoot={isRoot} />
      <View
        className="absolute top-1/2 -mt-1.5 border-y-[6px] border-l-8 border-y-transparent border-l-ink"
        style={{ left: -getIndent(depth) - ARROW_DISTANCE }}
      />
    </RunningMark>
  );
}

/** A badge that does not fit wraps below the empty view, where it is clipped, and so never squeezes the block. */
export function RunningBadge({ blockId, label }: { blockId: string; label: string }): ReactElement {
  return (
    <RunningMark blockId={blockId} className="h-7 flex-1 flex-row flex-wrap items-center overflow-hidden">
      <View className="h-7 w-2.5" />
      <Badge tone="solid" icon="arrow-left" label={label} className="h-7 py-0" />
    </RunningMark>
  );
}
