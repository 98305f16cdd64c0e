import type { BandColor, LedColor } from '@blinkbench/engine/circuit';
import type { WireColor } from '@blinkbench/engine/layout';

// These are the colours of physical objects, so they are the same in the light and the dark theme.

export const MATERIALS = {
  white: '#FFFFFF',
  shadow: '#000000',
  cavity: '#050608',
  plasticDark: '#16181D',
  plastic: '#22262D',
  plasticLight: '#2B3038',
  plasticRidge: '#4B5260',
  plasticEdge: '#5B6370',
  tagInk: '#27272A',
  metalDark: '#6B7280',
  metalEdge: '#8A929E',
  metalGroove: '#9AA2AE',
  metal: '#CDD2D9',
  metalLight: '#E2E5EA',
  gold: '#D9C58A',
  ceramic: '#3A3430',
  boardEdge: '#0F3D77',
  boardHole: '#0A3558',
  boardTrace: '#4FA3DC',
  phenolic: '#B8733A',
  phenolicHole: '#6B4420',
  redPlastic: '#D9483B',
  redPlasticEdge: '#A52F25',
  unlitAmber: '#EADFB8',
  unlitGreen: '#C4DEC9',
  unlitSegment: '#474D58',
  oledPixel: '#8FE3FF',
  breadboardEdge: '#B5B0A3',
  breadboardSeam: '#DEDAD1',
  breadboardHole: '#8F8B82',
  breadboardInk: '#66625A',
  positiveRail: '#E5484D',
  negativeRail: '#3B82F6',
};

export const SHADINGS = {
  unoBoard: ['#1775B5', '#0E568E'],
  moduleBoard: ['#2070C4', '#14509A'],
  sensorBoard: ['#2F3A4D', '#1B2230'],
  metal: ['#F3F4F6', '#CDD2D9', '#A3AAB5'],
  chip: ['#363B44', '#1B1E24'],
  backlight: ['#3567F5', '#1E45D8'],
  resistor: ['#F6E2B8', '#E6C78C', '#C9A261'],
  breadboard: ['#FDFCF9', '#F1EFE9'],
  breadboardGap: ['#D2CEC4', '#E6E3DB', '#EAE7E0'],
};

export const LED_MATERIALS: Record<LedColor, { lens: string[]; light: string }> = {
  red: { lens: ['#E24A4A', '#C92A2A', '#961B1B'], light: '#FF3B30' },
  yellow: { lens: ['#EBCB45', '#D4A90F', '#9C7A08'], light: '#FFD60A' },
  green: { lens: ['#3DB368', '#1F8F48', '#136333'], light: '#22E565' },
  blue: { lens: ['#4A83E6', '#2558C4', '#1A3C8C'], light: '#2E8BFF' },
  orange: { lens: ['#EE8B3A', '#D5670F', '#9C4709'], light: '#FF8F1F' },
  white: { lens: ['#E4E7EC', '#C4CAD3', '#949CA9'], light: '#DCEBFF' },
};

export const BAND_MATERIALS: Record<BandColor, string> = {
  black: '#1B1E24',
  brown: '#6F3B17',
  red: '#D62828',
  orange: '#F2790F',
  yellow: '#FFE01B',
  green: '#1F9D4D',
  blue: '#2563EB',
  violet: '#8B3FD9',
  grey: '#868C96',
  white: '#FFFFFF',
  gold: '#B8901F',
};

export const WIRE_MATERIALS: Record<WireColor, { fill: string; edge: string }> = {
  red: { fill: '#EF4444', edge: '#B91C1C' },
  black: { fill: '#22262D', edge: '#6B7280' },
  orange: { fill: '#FB923C', edge: '#C2570C' },
  violet: { fill: '#A78BFA', edge: '#6D3FE0' },
  green: { fill: '#34C96B', edge: '#15803D' },
  blue: { fill: '#4B93F7', edge: '#1D4ED8' },
  yellow: { fill: '#FACC15', edge: '#A87B07' },
  pink: { fill: '#F68BC4', edge: '#C42876' },
  cyan: { fill: '#3DD5EA', edge: '#0E7F9A' },
  brown: { fill: '#9A6234', edge: '#63381A' },
};
