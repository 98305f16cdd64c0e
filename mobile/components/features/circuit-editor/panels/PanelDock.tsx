import { FadeIn } from '@blinkbench/mobile/components/ui';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const SIDE_PANEL_WIDTH_PX = 332;
const SIDE_MARGIN_PX = 8;
/** How much of the canvas's width the side panel takes. */
export const SIDE_INSET_PX = SIDE_PANEL_WIDTH_PX + SIDE_MARGIN_PX;

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '100%', pointerEvents: 'box-none' },
  // A selection's panel scrolls, whereas the palette and a close-up need their whole height.
  selectionDock: { maxHeight: '66%' },
  sideDock: { top: 0 },
  outerDock: { right: -SIDE_INSET_PX - SIDE_MARGIN_PX },
  sidePanel: { flexShrink: 1, width: SIDE_PANEL_WIDTH_PX, alignSelf: 'flex-end', margin: SIDE_MARGIN_PX },
  hostPanel: { flexShrink: 1, pointerEvents: 'box-none' },
  // It stays mounted, so that it keeps its state.
  hiddenHostPanel: { display: 'none' },
  editPanel: { flexShrink: 1, width: '100%', maxWidth: 640, alignSelf: 'center' },
});

interface PanelDockProps extends PropsWithChildren {
  isHeightLimited: boolean;
  /** Puts `children` in a card at the top right. */
  isAtSide: boolean;
  /** Moves that card past the right edge, over the neighbouring column. */
  isOutside: boolean;
  /** `instructions` and `children` replace it, if there are children. */
  hostPanel: ReactNode;
  instructions: ReactNode;
  onHeightChange: (height: number) => void;
}

/** Holds the panel at the bottom or the side of the canvas. */
export function PanelDock({
  isHeightLimited,
  isAtSide,
  isOutside,
  hostPanel,
  instructions,
  onHeightChange,
  children,
}: PanelDockProps): ReactElement {
  const hasEditPanel = Boolean(children);
  return (
    <View
      style={[
        styles.dock,
        isAtSide ? styles.sideDock : isHeightLimited && styles.selectionDock,
        isOutside && styles.outerDock,
      ]}
      onLayout={({ nativeEvent }) => onHeightChange(isAtSide ? 0 : nativeEvent.layout.height)}
    >
      {hasEditPanel && (
        <FadeIn offsetY={24} style={isAtSide ? styles.sidePanel : styles.editPanel}>
          <View
            className={mergeClasses('shrink', isAtSide && 'overflow-hidden rounded-card border border-line bg-card')}
          >
            {instructions && (
              <View className="-mb-8 shrink-0 rounded-t-card bg-card">
                <View className="rounded-t-card border border-accent-line bg-accent-tint px-5 pb-9 pt-1.5">
                  {instructions}
                </View>
              </View>
            )}
            {children}
          </View>
        </FadeIn>
      )}
      <View style={hasEditPanel ? styles.hiddenHostPanel : styles.hostPanel}>{hostPanel}</View>
    </View>
  );
}
