import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CodeLine } from './CodeLine';
import { splitListingLines } from './highlight-source';

/** Numbered, coloured C at its natural height, for a `bg-code` surface. Long lines wrap. */
export function CodeLines({ source }: { source: string }): ReactElement {
  const lines = splitListingLines(source);
  return (
    <View className="py-3">
      {lines.map((sourceLine, index) => (
        <CodeLine key={index} line={index + 1} lineCount={lines.length} {...sourceLine} />
      ))}
    </View>
  );
}
