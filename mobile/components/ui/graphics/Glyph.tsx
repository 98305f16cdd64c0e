import type { ReactElement } from 'react';
import { Text } from 'react-native';

export interface GlyphProps {
  character: string;
  style: { fontFamily: string; fontSize: number; color: string };
}

/** One character of an icon font, at a fixed size and hidden from screen readers. */
export function Glyph({ character, style }: GlyphProps): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {character}
    </Text>
  );
}
