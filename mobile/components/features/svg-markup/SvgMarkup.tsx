import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { parse as parseSvg, SvgAst, type JsxAST } from 'react-native-svg';

import { adaptSvgTree } from './adapt-svg-tree';

interface SvgMarkupProps {
  markup: string;
  fit?: 'contain' | 'cover';
}

function parseMarkup(markup: string, idPrefix: string): JsxAST | null {
  try {
    return parseSvg(markup, (root) => adaptSvgTree(root, idPrefix));
  } catch {
    // A malformed published picture is omitted, so that the lesson or list around it still opens.
    return null;
  }
}

/** Draws a picture from the content over the whole of its parent. */
export function SvgMarkup({ markup, fit = 'contain' }: SvgMarkupProps): ReactElement {
  const idPrefix = useId();
  const tree = parseMarkup(markup, idPrefix);
  const preserveAspectRatio = fit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet';
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 web:[content-visibility:auto]">
      <SvgAst ast={tree} override={{ width: '100%', height: '100%', preserveAspectRatio }} />
    </View>
  );
}
