import type { IconName } from '@blinkbench/mobile/components/ui';
import type { ColorName } from '@blinkbench/mobile/src/theme';

import type { HighlightTone } from './types';

interface HighlightStyle {
  markColor: ColorName;
  bubbleColor: ColorName;
  inkColor: ColorName;
  icon?: IconName;
}

export const HIGHLIGHT_STYLES: Record<HighlightTone, HighlightStyle> = {
  error: { markColor: 'danger', bubbleColor: 'dangerFill', inkColor: 'white', icon: 'alert-triangle' },
  warning: { markColor: 'warning', bubbleColor: 'warning', inkColor: 'black', icon: 'alert-triangle' },
  hint: { markColor: 'accent', bubbleColor: 'codeRaised', inkColor: 'white' },
  probe: { markColor: 'info', bubbleColor: 'codeRaised', inkColor: 'white' },
  selection: { markColor: 'accentDeep', bubbleColor: 'primary', inkColor: 'white' },
};
