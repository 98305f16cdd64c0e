import type { ProfileName } from '../native-library';
import { PROFILES, type Profile } from '../types';

/** Sizes in bytes. */
interface DataModel {
  intSize: number;
  longSize: number;
  pointerSize: number;
  doubleSize: number;
}

function createDataModel({ types, pointerSize }: Profile): DataModel {
  return { intSize: types.int.size, longSize: types.long.size, pointerSize, doubleSize: types.double.size };
}

export const DATA_MODELS: Readonly<Record<ProfileName, DataModel>> = {
  sketch: createDataModel(PROFILES.sketch),
  hosted: createDataModel(PROFILES.hosted),
};

/** Returns the size of the integer that a `printf` or `scanf` length modifier, such as `l` or `hh`, selects. */
export function getModifiedIntegerSize(lengthModifier: string, profile: ProfileName): number {
  if (lengthModifier === '') return DATA_MODELS[profile].intSize;
  if (lengthModifier === 'l') return DATA_MODELS[profile].longSize;
  if (lengthModifier === 'hh') return 1;
  return lengthModifier === 'h' ? 2 : 8;
}
