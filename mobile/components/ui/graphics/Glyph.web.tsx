import type { ReactElement } from 'react';

import type { GlyphProps } from './Glyph';

/** A plain element, since react-native-web's Text mounts five components with layout and responder effects. */
export function Glyph({ character, style }: GlyphProps): ReactElement {
  return (
    <span aria-hidden className="relative select-none not-italic leading-[normal]" style={style}>
      {character}
    </span>
  );
}
