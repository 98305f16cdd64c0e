import type { ColorName } from '@blinkbench/mobile/src/theme';

import type { HighlightTone } from './types';

interface HighlightStyle {
  markColor: ColorName;
  bubbleColor: ColorName;
  inkColor: ColorName;
  isProblem?: boolean;
}

export const HIGHLIGHT_STYLES: Record<HighlightTone, HighlightStyle> = {
  error: { markColor: 'danger', bubbleColor: 'dangerFill', inkColor: 'white', isProblem: true },
  warning: { markColor: 'warning', bubbleColor: 'warning', inkColor: 'black', isProblem: true },
  hint: { markColor: 'accent', bubbleColor: 'codeRaised', inkColor: 'white' },
  probe: { markColor: 'info', bubbleColor: 'codeRaised', inkColor: 'white' },
  selection: { markColor: 'accentDeep', bubbleColor: 'primary', inkColor: 'white' },
};
