import { getPartDefinition } from '@blinkbench/engine/circuit';
import { Circle, Path, Rect, Text } from 'react-native-svg';
import { FONT_FAMILIES } from '@blinkbench/mobile/src/theme';
import { Fragment, type ReactElement } from 'react';

import { getBoardPinLabel } from '../pin-labels';
import { createIndicator, describeBrightness } from '../drawings/lights';
import { MATERIALS, SHADINGS } from '../drawings/materials';
import type { DrawingFactory } from '../drawings/part-drawing';
import { formatRectsPath, Labels, Stroke, useGradient, type Label } from '../drawings/primitives';

const { pins, anchors, height } = getPartDefinition('uno');

const SERIAL_PIN_LABELS: Record<string, string> = { '0': 'RX 0', '1': 'TX 1' };
const TOP_PIN_LABELS = Object.entries(pins)
  .filter(([, { y }]) => y < height / 2)
  .map(([name, { x }]): Label => [SERIAL_PIN_LABELS[name] ?? getBoardPinLabel(name), x, 19]);
const BOTTOM_PIN_LABELS = Object.entries(pins)
  .filter(([, { y }]) => y > height / 2)
  .map(([name, { x }]): Label => [getBoardPinLabel(name), x, 191]);
const SILKSCREEN_LABELS: Label[] = [
  ['DIGITAL (~ PWM)', 191, 47.5],
  ['POWER', 186, 167.5],
  ['ANALOG', 245, 175.5],
  ['L', 136, 63.7],
  ['TX', 138, 77.7],
  ['RX', 138, 87.7],
  ['ON', 262, 74.2],
];

const MOUNTING_HOLES = [
  { x: 74, y: 11 },
  { x: 279, y: 72 },
  { x: 279, y: 171 },
  { x: 70, y: 201 },
];
const CHIP_RESISTORS = [
  { x: 109, y: 61 },
  { x: 109, y: 75 },
  { x: 109, y: 85 },
  { x: 83, y: 141 },
  { x: 97, y: 141 },
  { x: 111, y: 141 },
  { x: 111, y: 153 },
  { x: 35, y: 102 },
  { x: 49, y: 102 },
  { x: 219, y: 115 },
  { x: 233, y: 115 },
];
const POWER_LED = { x: 249, y: 72 };
const AMBER_LEDS = [anchors.builtInLed, { x: 125, y: 75 }, { x: 125, y: 85 }];

function UnoDrawing(): ReactElement {
  const board = useGradient(SHADINGS.unoBoard, 'diagonal');
  const metal = useGradient(SHADINGS.metal, 'vertical');
  const chip = useGradient(SHADINGS.chip, 'vertical');
  return (
    <>
      {board.definition}
      {metal.definition}
      {chip.definition}
      <Path
        d="M26 .5H278l5 5V54l6.5 6.5V180l-6.5 6.5V204a5.5 5.5 0 0 1-5.5 5.5H26a5.5 5.5 0 0 1-5.5-5.5V6A5.5 5.5 0 0 1 26 .5z"
        fill={board.fill}
        stroke={MATERIALS.boardEdge}
      />
      <Stroke
        d="M62 56h10l8 8v6M62 66h6l6 6M96 92l8 8h40l10 10v14M90 94l12 12h38l6 6v12M112 118h12l10 10M64 178h6M58 134h10v22l6 6h48l8-8M174 124v-10l6-6h64l10-10V92M186 124v-6l4-4h20M250 124v-10l14-8M120 172v14l8 8"
        stroke={MATERIALS.boardTrace}
        strokeOpacity={0.4}
      />
      {MOUNTING_HOLES.map(({ x, y }) => (
        <Circle key={y} cx={x} cy={y} r={4.6} fill={MATERIALS.boardHole} stroke={MATERIALS.gold} strokeWidth={2} />
      ))}

      {/* USB socket, barrel jack and reset button */}
      <Rect x={22} y={41} width={43} height={47} rx={2} fill={MATERIALS.shadow} fillOpacity={0.18} />
      <Rect x={0.5} y={38} width={62} height={46} rx={3} fill={metal.fill} stroke={MATERIALS.metalEdge} />
      <Stroke d="M8 39v44M20 48h32M20 74h32" stroke={MATERIALS.metalGroove} strokeWidth={1.2} />
      <Rect x={12} y={160} width={52} height={34} rx={3} fill={chip.fill} />
      <Rect
        x={9}
        y={158}
        width={12}
        height={38}
        rx={2}
        fill={MATERIALS.plasticLight}
        stroke={MATERIALS.plasticRidge}
        strokeWidth={0.6}
      />
      <Rect x={24} y={166} width={36} height={5} rx={2.5} fill={MATERIALS.plasticRidge} />
      <Rect x={31} y={8} width={23} height={23} rx={3} fill={metal.fill} />
      <Circle cx={42.5} cy={19.5} r={6.5} fill={MATERIALS.redPlastic} stroke={MATERIALS.redPlasticEdge} />

      {/* USB controller, crystal, regulator and passives */}
      <Path
        d="M76 76h22M76 80h22M76 84h22M76 88h22M81 71v22M85 71v22M89 71v22M93 71v22"
        stroke={MATERIALS.metal}
        strokeWidth={1.6}
      />
      <Rect x={78.5} y={73.5} width={17} height={17} rx={1.5} fill={chip.fill} />
      <Rect x={70} y={110} width={42} height={16} rx={8} fill={metal.fill} stroke={MATERIALS.metalEdge} />
      <Path d="M28 124h8v18h-8zM50 122h9v4h-9zM50 131h9v4h-9zM50 140h9v4h-9z" fill={MATERIALS.metal} />
      <Rect x={35} y={119} width={17} height={28} rx={1.5} fill={chip.fill} />
      {[83, 108].map((x) => (
        <Fragment key={x}>
          <Rect x={x - 11} y={172} width={22} height={22} rx={3} fill={MATERIALS.plastic} />
          <Circle cx={x} cy={183} r={10} fill={metal.fill} />
          <Path d={`M${x - 8.6} 188a10 10 0 0 0 17.2 0z`} fill={MATERIALS.plastic} />
        </Fragment>
      ))}
      <Path d={formatRectsPath(CHIP_RESISTORS, 10, 4.5)} fill={MATERIALS.metal} />
      <Path d={formatRectsPath(CHIP_RESISTORS, 6, 4.5)} fill={MATERIALS.ceramic} />

      {/* Microcontroller and programming header */}
      <Path d="M141 141H276" stroke={MATERIALS.metal} strokeWidth={36} strokeDasharray="4 6" />
      <Rect x={135} y={127} width={146} height={28} rx={2} fill={chip.fill} />
      <Path d="M281 136a5 5 0 0 0 0 10z" fill={MATERIALS.plasticDark} />
      <Circle cx={143} cy={141} r={2.5} fill={MATERIALS.plasticDark} />
      <Rect x={264} y={86} width={19} height={28} rx={2} fill={MATERIALS.plastic} />
      <Stroke
        d="M269 91h.1M278 91h.1M269 100h.1M278 100h.1M269 109h.1M278 109h.1"
        stroke={MATERIALS.gold}
        strokeWidth={3.4}
      />

      {/* Indicator LEDs and pin headers */}
      <Path d={formatRectsPath(AMBER_LEDS, 10, 5.5)} fill={MATERIALS.unlitAmber} />
      <Path d={formatRectsPath([POWER_LED], 10, 5.5)} fill={MATERIALS.unlitGreen} />
      <Path
        d="M84.5 4.5h101v11h-101zM194.5 4.5h81v11h-81zM134.5 194.5h71v11h-71zM214.5 194.5h61v11h-61z"
        fill={MATERIALS.plastic}
      />
      <Path d={formatRectsPath(Object.values(pins), 5)} fill={MATERIALS.cavity} stroke={MATERIALS.plasticEdge} />

      <Labels labels={TOP_PIN_LABELS} fontSize={7.5} textAnchor="end" isVertical />
      <Labels labels={BOTTOM_PIN_LABELS} fontSize={7.5} textAnchor="start" isVertical />
      <Stroke
        d="M106 45h50M226 45h48M166 165h6M200 165h4M216 173h12M262 173h8"
        stroke={MATERIALS.white}
        strokeWidth={0.8}
        strokeOpacity={0.7}
      />
      <Labels labels={SILKSCREEN_LABELS} fontSize={6.5} />
      <Labels labels={[['16 MHz', 91, 120.4]]} fontSize={6.5} fill={MATERIALS.plasticRidge} />
      <Labels labels={[['MEGA328P', 208, 143.7]]} fontSize={7.5} fill={MATERIALS.metal} />
      <Text
        x={194}
        y={92}
        fontFamily={FONT_FAMILIES.extrabold}
        fontSize={29}
        fill={MATERIALS.white}
        textAnchor="middle"
      >
        UNO
      </Text>
    </>
  );
}

export const drawUno: DrawingFactory<'uno'> = () => ({
  body: <UnoDrawing />,
  sprites: [
    createIndicator(POWER_LED, 'green', () => 1),
    createIndicator(anchors.builtInLed, 'yellow', (state) => state.builtInLedBrightness),
  ],
  describeState: (state, words) =>
    describeBrightness(state.builtInLedBrightness) === 'on' ? words.builtInLedOn : words.builtInLedOff,
});
