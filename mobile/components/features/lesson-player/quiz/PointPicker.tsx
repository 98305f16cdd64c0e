import { DIAGRAM_WIDTH, type Figure } from '@blinkbench/contracts/content';
import type { Size } from '@blinkbench/engine/circuit';
import { expandRect, fitViewport, getEnclosingRect, type Viewport } from '@blinkbench/engine/layout';
import { CircuitDrawing, MeasuredView } from '@blinkbench/mobile/components/features/circuit-canvas';
import { SvgMarkup } from '@blinkbench/mobile/components/features/svg-markup';
import { Icon, Text } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { OptionPickerProps } from './OptionList';

const TARGET_SIZE_PX = 44;
/** Neighbouring holes, 10 canvas units apart, are then one target apart. */
const MAX_SCALE = TARGET_SIZE_PX / 10;
const CIRCUIT_ASPECT_RATIO = 1;
/** Canvas units shown around the points, as far as their spacing allows. */
const CONTEXT_MARGIN = 50;

interface PointPickerProps extends OptionPickerProps {
  figure: Extract<Figure, { kind: 'circuit' | 'diagram' }>;
}

function framePoints({ figure, options }: PointPickerProps, size: Size): Viewport {
  if (figure.kind === 'diagram') return { x: 0, y: 0, scale: size.width / DIAGRAM_WIDTH };
  const points = options.flatMap(({ point }) => (point ? { x: point[0], y: point[1] } : []));
  const gaps = points.flatMap(({ x, y }, index) =>
    points.slice(0, index).map((other) => Math.max(Math.abs(x - other.x), Math.abs(y - other.y))),
  );
  const bounds = getEnclosingRect(points);
  const area = { x: 0, y: 0, ...size };
  const { scale } = fitViewport(expandRect(bounds, CONTEXT_MARGIN), area, MAX_SCALE);
  return fitViewport(expandRect(bounds, 1), area, Math.max(scale, TARGET_SIZE_PX / Math.min(...gaps)));
}

/** A picture with a ring to tap at each option. */
export function PointPicker(props: PointPickerProps): ReactElement {
  const { figure, label, options, selectedOption, onSelect } = props;

  function renderPicture(size: Size): ReactElement {
    const viewport = framePoints(props, size);
    return (
      <>
        <View aria-hidden className="pointer-events-none absolute inset-0">
          {figure.kind === 'diagram' ? (
            <SvgMarkup markup={figure.svg} />
          ) : (
            <CircuitDrawing schematic={figure.circuit} size={size} viewport={viewport} />
          )}
        </View>
        {options.map((option, index) => {
          const [x, y] = option.point ?? [0, 0];
          const selectedClass = option.isCorrect ? 'bg-primary' : 'bg-danger-fill';
          return (
            <Pressable
              key={index}
              role="radio"
              aria-label={option.text}
              aria-checked={option === selectedOption}
              className="absolute -ml-[22px] -mt-[22px] h-[44px] w-[44px] items-center justify-center active:opacity-60"
              style={{ left: viewport.x + x * viewport.scale, top: viewport.y + y * viewport.scale }}
              onPress={() => onSelect(index)}
            >
              <View
                className={`h-[36px] w-[36px] items-center justify-center rounded-full border-2 border-white ${option === selectedOption ? selectedClass : ''}`}
              >
                {option === selectedOption ? (
                  <Icon name={option.isCorrect ? 'check' : 'x'} color="white" />
                ) : (
                  <View className="h-full w-full rounded-full border-[3px] border-primary" />
                )}
              </View>
            </Pressable>
          );
        })}
      </>
    );
  }

  return (
    <View className="w-full max-w-[420px] gap-2 self-center">
      <View
        className={`overflow-hidden rounded-card border border-line ${figure.kind === 'diagram' ? 'bg-white p-2' : 'bg-canvas'}`}
      >
        <MeasuredView
          role="radiogroup"
          aria-label={label}
          style={{ aspectRatio: figure.kind === 'diagram' ? figure.aspectRatio : CIRCUIT_ASPECT_RATIO }}
        >
          {renderPicture}
        </MeasuredView>
      </View>
      {figure.caption !== undefined && (
        <Text variant="caption" className="text-center">
          {figure.caption}
        </Text>
      )}
    </View>
  );
}
