import { getToggleProps } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CodeLine } from './CodeLine';
import { splitListingLines } from './highlight-source';

/** Lines are counted from 1. */
export interface LineSelection {
  line: number | undefined;
  onSelect: (line: number) => void;
}

/** Numbered, coloured C at its natural height, for a `bg-code` surface. Long lines wrap. */
export function CodeLines({ source, selection }: { source: string; selection?: LineSelection }): ReactElement {
  const lines = splitListingLines(source);
  return (
    <View className="py-3">
      {lines.map((sourceLine, index) => {
        const line = index + 1;
        const isMarked = line === selection?.line;
        const content = (
          <CodeLine key={line} line={line} lineCount={lines.length} isMarked={isMarked} {...sourceLine} />
        );
        if (!selection || !/\w/.test(sourceLine.text)) return content;
        return (
          <Pressable
            key={line}
            role="button"
            aria-label={sourceLine.text.trim()}
            {...getToggleProps(isMarked)}
            className={`min-h-11 justify-center active:opacity-60 web:text-left ${isMarked ? 'bg-code-mark' : ''}`}
            onPress={() => selection.onSelect(line)}
          >
            <View className="pointer-events-none">{content}</View>
          </Pressable>
        );
      })}
    </View>
  );
}
