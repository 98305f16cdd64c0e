import { getResistorBands, type BandColor } from '@blinkbench/engine/circuit';
import { Path, Rect } from 'react-native-svg';
import type { ReactElement } from 'react';

import { BAND_MATERIALS, MATERIALS, SHADINGS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { Legs, Stroke, useGradient } from '../drawings/primitives';

const BAND_RECTS = [
  { x: 20, y: 4, width: 3, height: 12 },
  { x: 25.5, y: 5, width: 2.8, height: 10 },
  { x: 30.6, y: 5, width: 2.8, height: 10 },
  { x: 37.5, y: 4, width: 2.5, height: 12 },
];

function ResistorDrawing({ bands }: { bands: BandColor[] }): ReactElement {
  const body = useGradient(SHADINGS.resistor, 'vertical');
  return (
    <>
      {body.definition}
      <Legs d="M10 10H50" />
      <Path
        d="M20 4h3l2 1h10l2-1h3a4 4 0 0 1 4 4v4a4 4 0 0 1-4 4h-3l-2-1H25l-2 1h-3a4 4 0 0 1-4-4V8a4 4 0 0 1 4-4z"
        fill={body.fill}
        stroke={MATERIALS.phenolic}
        strokeWidth={0.5}
      />
      {bands.map((color, index) => (
        <Rect key={index} {...BAND_RECTS[index]} fill={BAND_MATERIALS[color]} />
      ))}
      <Stroke d="M19 7H41" stroke={MATERIALS.white} strokeWidth={1.2} strokeOpacity={0.4} />
    </>
  );
}

export const drawResistor: DrawingFactory<'resistor'> = (_definition, { resistanceOhms }) => {
  const bands = getResistorBands(resistanceOhms);
  return { body: <ResistorDrawing bands={bands} />, bands };
};
