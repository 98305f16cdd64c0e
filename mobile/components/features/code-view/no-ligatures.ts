import type { TextStyle } from 'react-native';

/** A learner must see `<=` and `!=` as the two characters to type, which JetBrains Mono would join into one sign. */
export const NO_LIGATURES_STYLE: TextStyle = { fontVariant: ['no-contextual'] };
