import { clampNumber } from '@blinkbench/engine/utilities';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { ACTION_IDS, type SliderId } from '../layouts/controls';
import { useLayouts } from '../layouts/useLayouts';
import { ActionCluster, DirectionCluster } from './ButtonClusters';
import { PadContext, usePad } from './pad-context';
import type { PadInput } from './pad-input';
import { PadButton } from './PadButton';
import { PadSlider } from './PadSlider';

/** The smallest touch target. */
const MIN_CELL_SIZE = 44;
const MAX_CELL_SIZE = 72;
const LARGE_CELL_SIZE = 52;

type PadSurfaceProps = PropsWithChildren<{ className?: string }>;

function PadSurface({ className, children }: PadSurfaceProps): ReactElement {
  const { isDisabled } = usePad();
  return <View className={mergeClasses(isDisabled && 'opacity-40', className)}>{children}</View>;
}

function PadCard({ className, children }: PadSurfaceProps): ReactElement {
  return (
    <PadSurface className={mergeClasses('rounded-sheet border border-line bg-card', className)}>{children}</PadSurface>
  );
}

function PortraitArrangement(): ReactElement {
  const hasLargeCells = usePad().cellSize >= LARGE_CELL_SIZE;
  return (
    <PadCard>
      <View className={mergeClasses('border-b border-line px-5', hasLargeCells && 'gap-1 py-2.5')}>
        <PadSlider id="slider1" />
        <PadSlider id="slider2" />
      </View>
      <View className={mergeClasses('flex-row justify-around px-1', hasLargeCells ? 'py-6' : 'py-2')}>
        <DirectionCluster />
        <ActionCluster />
      </View>
    </PadCard>
  );
}

function SplitArrangement({ children }: PropsWithChildren): ReactElement {
  const cardClass = 'w-[28%] items-center justify-evenly px-4 pb-2';
  return (
    <View className="flex-1 flex-row gap-2">
      <PadCard className={cardClass}>
        <PadSlider id="slider1" className="self-stretch" />
        <DirectionCluster />
      </PadCard>
      <View className="flex-1 gap-2">{children}</View>
      <PadCard className={cardClass}>
        <PadSlider id="slider2" className="self-stretch" />
        <ActionCluster />
      </PadCard>
    </View>
  );
}

function RowArrangement(): ReactElement {
  const hasLargeCells = usePad().cellSize >= LARGE_CELL_SIZE;
  return (
    <PadCard className={mergeClasses('flex-row items-center', hasLargeCells ? 'gap-12 p-8' : 'gap-5 border-0')}>
      <DirectionCluster />
      <View className="flex-1 gap-4">
        <PadSlider id="slider1" />
        <PadSlider id="slider2" />
      </View>
      <ActionCluster />
    </PadCard>
  );
}

function CompactArrangement(): ReactElement {
  return (
    <PadSurface>
      <View className="flex-row flex-wrap gap-x-4">
        <PadSlider id="slider1" className="grow basis-36" />
        <PadSlider id="slider2" className="grow basis-36" />
      </View>
      <View className="flex-row justify-around">
        <DirectionCluster />
        <ActionCluster />
      </View>
    </PadSurface>
  );
}

function DenseArrangement(): ReactElement {
  return (
    <PadSurface className="flex-row gap-2">
      <DirectionCluster />
      <View className="flex-1">
        <PadSlider id="slider1" />
        <PadSlider id="slider2" />
        <View className="flex-row justify-between">
          {ACTION_IDS.map((id) => (
            <PadButton key={id} id={id} />
          ))}
        </View>
      </View>
    </PadSurface>
  );
}

const STRIPS = [
  { buttonIds: ACTION_IDS, sliderId: 'slider1', className: '' },
  { buttonIds: ['left', 'up', 'down', 'right'], sliderId: 'slider2', className: 'rounded-panel bg-pad-key' },
] as const;

function StripArrangement(): ReactElement {
  return (
    <PadSurface className="gap-1">
      {STRIPS.map(({ buttonIds, sliderId, className }) => (
        <View key={sliderId} className="flex-row flex-wrap justify-center gap-x-2">
          <View className={mergeClasses('flex-row gap-px', className)}>
            {buttonIds.map((id) => (
              <PadButton key={id} id={id} />
            ))}
          </View>
          <PadSlider id={sliderId} className="grow basis-28 gap-1" />
        </View>
      ))}
    </PadSurface>
  );
}

const ARRANGEMENTS = {
  portrait: PortraitArrangement,
  split: SplitArrangement,
  row: RowArrangement,
  compact: CompactArrangement,
  dense: DenseArrangement,
  strip: StripArrangement,
};

interface GamePadProps extends PropsWithChildren {
  input: PadInput;
  /** `split` puts the children between the two halves, for a phone in landscape. */
  arrangement: keyof typeof ARRANGEMENTS;
  /** The side of the square that is available to each of the two clusters. */
  clusterSize?: number;
  sliderNames?: Record<SliderId, string>;
  isDisabled?: boolean;
}

/** The D-pad, four buttons and two sliders, any number of which can be held at once. */
export function GamePad({
  input,
  arrangement,
  clusterSize = 0,
  sliderNames,
  isDisabled = false,
  children,
}: GamePadProps): ReactElement {
  const commands = useLayouts().selectedLayout.bindings;
  const cellSize = clampNumber(Math.floor(clusterSize / 3), MIN_CELL_SIZE, MAX_CELL_SIZE);
  const pad = { input, commands, sliderNames, cellSize, isDisabled };
  const Arrangement = ARRANGEMENTS[arrangement];
  return (
    <PadContext value={pad}>
      <Arrangement>{children}</Arrangement>
    </PadContext>
  );
}
