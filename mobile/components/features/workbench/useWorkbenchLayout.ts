import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useWindowDimensions } from 'react-native';

const THREE_COLUMN_MIN_WIDTH = 1160;
const LANDSCAPE_MIN_WIDTH = 640;
/** Below this width, a row with the action bar and the tools truncates the title. */
const HEADER_TOOLS_MIN_WIDTH = 740;

export type ActionBarPlacement = 'bottom' | 'compactHeader' | 'header';

interface WorkbenchLayout {
  actionBarPlacement: ActionBarPlacement;
  /** Whether the sensors and the serial monitor go beside the circuit instead of below it. */
  hasSidebar: boolean;
  /** Whether the tools form a column at the left edge instead of sharing the title bar. */
  hasToolRail?: boolean;
}

export function useWorkbenchLayout(): WorkbenchLayout {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  if (width >= THREE_COLUMN_MIN_WIDTH) return { actionBarPlacement: 'header', hasSidebar: true };
  if (isWide) return { actionBarPlacement: 'compactHeader', hasSidebar: false };
  // A phone in landscape has no spare height.
  if (width >= LANDSCAPE_MIN_WIDTH && width > height) {
    return { actionBarPlacement: 'compactHeader', hasSidebar: true, hasToolRail: width < HEADER_TOOLS_MIN_WIDTH };
  }
  return { actionBarPlacement: 'bottom', hasSidebar: false };
}
