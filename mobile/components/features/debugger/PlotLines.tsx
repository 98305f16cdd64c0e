import { SUPPLY_VOLTAGE, type Size } from '@blinkbench/engine/circuit';
import type { PlotPoint, PlotSeries } from '@blinkbench/engine/simulation';
import type { SimulationController } from '@blinkbench/mobile/components/features/simulation';
import { useNextFrameValue } from '@blinkbench/mobile/src/hooks/useNextFrameValue';
import { useTheme, type ColorName } from '@blinkbench/mobile/src/theme';
import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import {
  createPathData,
  findMarkerPosition,
  PATH_UNITS_PER_PIXEL,
  STROKE_WIDTH,
  type PlotArea,
  type Range,
} from './plot-geometry';
import { SERIES_STYLES } from './series-styles';
import { SeriesMarker } from './SeriesMarker';

const PIN_VOLTAGE_RANGE: Range = { min: 0, max: SUPPLY_VOLTAGE };
const EMPTY_RANGE: Range = { min: 0, max: 0 };

interface Plot {
  series: readonly PlotSeries[];
  timeRange: Range;
  valueRange: Range;
}

const EMPTY_PLOT: Plot = { series: [], timeRange: EMPTY_RANGE, valueRange: EMPTY_RANGE };

/** Only the texts that change with each sample read it, so that the views around them do not render. */
export const PlotContext = createContext(EMPTY_PLOT);
const DrawnPlotContext = createContext(EMPTY_PLOT);

/** Passes `plot` to the lines one animation frame late, so that no frame renders both them and the labels. */
export function PlotProvider({ plot, children }: PropsWithChildren<{ plot: Plot }>): ReactElement {
  return (
    <PlotContext value={plot}>
      <DrawnPlotContext value={useNextFrameValue(plot, plot)}>{children}</DrawnPlotContext>
    </PlotContext>
  );
}

interface PlotLineProps {
  points: readonly PlotPoint[];
  area: PlotArea;
  color: ColorName;
}

function PlotLine({ points, area, color }: PlotLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={createPathData(points, area)}
      transform={`scale(${1 / PATH_UNITS_PER_PIXEL})`}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH * PATH_UNITS_PER_PIXEL}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function SeriesLines(size: Size): ReactElement {
  const { series, ...ranges } = use(DrawnPlotContext);
  const area = { ...size, ...ranges };
  return (
    <>
      {series.map(({ points }, index) => (
        <PlotLine key={index} points={points} area={area} color={SERIES_STYLES[index].color} />
      ))}
      {series.map(({ points }, index) => {
        const position = findMarkerPosition(points, index, area);
        return position && <SeriesMarker key={index} seriesIndex={index} {...position} />;
      })}
    </>
  );
}

interface PinLineProps extends Size {
  controller: SimulationController;
  pinName: string;
}

export function PinLine({ controller, pinName, ...size }: PinLineProps): ReactElement {
  const { timeRange } = use(DrawnPlotContext);
  const points = controller.listPinVoltages(pinName, timeRange.min, timeRange.max);
  return <PlotLine points={points} area={{ ...size, timeRange, valueRange: PIN_VOLTAGE_RANGE }} color="codeFunction" />;
}
