import type { ProfileName } from '../native-library';

/** Sizes in bytes. */
export interface DataModel {
  intSize: number;
  longSize: number;
  pointerSize: number;
  doubleSize: number;
}

export const DATA_MODELS: Readonly<Record<ProfileName, DataModel>> = {
  sketch: { intSize: 2, longSize: 4, pointerSize: 2, doubleSize: 4 },
  hosted: { intSize: 4, longSize: 8, pointerSize: 8, doubleSize: 8 },
};

/** Returns the size of the integer that a `printf` or `scanf` length modifier, such as `l` or `hh`, selects. */
export function getModifiedIntegerSize(lengthModifier: string, profile: ProfileName): number {
  if (lengthModifier === '') return DATA_MODELS[profile].intSize;
  if (lengthModifier === 'l') return DATA_MODELS[profile].longSize;
  if (lengthModifier === 'hh') return 1;
  return lengthModifier === 'h' ? 2 : 8;
}
